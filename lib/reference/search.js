import {sort, sum} from 'd3-array';
import {standardLatex, symbolLatex} from '../latex';
import {SHEETS} from './sheets';
import {symbolsOf} from './symbols';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’]/g;
const BETWEEN_WORDS = /[\s(),.–-]+/;
const MARKUP = /\\(left|right|mathcal|cdot|,)|\\var|[\\{}_^*\s]/g;
const COMMANDS = /\\[a-z]+/gi;
const SIGNS = /[=+^²³]/;

const fold = (text) =>
  text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();

const wordsOf = (text) => fold(text).split(BETWEEN_WORDS).filter(Boolean);

/** One spelling for λ₀, \lambda_{0} and lambda0. */
const bare = (latex) => standardLatex(latex).replace(MARKUP, '').toLowerCase();

// A lone letter is a symbol, not the start of every other word.
const startsAny = (words, start) =>
  start.length > 1 && words.some((word) => word.startsWith(start));

/** The ways in which a word of the query can be found, the best first. */
const MATCHES = [
  ({symbols}, {symbol}) => symbols.includes(symbol),
  ({name}, {word}) => name.includes(word),
  ({name}, {word}) => startsAny(name, word),
  ({stems}, {symbol}) => stems.includes(symbol),
  ({context}, {word}) => startsAny(context, word),
];

function indexEntry(entry, sheet, translate) {
  const symbols = symbolsOf(entry);
  const letters = symbols.flatMap(({names}) => names.map(symbolLatex));
  const context = [
    sheet.title,
    `reference.topics.${sheet.topic}`,
    ...symbols.map(({meaning}) => meaning),
  ];
  return {
    entry,
    name: wordsOf(translate(entry.label)),
    context: context.flatMap((code) => wordsOf(translate(code))),
    symbols: [...letters, ...(entry.latex.match(COMMANDS) ?? [])]
      .map(bare)
      .filter(Boolean),
    stems: letters.map((letter) => bare(letter.split('_')[0])),
    formula: bare(entry.latex),
  };
}

function rankOf(indexed, terms) {
  const ranks = terms.map((term) =>
    MATCHES.findIndex((matches) => matches(indexed, term)),
  );
  return ranks.length === 0 || ranks.includes(-1) ? null : sum(ranks);
}

function byWords(index, query) {
  const terms = wordsOf(query).map((word) => ({word, symbol: bare(word)}));
  return sort(
    index
      .map((indexed) => ({...indexed, rank: rankOf(indexed, terms)}))
      .filter(({rank}) => rank !== null),
    ({rank}) => rank,
  );
}

function byPiece(index, query) {
  const piece = bare(query);
  return index.filter(({formula}) => piece && formula.includes(piece));
}

/**
 * A search in the language of `translate`. It gives entries, the best first, by
 * their names, symbols and what those mean, or by a piece such as F=ma.
 */
export function createSearch(translate) {
  let index;
  return (query) => {
    index ??= SHEETS.flatMap((sheet) =>
      sheet.entries.map((entry) => indexEntry(entry, sheet, translate)),
    );
    const [first, second] = SIGNS.test(query)
      ? [byPiece, byWords]
      : [byWords, byPiece];
    const found = first(index, query);
    return (found.length > 0 ? found : second(index, query)).map(
      ({entry}) => entry,
    );
  };
}
