// What surrounds a formula in its source: delimiters, labels and numbers.
import {replaceNode, replaceRange} from '../syntax';
import {textOf} from './sites';
import {SPACES, coreOf, isSign, isSpace} from './vocabulary';

const BRACKETS = new Map([
  ['\\[', '['],
  ['\\]', ']'],
  ['\\(', '('],
  ['\\)', ')'],
  ['$', '\\$'],
]);
const DELIMITERS = [...BRACKETS.keys()];
const PAIRS = ['$$', '$$$$', '\\[\\]', '\\(\\)'];

const isPadding = (node) => isSpace(node) || node.name === '\\\\';
const isPunctuation = ({name}) => name === '.' || name === ',' || name === ';';
const delimitersOf = (row) =>
  row.map(coreOf).filter(({name}) => BRACKETS.has(name));

export const outerDelimiters = {
  on: DELIMITERS,
  wholeRow: true,
  mend({row}) {
    const marks = delimitersOf(row);
    const last = row.findLast((node) => !isPunctuation(node));
    return (
      marks[0] === coreOf(row[0]) &&
      marks.at(-1) === last &&
      PAIRS.includes(marks.map(({name}) => name).join('')) &&
      marks.map((mark) => replaceNode(mark, ''))
    );
  },
};

/** At an edge it is a leftover. Inside, it is a bracket that Markdown escaped. */
export const strayDelimiter = {
  code: 'repairs.strayDelimiter',
  on: DELIMITERS,
  wholeRow: true,
  mend({row}, source) {
    const marks = delimitersOf(row);
    const [first] = marks;
    const isPrice = (mark) =>
      mark.name === '$' && /\d/.test(source.charAt(mark.end));
    const isLeftover =
      first === coreOf(row[0]) ||
      first === row[row.length - marks.length] ||
      (first.name === '$' && marks.length % 2 === 0);
    const areDropped = isLeftover && !marks.every(isPrice);
    return marks.map((mark) =>
      replaceNode(mark, areDropped ? '' : BRACKETS.get(mark.name)),
    );
  },
};

export const outerSpacing = {
  on: ['root'],
  mend({node: {body, end}}) {
    const first = body.findIndex((node) => !isPadding(node));
    const last = body.findLastIndex((node) => !isPadding(node));
    if (first < 0 || last - first === body.length - 1) return null;
    return [
      replaceRange(0, body[first].start, ''),
      replaceRange(body[last].end, end, ''),
    ];
  },
};

export const referenceKey = {
  on: ['\\label'],
  mend({node}, source, found) {
    const key = node.args[0].text?.trim();
    if (key) found.keys.push(key);
    return replaceNode(node, '');
  },
};

/** A formula has one number. Where several rows have theirs, each stays there. */
export const tag = {
  on: ['\\tag'],
  mend({node}, source, found) {
    const text = node.args[0].text?.trim() ?? '';
    const shown = node.star ? text : `(${text})`;
    if (
      source.indexOf('\\tag') !== source.lastIndexOf('\\tag') ||
      /[\\$]/.test(text)
    ) {
      return replaceNode(node, `\\qquad\\text{${shown}}`);
    }
    if (text) found.labels.unshift(shown);
    return replaceNode(node, '');
  },
};

export const plainTexNumber = {
  on: ['\\eqno', '\\leqno'],
  wholeRow: true,
  mend({node, row}, source) {
    const {end} = row.at(-1);
    const number = source.slice(node.end, end).replace(/[\s{}]/g, '');
    return replaceRange(node.start, end, `\\tag*{${number}}`);
  },
};

const NUMBER =
  /^\((?:(?:[A-Z]\.)?[1-9]\d{0,2}(?:[.-]\d{1,3})*[a-z]?|\*{1,3}|I{2,3}|i{2,3})\)$/;
const WIDE_ENOUGH = 3;

export const writtenNumber = {
  on: ['root'],
  mend({node: {body, end}}, source, found) {
    const last = body.at(-1);
    let at = body.length - 1;
    if (last?.name === ')') at = body.findLastIndex(({name}) => name === '(');
    if (at < 1 || !isSpace(body[at - 1])) return null;
    const written = textOf(source, {start: body[at].start, end});
    const label = written.replace(/\\(?:left|right|text|mathrm)|[\s{}]/g, '');
    let width = 0;
    while (isSpace(body[at - 1])) width += SPACES.get(body[--at].name);
    const previous = body[at - 1];
    const isOperand =
      !previous || (isSign(previous) && !isPunctuation(previous));
    if (width < WIDE_ENOUGH || isOperand || !NUMBER.test(label)) return null;
    found.labels.unshift(label);
    return replaceRange(previous.end, end, '');
  },
};

// After a bracket, dots belong to a product: n(n-1)...(1).
const TYPED_NUMBER =
  /(?<=[\w}])(?:\s{2,40}|\t| ?(?:(?:\.{3,40}|-{2,40}|(?:\\ldots){1,20}|\\to) ?))\((?:\d{1,2}|i{1,3})\)$|(?<=\))\s{2,40}\(\d{1,2}\)$/;

/** As typed or photographed: `x+y=3 ... (1)`. */
export const typedNumber = {
  code: 'repairs.typedNumber',
  on: ['root'],
  mend(site, source, found) {
    const match =
      source.endsWith(')') && source.includes('=') && TYPED_NUMBER.exec(source);
    if (!match || /\\[a-z]+$/.test(source.slice(0, match.index).slice(-9)))
      return null;
    found.labels.unshift(source.slice(source.lastIndexOf('(')));
    return replaceRange(match.index, source.length, '');
  },
};
