import {createShape} from '../../../document';
import {observable} from '../../../work';
import {aimBox, aimLine} from './aim';

// These are in pixels.
const SAMPLE_GAP = 2;
const SHORTEST_DRAG = 6;
// The first finger of a pinch travels a little before the second lands.
const PINCH_LEAD = 32;

const AIMS = {line: aimLine, arrow: aimLine, rect: aimBox, ellipse: aimBox};

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function pointsOf(type, {trail, tip, zoom}) {
  if (type === 'path') return trail.at(-1) === tip ? trail : [...trail, tip];
  const [start] = trail;
  const isDrag = distance(start, tip) * zoom >= SHORTEST_DRAG;
  return isDrag ? [start, AIMS[type](start, tip, zoom)] : null;
}

/** Turns a finger's points on the canvas into shapes of one type and style. */
export function createPen({type, style, onLower, onDraw}) {
  const shape = observable(null);
  let stroke = null;

  function show(next) {
    stroke = next;
    const points =
      stroke && pointsOf(type, stroke)?.flatMap(({x, y}) => [x, y]);
    shape.set(points ? createShape({type, points, ...style}) : null);
  }

  function lift() {
    if (shape.get()) onDraw(shape.get());
    show(null);
  }

  return {
    shape: shape.get,
    subscribe: shape.subscribe,

    lower(point, zoom) {
      onLower();
      show({trail: [point], tip: point, zoom, travelled: 0});
    },
    moveTo(point) {
      if (!stroke) return;
      const {trail, tip, zoom, travelled} = stroke;
      if (distance(trail.at(-1), point) * zoom >= SAMPLE_GAP) trail.push(point);
      show({
        ...stroke,
        tip: point,
        travelled: travelled + distance(tip, point) * zoom,
      });
    },
    lift,
    /** A second finger has landed. */
    interrupt: () => (stroke?.travelled > PINCH_LEAD ? lift() : show(null)),
  };
}
