import {max, min} from 'd3-array';

import {SHEET} from '../../document';
import {breakIntoPages} from './breaks';

export const POINTS_PER_UNIT = 0.75;

const PAPER_POINTS = {a4: [595.28, 841.89], letter: [612, 792]};

export const MARGIN = {top: 64, bottom: 80, side: 24};

// Neighbours share a page for as long as it shrinks no further than this.
const SMALLEST_SHARED_SCALE = 0.6;

function paperOf(page) {
  const [width, height] = PAPER_POINTS[page.toLowerCase()].map(
    (points) => points / POINTS_PER_UNIT,
  );
  return {width, height};
}

/** Splits the board into upright strips, so that what lies far aside is printed apart. */
function stripsOf(items, widest) {
  const strips = [];
  for (const item of [...items].sort((a, b) => a.x - b.x)) {
    const right = item.x + item.width;
    const strip = strips.at(-1);
    const sharesSheet = strip?.right > 0 && item.x < SHEET.width;
    if (
      strip &&
      (sharesSheet || item.x < strip.right || right - strip.left <= widest)
    ) {
      strip.items.push(item);
      strip.right = Math.max(strip.right, right);
    } else {
      strips.push({left: item.x, right, items: [item]});
    }
  }
  const isOnSheet = ({left, right}) => right > 0 && left < SHEET.width;
  return strips
    .sort((a, b) => isOnSheet(b) - isOnSheet(a))
    .map((strip) => strip.items);
}

/** Centres the sheet on the paper, then shifts and shrinks only as far as the pieces need. */
function placeOnPaper(pieces, paper) {
  const left = min(pieces, ({item}) => item.x);
  const right = max(pieces, ({item}) => item.x + item.width);
  const top = min(pieces, (piece) => piece.top);
  const bottom = max(pieces, (piece) => piece.bottom);
  const scale = Math.min(
    1,
    (paper.width - 2 * MARGIN.side) / (right - left),
    (paper.height - MARGIN.top - MARGIN.bottom) / (bottom - top),
  );
  const centred = (paper.width - SHEET.width * scale) / 2;
  const x = Math.min(
    Math.max(centred, MARGIN.side - left * scale),
    paper.width - MARGIN.side - right * scale,
  );
  return {
    ...paper,
    pieces,
    top,
    bottom,
    placement: {x, y: MARGIN.top - top * scale, scale},
  };
}

/**
 * Work that cuts a document into pages of 'a4' or 'letter', as far as the first
 * that starts below `downTo`. A page has its size in canvas units, and the
 * `top` and `bottom` of the stretch of canvas that it shows.
 */
export function* paginate(document, {page = 'a4', downTo = Infinity} = {}) {
  const paper = paperOf(page);
  const height = paper.height - MARGIN.top - MARGIN.bottom;
  const strips = stripsOf(document.items, paper.width / SMALLEST_SHARED_SCALE);
  const pages = [];
  for (const items of strips) {
    for (const pieces of breakIntoPages(items, height)) {
      pages.push(placeOnPaper(pieces, paper));
      if (pages.at(-1).top > downTo) break;
      yield;
    }
  }
  return pages.map((placed, index) => ({
    ...placed,
    title: document.title,
    number: index + 1,
    count: pages.length,
  }));
}
