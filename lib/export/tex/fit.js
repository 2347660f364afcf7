import {printSyntax} from '../../latex';
import {typesetFormula} from '../../typeset';
import {clamp} from '../../work';
import {centimetres} from './layout';
import {isRowBreak} from './portable';

// What a page holds two lists deep, in the units of a formula's picture.
const ROOM = {width: 500, height: 720};

// TeX has no length beyond 575 cm.
const WIDEST = 20000;

const BREAKS_AFTER =
  /^([-+=<>]|\\(approx|cdot|times|pm|[gln]eq?|to|Rightarrow))$/;

const isInRoom = ({width, height}) =>
  width <= ROOM.width && height <= ROOM.height;

/** The stretches of a formula between the places at which TeX may break it. */
function stretchesOf(body) {
  const stretches = [''];
  for (const node of body) {
    stretches[stretches.length - 1] += printSyntax(node);
    if (BREAKS_AFTER.test(node.name)) stretches.push('');
  }
  return stretches;
}

/** How a formula goes on a page: 'whole', 'broken' into lines, or 'shrunk'. */
export function fitOf(picture, body) {
  if (isInRoom(picture)) return 'whole';
  const isBreakable =
    !body.some((node) => isRowBreak(node) || node.name === '\\tag') &&
    stretchesOf(body).every((latex) => isInRoom(typesetFormula(latex)));
  return isBreakable ? 'broken' : 'shrunk';
}

export function shrunkToPage(latex, preamble, opening = '') {
  preamble.packages.add('adjustbox');
  return `\\adjustbox{${opening}max width=\\linewidth, max totalheight=0.9\\textheight}{${latex}}`;
}

/** TeX sets a formula a ninth narrower than its picture, which leaves room for a number. */
export const shrunkDisplay = (display, width, preamble) =>
  shrunkToPage(
    display,
    preamble,
    `minipage=${centimetres(clamp(width, ROOM.width, WIDEST))}cm, `,
  );
