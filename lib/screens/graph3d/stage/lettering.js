import svgpath from 'svgpath';
import {ShapeGeometry, ShapePath} from 'three';
import {glyphOutline, typesetFormula} from '../../../typeset';

const UNITS_PER_EM = 1000;
const CURVE_SEGMENTS = 3;
const STEPS = {M: 'moveTo', L: 'lineTo', C: 'bezierCurveTo'};

function shapesOf({font, char, x, y, size}) {
  const path = new ShapePath();
  svgpath(glyphOutline(font, char).d)
    .scale(size / UNITS_PER_EM)
    .translate(x, -y)
    .iterate(([command, ...numbers]) => {
      path[STEPS[command]]?.(...numbers);
    });
  return path.toShapes();
}

/** A short formula as flat triangles about the origin, one unit to the em. */
export function letteringOf(latex) {
  const {marks} = typesetFormula(latex, {fontSize: UNITS_PER_EM});
  const shapes = marks.filter(({type}) => type === 'glyph').flatMap(shapesOf);
  const scale = 1 / UNITS_PER_EM;
  return new ShapeGeometry(shapes, CURVE_SEGMENTS)
    .scale(scale, scale, 1)
    .center();
}
