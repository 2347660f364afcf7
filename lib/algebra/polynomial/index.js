export {
  ONE,
  add,
  content,
  degree,
  derivative,
  divide,
  gcd,
  isZero,
  leading,
  monic,
  mul,
  of,
  pow,
  primitive,
  scale,
  sub,
  valueAt,
} from './arithmetic';
export {factor} from './factor';
export {coefficientsIn, fromCoefficients, fromForm, toForm} from './forms';
