import {createMemory} from '../../work';
import {
  glyphOf,
  SYSTEM_ASCENT,
  SYSTEM_DESCENT,
  UNITS_PER_EM,
} from '../fonts/glyphs';

const SCALED_FIELDS = {
  glyph: ['size'],
  text: ['size', 'width'],
  path: ['scale'],
  box: ['width', 'height', 'ascent', 'size'],
};
const BOX_FIELDS = ['width', 'height'];

export const ruleMark = (x, y, width, height, color) => ({
  type: 'rule',
  x,
  y,
  width,
  height,
  color,
});

/** Adds a glyph to the marks. System text joins the run that it continues, to be shaped whole. */
export function addGlyph(marks, glyph, x, y, size, color) {
  const {font, char} = glyph;
  if (font) {
    marks.push({type: 'glyph', font, char, x, y, size, color});
    return;
  }
  const width = (glyph.advance * size) / UNITS_PER_EM;
  const run = marks[marks.length - 1];
  if (
    run?.type === 'text' &&
    run.y === y &&
    run.size === size &&
    run.color === color &&
    Math.abs(run.x + run.width - x) < 0.01
  ) {
    run.text += char;
    run.width += width;
  } else if (width > 0) {
    marks.push({type: 'text', text: char, x, y, size, width, color});
  }
}

/** Copies of the marks, scaled about the origin and then moved. */
export function placeMarks(marks, {x = 0, y = 0, scale = 1}) {
  return marks.map((mark) => {
    const placed = {...mark, x: mark.x * scale + x, y: mark.y * scale + y};
    if (scale !== 1) {
      for (const field of SCALED_FIELDS[mark.type] ?? BOX_FIELDS) {
        placed[field] *= scale;
      }
    }
    return placed;
  });
}

/** Moves marks in place: only for those that no picture holds yet. */
export function shiftMarks(marks, x, y, from = 0, to = marks.length) {
  for (let at = from; at < to; at++) {
    const mark = marks[at];
    mark.x += x;
    mark.y += y;
  }
}

function cover(ink, left, top, right, bottom) {
  if (left < ink.left) ink.left = left;
  if (top < ink.top) ink.top = top;
  if (right > ink.right) ink.right = right;
  if (bottom > ink.bottom) ink.bottom = bottom;
}

const coverBox = (ink, {x, y, width, height}) =>
  cover(ink, x, y, x + width, y + height);

const NO_EDGES = {
  left: Infinity,
  top: Infinity,
  right: -Infinity,
  bottom: -Infinity,
};

const rememberEdges = createMemory(500);

function pathEdges(d) {
  const numbers = d.match(/-?[\d.]+(?:e[-+]?\d+)?/g)?.map(Number) ?? [];
  const edges = {...NO_EDGES};
  for (let at = 0; at < numbers.length; at += 2) {
    cover(edges, numbers[at], numbers[at + 1], numbers[at], numbers[at + 1]);
  }
  return edges;
}

const COVER_MARK = {
  glyph(ink, {font, char, x, y, size}) {
    const {box} = glyphOf(font, char);
    const unit = size / UNITS_PER_EM;
    cover(
      ink,
      x + box[0] * unit,
      y - box[3] * unit,
      x + box[2] * unit,
      y - box[1] * unit,
    );
  },
  text(ink, {x, y, size, width}) {
    const unit = size / UNITS_PER_EM;
    cover(
      ink,
      x,
      y - SYSTEM_ASCENT * unit,
      x + width,
      y + SYSTEM_DESCENT * unit,
    );
  },
  path(ink, {d, x, y, scale, stroke, strokeWidth}) {
    const {left, top, right, bottom} = rememberEdges(d, pathEdges);
    const reach = stroke ? (strokeWidth * scale) / 2 : 0;
    cover(
      ink,
      x + left * scale - reach,
      y + top * scale - reach,
      x + right * scale + reach,
      y + bottom * scale + reach,
    );
  },
};

/** The edges `{left, top, right, bottom}` around the marks' ink and the least edges given. */
export function inkEdges(marks, {left, top, right, bottom}) {
  const ink = {left, top, right, bottom};
  for (let at = 0; at < marks.length; at++) {
    (COVER_MARK[marks[at].type] ?? coverBox)(ink, marks[at]);
  }
  return ink;
}

export function markBounds(mark) {
  const {left, top, right, bottom} = inkEdges([mark], NO_EDGES);
  return {x: left, y: top, width: right - left, height: bottom - top};
}
