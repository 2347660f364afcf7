import {POINTS_PER_UNIT} from '../pages';

const CENTIMETRES_PER_UNIT = (POINTS_PER_UNIT * 2.54) / 72;

export const centimetres = (units) =>
  Number((units * CENTIMETRES_PER_UNIT).toFixed(2));

export const environment = (name, body, args = '') =>
  `\\begin{${name}}${args}\n${body.replace(/^(?=.)/gm, '  ')}\n\\end{${name}}`;

// The text block of a 12 pt A4 article, in units.
export const TEXT_BLOCK = {width: 516, height: 760};

export const scaleToPage = ({width, height}) =>
  Math.min(1, TEXT_BLOCK.width / width, TEXT_BLOCK.height / height);
