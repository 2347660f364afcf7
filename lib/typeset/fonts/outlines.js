import {decode} from 'vlq';
import {glyphOf} from './glyphs';

// The kinds of point that scripts/fonts/pack.js writes; the third is a corner.
const START = 0;
const CONTROL = 2;

/** Closed contours of points `{x, y, control}`; a curve's end has a control point. */
export function contoursOf({packedOutline}) {
  const steps = decode(packedOutline);
  const contours = [];
  let contour;
  let control = null;
  let x = 0;
  let y = 0;
  for (let at = 0; at < steps.length; at += 2) {
    const kind = steps[at] & 3;
    x += steps[at] >> 2;
    y += steps[at + 1];
    if (kind === START) {
      contour = [];
      contours.push(contour);
    }
    if (kind !== CONTROL) {
      contour.push({x, y, control});
    } else if (control) {
      contour.push({x: (control.x + x) / 2, y: (control.y + y) / 2, control});
    }
    control = kind === CONTROL ? {x, y} : null;
  }
  return contours;
}

const twoThirds = (from, to) => Math.round((from + 2 * to) / 0.3) / 10;

const cubicHandle = (end, control) =>
  `${twoThirds(end.x, control.x)} ${twoThirds(end.y, control.y)}`;

function cubicSegment(point, at, contour) {
  const {x, y, control} = point;
  if (!control) {
    return `${at === 0 ? 'M' : 'L'}${x} ${y}`;
  }
  return `C${cubicHandle(contour[at - 1], control)} ${cubicHandle(point, control)} ${x} ${y}`;
}

/** A glyph mark's outline as absolute M L C Z: 1000 units an em, y up. */
export function glyphOutline(font, char) {
  const glyph = glyphOf(font, char);
  const d = contoursOf(glyph)
    .map((contour) => `${contour.map(cubicSegment).join('')}Z`)
    .join('');
  return {d, advance: glyph.advance, box: glyph.box};
}
