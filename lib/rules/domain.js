import {createBudget, factorForm, unlessRefused} from '../algebra';
import {build, nodesIn} from '../latex';
import {unknownsOf} from '../solver';
import {finish} from '../work';
import {isNotZero, keyOf, settleAll} from './conditions';
import {generalView} from './matching';
import {ZERO, formOf, isNegated, remembered, unsigned} from './nodes';

const FACTORING_STEPS = 2e5;

function eachFactorNotZero(divisor) {
  const form = formOf(divisor);
  if (!form) return [];
  const factored = unlessRefused(() =>
    finish(factorForm(form, createBudget(FACTORING_STEPS))),
  );
  return (factored?.factors ?? [{form}]).map((factor) =>
    isNotZero(factor.form),
  );
}

const signIs = (operator, node) => [build.relation([operator], [node, ZERO])];

const underRoot = ([radicand, index]) =>
  index.value % 2 === 0 ? signIs('>=', radicand) : [];

const DEMANDS = {
  div: ([, bottom]) => eachFactorNotZero(bottom),
  pow: ([base, exponent]) => [
    ...(isNegated(exponent) ? eachFactorNotZero(base) : []),
    ...(unsigned(exponent).type === 'div'
      ? underRoot([base, unsigned(exponent).args[1]])
      : []),
  ],
  log: ([argument]) => signIs('>', argument),
  root: underRoot,
};

/** What a node itself asks of its letters, to have a real value. */
const restrictionsOf = remembered((node) => {
  const {type, name, args} = generalView(node);
  const demand = DEMANDS[type === 'call' ? name : type];
  return (
    (demand && unknownsOf(node).length > 0 && settleAll(demand(args))) || []
  );
});

/** What these nodes ask of their letters, and `after` no longer shows: x ≠ 1, once x-1 is cancelled. */
export function lostRestrictions(nodes, after) {
  const had = nodes.flatMap(restrictionsOf);
  if (had.length === 0) return had;
  const kept = nodesIn(after).flatMap(restrictionsOf).map(keyOf);
  return had.filter((restriction) => !kept.includes(keyOf(restriction)));
}
