import {typesetFormula} from '../../typeset';

const FONT_SIZE = 17;

/** An offer's before → after. As one picture, the two share a baseline and break into lines together. */
export const previewOf = ({before, after}, {width, color}) =>
  typesetFormula(`\\mathstrut{${before}}\\;\\to\\;\\color{${color}}${after}`, {
    fontSize: FONT_SIZE,
    maxWidth: width,
  });
