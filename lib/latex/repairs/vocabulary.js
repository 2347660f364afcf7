import katex from 'katex';
import {createMemory} from '../../work';
import {COMMAND_ALIASES} from '../aliases';
import {commandSet} from '../syntax';

const MAX_REMEMBERED = 5000;

/** The table of names is large, and loads on first use. */
export const decodeEntities = (text) =>
  text.includes('&') ? require('./entities').decodeHTMLStrict(text) : text;

const mathMlOf = (latex) =>
  katex.renderToString(latex, {output: 'mathml', strict: false});

function katexError(latex) {
  try {
    mathMlOf(latex);
    return '';
  } catch (error) {
    return error.message;
  }
}

/** KaTeX is asked once about each name, so no list of its names is kept here. */
function remembered(ask) {
  const remember = createMemory(MAX_REMEMBERED);
  return (name) => remember(name, ask);
}

export const isKnownCommand = remembered(
  (name) =>
    COMMAND_ALIASES.has(name) ||
    !katexError(name).includes('Undefined control sequence'),
);
/** The characters that a command draws, its arguments aside: α for \alpha, none for \frac. */
export const charactersOf = remembered((name) => {
  const latex = `${name}{}{}`;
  if (katexError(latex)) return '';
  const drawn = mathMlOf(latex).replace(/<annotation[^]*|<[^>]*>/g, '');
  return decodeEntities(drawn);
});
export const isDelimiter = remembered((name) => !katexError(`\\big${name}`));
export const isSymbol = remembered((name) => !katexError(`x^${name}`));
export const worksInText = remembered(
  (name) => !katexError(`\\text{${name}{1em}{1em}}`),
);
export const takesLimits = remembered(
  (name) => !katexError(`${name}\\limits`) || !katexError(`${name}{x}\\limits`),
);

export const SIZERS = commandSet(`left right middle big Big bigg Bigg bigl Bigl
  biggl Biggl bigr Bigr biggr Biggr bigm Bigm biggm Biggm`);

export const TEXT_COMMANDS = commandSet(
  'text textrm textit textbf textsf texttt textup textmd textnormal',
);

const SIGNS = new Set([
  ...'=<>+-,;:&',
  ...commandSet(`le leq leqslant ge geq geqslant ne neq approx equiv sim pm mp
    times cdot div to in Rightarrow \\`),
]);

/** Spacing commands, by their rough width in spaces. */
export const SPACES = new Map([
  ['\\!', 0],
  ['\\,', 0.5],
  ['\\:', 1],
  ['\\;', 1],
  ['\\ ', 1],
  ['~', 1],
  ['\\enspace', 1.5],
  ['\\quad', 3],
  ['\\hspace', 3],
  ['\\qquad', 6],
]);

/** A node without its scripts. */
export const coreOf = (node) => node.base ?? node;

export const isDigit = (node) =>
  node?.type === 'char' && node.name >= '0' && node.name <= '9';
export const isLetter = (node) =>
  node?.type === 'char' && /[a-z]/i.test(node.name);
export const isSpace = (node) => SPACES.has(node?.name);
export const isSeparator = (node) => node.name === '&' || node.name === '\\\\';

/** Whether a node is a relation, an operator or punctuation. */
export const isSign = (node) => SIGNS.has(node.name);
