import {childrenOf, isLetterCode, printSyntax, replaceNode} from '../syntax';
import {isDigit, isLetter} from './vocabulary';

// People do not put blanks in these places; recognisers do.
const SPACED_TOKENS =
  /\s[\^_']\s|[\^_]\s\{|\s\{\s|\d\s\d\s|\s\d\s\d|^\d\s\d|\d\s\.\s\d/;
const LOOSE_BLANKS = /\s\s|[^\S ]|^ | $/;

/** Whether two tokens that had a blank between them read differently without. */
function needsBlank(previous, next, endsArgument) {
  const isWordy = /[a-z\d]/i.test(next[0]);
  if (previous === '\\\\' || previous === '*' || previous === '&') return true;
  if (previous[0] === '\\')
    return isWordy && isLetterCode(previous.charCodeAt(1));
  return isWordy && endsArgument;
}

function write(out, text) {
  if (out.hasBlank && needsBlank(out.last, text, out.endsArgument))
    out.text += ' ';
  out.text += text;
  out.last = text;
  out.hasBlank = false;
  out.endsArgument = false;
}

/** The one letter or digit of a script written as `{ 2 }`. */
function loneCharacter({type, body, tail}) {
  const isLone = type === 'group' && tail !== '' && body.length === 1;
  return isLone && (isDigit(body[0]) || isLetter(body[0])) ? body[0] : null;
}

function writeNode(out, node) {
  if (node.lead) out.hasBlank = true;
  if (node.type === 'char') write(out, node.name);
  else if (node.type === 'text') write(out, printSyntax(node).trimStart());
  else if (node.type === 'mark') {
    write(out, node.name);
    if (!node.arg) return;
    const lone = loneCharacter(node.arg);
    writeNode(out, lone ?? node.arg);
    out.hasBlank = lone !== null;
    out.endsArgument = out.last !== '}';
  } else {
    if (node.type === 'command') write(out, node.name + node.star.trim());
    if (node.type === 'group') write(out, node.open);
    childrenOf(node).forEach((child) => writeNode(out, child));
    if (node.type === 'group') write(out, node.close);
  }
}

export const spacedTokens = {
  on: ['root'],
  mend({node}, source) {
    if (!SPACED_TOKENS.test(source)) return null;
    const out = {text: '', last: '', hasBlank: false, endsArgument: false};
    writeNode(out, node);
    return replaceNode(node, out.text);
  },
};

// With no braces or commands, no recogniser need have put the blanks there: `2 . 3` may be a product.
const PARTED_DIGITS = /\d \. \d|\d (?!\d{3}\b)\d/;

export const joinedDigits = {
  code: 'repairs.joinedDigits',
  on: ['root'],
  mend: (site, source) =>
    !/[{\\]/.test(source) &&
    PARTED_DIGITS.test(source) &&
    spacedTokens.mend(site, source),
};

const onOneLine = (source) =>
  LOOSE_BLANKS.test(source) ? source.replace(/\s+/g, ' ').trim() : source;

// Comments, halved row breaks, lost backslashes and typed numbers are found by the kind of blank.
const TELLING_BLANKS = /%|\\\s|[^\S \n]| {2}\(\w{1,3}\)$/;

/** Most displays run over lines, and this spares them a pass of `looseBlanks`. */
export const withoutIdleBlanks = (source) =>
  TELLING_BLANKS.test(source.replaceAll('\\\\', '&'))
    ? source
    : onOneLine(source);

/** Other formulas keep their author's spacing, on one line. */
export const looseBlanks = {
  on: ['root'],
  mend({node}, source) {
    const line = onOneLine(source);
    return line !== source && replaceNode(node, line);
  },
};
