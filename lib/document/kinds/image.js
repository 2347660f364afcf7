import {placeMarks, turnedSize} from '../../typeset';
import {clamp} from '../../work';
import {SHEET} from '../sheet';
import {captionPicture} from './caption';

const FIRST_LONGER_SIDE = {least: 96, most: 320};
const NARROWEST = 16;
const NARROWEST_CAPTIONED = 96;
const WIDEST = 2 * SHEET.width;

function firstWidth({width, height}) {
  const longer = Math.max(width, height);
  const {least, most} = FIRST_LONGER_SIDE;
  return (width * clamp(longer, least, most)) / longer;
}

/** A file of the document's folder. `widthPx` and `heightPx` are as stored, before turning. */
export const image = {
  defaults: {orientation: 1, caption: ''},
  sizing: 'scale',

  draw(payload, size) {
    const {localUri: name, widthPx, heightPx, orientation} = payload;
    const pixels = turnedSize({width: widthPx, height: heightPx}, orientation);
    const width = clamp(
      size.width ?? firstWidth(pixels),
      payload.caption ? NARROWEST_CAPTIONED : NARROWEST,
      WIDEST,
    );
    const height = (width * pixels.height) / pixels.width;
    const caption = captionPicture(payload.caption, width);
    return {
      width,
      height: height + caption.height,
      baseline: height,
      marks: [
        {type: 'image', name, orientation, x: 0, y: 0, width, height},
        ...placeMarks(caption.marks, {y: height}),
      ],
      errors: caption.errors,
    };
  },

  resize: (item) => item.payload,

  files: ({localUri}) => [localUri],
};
