import {
  placeFrom,
  readScript,
  readSigned,
  readTerm,
  readValue,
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

function readSeries(piece, cursor) {
  const {variable, rest} = splitSubscript(piece, '=');
  if (!piece.scripts.sup) throw forDisplay(piece);
  // \sum_{k=1,3,5} lists its indices; it doesn't start at a decimal.
  if (rest.some(({kind}) => kind === 'separator')) throw forDisplay(piece);
  const from = readValue(rest, cursor.context);
  const to = readScript(piece.scripts.sup, cursor.context);
  const args = [readBody(variable, cursor), from, to];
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
  return READERS[piece.text](piece, cursor);
}
