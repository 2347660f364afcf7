export {add, div, mul, neg, productOf, scale, sub, sumOf} from './arithmetic';
export {call, splitPower} from './calls';
export {differentiate} from './derivative';
export {expandForm as expand} from './expand';
export {
  E,
  HALF,
  I,
  MINUS_ONE,
  ONE,
  PI,
  TWO,
  ZERO,
  baseOf,
  coefficientOf,
  dependsOn,
  equals,
  exponentOf,
  factorsOf,
  fraction,
  integer,
  isCall,
  isInteger,
  isOne,
  isRational,
  isZero,
  leadsWithMinus,
  rational,
  symbol,
  termsOf,
} from './form';
export {orderFactors} from './order';
export {pow, sqrt} from './power';
export {approximate, isNeverNegative, isReal} from './signs';
export {toExpression} from './to-expression';
export {mapForm as map, replace, rewrite, toForm as from} from './to-form';
