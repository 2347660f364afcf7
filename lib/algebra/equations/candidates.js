import {unlessRefused} from '../budget';
import {lettersOf, vanishes} from '../evaluate/forms';

import * as Form from '../normal';
import {factorForm} from '../polynomial/factor-form';
import {asFraction, hasDivisor} from '../simplify/fractions';
import {inSinesAndCosines} from '../simplify/identities';
import {
  byLogarithms,
  inBaseE,
  inOneExponential,
  withLogarithmsApart,
  withoutLogarithms,
} from './exponentials';
import {TURNS, inverseOf} from './inverses';
import {partsWhere, splitSum, splitTerm} from './parts';
import {isPolynomialIn, polynomialRoots} from './polynomial-roots';
import {withoutRadical} from './radicals';
import {blurred, exactRoot, formOf, mayBeReal} from './roots';
import {inOneWave, sumToProduct} from './trigonometry';

// A method gives real candidates among which are all the zeros of a form, or null
// if it doesn't apply. It may add false ones, as squaring does, but never loses one.
// It gets a problem: {name, depth, budget, findings}.

const DEEPEST = 16;
// Each is an unknown of its own, and so many are past what factoring can do.
const MOST_FACTORED_CALLS = 16;
const STEPS_PER_CHARACTER = 3000;

const hasOtherLetters = ({form}) =>
  Boolean(form) && lettersOf(form).some((name) => name !== TURNS.name);

const letterFor = ({depth}) => Form.symbol(`text:step${depth}`);

function* candidatesOfEach(forms, problem) {
  const candidates = [];
  for (const form of forms) {
    const found = yield* candidatesOf(form, problem);
    if (!found) return null;
    candidates.push(...found);
  }
  return candidates;
}

/** A method from `change`, which gives the form or forms to solve in place of the given one. */
const rewriting = (change) =>
  function* method(form, problem) {
    const forms = [
      unlessRefused(() =>
        change(form, problem.name, letterFor(problem), problem.budget),
      ),
    ].flat();
    if (forms.some((changed) => !changed || Form.equals(changed, form)))
      return null;
    // If a conjugate is zero throughout, the product says nothing about the other ones.
    if (change === withoutRadical && Form.isZero(forms[0]))
      problem.findings.isComplete = false;
    return yield* candidatesOfEach(forms, problem);
  };

/** A method from `split`, which gives an `outer` form in a new letter and the `inner` one that it stands for. */
const substituting = (split) =>
  function* method(form, problem) {
    const letter = letterFor(problem);
    const {outer, inner} =
      unlessRefused(() => split(form, problem.name, letter)) ?? {};
    const values =
      outer && (yield* candidatesOf(outer, {...problem, name: letter.name}));
    if (!values) return null;
    const candidates = [];
    for (const value of values) {
      const found = yield* candidatesOf(
        Form.sub(inner, formOf(value)),
        problem,
      );
      if (!found || (!value.form && found.some(hasOtherLetters))) return null;
      candidates.push(...(value.form ? found : found.map(blurred)));
    }
    return candidates;
  };

function writtenFactors(form) {
  if (form.type === 'product') return form.args;
  return Form.approximate(Form.exponentOf(form)) < 0 ? [] : Form.baseOf(form);
}

/** a·f(u) + b = 0 gives the values of u. */
function isolated(form, name) {
  const sum = splitSum(form, name);
  const {varying, constant} = splitTerm(sum.varying, name);
  const inverse = varying.length === 1 && inverseOf(varying[0], name);
  if (!inverse) return null;
  const target = Form.div(Form.neg(sum.constant), constant);
  if (
    Form.isNeverNegative(varying[0]) &&
    Form.isRational(target) &&
    Form.leadsWithMinus(target)
  )
    return [];
  return unlessRefused(() => inverse.valuesFor(target), [])
    .filter((value) =>
      Form.termsOf(value).every((term) => mayBeReal(exactRoot(term))),
    )
    .map((value) => Form.sub(inverse.inner, value));
}

function withEitherSign(form, name) {
  const [bars] = partsWhere(form, name, (part) => Form.isCall(part, 'abs'));
  const withSign = (signed) =>
    unlessRefused(() => Form.replace(form, bars, signed), []);
  return bars && [bars.args[0], Form.neg(bars.args[0])].flatMap(withSign);
}

function inOneFunction(form, name, letter) {
  const [inner] = partsWhere(form, name, ({type}) => type === 'call');
  const outer =
    inner && inverseOf(inner, name) && Form.replace(form, inner, letter);
  return outer && !Form.dependsOn(outer, name) ? {outer, inner} : null;
}

function* asPolynomial(form, {name, budget, findings}) {
  if (!isPolynomialIn(form, name)) return null;
  const roots = yield* polynomialRoots(form, name, budget);
  if (roots?.length === 0 && vanishes(Form.expand(form)))
    findings.hasIntervals = true;
  return roots && roots.filter(mayBeReal);
}

function* byFactoring(form, problem) {
  const calls = partsWhere(form, problem.name, ({type}) => type === 'call');
  if (calls.length > MOST_FACTORED_CALLS) return null;
  const {factors} = yield* factorForm(form, problem.budget);
  const varying = factors.filter((factor) =>
    Form.dependsOn(factor.form, problem.name),
  );
  if (varying.length === 1 && varying[0].multiplicity === 1) return null;
  return yield* candidatesOfEach(
    varying.map((factor) => factor.form),
    problem,
  );
}

const METHODS = [
  rewriting(writtenFactors),
  rewriting(isolated),
  asPolynomial,
  rewriting(withEitherSign),
  substituting(inOneFunction),
  rewriting((form) => inBaseE(inSinesAndCosines(form))),
  rewriting((form) =>
    Form.expand(hasDivisor(form) ? asFraction(form).top : form),
  ),
  substituting(inOneExponential),
  rewriting(withoutLogarithms),
  rewriting(withLogarithmsApart),
  rewriting(sumToProduct),
  byFactoring,
  substituting(inOneWave),
  rewriting(withoutRadical),
  rewriting(byLogarithms),
];

/** Real candidates among which is every isolated zero of a form, or null if no method finds them. */
export function* candidatesOf(form, problem) {
  if (!Form.dependsOn(form, problem.name)) {
    problem.findings.hasIntervals ||= vanishes(form);
    return [];
  }
  if (problem.depth > DEEPEST) return null;
  problem.budget.spend(STEPS_PER_CHARACTER * form.key.length);
  yield;
  const deeper = {...problem, depth: problem.depth + 1};
  for (const method of METHODS) {
    const candidates = yield* method(form, deeper);
    if (candidates) return candidates;
  }
  return null;
}
