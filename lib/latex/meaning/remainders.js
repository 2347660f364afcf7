import {build} from '../expression';
import {place} from './pieces';

const DIVISION =
  /^#(div|[/:])#=#((dots)+|\.{3,}|(cdot){3,}|r|rem|remainder|rest)#$/i;

function shapeOf({kind, text, scripts}) {
  if (scripts) return '?';
  return kind === 'number' && !text.includes('.') ? '#' : text;
}

/** 7÷2=3⋯1 and 7÷2=3 R 1 say that 7/2=3+1/2. Null for any other statement. */
export function readRemainder(pieces) {
  if (
    pieces[1]?.kind !== 'divide' ||
    !DIVISION.test(pieces.map(shapeOf).join(''))
  )
    return null;
  const [dividend, divisor, quotient, remainder] = pieces
    .filter(({kind}) => kind === 'number')
    .map((piece) => place(build.number(piece.text), piece));
  const division = place(build.div(dividend, divisor), dividend, divisor);
  const rest = place(build.div(remainder, divisor), remainder);
  const total = place(build.add(quotient, rest), quotient, remainder);
  return place(build.equation(division, total), dividend, remainder);
}
