import {placeMarks, typesetText} from '../../typeset';
import {SHEET} from '../sheet';

const FIRST_HEIGHT = 128;
const SMALLEST = 64;
const CAPTION_SIZE = 14;
const CAPTION_GAP = 8;

/** An imported figure whose picture we don't have: blank space and a caption. */
export const figure = {
  defaults: {name: '', caption: '', source: ''},
  sizing: 'free',

  draw({caption}, size) {
    const width = Math.max(size.width ?? SHEET.columnWidth, SMALLEST);
    const words = typesetText(caption, {
      width,
      fontSize: CAPTION_SIZE,
      align: 'center',
    });
    const below = caption ? CAPTION_GAP + words.height : 0;
    const height = Math.max(
      size.height ?? FIRST_HEIGHT + below,
      SMALLEST + below,
    );
    return {
      width,
      height,
      baseline: height - below,
      marks: placeMarks(words.marks, {y: height - words.height}),
      errors: words.errors,
      placeholder: {width, height: height - below},
    };
  },

  resize: (item) => item.payload,
};
