import {bottomOf, boundsOf, inflate, overlaps} from './boxes';
import {KINDS} from './kinds';
import {ITEM_GAP} from './sheet';

export const liesOver = (item) => Boolean(KINDS[item.kind].liesOver);

const wholeOf = (item) => ({...boundsOf([item]), ids: [item.id]});

const joined = (wholes) => ({
  ...boundsOf(wholes),
  ids: wholes.flatMap(({ids}) => ids),
});

const byTop = (a, b) => a.y - b.y;

function drawingsOf(shapes) {
  const finished = [];
  let open = [];
  for (const stroke of shapes.map(wholeOf).sort(byTop)) {
    const around = inflate(stroke, ITEM_GAP);
    const near = open.filter((drawing) => overlaps(drawing, around));
    const apart = open.filter((drawing) => !near.includes(drawing));
    finished.push(...apart.filter((drawing) => bottomOf(drawing) <= around.y));
    open = [
      ...apart.filter((drawing) => bottomOf(drawing) > around.y),
      joined([stroke, ...near]),
    ];
  }
  return [...finished, ...open];
}

/**
 * What placing never pulls apart, from the top down, as boxes with `ids`: each
 * item, and each drawing, which is shapes that stand close together.
 */
export const wholesOf = (items) =>
  [
    ...items.filter((item) => !liesOver(item)).map(wholeOf),
    ...drawingsOf(items.filter(liesOver)),
  ].sort(byTop);
