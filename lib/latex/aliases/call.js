import {closingBrace, parseSyntax, replaceRange, spaceEnd} from '../syntax';

const OPTION = /\s*\[([^[\]]{0,120})\]/y;
const CLOSERS = {'(': ')', '[': ']', '|': '|'};
const NOT_ARGUMENTS = new Set(['}', '&', '\\\\', '\\right', '\\end']);
const LONGEST_UNBRACED = 100;
const LONGEST_BRACKETED = 1000;

/** One use of an alias: reads its arguments, and gives the edits to make. */
export class Call {
  constructor(source, node, isRaised) {
    this.source = source;
    this.node = node;
    this.isRaised = isRaised;
    this.at = node.start + node.name.length;
  }

  /** The next character that is not a blank. */
  peek() {
    return this.source[spaceEnd(this.source, this.at)];
  }

  /** Consumes a match of a sticky pattern, if one comes next. */
  take(pattern) {
    pattern.lastIndex = this.at;
    const match = pattern.exec(this.source);
    if (match) this.at = pattern.lastIndex;
    return match;
  }

  star() {
    if (this.source[this.at] === '*') this.at++;
  }

  option() {
    return this.take(OPTION)?.[1] ?? '';
  }

  /** Consumes an argument and gives the range of its contents. */
  argument() {
    const {source, at} = this;
    const start = spaceEnd(source, at);
    if (source[start] === '{') {
      const closeAt = closingBrace(source, start);
      this.at = closeAt < 0 ? source.length : closeAt + 1;
      // An unclosed brace stays, for the repairs to find.
      return closeAt < 0
        ? {start, end: this.at}
        : {start: start + 1, end: closeAt};
    }
    const [next] = parseSyntax(
      source.slice(start, start + LONGEST_UNBRACED),
    ).body;
    const node = next?.type === 'scripts' ? next.base : next;
    if (!node || NOT_ARGUMENTS.has(node.name)) return {start: at, end: at};
    this.at = start + node.end;
    return {start, end: this.at};
  }

  /** Consumes an argument and gives its text. */
  raw() {
    const {start, end} = this.argument();
    return this.source.slice(start, end).trim();
  }

  /** Like `argument`, for one in (), [] or ||; null if there is none. */
  bracketed() {
    const {source} = this;
    const start = spaceEnd(source, this.at);
    const closer = CLOSERS[source[start]];
    const limit = Math.min(source.length, start + LONGEST_BRACKETED);
    let depth = 1;
    for (let end = start + 1; closer && end < limit; end++) {
      if (source[end] === closer) depth--;
      else if (source[end] === source[start]) depth++;
      if (depth === 0) {
        this.at = end + 1;
        return {start: start + 1, end};
      }
    }
    return null;
  }

  /** How many braced arguments come next, up to `most`. */
  countGroups(most) {
    const {at} = this;
    let count = 0;
    while (count < most && this.peek() === '{') {
      this.argument();
      count++;
    }
    this.at = at;
    return count;
  }

  /** The arguments stay where they are, and the template goes around them. */
  edits(template) {
    const parts = template.split(/(?<!\\)#/);
    if (parts.length > 1) this.star();
    let from = this.node.start;
    return parts.map((text, index) => {
      if (index === parts.length - 1) return replaceRange(from, this.at, text);
      const {start, end} = this.bracketed() ?? this.argument();
      const edit = replaceRange(from, start, text);
      from = end;
      return edit;
    });
  }
}
