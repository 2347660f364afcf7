// The columns that an array declares.
import {insertAt, replaceNode, replaceRange, tableOf} from '../syntax';
import {matchAt} from './sites';

const COLUMN_SETTING = /[@!<>]\s*\{((?:[^{}]|\{[^{}]*\})*)\}/g;
const REPEATED_COLUMNS =
  /\*\s*\{?\s*(\d\d?)\s*\}?\s*\{((?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\}){1,20})\}/g;
const SPACING =
  /\\(?:[hm]space\*?|extracolsep)\s*\{[^{}]*\}|\\(?:q?quad|[,;:! ]|(?:[hm]skip|m?kern)[^\\]*|\w+(?:sep|space|skip))|[\s~{}]/g;

// Repeats may grow a hundredfold, and no real list of columns is longer.
const LONGEST_REPEATED = 200;

const writtenOut = (columns) =>
  columns.length > LONGEST_REPEATED
    ? columns
    : columns.replace(REPEATED_COLUMNS, (_, count, each) => each.repeat(count));

const plainColumns = (columns) =>
  columns
    .replace(COLUMN_SETTING, '')
    .replace(/\s/g, '')
    .replace(/[pmb]\{[^{}]*\}/g, 'l');

/** What `r@{=}l` puts between two columns moves into the second. */
function separatorEdits(columns, body) {
  const separators = [];
  let [passed, from] = [0, 0];
  for (const {0: setting, 1: latex, index} of columns.matchAll(
    COLUMN_SETTING,
  )) {
    passed += plainColumns(columns.slice(from, index)).replace(
      /[|:]/g,
      '',
    ).length;
    from = index + setting.length;
    if ('@!'.includes(setting[0]) && latex.replace(SPACING, ''))
      separators[passed] = latex.trim();
  }
  let column = 0;
  return body.flatMap(({name, end}) => {
    if (name === '\\\\') column = 0;
    const separator = name === '&' && separators[++column];
    return separator ? insertAt(end, separator) : [];
  });
}

export const arrayColumns = {
  on: ['environment'],
  mend({node: {name, begin, args, body}}) {
    if (name !== 'array') return null;
    const [argument] = args;
    const written = argument.open && writtenOut(argument.text);
    const columns = argument.open ? plainColumns(written) : null;
    const needed = tableOf(body).reduce(
      (most, cells) => Math.max(most, cells.length),
      1,
    );
    // What stands there is the first cell.
    if (columns === null || /[^lcr|:]/.test(columns)) {
      return insertAt(begin.end, `{${'c'.repeat(needed)}}`);
    }
    const letters = columns.replace(/[|:]/g, '');
    const more = (letters.at(-1) ?? 'c').repeat(
      Math.max(0, needed - letters.length),
    );
    return (
      columns + more !== argument.text && [
        replaceNode(argument, `{${columns}${more}}`),
        ...separatorEdits(written, body),
      ]
    );
  },
};

/** TeX's `cases` has only two columns. */
export const wideCases = {
  on: ['environment'],
  mend: ({node: {name, begin, body, finish}}) =>
    name === 'cases' &&
    tableOf(body).some((cells) => cells.length > 2) && [
      replaceNode(begin, '\\left\\{\\begin{array}{l}'),
      replaceNode(finish, '\\end{array}\\right.'),
    ],
};

const MATRIX_FENCES = {
  matrix: '..',
  pmatrix: '()',
  bmatrix: '[]',
  vmatrix: '||',
};

/** A common preamble lets a matrix take columns: `\begin{bmatrix}[cc|c]`. */
export const matrixColumns = {
  on: ['environment'],
  mend({node: {name, begin, finish}}, source) {
    const match =
      Object.hasOwn(MATRIX_FENCES, name) &&
      matchAt(/\[([lcr][lcr|:]+)\]/y, source, begin.end);
    if (!match) return null;
    const [open, close] = MATRIX_FENCES[name];
    return [
      replaceRange(
        begin.start,
        begin.end + match[0].length,
        `\\left${open}\\begin{array}{${match[1]}}`,
      ),
      replaceNode(finish, `\\end{array}\\right${close}`),
    ];
  },
};
