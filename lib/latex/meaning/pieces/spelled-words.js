import {FUNCTIONS, functionSpelled} from '../../../numbers';
import {COMMAND_LETTERS} from '../../expression';
import {endsOperand, startsOperand} from './piece';
import {isUnitName} from './unit-names';
import {LINK_WORDS} from './vocabulary';

const LONGEST_SPELLING = Math.max(
  ...FUNCTIONS.flatMap(({spellings}) => spellings.map(({length}) => length)),
);
// Any other pair of italic letters is more likely a product.
const SHORT_NAMES = new Set(['ln', 'lg', 'pi', 'of']);
const OTHER_NAMES = new Map([
  ['lim', {kind: 'operator', text: 'limit'}],
  ['mod', {kind: 'divide', text: 'mod'}],
  ['pi', {kind: 'letter', text: 'pi'}],
]);

const isLatin = (piece) => piece?.kind === 'letter' && piece.text.length === 1;

const startsArgument = (piece) =>
  startsOperand(piece) || piece?.kind === 'open' || piece?.kind === 'bar';

/** What a name means between two pieces, as `{kind, text}`, if anything. */
function meaningOf(word, before, after) {
  if (word === 'mod' && !endsOperand(before))
    return {kind: 'function', text: word};
  if (OTHER_NAMES.has(word)) return OTHER_NAMES.get(word);
  if (word === 'of' && (before?.text === '%' || before?.kind === 'fraction'))
    return {kind: 'times', text: 'times'};
  // Calculators and spreadsheets write Sin(x) and SQRT(x).
  const ignoresCase =
    word.length > 2 &&
    after?.kind === 'open' &&
    !functionSpelled(word) &&
    /^([A-Z]+|[B-Z][a-z]+|Abs)$/.test(word);
  const text = ignoresCase ? word.toLowerCase() : word;
  const isCalled = functionSpelled(text) && startsArgument(after);
  return isCalled ? {kind: 'function', text} : null;
}

/** Tells "speed" from "mgh" and "abcde". */
function looksLikeWord(word, upright) {
  if (word.length < 4 || !/^[A-Za-z][a-z]+$/.test(word)) return false;
  const vowels = word.match(/[aeiou]/gi)?.length ?? 0;
  return vowels >= (upright ? 1 : 2) && [...word].sort().join('') !== word;
}

function merge(pieces, from, to, meaning) {
  const {end, scripts} = pieces[to - 1];
  return {...pieces[from], ...meaning, end, scripts};
}

function findName(pieces, at, rest, isWholeRun) {
  // In absinC, the s belongs to sin and not to abs.
  if (rest.startsWith('absin')) return null;
  const longest = Math.min(rest.length, LONGEST_SPELLING);
  for (let length = longest; length > 1; length--) {
    const word = rest.slice(0, length);
    const standsAlone =
      isWholeRun && length === rest.length && pieces[at].upright;
    if (length === 2 && !standsAlone && !SHORT_NAMES.has(word)) break;
    const after = pieces[at + length];
    // asin(x) is an inverse, but a sin x has a coefficient.
    const hasCoefficient =
      word[0] === 'a' &&
      functionSpelled(word.slice(1)) &&
      (after?.kind !== 'open' || pieces[at + 1].afterBlank);
    const meaning = !hasCoefficient && meaningOf(word, pieces[at - 1], after);
    if (meaning) return {meaning, length};
  }
  return null;
}

function addRun(joined, pieces, from, word) {
  const to = from + word.length;
  const {upright} = pieces[from];
  const count = joined.length;
  for (let at = from; at < to;) {
    const offset = at - from;
    const rest = word.slice(offset, offset + LONGEST_SPELLING + 1);
    const name = findName(pieces, at, rest, offset === 0);
    joined.push(
      name ? merge(pieces, at, at + name.length, name.meaning) : pieces[at],
    );
    at += name?.length ?? 1;
  }
  const loose = joined.slice(count).filter(isLatin).length;
  const isLink =
    loose > 0 &&
    LINK_WORDS.has(word) &&
    (upright || standsApart(pieces, from, to));
  if (
    isLink ||
    (loose > 3 && looksLikeWord(word, upright) && !isUnitName(word))
  ) {
    joined.length = count;
    joined.push(
      merge(pieces, from, to, {
        kind: COMMAND_LETTERS.has(word) ? 'letter' : 'words',
        text: word,
      }),
    );
  }
}

function standsApart(pieces, from, to) {
  const isSpaced = (piece) => piece?.afterBlank || piece?.gap > 0;
  return (
    isSpaced(pieces[from]) &&
    isSpaced(pieces[to]) &&
    !isSpaced(pieces[from + 1])
  );
}

/** The letters from `from` on that are written as one run. */
function runAt(pieces, from) {
  let word = pieces[from].text;
  for (let at = from + 1; isLatin(pieces[at]); at++) {
    const {gap, upright, text, afterBlank} = pieces[at];
    const previous = pieces[at - 1];
    if (gap > 0 || previous.scripts || upright !== previous.upright) break;
    if (
      afterBlank &&
      !previous.afterBlank &&
      standsApart(pieces, from, at) &&
      LINK_WORDS.has(word)
    )
      break;
    word += text;
  }
  return word;
}

/** Finds the function names and words that are spelled letter by letter. */
export function joinSpelledWords(pieces) {
  const joined = [];
  for (let at = 0; at < pieces.length;) {
    const piece = pieces[at];
    const word = isLatin(piece) ? runAt(pieces, at) : '';
    if (word.length > 1) addRun(joined, pieces, at, word);
    else if (piece.kind === 'words') {
      const meaning = meaningOf(piece.text, pieces[at - 1], pieces[at + 1]);
      joined.push({...piece, ...meaning});
    } else joined.push(piece);
    at += word.length || 1;
  }
  return joined;
}
