import {
  placeFrom,
  readScript,
  readSigned,
  readTerm,
  readValue,
  runsOnFrom,
} from './arithmetic';
import {readIntegral} from './integrals';
import {nameWithSubscript, scriptText} from './names';
import {piecesOf} from './pieces';
import {forDisplay} from './trouble';

/** The k and the 1 of k=1, or the x and the 0 of x→0. */
function splitSubscript(piece, link) {
  const [letter, sign, ...rest] = piecesOf(piece.scripts?.sub ?? []);
  if (letter?.kind !== 'letter' || sign?.text !== link || rest.length === 0) {
    throw forDisplay(piece);
  }
  if (letter.scripts?.sup || letter.scripts?.primes) throw forDisplay(letter);
  return {variable: nameWithSubscript(letter.text, letter), rest};
}

function readBody(variable, cursor) {
  const {indices} = cursor.context;
  indices.push(variable);
  const body = readSigned(cursor, readTerm);
  indices.pop();
  return body;
}

/** Where the first body of ∏a·∏b ends: a product over the same index is not inside it. */
function endOfProduct(variable, {pieces, at: from}) {
  for (let at = from + 1; at < pieces.length; at++) {
    const piece = pieces[at];
    if (piece.kind === 'sign') break;
    if (piece.kind === 'operator' && piece.text === 'product') {
      if (splitSubscript(piece, '=').variable !== variable) break;
      return /times|divide/.test(pieces[at - 1].kind) ? at - 1 : at;
    }
  }
  return null;
}

function readSeriesBody({text}, variable, cursor) {
  const end = text === 'product' && endOfProduct(variable, cursor);
  if (!end) return readBody(variable, cursor);
  const inner = {...cursor, pieces: cursor.pieces.slice(cursor.at, end), at: 0};
  const body = readBody(variable, inner);
  cursor.at += inner.at;
  return body;
}

function readSeries(piece, cursor) {
  const {variable, rest} = splitSubscript(piece, '=');
  if (!piece.scripts.sup) throw forDisplay(piece);
  // \sum_{k=1,3,5} lists its indices; it doesn't start at a decimal.
  if (rest.some(({kind}) => kind === 'separator')) throw forDisplay(piece);
  const from = readValue(rest, cursor.context);
  const to = readScript(piece.scripts.sup, cursor.context);
  const args = [readSeriesBody(piece, variable, cursor), from, to];
  return placeFrom({type: piece.text, variable, args}, piece, cursor);
}

/** Takes the side off the end of 0^+ or 0+. */
function takeSide(target) {
  const last = target.at(-1);
  if (target.length > 1 && /^[+-]$/.test(last.text)) return target.pop().text;
  const side = last.scripts?.sup && scriptText(last.scripts.sup);
  if (side !== '+' && side !== '-') return null;
  if (last.kind === 'prescript' && target.length > 1) target.pop();
  else last.scripts.sup = null;
  return side;
}

function readLimit(piece, cursor) {
  const {variable, rest} = splitSubscript(piece, 'to');
  if (piece.scripts.sup) throw forDisplay(piece);
  const side = takeSide(rest);
  const target = readValue(rest, cursor.context);
  const args = [readBody(variable, cursor), target];
  return placeFrom({type: 'limit', variable, side, args}, piece, cursor);
}

const READERS = {
  sum: readSeries,
  product: readSeries,
  integral: readIntegral,
  limit: readLimit,
};

export function readOperator(piece, cursor) {
  const isAlone = cursor.at === cursor.pieces.length;
  if (isAlone || piece.scripts?.primes) throw forDisplay(piece);
  // TeX raises only the 1 of ^10, and no body starts with a factor 0.
  const next = cursor.pieces[cursor.at];
  if (/^0\d*$/.test(next.text) && runsOnFrom(piece.scripts?.sup?.[0], next))
    throw forDisplay({start: piece.start, end: next.end});
  return READERS[piece.text](piece, cursor);
}
