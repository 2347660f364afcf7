// What may be wrong but has no one repair. `check` gives a message's values.
import {tableOf, walkSyntax} from '../syntax';
import {repeats} from './repetition';
import {matchAt} from './sites';
import {isDigit, isKnownCommand} from './vocabulary';

const OPENERS = new Map([
  ['(', '('],
  ['[', '['],
  ['\\lbrack', '['],
]);
const CLOSERS = new Map([
  [')', ')'],
  [']', ']'],
  ['\\rbrack', ']'],
]);
const ITEM_LABEL = /^\w{1,3} ?\)/;
const LONG_DIVISION = '\\overline{)';
const OUTWARD_INTERVAL = /([[\]])[^[\],;]{1,40}[,;][^[\]]{1,40}\1/;

function unpairedBracketOf(tree, source) {
  const open = [];
  const stray = [];
  const from = ITEM_LABEL.exec(source)?.[0].length ?? 0;
  walkSyntax(tree, (node) => {
    if (node.start < from || source.endsWith(LONG_DIVISION, node.end)) return;
    if (OPENERS.has(node.name)) open.push(OPENERS.get(node.name));
    else if (CLOSERS.has(node.name) && !open.pop())
      stray.push(CLOSERS.get(node.name));
  });
  return open.length === stray.length ? undefined : (open[0] ?? stray[0]);
}

const unpairedBracket = {
  code: 'repairs.unpairedBracket',
  on: ['root'],
  check({node}, source) {
    const bracket =
      /[()[\]]|brack/.test(source) && unpairedBracketOf(node, source);
    // `[0,1[` is an interval, and a lone `\left[` before a table means "or".
    const isMeant =
      (bracket === '[' || bracket === ']') &&
      (OUTWARD_INTERVAL.test(source) || /\\left\[ ?\\begin/.test(source));
    return bracket && !isMeant && {bracket};
  },
};

const unknownCommand = {
  code: 'repairs.unknownCommand',
  on: ['command'],
  check: ({node}) => !isKnownCommand(node.name) && {command: node.name},
};

/** TeX raises only the 3 of `2^32`, which its writer may not mean. */
const longExponent = {
  code: 'repairs.longExponent',
  on: ['^'],
  check({node: {arg}}, source) {
    const match = isDigit(arg) && matchAt(/\d\.?\d+/y, source, arg.start);
    return match && {exponent: match[0]};
  },
};

/** Text from a photo or a PDF has lost its scripts, as in `3x2+5x=0`. */
const lostScript = {
  code: 'repairs.lostScript',
  on: ['root'],
  check(site, source) {
    const [written] = /[\^_{]/.test(source)
      ? []
      : (/(?<![a-zA-Z\\])(?!(?<=\d)[eE])[a-zA-Z]\d+/.exec(source) ?? []);
    return written && {written};
  },
};

const numberOrFactor = {
  code: 'repairs.numberOrFactor',
  on: ['root'],
  check(site, source) {
    const [, written] = /\d (\([1-9]\))$/.exec(source.slice(-5)) ?? [];
    return written && source.includes('=') && {written};
  },
};

/** Under a column sum, whose result would be subtracted. */
const ruledLine = {
  code: 'repairs.ruledLine',
  on: ['root'],
  check: (site, source) => /\d ?-{3,40} ?\d/.test(source) && {},
};

const hasTwoBars = (cell) =>
  cell.filter(({name}) => name === '\\over').length > 1;

const doubleFraction = {
  code: 'repairs.doubleFraction',
  on: ['\\over'],
  wholeRow: true,
  check: ({row}) => tableOf(row).flat().some(hasTwoBars) && {},
};

export const DOUBTS = [
  unpairedBracket,
  unknownCommand,
  longExponent,
  lostScript,
  numberOrFactor,
  ruledLine,
  doubleFraction,
  repeats,
];
