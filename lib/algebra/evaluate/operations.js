import {Complex} from '../../numbers';
import {operationsOver} from '../matrices/operations';
import * as Scalar from './scalar';
import * as ScalarFunctions from './scalar-functions';

// Arithmetic on values, each of which is a scalar or a matrix of scalars.

export {isMatrix, mapValue, scalarOnly} from '../matrices/operations';

export const {add, mul, div, pow, call} = operationsOver({
  ...Scalar,
  ...ScalarFunctions,
  sizeOf: Complex.abs,
});
