// Gathers one formula's source, with the file's macros expanded and its
// comments, labels and references taken out, so that it stands alone.
import {COMMAND_SIGNATURES} from '../../latex';
import {plainTextOf} from '../draft';
import {commands as DEFINITIONS} from './constructs/definitions';
import {stepCounter} from './numbering';
import {readShorthand} from './constructs/symbols';
import {applyMacro, expand} from './expansion';
import {byCommand, each} from '../rows';
import {TOKENS_PER_STEP, isBlankLine} from './scanner';

const PLAIN_MATH = /[^\\{}$%\n]+/y;

const NO_ARGUMENT = /\s|\[[^[\]]*\]?/g;

const LETTER = /[a-zA-Z]/;
const QUOTE_IN_WORD = /[a-zA-Z]"[a-z]{2}/;

function write(formula, text) {
  const isGlued = formula.endsInCommand && LETTER.test(text[0]);
  formula.latex += isGlued ? ` ${text}` : text;
  formula.endsInCommand = false;
  formula.row.isFilled ||= text !== '\\\\' && text.trim() !== '';
}

/** Gives the row that has just ended its number, and its labels with it. */
function endRow(formula, reader) {
  const {job} = reader;
  const {row} = formula;
  const counts =
    formula.numbering && !row.tag && !row.isUnnumbered && row.isFilled;
  const number = counts ? stepCounter(reader, 'equation') : row.tag;
  if (counts) formula.numbers.push(number);
  if (number) row.keys.forEach((key) => job.references.define(key, number));
  formula.row = {keys: number ? [] : row.keys};
}

function openText(formula, reader, name) {
  formula.textDepth = Math.min(formula.textDepth, formula.depth + 1);
  return name;
}

const mention = ({scanner, job}) => {
  const key = scanner.name();
  return job.references.mention(key, key.replace(/[\\_^#$%&{}]/g, '-'));
};

const dropping =
  (signature) =>
  (formula, {scanner}) =>
    scanner.skip(signature);

// Each row gives the text to keep, if any.
const IN_MATH = byCommand({
  ...each(
    'text textrm textbf textit textsf texttt textsc textsl textup textmd textnormal emph mbox hbox fbox intertext shortintertext',
    openText,
  ),
  ...each(
    'xspace qedhere pause noindent centering displaybreak hfill',
    dropping(''),
  ),
  ...each('index vspace', dropping('*{')),
  ...each('ensuremath alert only uncover onslide visible', dropping('<')),
  ...each(
    'ref autoref cref Cref',
    (formula, reader) => `\\text{${mention(reader)}}`,
  ),
  // Notes written for MathJax define their macros inside a formula.
  ...each(
    'newcommand renewcommand providecommand def gdef let DeclareMathOperator',
    (formula, reader, name) => DEFINITIONS[name.slice(1)](reader, name),
  ),
  eqref: (formula, reader) => `\\text{(${mention(reader)})}`,
  ...each('nonumber notag', (formula) => {
    formula.row.isUnnumbered = true;
  }),
  // In a chat's copy this may be half of a row break; in a .tex file it is a space.
  '\n': (formula, {scanner}, name) => (scanner.hasComments ? '\\ ' : name),
  label(formula, {scanner}) {
    formula.row.keys.push(scanner.name());
  },
  tag(formula, {scanner}, name) {
    formula.row.tag =
      /^\*? ?\{\$?([^{}$]*)/.exec(scanner.ahead(40))?.[1] ?? '*';
    return openText(formula, null, name);
  },
  ...each('\\ cr', (formula, reader) => {
    const isOutermost = formula.environments === 0 && formula.depth === 0;
    if (isOutermost && formula.numbering !== 'whole') endRow(formula, reader);
    return '\\\\';
  }),
  ...each('cite footnote', (formula, reader, name) => {
    const {scanner} = reader;
    const option = scanner.option();
    const call = `${name}${option ? `[${option}]` : ''}{${scanner.argument()}}`;
    return `\\text{${plainTextOf(reader.runsOf(call))}}`;
  }),
  begin(formula, {scanner, job}) {
    const name = scanner.name();
    const own = job.environments.get(name);
    if (own) return applyMacro(scanner, name, own);
    formula.environments++;
    return `\\begin{${name}}`;
  },
  end(formula, {scanner, job, scopes}) {
    const name = scanner.name();
    const own = job.environments.get(name);
    if (own) return scanner.insert(own.ending, name);
    const isInner = formula.environments > 0 && name !== formula.environment;
    const isOpenOutside =
      name === 'document' || scopes.some((scope) => scope.name === name);
    if (name.endsWith('@') && !isOpenOutside) return '';
    if (
      isInner ? name !== 'document' : !isOpenOutside && !formula.environment
    ) {
      formula.environments -= Number(isInner);
      return `\\end{${name}}`;
    }
    // The reader closes the scope, also where the \end has the wrong name.
    formula.isClosed = name === formula.environment;
    formula.hasEnded = true;
    return scanner.insert(
      `\\end{${isOpenOutside ? name : formula.environment}}`,
      name,
    );
  },
});

/** Counts off the arguments that the last command at this depth waits for. */
function supply({awaited, depth}, count) {
  awaited[depth] = Math.max(0, (awaited[depth] ?? 0) - count);
}

function readCommand(formula, reader, written) {
  const {awaited, depth} = formula;
  // The whole of \ten is the argument in \sqrt\ten, not the 1 of its 10.
  if (
    awaited[depth] &&
    reader.job.macros.get(written)?.parameters?.length === 0
  ) {
    reader.scanner.insert(`{${written}}`, written);
    return;
  }
  const name = expand(reader, written);
  if (!name) return;
  supply(formula, 1);
  awaited[depth] ||= /^o?(m+)$/.exec(
    COMMAND_SIGNATURES.get(name) ?? '',
  )?.[1].length;
  const row = IN_MATH.get(name);
  const text = row ? row(formula, reader, name) : name;
  if (!text) return;
  write(formula, text);
  formula.endsInCommand = text === name && LETTER.test(name[1]);
}

/** In $5%$ the sign can't be a comment, which would take the closer with it. */
function readComment(formula, scanner, {text, start}) {
  if (/\d/.test(scanner.source[start - 1]) && text.includes(formula.closer)) {
    write(formula, '\\%');
    scanner.at = start + 1;
  } else {
    scanner.endComment();
  }
}

/** Within text, or alone within a display's braces or table, a dollar opens inner maths. */
const isInnerDollar = ({depth, environments, textDepth, isDisplay}, scanner) =>
  depth >= textDepth ||
  (isDisplay && depth + environments > 0 && scanner.peek() !== '$');

function readToken(formula, reader, token) {
  const {text} = token;
  if (
    text === formula.closer &&
    !(text === '$' && isInnerDollar(formula, reader.scanner))
  ) {
    formula.isClosed = true;
    formula.hasEnded = true;
  } else if (token.type === 'command') {
    readCommand(formula, reader, text);
  } else if (token.type === 'comment') {
    readComment(formula, reader.scanner, token);
  } else if (formula.endsAtBlankLine && isBlankLine(token)) {
    reader.scanner.at = token.start;
    formula.hasEnded = true;
  } else {
    if (text === '{') {
      supply(formula, 1);
      formula.awaited[++formula.depth] = 0;
    } else if (text === '}' && --formula.depth < formula.textDepth) {
      formula.textDepth = Infinity;
    }
    write(formula, text);
  }
}

/**
 * Reads up to `closer`, or the \end of `environment`. `numbering` is 'whole' or
 * 'rows' for a numbered one. Gives `{latex, numbers, isClosed}`.
 */
export function* collectMath(
  reader,
  {closer, environment, numbering, endsAtBlankLine, isDisplay},
) {
  const {scanner} = reader;
  const formula = {
    closer,
    environment,
    numbering,
    endsAtBlankLine,
    isDisplay,
    latex: '',
    numbers: [],
    row: {keys: []},
    depth: 0,
    awaited: [],
    textDepth: Infinity,
    environments: 0,
    endsInCommand: false,
    isClosed: false,
    hasEnded: false,
  };
  reader.inMath = true;
  for (let count = 1; !formula.hasEnded; count++) {
    if (count % TOKENS_PER_STEP === 0) yield;
    const plain = scanner.take(PLAIN_MATH);
    const isProse =
      formula.depth >= formula.textDepth || QUOTE_IN_WORD.test(plain ?? '');
    if (plain) {
      if (formula.awaited[formula.depth])
        supply(formula, plain.replace(NO_ARGUMENT, '').length);
      write(formula, isProse ? readShorthand(plain, reader.job) : plain);
    }
    const token = scanner.next();
    if (!token) break;
    readToken(formula, reader, token);
  }
  reader.inMath = false;
  if (numbering || formula.row.tag) endRow(formula, reader);
  return formula;
}
