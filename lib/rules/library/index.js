import {absoluteValues} from './absolute-values';
import {complexNumbers} from './complex-numbers';
import {compoundAngles} from './compound-angles';
import {derivatives} from './derivatives';
import {fractions} from './fractions';
import {hyperbolic} from './hyperbolic';
import {integrals} from './integrals';
import {inverseTrigonometry} from './inverse-trigonometry';
import {logarithms} from './logarithms';
import {polynomials} from './polynomials';
import {powers} from './powers';
import {roots} from './roots';
import {sums} from './sums';
import {trigonometry} from './trigonometry';

// docs/rules.md explains how a rule is written.
export const TOPICS = [
  fractions,
  polynomials,
  powers,
  roots,
  absoluteValues,
  logarithms,
  trigonometry,
  compoundAngles,
  inverseTrigonometry,
  hyperbolic,
  complexNumbers,
  sums,
  derivatives,
  integrals,
];
