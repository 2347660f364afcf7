import {boundsOf, itemPicture} from '../document';
import {placeMarks} from '../typeset';
import {onPaper, writeMarks} from './svg';
import {writerOf} from './writer';

export const PNG_SCALES = [1, 2, 3];

const PADDING = 16;

// Past these a phone gives a blank image or runs out of memory.
const LONGEST_SIDE = 8192;
const MOST_PIXELS = 4096 * 4096;

// Whole units, so that 2× and 3× are exact multiples.
function frameOf(document) {
  const {x, y, width, height} = boundsOf(document.items);
  return {
    x: x - PADDING,
    y: y - PADDING,
    width: Math.ceil(width) + 2 * PADDING,
    height: Math.ceil(height) + 2 * PADDING,
  };
}

/** The image's size in pixels, and whether one image can be that large. */
export function pngSize(document, scale) {
  const frame = frameOf(document);
  const width = frame.width * scale;
  const height = frame.height * scale;
  const fits =
    Math.max(width, height) <= LONGEST_SIDE && width * height <= MOST_PIXELS;
  return {width, height, fits};
}

/** Draws every item into one picture, with a margin. */
export function* drawBoard(document) {
  const {x, y, width, height} = frameOf(document);
  const drawn = [];
  for (const item of document.items) {
    drawn.push(
      placeMarks(itemPicture(item).marks, {x: item.x - x, y: item.y - y}),
    );
    yield drawn.length / document.items.length;
  }
  return {width, height, marks: drawn.flat()};
}

function* boardSvg(document, {scale, images}) {
  const board = yield* drawBoard(document);
  return onPaper(board, yield* writeMarks(board.marks, images), scale);
}

/** The SVG that a browser turns into the PNG. */
export const writeBoardSvg = writerOf(boardSvg);
