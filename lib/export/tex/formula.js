import {parseSyntax, standardLatex} from '../../latex';
import {typesetFormula} from '../../typeset';
import {
  escapeText,
  provideCharacters,
  withCyrillicFont,
  withPhrasesJoined,
} from './characters';
import {hasOnlyExportableCommands, provideCommands} from './commands';
import {fitOf, shrunkDisplay, shrunkToPage} from './fit';
import {environment} from './layout';
import {isRowBreak, printPortable} from './portable';

/** The inside of a formula for LaTeX and its `fit`, or null if it would stop the compile. */
function writeMaths(latex, {display}, preamble) {
  const standard = standardLatex(latex);
  if (!hasOnlyExportableCommands(standard)) return null;
  const picture = typesetFormula(standard, {display});
  if (picture.errors.length > 0) return null;

  const {body} = parseSyntax(standard);
  // A blank line would end the paragraph, and a closing `\ ` needs its blank.
  const text = printPortable(body, preamble).replace(/\s+/g, ' ').trimStart();
  const rows = body.some(isRowBreak)
    ? `\\begin{gathered}{}${text}\\end{gathered}`
    : text;
  provideCommands(rows, preamble);
  return {
    text: withPhrasesJoined(provideCharacters(rows, preamble), preamble),
    width: picture.width,
    fit: fitOf(picture, body),
  };
}

const asVisibleSource = (latex, preamble) =>
  `\\texttt{${escapeText(latex.replace(/\s+/g, ' '), preamble)}}`;

function inLine({text, fit}, display, preamble) {
  if (!text) return '';
  const maths = withCyrillicFont(
    `$${display ? '\\displaystyle ' : ''}${text}$`,
    preamble,
  );
  return fit === 'shrunk' ? shrunkToPage(maths, preamble) : maths;
}

export function writeInlineFormula({latex, display = false}, preamble) {
  const maths = writeMaths(latex, {display}, preamble);
  return maths
    ? inLine(maths, display, preamble)
    : asVisibleSource(latex, preamble);
}

function writeTag(number, preamble) {
  const [, inBrackets] = number.match(/^\((.*)\)$/) ?? [];
  return `\\tag${inBrackets ? '' : '*'}{${escapeText(inBrackets || number, preamble)}}`;
}

export function writeDisplayFormula({latex, number}, preamble) {
  const maths = writeMaths(latex, {display: true}, preamble);
  if (!maths)
    return asVisibleSource(`${latex} ${number ?? ''}`.trim(), preamble);
  // TeX neither breaks nor shrinks a display: it lets it run off the page.
  if (maths.fit === 'broken') {
    const after = number ? `\\quad ${escapeText(number, preamble)}` : '';
    return environment('center', inLine(maths, true, preamble) + after);
  }
  const tag = number ? ` ${writeTag(number, preamble)}` : '';
  const display = withCyrillicFont(
    `\\[\n  ${maths.text || '{}'}${tag}\n\\]`,
    preamble,
  );
  return maths.fit === 'whole'
    ? display
    : environment('center', shrunkDisplay(display, maths.width, preamble));
}
