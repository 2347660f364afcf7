import {tokenAt} from '../../latex';
import {Refusal} from '../../work';
import {IMPORT_LIMITS} from '../limits';

export const TOKENS_PER_STEP = 500;

const BLANK_LINE = /\n[ \t]*\n/y;
const BLANKS = /[ \t]*(?:\n(?![ \t]*\n)[ \t]*)?/y;
const NESTING_MARKS = /\\[^]|[{}\])>%]|\n[ \t]*\n/g;
const CLOSERS = {'[': ']', '(': ')', '<': '>'};

export const isBlankLine = (token) =>
  token.type === 'space' &&
  token.text.indexOf('\n') !== token.text.lastIndexOf('\n');

/** TeX's input: the source, with the text of macros stacked on top of it. */
export class Scanner {
  at = 0;

  /** The use of a macro in the source that the current text grew from. */
  origin = null;

  suspended = [];

  constructor(source, spend, hasComments) {
    this.source = source;
    this.spend = spend;
    this.hasComments = hasComments;
  }

  get progress() {
    const {at, source} = this.suspended[0] ?? this;
    return at / source.length;
  }

  /** Puts text in front of what is left. `name` is the command that made it. */
  insert(text, name) {
    const origin = this.origin ?? {name, size: 0};
    origin.size += text.length + 1;
    const depth = this.suspended.push({
      source: this.source,
      at: this.at,
      origin: this.origin,
    });
    if (
      origin.size > IMPORT_LIMITS.expansion ||
      depth > IMPORT_LIMITS.nesting
    ) {
      throw new Refusal('importing.endlessMacro', {name: origin.name});
    }
    this.spend(text.length + 1);
    this.source = text;
    this.at = 0;
    this.origin = origin;
  }

  /** Gives a function that comes back to this place. */
  bookmark() {
    const {source, at, origin} = this;
    const suspended = [...this.suspended];
    return () => Object.assign(this, {source, at, origin, suspended});
  }

  /** The next character, or undefined at the end. */
  peek() {
    while (this.at >= this.source.length && this.suspended.length > 0) {
      Object.assign(this, this.suspended.pop());
    }
    return this.source[this.at];
  }

  next() {
    if (this.at >= this.source.length && this.peek() === undefined) return null;
    const token = tokenAt(this.source, this.at, this.hasComments);
    this.at = token.end;
    return token;
  }

  /** Takes what a sticky pattern matches here. */
  take(pattern) {
    this.peek();
    pattern.lastIndex = this.at;
    const found = pattern.exec(this.source);
    if (found) this.at = pattern.lastIndex;
    return found?.[0] ?? null;
  }

  /** A comment takes its line's end with it, unless a blank line follows. */
  endComment() {
    BLANK_LINE.lastIndex = this.at;
    if (!BLANK_LINE.test(this.source)) this.take(BLANKS);
  }

  skipBlanks() {
    if (this.peek() <= ' ') this.take(BLANKS);
    while (this.peek() === '%' && this.hasComments) {
      this.next();
      this.endComment();
    }
  }

  /** Takes `character` if it comes next. */
  accept(character) {
    this.skipBlanks();
    const isThere = this.peek() === character;
    if (isThere) this.at++;
    return isThere;
  }

  /** Takes what lies between the bracket here and `closer`; null if it never closes. */
  bracketed(closer, hasComments = this.hasComments) {
    const {source, at} = this;
    let depth = 0;
    NESTING_MARKS.lastIndex = at + 1;
    let mark = NESTING_MARKS.exec(source);
    for (; mark && depth >= 0; mark = NESTING_MARKS.exec(source)) {
      const [text] = mark;
      if (text === closer && depth === 0) {
        this.at = mark.index + 1;
        return source.slice(at + 1, mark.index);
      }
      if (text === '{') depth++;
      else if (text === '}') depth--;
      else if (text[0] === '\n' && closer !== '}' && depth === 0) break;
      else if (text === '%' && hasComments) {
        const lineEnd = source.indexOf('\n', mark.index);
        NESTING_MARKS.lastIndex = lineEnd < 0 ? source.length : lineEnd;
      }
    }
    this.spend((mark?.index ?? source.length) - at);
    return null;
  }

  /** A group's contents, or else one command or character. */
  argument(hasComments = this.hasComments) {
    this.skipBlanks();
    const first = this.peek();
    if (first === '{')
      return (
        this.bracketed('}', hasComments) ??
        this.take(/.[^}\n]*\}?/y).replace(/[{}]/g, '')
      );
    if (first === '\\') return this.next().text;
    return this.take(/[^}\s]/uy) ?? '';
  }

  name() {
    return this.argument().trim();
  }

  option(opener = '[') {
    this.skipBlanks();
    return this.peek() === opener ? this.bracketed(CLOSERS[opener]) : null;
  }

  /** Passes over arguments, given by their opening marks: '*[{{'. */
  skip(signature) {
    for (const mark of signature) {
      if (mark === '{') this.argument();
      else if (mark === '*') this.accept('*');
      else this.option(mark);
    }
  }

  /** Takes the text up to `end`, unread, and `end` itself. */
  until(end) {
    this.peek();
    const {source, at} = this;
    const found = source.indexOf(end, at);
    this.at = found < 0 ? source.length : found + end.length;
    return source.slice(at, found < 0 ? source.length : found);
  }

  /** Some of what comes next, without taking it. */
  ahead(length) {
    this.peek();
    return this.source.slice(this.at, this.at + length);
  }
}
