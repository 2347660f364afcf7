// What is written around a statement and is no part of it.

import {contentOf} from '../syntax';
import {
  WIDE_GAP,
  endsOperand,
  flatten,
  fractionParts,
  hasKind,
  isPlain,
  isRoundBracket,
  startsOperand,
} from './pieces';
import {forDisplay} from './trouble';

const LABEL =
  /^(\d{1,3}(\.\d+)?[a-z]?|[a-h]|[ivx]{2,4}|i|[IVX]{1,4}|(cdot|raise)+)$/;
const WORD_GAP = 5;

const isLabel = (piece) =>
  /^[①-⑳]$/.test(piece?.text) ||
  (isRoundBracket(piece) &&
    !piece.scripts &&
    LABEL.test(
      piece.body.map(({text, scripts}) => (scripts ? '?' : text)).join(''),
    ));

function isBlank(piece) {
  if (piece.kind === 'bracket') return piece.body.every(isBlank);
  if (piece.kind === 'accent' && piece.text === 'underline') {
    return flatten(contentOf(piece.node.args[0])).every(isBlank);
  }
  return piece.kind === 'blank' || piece.kind === 'dots';
}

const isLeader = (piece) => piece?.kind === 'dots' || piece?.kind === 'point';

/** `\qquad(1)` or `\cdots(1)` at the end. */
function dropEquationNumber(pieces) {
  const last = pieces.at(-1);
  const before = pieces.at(-2);
  if (!before || !isLabel(last)) return;
  // 0.(3) is a repeating decimal.
  if (
    before.kind === 'point' &&
    last.gap === 0 &&
    !last.afterBlank &&
    pieces.at(-3)?.kind === 'number'
  )
    return;
  const isRoman =
    /^[IVX]$/.test(last.body?.[0].text) && before.kind === 'number';
  if (
    !last.body ||
    isLeader(before) ||
    (last.gap >= (isRoman ? WORD_GAP : WIDE_GAP) && endsOperand(before))
  ) {
    pieces.pop();
    while (isLeader(pieces.at(-1))) pieces.pop();
    return;
  }
  // With its gap lost, the (7) of V=πr^3(7) could be a label or a factor.
  const isDoubtful =
    (last.body[0].kind === 'number' || before.kind === 'number') &&
    hasKind(pieces, 'relation') &&
    endsOperand(before) &&
    (last.gap >= WORD_GAP || (before.kind === 'letter' && before.scripts?.sup));
  if (isDoubtful) throw forDisplay(last);
}

/** A closing `=`, `=?` or `=(\quad)` asks for the value. */
function dropQuestion(pieces) {
  let at = pieces.length - 1;
  while (at > 0 && isBlank(pieces[at])) at--;
  if (at > 0 && /^(=|approx)$/.test(pieces[at].text)) pieces.length = at;
}

/** In x=2/3=0.66…, the dots only say that the answer goes on. */
function dropRunningOn(pieces) {
  const [sign, answer, dots] = pieces.slice(-3);
  const runsOn =
    dots?.kind === 'dots' &&
    answer.written?.includes('.') &&
    sign.kind === 'relation' &&
    hasKind(pieces.slice(0, -3), 'relation');
  if (runsOn) pieces.pop();
}

const mentions = (pieces, letter) =>
  pieces.some(
    (piece) =>
      piece.text === letter ||
      (piece.kind === 'bracket' && mentions(piece.body, letter)) ||
      (piece.kind === 'fraction' &&
        mentions(fractionParts(piece).flat(), letter)),
  );

/** The C: of C: y²=4x, which names a curve and is no ratio. */
function curveNameLength(pieces) {
  const colonAt = pieces.findIndex(({text}) => text === ':');
  if (colonAt < 1 || colonAt > 2) return 0;
  const rest = pieces.slice(colonAt + 1);
  const isPlaneCurve = mentions(rest, 'x') && mentions(rest, 'y');
  const names = isPlaneCurve ? /^([A-Za-w]|ell|odot)$/ : /^([A-Z]|l|ell|odot)$/;
  const isName = pieces.slice(0, colonAt).every(({text}) => names.test(text));
  const equalsAt = rest.findIndex(({kind}) => kind === 'relation');
  const isEquation =
    equalsAt > 1 || (equalsAt === 1 && /^([xyz]|rho|div)$/.test(rest[0].text));
  return isName && isEquation && !rest.some(({text}) => text === ':')
    ? colonAt + 1
    : 0;
}

/** A blank alone sets off the label of (a) x+1, but no coefficient of (a) x+(b) y or (2) (x+1). */
function startsWithTypedLabel(pieces) {
  const [first, next] = pieces;
  return (
    startsOperand(next) &&
    next.afterBlank &&
    next.kind !== 'bracket' &&
    !first.body?.[0].afterBlank &&
    !pieces.some(
      (piece, at) => pieces[at - 1]?.kind === 'sign' && isLabel(piece),
    )
  );
}

/** The minus of (a) -2+3 stands apart from the label and close to its number, unlike that of (a) - 2. */
const startsWithSignedItem = ([label, sign, operand]) =>
  label.body?.[0].kind === 'letter' &&
  sign?.text === '-' &&
  (sign.afterBlank || sign.gap > 0) &&
  operand?.gap === 0 &&
  !operand.afterBlank;

/** How many pieces make up `(a)\ `, `1.\ `, ∀, ∃ or a curve's name at the start. */
function itemLabelLength(pieces) {
  const [first, second, third] = pieces;
  const startsAfterGap = (piece) =>
    piece?.gap >= WORD_GAP &&
    (startsOperand(piece) || (piece.kind === 'sign' && piece.gap >= WIDE_GAP));
  // The x of ∃x x²=4 and of ∃x:2x=4 would join the statement.
  if (first?.kind === 'quantifier' && second)
    return startsOperand(third) || third?.text === ':' ? 0 : 1;
  if (
    isLabel(first) &&
    (startsAfterGap(second) ||
      startsWithTypedLabel(pieces) ||
      startsWithSignedItem(pieces))
  )
    return 1;
  if (
    isPlain(first, 'number') &&
    second?.kind === 'point' &&
    startsAfterGap(third)
  )
    return 2;
  return curveNameLength(pieces);
}

/** A statement's own pieces. */
export function undecorated(written) {
  const pieces = written.slice(itemLabelLength(written));
  // One full stop ends a sentence; several are an ellipsis.
  if (pieces.at(-1)?.kind === 'point' && !isLeader(pieces.at(-2))) pieces.pop();
  dropEquationNumber(pieces);
  dropQuestion(pieces);
  dropRunningOn(pieces);
  // A leading relation continues the formula before this one.
  if (pieces.length > 1 && pieces[0].kind === 'relation') pieces.shift();
  return pieces;
}

/** The `\ldots?` that ends a list which may go on. */
export const isOpenEnd = (pieces) =>
  pieces.length === 2 &&
  pieces[0].kind === 'dots' &&
  pieces[1].kind === 'blank';

export const isLoneLabel = (pieces) =>
  pieces.length === 1 && pieces[0].gap >= WIDE_GAP && isLabel(pieces[0]);

/** Takes `a) ` or `1) ` off a row whose brackets are not yet paired. */
export function withoutListMarker(flat) {
  const isMarker =
    flat.length > 2 &&
    isPlain(flat[1], 'close') &&
    flat[1].text === '(' &&
    LABEL.test(flat[0].text) &&
    (flat[2].gap > 0 ||
      (flat[2].afterBlank && !flat[1].afterBlank && startsOperand(flat[2])));
  return isMarker ? flat.slice(2) : flat;
}
