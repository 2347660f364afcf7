import {Complex} from '../../numbers';
import {isMatrix} from '../matrices/operations';

const CLOSE = 1e-13;
const ERROR_MARGIN = 8;
const ROUGHEST = 1e-6;

// A comparison gives true, false, or null where the point decides nothing.

function compareScalars(a, b) {
  const doubt = ERROR_MARGIN * (a.error + b.error);
  if (Complex.abs(Complex.sub(a, b)) > doubt) return false;
  return doubt <= ROUGHEST * Math.max(1, Complex.abs(a)) ? true : null;
}

/** Compares complex values, allowing for the rounding in each. */
export function compareValues(left, right, point) {
  const [a, b] = [left, right].map((side) => side.valueAt(...point));
  if (!a || !b) return null;
  if (!isMatrix(a) && !isMatrix(b)) return compareScalars(a, b);
  if (a.length !== b.length || a[0].length !== b[0].length) return false;
  const others = b.flat();
  return a
    .flat()
    .every((entry, at) => compareScalars(entry, others[at]) !== false);
}

/** Compares only where every step of both sides is real. */
export function compareReals(left, right, point) {
  const a = left.realAt(...point);
  const b = right.realAt(...point);
  if (!Number.isFinite(a) || !Number.isFinite(b)) return null;
  return (
    Math.abs(a - b) <= CLOSE * Math.abs(a) || compareValues(left, right, point)
  );
}
