import {build} from '../expression';
import {placeFrom, readScript, readValue} from './arithmetic';
import {scriptText} from './names';
import {isPlain, place} from './pieces';
import {forDisplay} from './trouble';

const COUNTS = new Map([
  ['C', 'binom'],
  ['P', 'perm'],
  ['A', 'perm'],
]);

/** {}^nC_r and {}_nP_r. */
export function readPrescripted(piece, cursor) {
  const letter = cursor.pieces[cursor.at++];
  const {sub, sup} = piece.scripts ?? {};
  const isCount =
    COUNTS.has(letter?.text) &&
    letter.scripts?.sub &&
    !letter.scripts.sup &&
    Boolean(sub) !== Boolean(sup);
  if (!isCount) throw forDisplay(piece);
  const args = [sub ?? sup, letter.scripts.sub].map((nodes) =>
    readScript(nodes, cursor.context),
  );
  return placeFrom(build.call(COUNTS.get(letter.text), ...args), piece, cursor);
}

/** 5C2 and 5P2, as a calculator spells them. Null for anything else. */
export function readTypedCount(total, cursor) {
  const {pieces, at, context} = cursor;
  const [letter, chosen] = pieces.slice(at, at + 2);
  const isCount =
    !letter.scripts &&
    isPlain(chosen, 'number') &&
    /^\d+$/.test(total.text + chosen.text) &&
    total.value >= Number(chosen.text) &&
    !context.variables.includes(letter.text);
  if (!isCount) return null;
  cursor.at += 2;
  const count = build.call(
    COUNTS.get(letter.text),
    total,
    readValue([chosen], context),
  );
  return place(count, total, chosen);
}

/** C_6^3 and C_n^k count choices; C_1^2 is a square. Null for a power. */
export function readChoices(piece, context) {
  const {sub, sup} = piece.scripts;
  if (!sub || !sup || !COUNTS.has(piece.text)) return null;
  const [total, chosen] = [sub, sup].map(scriptText);
  const isCount =
    Number(total) > Number(chosen) ||
    (total === 'n' && /^[kmr\d]$/.test(chosen));
  if (!isCount || context.variables.includes(`${piece.text}_${total}`))
    return null;
  // A_3^2 is as often the square of an amplitude.
  if (piece.text !== 'C' && chosen === '2') throw forDisplay(piece);
  const args = [sub, sup].map((nodes) => readScript(nodes, context));
  return place(build.call(COUNTS.get(piece.text), ...args), piece);
}
