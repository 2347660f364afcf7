import {Complex} from '../../numbers';
import * as Scalar from './scalar';
import {call} from './scalar-functions';

/** Scalars as the field of a matrix's entries. */
export const SCALARS = {...Scalar, call, sizeOf: Complex.abs};
