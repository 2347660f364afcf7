import {typesetText} from '../../typeset';
import {clamp} from '../../work';
import {PROSE_SIZE, SHEET} from '../sheet';

const NARROWEST = 64;
const WIDEST = 2 * SHEET.width;

export const text = {
  defaults: {fontSize: PROSE_SIZE},
  sizing: 'wrap',

  draw: ({markdown, fontSize}, {width = SHEET.columnWidth}) =>
    typesetText(markdown, {fontSize, width: clamp(width, NARROWEST, WIDEST)}),

  resize: (item) => item.payload,
};
