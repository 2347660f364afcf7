import {LIST_INDENT} from '../typeset';
import {overlapsAcross} from './boxes';

/** The paper on the board, in canvas units: as wide as A4, with a centred column. */
export const SHEET = {
  width: 794,
  columnX: 157,
  columnWidth: 480,
  top: 48,
  grid: 16,
};

export const isOnSheet = (item) =>
  overlapsAcross(item, {x: 0, width: SHEET.width});

/** Room between one item and the next below it. */
export const ITEM_GAP = 24;

export const PROSE_SIZE = 16;

/** How far a displayed formula, or each level of a list, stands in. */
export const INDENT = LIST_INDENT * PROSE_SIZE;
