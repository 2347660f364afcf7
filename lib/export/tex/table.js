import {max, sum} from 'd3-array';

import {plainText} from '../../markdown';
import {shrunkToPage} from './fit';
import {writeInlines} from './inlines';

// About what a line of the page holds, and what a cell's padding takes of it.
const LINE_CHARACTERS = 70;
const PADDING_CHARACTERS = 3;
const ROWS_ON_A_PAGE = 20;
const MOST_SHRUNK_ROWS = 60;
const WIDEST_UNWRAPPED = 30;

const longestWord = (text) => max(text.split(' '), (word) => word.length);

/**
 * Columns as wide as their text, or wrapping ones if they wouldn't all fit.
 * Where not even their words would, the table `isShrunk`.
 */
function layoutOf(align, rows) {
  const widthsBy = (measure) =>
    align.map(
      (_, column) =>
        max(rows, (row) => measure(plainText(row[column] ?? []))) +
        PADDING_CHARACTERS,
    );
  const widths = widthsBy((text) => text.length);
  const unwrapped = align.map((side) => side?.[0] ?? 'l');
  if (sum(widths) <= LINE_CHARACTERS) return {columns: unwrapped};
  if (
    sum(widthsBy(longestWord)) > LINE_CHARACTERS &&
    rows.length <= MOST_SHRUNK_ROWS
  ) {
    const columns = unwrapped.map((column, at) =>
      widths[at] > WIDEST_UNWRAPPED ? 'p{15em}' : column,
    );
    return {columns, isShrunk: true};
  }
  const weights = widths.map(Math.sqrt);
  const columns = weights.map(
    (weight) =>
      `p{\\dimexpr${(weight / sum(weights)).toFixed(2)}\\linewidth-2\\tabcolsep}`,
  );
  return {columns};
}

const inBold = (children) =>
  children.length > 0 ? [{type: 'strong', children}] : [];

export function writeTable({align, header, rows}, preamble) {
  const shown = header.some((cell) => cell.length > 0)
    ? [header.map(inBold), ...rows]
    : rows;
  const {columns, isShrunk} = layoutOf(align, [header, ...rows]);
  const environment =
    shown.length > ROWS_ON_A_PAGE && !isShrunk ? 'longtable' : 'tabular';
  preamble.packages.add(environment);
  const writeRow = (row) =>
    row.map((cell) => writeInlines(cell, preamble)).join(' & ');
  const table = [
    `\\begin{${environment}}{|${columns.join('|')}|}`,
    '  \\hline',
    ...shown.map((row) => `  ${writeRow(row)} \\\\ \\hline`),
    `\\end{${environment}}`,
  ].join('\n');
  return isShrunk ? shrunkToPage(table, preamble) : table;
}
