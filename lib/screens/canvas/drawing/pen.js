import {createShape} from '../../../document';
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
  const listeners = new Set();
  let stroke = null;
  let shape = null;

  function show(next) {
    stroke = next;
    const points =
      stroke && pointsOf(type, stroke)?.flatMap(({x, y}) => [x, y]);
    shape = points ? createShape({type, points, ...style}) : null;
    listeners.forEach((listener) => listener());
  }

  function lift() {
    if (shape) onDraw(shape);
    show(null);
  }

  return {
    shape: () => shape,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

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
