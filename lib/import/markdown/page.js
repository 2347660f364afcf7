// Maths, TeX, HTML and recognisers' markers are islands in the Markdown. Each is
// swapped for a placeholder before the Markdown is parsed, so that its stars,
// bars and backslashes mean nothing, and is written when the walk comes to it.
import {SEARCH_COST} from '../limits';
import {isFormulaLine, maskBareMaths} from './bare-islands';
import {cutAfter} from './cuts';
import {HTML_ISLANDS} from './html';
import {MARKUP_ISLANDS} from './markup-islands';
import {MATHS_ISLANDS} from './maths-islands';
import {TEX_ISLANDS} from './tex-islands';

/**
 * A row is `{starts, opening, find}`: the characters that it can start with, a
 * sticky pattern, and `find(page, match)`. That gives null, or the island:
 * `{end, write}`, or `{end, text}` for Markdown to put in its place.
 */
const ROWS = [
  ...MARKUP_ISLANDS,
  ...MATHS_ISLANDS,
  ...TEX_ISLANDS,
  ...HTML_ISLANDS,
];

const STARTS = [...new Set(ROWS.flatMap(({starts}) => [...starts]))];
const ROWS_BY_START = new Map(
  STARTS.map((start) => [
    start,
    ROWS.filter(({starts}) => starts.includes(start)),
  ]),
);
const ANY_START = new RegExp(
  `[${STARTS.join('').replace(/[\\^[\]-]/g, '\\$&')}]`,
  'g',
);

// How many times its size a stretch may grow while it waits for a paragraph's end.
const OVERRUN = 4;

const PLACEHOLDER = /\ufdd4(\d+)\ufdd5/;
const UNDERLINE = /^ *\n[-=]{3}/;

export class Page {
  islands = [];

  nextFound = new Map();

  line = {end: -1};

  constructor(source, job) {
    this.source = source;
    this.job = job;
  }

  /** As indexOf, but never searching the same stretch twice. */
  find(needle, from) {
    const known = this.nextFound.get(needle);
    if (known === -1 || known >= from) return known;
    const at = this.source.indexOf(needle, from);
    this.job.spend(((at < 0 ? this.source.length : at) - from) * SEARCH_COST);
    this.nextFound.set(needle, at);
    return at;
  }

  /** As `find`, within the paragraph. */
  findNearby(needle, from) {
    const at = this.find(needle, from);
    return at > this.paragraphEnd(from) ? -1 : at;
  }

  paragraphEnd(from) {
    const end = this.find('\n\n', from);
    return end < 0 ? this.source.length : end;
  }

  /** Where the partner of an `opening` just before `from` ends; without one, the paragraph. */
  pairEnd(opening, closing, from) {
    let depth = 1;
    let at = from;
    while (depth > 0) {
      const close = this.find(closing, at);
      if (close < 0) return at > from ? at : this.paragraphEnd(from);
      const open = this.find(opening, at);
      const isNested = open >= 0 && open < close;
      depth += isNested ? 1 : -1;
      at = isNested ? open + opening.length : close + closing.length;
    }
    return at;
  }

  isInBareFormula(at) {
    const {source} = this;
    if (at > this.line.end) {
      const lineEnd = this.find('\n', at);
      const end = lineEnd < 0 ? source.length : lineEnd;
      const text = source.slice(source.lastIndexOf('\n', at) + 1, end);
      this.line = {end, isFormula: isFormulaLine(text)};
    }
    return this.line.isFormula;
  }

  placeholder(write, raw) {
    return `\ufdd4${this.islands.push({write, raw}) - 1}\ufdd5`;
  }

  islandAt(at) {
    for (const {opening, find} of ROWS_BY_START.get(this.source[at])) {
      opening.lastIndex = at;
      const match = opening.exec(this.source);
      const island = match && find(this, match);
      if (island) return {end: at + match[0].length, ...island};
    }
    return null;
  }

  /**
   * Yields the masked source as `{text, end}`, in stretches of about `size` that
   * can be parsed apart. A very long `island` ends its stretch, to be written in steps.
   */
  *maskedParts(size) {
    const {source} = this;
    let [masked, copied, at, partStart, partEnd] = ['', 0, 0, 0, 0];
    let start = -1;
    const endPart = (textEnd, end, island) => {
      const text = maskBareMaths(masked + source.slice(copied, textEnd), this);
      [masked, copied, at, partStart, partEnd] = ['', end, end, end, end];
      return {text, end, island};
    };
    while (copied < source.length || masked) {
      if (partEnd <= at) {
        const from = masked ? at : at + size;
        partEnd = cutAfter(source, from, partStart + OVERRUN * size);
      }
      if (start < at) {
        ANY_START.lastIndex = at;
        start = ANY_START.exec(source)?.index ?? source.length;
      }
      if (start >= partEnd) {
        yield endPart(partEnd, partEnd);
        continue;
      }
      const island = this.islandAt(start);
      at = island?.end ?? start + (source[start] === '\\' ? 2 : 1);
      if (!island) continue;
      if (island.write && at - start > OVERRUN * size && island.isBlock) {
        yield endPart(start, at, island);
        continue;
      }
      masked +=
        source.slice(copied, island.start ?? start) +
        (island.text ??
          this.placeholder(island.write, source.slice(start, at)));
      // A rule under a formula must not make it a heading.
      if (island.isBlock && UNDERLINE.test(source.slice(at, at + 8)))
        masked += '\n';
      copied = at;
    }
  }

  /** Masked text as its strings and islands, in order. */
  unmask(text) {
    return text
      .split(PLACEHOLDER)
      .map((part, at) => (at % 2 ? (this.islands[part] ?? '') : part));
  }

  /** Masked text as the source had it. */
  raw(text) {
    return this.unmask(text)
      .map((part) => part.raw ?? part)
      .join('');
  }
}
