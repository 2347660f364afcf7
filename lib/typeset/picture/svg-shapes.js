import {createMemory} from '../../work';
import {glyphOf, UNITS_PER_EM} from '../fonts/glyphs';
import {contoursOf} from '../fonts/outlines';
import {imageMatrix, turnedSize} from './orientation';

const PRECISION = 100;
const rememberOutline = createMemory(4000);

const round = (value) => Math.round(value * PRECISION) / PRECISION;

/** In relative steps from the glyph's origin, so one string serves wherever it stands. */
function relativeOutline({font, char, size}) {
  const unit = (size / UNITS_PER_EM) * PRECISION;
  const difference = (from, to) =>
    (Math.round(to * unit) - Math.round(from * unit)) / PRECISION;
  const step = (from, to) =>
    `${difference(from.x, to.x)} ${difference(to.y, from.y)}`;
  const segment = (from, to) =>
    to.control
      ? `q${step(from, to.control)} ${step(from, to)}`
      : `l${step(from, to)}`;

  return contoursOf(glyphOf(font, char))
    .map((contour, at, contours) => {
      const pen = contours[at - 1]?.[0] ?? {x: 0, y: 0};
      const segments = contour
        .slice(1)
        .map((point, before) => segment(contour[before], point));
      return `m${step(pen, contour[0])}${segments.join('')}z`;
    })
    .join('')
    .replace(/ (?=-)|\b0(?=\.)/g, '');
}

// Glyphs and rules wind in different directions, so each kind has its own path.
const OUTLINES = {
  glyph(mark) {
    const outline = rememberOutline(
      `${mark.size}${mark.font} ${mark.char}`,
      () => relativeOutline(mark),
    );
    return outline && `M${round(mark.x)} ${round(mark.y)}${outline}`;
  },
  rule: ({x, y, width, height}) =>
    `M${round(x)} ${round(y)}h${round(width)}v${round(height)}h${-round(width)}z`,
};

const SHAPES = {
  path: ({d, x, y, scale, fill, stroke, strokeWidth, opacity = 1}) => ({
    element: 'path',
    attributes: {
      d,
      transform: `translate(${round(x)} ${round(y)}) scale(${scale})`,
      fill: fill ?? 'none',
      ...(stroke && {
        stroke,
        strokeWidth,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      }),
      ...(opacity < 1 && {opacity}),
    },
  }),
  text: ({text, x, y, size, width, color}) => ({
    element: 'text',
    text,
    attributes: {
      x: round(x),
      y: round(y),
      fontSize: round(size),
      fontFamily: 'serif',
      textLength: round(width),
      lengthAdjust: 'spacingAndGlyphs',
      fill: color,
    },
  }),
  image(mark) {
    const size = turnedSize(mark, mark.orientation);
    const transform = `matrix(${imageMatrix(mark, size).map(round).join(' ')})`;
    return {
      element: 'image',
      name: mark.name,
      attributes: {...size, transform, preserveAspectRatio: 'none'},
    };
  },
};

/** The marks as few SVG elements, in paint order. A stretch of one colour is merged. */
export function svgShapes(marks) {
  const shapes = [];
  let merged = {};
  let mergedColor;
  for (const mark of marks) {
    const color = mark.color ?? (mark.stroke ? null : mark.fill);
    if (color !== mergedColor) {
      merged = {};
      mergedColor = color;
    }
    const d = OUTLINES[mark.type]?.(mark);
    if (d === undefined) {
      shapes.push(SHAPES[mark.type](mark));
    } else if (merged[mark.type]) {
      merged[mark.type].d += d;
    } else if (d) {
      merged[mark.type] = {d, fill: color};
      shapes.push({element: 'path', attributes: merged[mark.type]});
    }
  }
  return shapes;
}
