import {POINTS_PER_UNIT} from '../pages';

const CENTIMETRES_PER_UNIT = (POINTS_PER_UNIT * 2.54) / 72;

export const centimetres = (units) =>
  Number((units * CENTIMETRES_PER_UNIT).toFixed(2));

export const environment = (name, body, args = '') =>
  `\\begin{${name}}${args}\n${body.replace(/^(?=.)/gm, '  ')}\n\\end{${name}}`;
