import {
  build,
  findNode,
  freeSymbols,
  isAntiderivative,
  isConstantName,
} from '../../latex';
import {Refusal} from '../../work';
import {unlessGivenUp} from '../budget';
import {checkEquivalence} from '../equivalence';
import {lettersOf} from '../evaluate/forms';
import {scalarAt} from '../evaluate/sampler';
import * as Form from '../normal';
import {simplifyForm} from '../simplify';
import {asFraction, hasDivisor} from '../simplify/fractions';
import {candidatesOf} from './candidates';
import {checkerOf} from './check';
import {checkedFamilies, isFamily} from './families';
import {edgesIn, solutionsAround} from './intervals';
import {polynomialRoots} from './polynomial-roots';
import {approximateRoot, distinct, mayBeReal, passing, plainest} from './roots';
import {searchRoots} from './search';

const notSolved = () => new Refusal('solving.notSolved');

const ARITHMETIC = new Set(['add', 'neg', 'mul', 'div']);

/** Whether xⁿ = a has a second root depends on n. */
const hasOpenPower = (gap, name) =>
  findNode(
    gap,
    ({type, args}) =>
      type === 'pow' &&
      freeSymbols(args[0]).includes(name) &&
      lettersOf(Form.from(args[1])).some((letter) => letter !== name),
  ) !== null;

function isRationalIn(node, name) {
  if (!node.args) return true;
  if (ARITHMETIC.has(node.type))
    return node.args.every((arg) => isRationalIn(arg, name));
  if (node.type === 'pow' && Form.isInteger(Form.from(node.args[1])))
    return isRationalIn(node.args[0], name);
  return !freeSymbols(node).includes(name);
}

/** A polynomial over a polynomial: roots have multiplicities, and may be complex.  */
function* solveAlgebraic(problem) {
  const {form, name, budget, holds, isComplex} = problem;
  const top = hasDivisor(form) ? asFraction(form).top : form;
  const roots = yield* polynomialRoots(top, name, budget);
  if (roots.length === 0) return yield* solveReal(problem);
  return {
    roots: yield* passing(
      roots,
      (root) => (isComplex || mayBeReal(root)) && holds(root),
    ),
  };
}

/** For an equation that holds along some stretch, as |x| = x does. */
function* solveInIntervals(candidates, problem) {
  const {gap, name, holds} = problem;
  const edges = edgesIn(gap, name);
  const points = [...candidates];
  for (const edge of edges) {
    points.push(
      ...((edge && (yield* candidatesOf(Form.from(edge), problem))) ?? [null]),
    );
  }
  if (points.every((point) => point?.value)) {
    return solutionsAround(distinct(points), holds, (point) =>
      holds(approximateRoot(scalarAt(point))),
    );
  }
  if (!checkEquivalence(...problem.sides).equivalent) throw notSolved();
  return {roots: [], intervals: [{}], hasUnlistedGaps: edges.length > 0};
}

function* solveByMethods(problem) {
  const candidates = yield* candidatesOf(problem.form, problem);
  if (!candidates) return null;
  if (problem.findings.hasIntervals)
    return yield* solveInIntervals(candidates, problem);
  const {gap, name, holds} = problem;
  const repeating = candidates.filter(isFamily);
  const families =
    repeating.length > 0
      ? yield* checkedFamilies(repeating, gap, name, holds)
      : [];
  if (!families) return null;
  const isInFamily = ({form}) =>
    form &&
    families.some(
      (family) =>
        family.form &&
        Form.isInteger(Form.div(Form.sub(form, family.form), family.period)),
    );
  const lone = distinct(
    candidates.filter((root) => !isFamily(root) && !isInFamily(root)),
  );
  return {roots: [...(yield* passing(lone, holds)), ...families]};
}

function* solveBySearch(problem) {
  const {gap, form, name, sides, check} = problem;
  if (checkEquivalence(...sides).equivalent)
    return yield* solveInIntervals([], problem);
  const roots = yield* searchRoots(gap, form, name, check);
  if (roots.length === 0) throw notSolved();
  return {roots, isComplete: false};
}

// Fewer parts aren't worth far longer numbers: ln 69984000000000 is no simpler than 7 ln 12 + 9 ln 5.
function shortened(form) {
  const simpler = simplifyForm(form);
  const digitsIn = ({key}) =>
    Math.max(...key.split(/\D/).map(({length}) => length));
  return digitsIn(simpler) > digitsIn(form) + 2 ? form : simpler;
}

function* solveReal(problem) {
  const {form, name, hasLetters} = problem;
  const solution =
    (yield* unlessGivenUp(solveByMethods(problem))) ??
    (hasLetters ? null : yield* solveBySearch(problem));
  // That there is no root at the values tried for the other letters proves nothing.
  if (
    !solution ||
    (hasLetters && solution.roots.length === 0 && !solution.intervals?.length)
  )
    throw notSolved();
  const tidied = (root) => {
    const plain = root.period ? root : plainest(root, form, name);
    return {
      ...plain,
      form: plain.form && shortened(plain.form),
      multiplicity: 1,
    };
  };
  return {...solution, roots: solution.roots.map(tidied)};
}

/**
 * Solves left = right for `name`, checking each root in the equation as written.
 * Gives `roots`, of which a family has a `period`, and `intervals`; `isComplex` if
 * complex roots were sought; `isComplete` unless there may be more;
 * `hasUnlistedGaps` for an identity whose undefined points can't be listed; and
 * `isConditional` if a root needs certain values of the other letters.
 */
export function* solveEquation(sides, name, {domain, budget}) {
  const gap = build.sub(...sides);
  const form = Form.from(gap);
  if (form.isOpaque || findNode(gap, isAntiderivative)) throw notSolved();
  const names = freeSymbols(gap);
  const hasLetters = names.some(
    (letter) => letter !== name && !isConstantName(letter),
  );
  const isAlgebraic = !hasLetters && isRationalIn(gap, name);
  const wantsComplex = domain
    ? domain === 'complex'
    : names.includes('i') || edgesIn(gap, name).length === 0;
  const isComplex = isAlgebraic && wantsComplex;
  if (!isAlgebraic && !Form.isReal(form)) throw notSolved();

  const findings = {
    isComplete: !(hasLetters && hasOpenPower(gap, name)),
    isConditional: false,
    hasIntervals: false,
  };
  const check = checkerOf(gap, name, isAlgebraic);
  function holds(root) {
    const verdict = check(root);
    if (verdict === 'unsure')
      throw hasLetters ? notSolved() : new Refusal('maths.imprecise');
    if (verdict === 'unreal') findings.isComplete = false;
    findings.isConditional ||= verdict === 'sometimes';
    return verdict === 'holds' || verdict === 'sometimes';
  }
  const problem = {
    sides,
    gap,
    form,
    name,
    hasLetters,
    isComplex,
    check,
    holds,
    budget,
    findings,
    depth: 0,
  };
  const algebraic =
    isAlgebraic && (yield* unlessGivenUp(solveAlgebraic(problem)));
  const solution = algebraic || (yield* solveReal(problem));
  return {
    intervals: [],
    isComplex: isComplex && Boolean(algebraic),
    // The real methods stand in where there are too many complex roots to list.
    isComplete: findings.isComplete && !(isComplex && !algebraic),
    isConditional: findings.isConditional,
    ...solution,
  };
}
