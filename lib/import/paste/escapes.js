// LaTeX that went through a program's string, with its escapes shown or obeyed.
import {isKnownCommand} from '../../latex';

const QUOTED = /^\s*(r?)(["'])((?:\\.|(?!\2)[^\\\n])*)\2,?\s*$/;
const NOTEBOOK_LINE = /^\s*"(?:\\.|[^"\\])*",?\s*$/;
const ESCAPE = /\\(u[\da-f]{4}|[\\nrt"'/])/gi;
const ESCAPED = {n: '\n', r: '', t: '\t'};
// Only a string shows its line ends, or doubles a command's backslash.
const SHOWN_LINE_END = /\\n(?:\\[\\n]|[$"\d]|$)|[$.:]\\n/;
const DOUBLED = /\\\\(?:[a-zA-Z]{2}|[[(])/;

const unescaped = (text) =>
  text.replace(ESCAPE, (escape, code) =>
    code.length > 1
      ? String.fromCharCode(parseInt(code.slice(1), 16))
      : (ESCAPED[code] ?? code),
  );

const hasOnlyEscapes = (text) =>
  (text.match(/\\(?:[a-zA-Z]\w*|.)/g) ?? []).every(
    (word) =>
      /^\\(?:u[\da-fA-F]{4}|[\\nrt"'/])/.test(word) &&
      !(word.length > 2 && isKnownCommand(/^\\[a-zA-Z]*/.exec(word)[0])),
  );

/** The contents of a JSON or Python string, or of a notebook's lines. */
export function withoutEscapes(text) {
  if (!text.includes('\\')) return text;
  const lines = text.trim().split('\n');
  if (lines.length > 1) {
    const isCell =
      lines.every((line) => NOTEBOOK_LINE.test(line)) && hasOnlyEscapes(text);
    return isCell
      ? lines.map((line) => unescaped(QUOTED.exec(line)[3])).join('')
      : text;
  }
  const [, isRaw, quote, inner = text] = QUOTED.exec(text) ?? [];
  if (isRaw) return inner;
  const isString = quote
    ? SHOWN_LINE_END.test(inner) || DOUBLED.test(inner)
    : SHOWN_LINE_END.test(inner) && !/^\s*[{[]\s*["{]/.test(inner);
  return isString && hasOnlyEscapes(inner) ? unescaped(inner) : text;
}

const LETTERS = {
  '\x07': 'a',
  '\b': 'b',
  '\f': 'f',
  '\v': 'v',
  '\t': 't',
  '\r': 'r',
  '\n': 'n',
};
// eslint-disable-next-line no-control-regex -- these are what \a, \b and the others become
const OBEYED = /([\x07\b\f\v\t\r\n])([a-zA-Z]+)/g;
// Words may follow a tab or a line end, so only these are surely commands there.
const SURE = /^\\(?:[abfv]..|times$|theta$|tfrac$|right$|rightarrow$)/;
const WORDS = /^\\(?:to|top|ne|ni|nu|not|rm|rang|real)$/;

/** In a string, the \f of \frac becomes a form feed and the \t of \times a tab. */
export function withLostBackslashes(text) {
  const commandOf = (control, rest) => {
    const name = `\\${LETTERS[control]}${rest}`;
    return !WORDS.test(name) && isKnownCommand(name) ? name : null;
  };
  const isDamaged = [...text.matchAll(OBEYED)].some(
    ([, control, rest]) =>
      SURE.test(`\\${LETTERS[control]}${rest}`) && commandOf(control, rest),
  );
  return isDamaged
    ? text.replace(
        OBEYED,
        (found, control, rest) => commandOf(control, rest) ?? found,
      )
    : text;
}
