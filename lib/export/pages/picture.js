import {groups} from 'd3-array';

import {itemPicture, SHEET} from '../../document';
import {SOFT_INK, markBounds, placeMarks, typesetLabel} from '../../typeset';
import {clamp, finish} from '../../work';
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

/** Work that gives the picture of one of `paginate`'s pages, with the title and its number at the foot. */
export function* drawPage(page) {
  const inPaintOrder = groups(page.pieces, ({item}) => item).sort(
    ([a], [b]) => a.z - b.z,
  );
  const marks = [];
  for (const [item, pieces] of inPaintOrder) {
    for (const mark of placeMarks(marksOf(item, pieces), page.placement))
      marks.push(mark);
    yield;
  }
  return {
    width: page.width,
    height: page.height,
    marks: marks.concat(footerMarks(page)),
  };
}

export const pagePicture = (page) => finish(drawPage(page));
