import {build} from '../expression';
import {placeFrom} from './arithmetic';
import {isPlain, startsOperand} from './pieces';
import {forDisplay} from './trouble';

const HIGHEST_POWER = 300;

// The letter alone or to a whole power, as in e²-2e-1. An engineer writes e^{-t/5e-3} too.
const AS_LETTER =
  /(?:^|[^a-zA-Z])([eE])(?:\^\{?\d\}?(?![\w.])|(?![\w^]|\s*\}?\s*[-+]?\s*[\d^]))/g;

const isUsedAsLetter = (letter, {source, variables}) =>
  variables.includes(letter) ||
  [...source.matchAll(AS_LETTER)].some(([, used]) => used === letter);

const answersIntegral = ({start}, {source}) => {
  const integralAt = source.indexOf('\\int');
  return integralAt !== -1 && source.lastIndexOf('=', start) > integralAt;
};

/** Whether the letter of 5e-3 starts a power of ten. Where it may as well be Euler's number, it is refused. */
function startsSignedPower(mantissa, {pieces, at, context}) {
  const [letter, sign, power, next] = pieces.slice(at, at + 4);
  if (sign.afterBlank) return false;
  // Nobody writes 1e, 12.5e or e-06 with Euler's number in mind.
  if (/^(1$|[1-9]\d*\.)/.test(mantissa.text) || /^0\d/.test(power.text))
    return true;
  const isLetter =
    isUsedAsLetter(letter.text, context) ||
    answersIntegral(mantissa, context) ||
    (sign.text === '+' && (Number(power.text) < 3 || startsOperand(next)));
  if (isLetter) return false;
  const isPower = startsOperand(next)
    ? next.upright || next.kind !== 'letter'
    : mantissa.text.length > 1 || power.text.length > 1;
  if (isPower) return true;
  throw forDisplay({start: mantissa.start, end: power.end}, 'exponent');
}

/** 6.02e23, 47e-6 and 1.5E-3, or null where the letter is a factor. */
export function readExponent(mantissa, cursor) {
  const [letter, second, third] = cursor.pieces.slice(cursor.at, cursor.at + 3);
  const isSigned = second?.text === '-' || second?.text === '+';
  const power = isSigned ? third : second;
  const isExponent =
    isPlain(power, 'number') &&
    /^\d{1,3}$/.test(power.text) &&
    !letter.scripts &&
    (!isSigned || startsSignedPower(mantissa, cursor));
  if (!isExponent) return null;
  cursor.at += isSigned ? 3 : 2;
  const written = `${mantissa.text}e${isSigned ? second.text : ''}${power.text}`;
  if (Number(power.text) > HIGHEST_POWER) throw forDisplay(power);
  return placeFrom(build.number(Number(written)), mantissa, cursor);
}
