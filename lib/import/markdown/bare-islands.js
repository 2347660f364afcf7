// Maths with no delimiters is looked for last, in what the other islands leave.
import {message} from '../../work';
import {findBareMaths, isBareFormula} from '../bare-maths';
import {expandMath, isTextCommand} from '../tex';

const MAY_HOLD_MATHS =
  /[\\^_=+<>≤≥≠≈×÷·√]|[\w)] - [\w(]|[\d)] ?\* ?[\w(]|[a-zA-Z']\(/;
const LINE_MARKS =
  /^(?:\s*(?:>|#{1,6} |[-*+•] |（\d{1,3}） *|[①-⑳] +|\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})[.)] +(?![=+^])))*/;

/** As recognisers of single formulas write: x ^ { 2 }. They add no Markdown. */
export const hasSpacedTokens = (latex) => latex.includes(' { ');

export const isFormulaLine = (line) =>
  isBareFormula(line.replace(LINE_MARKS, ''));

/** What looked like maths may be only prose with an \ldots in it. */
function maskFormula(masked, page) {
  const written = page.raw(masked);
  const latex = written.replaceAll('\r', '\n').replace(/^\\q?quad\b/, '');
  const isProse =
    !/[=^_+<>≤≥≠]|\\begin| - /.test(latex) &&
    latex.match(/\\[a-zA-Z]+/g)?.every(isTextCommand);
  const write = (reader) =>
    isProse
      ? reader.tex(latex)
      : reader.draft.math(expandMath(latex, reader.job));
  return page.placeholder(write, written);
}

function maskLine(line, page) {
  if (line.startsWith('| ') && !hasSpacedTokens(line)) {
    return line
      .split('|')
      .map((cell) => maskLine(cell, page))
      .join('|');
  }
  let [masked] = LINE_MARKS.exec(line);
  const rest = line.slice(masked.length);
  let copied = 0;
  for (const {start, end} of findBareMaths(rest)) {
    masked +=
      rest.slice(copied, start) + maskFormula(rest.slice(start, end), page);
    copied = end;
  }
  return masked + rest.slice(copied);
}

/** A dash before a formula may be its sign or a bullet, so the user is asked. */
function maskDashedFormula(line, isBullet, page) {
  if (hasSpacedTokens(line)) return maskFormula(line, page);
  const bullet = isBullet ? '- ' : '';
  const latex = page.raw(line.slice(bullet.length));
  const doubt = message(
    isBullet ? 'importing.dashAsBullet' : 'importing.dashAsMinus',
  );
  return (
    bullet +
    page.placeholder(
      ({draft, job}) => draft.formula(expandMath(latex, job), {doubt}),
      latex,
    )
  );
}

const isDashed = (line) => line?.startsWith('- ');

function maskParagraph(paragraph, page) {
  const lines = paragraph.split('\n');
  const runsOverLines =
    lines.length > 1 && paragraph.includes('\\') && isBareFormula(paragraph);
  if (runsOverLines) return maskFormula(paragraph, page);
  const mask = (line, at) => {
    if (!MAY_HOLD_MATHS.test(line)) return line;
    if (!isDashed(line) || !isBareFormula(line)) return maskLine(line, page);
    return maskDashedFormula(
      line,
      isDashed(lines[at - 1]) || isDashed(lines[at + 1]),
      page,
    );
  };
  return lines.map(mask).join('\n');
}

export const maskBareMaths = (text, page) =>
  text
    .split('\n\n')
    .map((paragraph) => maskParagraph(paragraph, page))
    .join('\n\n');
