import {parseSyntax, standardLatex} from '../../latex';
import {typesetFormula} from '../../typeset';
import {escapeText, provideCharacters, withCyrillicFont} from './characters';
import {hasOnlyExportableCommands, provideCommands} from './commands';
import {isRowBreak, printPortable} from './portable';

/** The inside of a formula for LaTeX, or null if it would stop the compile. */
function writeMaths(latex, {display}, preamble) {
  const standard = standardLatex(latex);
  if (!hasOnlyExportableCommands(standard)) return null;
  if (typesetFormula(standard, {display}).errors.length > 0) return null;

  const {body} = parseSyntax(standard);
  // A blank line would end the paragraph, and a closing `\ ` needs its blank.
  const text = printPortable(body, preamble).replace(/\s+/g, ' ').trimStart();
  const rows = body.some(isRowBreak)
    ? `\\begin{gathered}{}${text}\\end{gathered}`
    : text;
  provideCommands(rows, preamble);
  return provideCharacters(rows, preamble);
}

const asVisibleSource = (latex, preamble) =>
  `\\texttt{${escapeText(latex.replace(/\s+/g, ' '), preamble)}}`;

export function writeInlineFormula({latex, display = false}, preamble) {
  const maths = writeMaths(latex, {display}, preamble);
  if (maths === null) return asVisibleSource(latex, preamble);
  return (
    maths &&
    withCyrillicFont(`$${display ? '\\displaystyle ' : ''}${maths}$`, preamble)
  );
}

function writeTag(number, preamble) {
  const [, inBrackets] = number.match(/^\((.*)\)$/) ?? [];
  return `\\tag${inBrackets ? '' : '*'}{${escapeText(inBrackets || number, preamble)}}`;
}

export function writeDisplayFormula({latex, number}, preamble) {
  const maths = writeMaths(latex, {display: true}, preamble);
  if (maths === null)
    return asVisibleSource(`${latex} ${number ?? ''}`.trim(), preamble);
  const tag = number ? ` ${writeTag(number, preamble)}` : '';
  return withCyrillicFont(`\\[\n  ${maths || '{}'}${tag}\n\\]`, preamble);
}
