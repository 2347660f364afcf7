import {groups} from 'd3-array';

import {itemPicture, SHEET} from '../../document';
import {SOFT_INK, markBounds, placeMarks, typesetLabel} from '../../typeset';
import {clamp} from '../../work';
import {MARGIN} from './layout';

const FOOTER = {fontSize: 12, color: SOFT_INK};
const FOOTER_GAP = 24;

/** The marks of an item that belong to these of its pieces, on the canvas. */
function marksOf(item, pieces) {
  const from = pieces[0].top - item.y;
  const to = pieces.at(-1).bottom - item.y;
  const isInPieces = (mark) => {
    const {y, height} = markBounds(mark);
    const middle = clamp(y + height / 2, 0, item.height - 0.01);
    return middle >= from && middle < to;
  };
  const {marks} = itemPicture(item);
  return placeMarks(pieces[0].whole ? marks : marks.filter(isInPieces), {
    x: item.x,
    y: item.y,
  });
}

function footerMarks({width, height, title, number, count}) {
  const name = typesetLabel(title, FOOTER);
  const folio = typesetLabel(`${number} / ${count}`, FOOTER);
  const left = (width - SHEET.columnWidth) / 2;
  const room = SHEET.columnWidth - folio.width;
  const scale = Math.min(1, (room - FOOTER_GAP) / name.width);
  const baseline = height - MARGIN.bottom / 2;
  return [
    ...placeMarks(name.marks, {
      x: left,
      y: baseline - name.baseline * scale,
      scale,
    }),
    ...placeMarks(folio.marks, {x: left + room, y: baseline - folio.baseline}),
  ];
}

/** The picture of one of `paginate`'s pages, with the title and its number at the foot. */
export function pagePicture(page) {
  const content = groups(page.pieces, ({item}) => item)
    .sort(([a], [b]) => a.z - b.z)
    .flatMap(([item, pieces]) => marksOf(item, pieces));
  return {
    width: page.width,
    height: page.height,
    marks: placeMarks(content, page.placement).concat(footerMarks(page)),
  };
}
