// Where the places of an outline lie in its typeset picture.
import {least} from 'd3-array';
import {atomAfter, atomBefore, placesIn} from './places';

// In ems.
const CARET_ASCENT = 0.8;
const CARET_HEIGHT = 1.05;
const PRIME_WIDTH = 0.28;

// A tap picks the line first, and then the place along it.
const VERTICAL_WEIGHT = 2;
const CENTRE_WEIGHT = 0.2;

const keyOf = ({start, end}) => `${start}:${end}`;
const baselineOf = ({y, ascent}) => y + ascent;

function union(one, other) {
  const x = Math.min(one.x, other.x);
  const y = Math.min(one.y, other.y);
  return {
    x,
    y,
    width: Math.max(one.x + one.width, other.x + other.width) - x,
    height: Math.max(one.y + one.height, other.y + other.height) - y,
  };
}

const caretBeside = (box, x) => ({
  x,
  y: baselineOf(box) - CARET_ASCENT * box.size,
  width: 0,
  height: CARET_HEIGHT * box.size,
});

/** Lays an outline over a picture that was typeset with `boxes`. */
export function geometryOf(root, picture, fontSize) {
  const boxes = new Map();
  for (const box of picture.boxes) {
    const twin = boxes.get(keyOf(box));
    // An alias may stand for several atoms, which all have its range.
    const {x, width} = twin ? union(twin, box) : box;
    boxes.set(keyOf(box), twin ? {...box, x, width} : box);
  }
  const {width, height, baseline: ascent} = picture;
  const whole = {x: 0, y: 0, width, height, ascent, size: fontSize};

  /** A base and its scripts share one box, which is cut where the scripts begin. */
  function scriptsEdge({rows, node}, shared) {
    const edges = rows.map((row) => caretAt({row, index: 0}).x);
    const primes = node.primes * PRIME_WIDTH * shared.size;
    return Math.min(shared.x + shared.width - primes, ...edges);
  }

  function boxOf(atom) {
    const own = atom && boxes.get(keyOf(atom));
    if (!atom || own) return own;
    const scripts =
      atom.kind === 'scripts' ? atom : atom.row.atoms[atom.index + 1];
    const shared =
      scripts?.kind === 'scripts' && boxes.get(keyOf(scripts.node));
    if (!shared) return undefined;
    const edge = scriptsEdge(scripts, shared);
    return atom === scripts
      ? {...shared, x: edge, width: shared.x + shared.width - edge}
      : {...shared, width: edge - shared.x};
  }

  /** For a place among things that aren't drawn: the nearest box that is. */
  function boxNear({row, index}) {
    const {atoms, owner} = row;
    const earlier = atoms.slice(0, index).findLast(boxOf);
    if (earlier || !owner) return boxOf(earlier) ?? whole;
    return boxes.get(keyOf(owner.node)) ?? boxNear({row: owner.row, index: 0});
  }

  function caretAt(place) {
    const [left, right] = [atomBefore(place), atomAfter(place)].map(boxOf);
    if (left) {
      const edge = left.x + left.width;
      const gap =
        right && right.x > edge ? Math.min(right.x - edge, left.size) : 0;
      return caretBeside(left, edge + gap / 2);
    }
    const ahead = right ?? boxes.get(keyOf(place.row));
    if (ahead) return caretBeside(ahead, ahead.x);
    const near = boxNear(place);
    return caretBeside(near, near.x + near.width);
  }

  /** One box for each line that a span lies on. An empty row gives its slot. */
  function boxesOfSpan({row, from, to}) {
    const parts =
      row.atoms.length > 0
        ? row.atoms.slice(from, to).map(boxOf)
        : [boxes.get(keyOf(row))];
    const lines = new Map();
    for (const box of parts.filter(Boolean)) {
      const line = Math.round(baselineOf(box));
      lines.set(line, union(lines.get(line) ?? caretBeside(box, box.x), box));
    }
    return [...lines.values()];
  }

  function distanceTo(place, point) {
    const [slot] = place.row.atoms.length > 0 ? [] : boxesOfSpan(place);
    const box = slot ?? caretAt(place);
    const across = Math.abs(point.x - box.x - box.width / 2);
    const down = Math.abs(point.y - box.y - box.height / 2);
    // An empty slot is what a finger most likely aims at, so it reaches further.
    return (
      Math.max(0, across - box.width) +
      VERTICAL_WEIGHT * Math.max(0, down - (box.height + box.width) / 2) +
      CENTRE_WEIGHT * (down + across)
    );
  }

  return {
    caretAt,
    boxesOfSpan,
    placeNear: (point) =>
      least(placesIn(root), (place) => distanceTo(place, point)),
  };
}
