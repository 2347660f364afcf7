export {flatten} from './flatten';
export {argumentPieces, fractionParts, gather, piecesOf} from './gather';
export {exactDigits, isCommaInDigits, joinAtCommas} from './numerals';
export {
  createPiece,
  endsOperand,
  hasKind,
  isPlain,
  isRoundBracket,
  place,
  splitAt,
  startsOperand,
} from './piece';
export {isUnitName} from './unit-names';
export {LINK_WORDS, QUAD, WIDE_GAP} from './vocabulary';
