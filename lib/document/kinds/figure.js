import {placeMarks} from '../../typeset';
import {SHEET} from '../sheet';
import {captionPicture} from './caption';

const FIRST_HEIGHT = 128;
const SMALLEST = 64;

/** An imported figure whose picture we don't have: blank space and a caption. */
export const figure = {
  defaults: {name: '', caption: '', source: ''},
  sizing: 'free',

  draw(payload, size) {
    const width = Math.max(size.width ?? SHEET.columnWidth, SMALLEST);
    const caption = captionPicture(payload.caption, width);
    const height = size.height
      ? Math.max(size.height - caption.height, SMALLEST)
      : FIRST_HEIGHT;
    return {
      width,
      height: height + caption.height,
      baseline: height,
      marks: placeMarks(caption.marks, {y: height}),
      errors: caption.errors,
      placeholder: {width, height},
    };
  },

  resize: (item) => item.payload,
};
