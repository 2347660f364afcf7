import {freeSymbols} from '../../latex';
import {Rational, functionNamed} from '../../numbers';
import * as Form from '../normal';
import * as Polynomial from '../polynomial';
import {asMultiples} from '../simplify/multiples';
import {TURNS} from './inverses';
import {areSame, blurred, distinct, exactRoot, formOf, passing} from './roots';

// A family is a root with a `period`: it stands for form + period · k.

const MOST_PER_PERIOD = 120;
const FULL_TURN = Form.mul(Form.TWO, Form.PI);

export const isFamily = ({form}) =>
  Boolean(form) && Form.dependsOn(form, TURNS.name);

const hasValueEverywhere = (node, name) =>
  ['add', 'mul', 'neg'].includes(node.type) ||
  (node.type === 'div' && !freeSymbols(node.args[1]).includes(name)) ||
  (node.type === 'pow' &&
    (Number.isInteger(node.args[1].value) ||
      node.args[0].name === 'e' ||
      node.args[0].value > 0));

/** The period of each wave, and null for each place where the unknown restricts the domain without repeating. */
function periodsIn(node, name, isRestricted = false) {
  if (!freeSymbols(node).includes(name)) return [];
  if (!node.args) return isRestricted ? [null] : [];
  if (node.type === 'call' && functionNamed(node.name).angle === 'takes') {
    const coefficients = Polynomial.coefficientsIn(
      Form.from(node.args[0]),
      name,
    );
    return [
      coefficients?.length === 2 ? Form.div(FULL_TURN, coefficients[1]) : null,
    ];
  }
  return node.args.flatMap((arg) =>
    periodsIn(arg, name, isRestricted || !hasValueEverywhere(node, name)),
  );
}

const moved = (form, step, count) =>
  exactRoot(Form.add(form, Form.scale(step, Rational.of(count))));

/** The roots of one period as the fewest families: 0 and π, every 2π, are 0 every π. */
function merged(roots, period) {
  const families = [];
  const length = Form.approximate(period);
  let left = roots;
  for (let count = roots.length; count > 0; count--) {
    const step = Form.scale(period, Rational.of(1, count));
    const stride = length / count;
    for (const root of roots) {
      const rest = left;
      if (!rest.includes(root) || rest.length < count) continue;
      const members = Array.from({length: count}, (_, at) => {
        const value = {
          ...root.value,
          exact: null,
          re: root.value.re + at * stride,
          error: 1e-12 * length,
        };
        return rest.find((other) => areSame(other, {value}));
      });
      if (!members.every(Boolean)) continue;
      families.push({...root, period: step});
      left = rest.filter((other) => !members.includes(other));
    }
  }
  return families.sort((a, b) => a.value.re - b.value.re);
}

/** The families that hold, checked at each member within one period of the equation. Null if it has no period. */
export function* checkedFamilies(candidates, gap, name, holds) {
  const lines = candidates.map(({form}) =>
    Polynomial.coefficientsIn(form, TURNS.name),
  );
  const periods = periodsIn(gap, name);
  if (periods.includes(null) || lines.some((line) => line?.length !== 2))
    return null;
  if (lines.flat().some((form) => Number.isNaN(Form.approximate(form)))) {
    const verdicts = lines.map(([start, step]) =>
      [0, 1, 2, 3].map((count) => holds(moved(start, step, count))),
    );
    if (verdicts.some((list) => new Set(list).size > 1)) return null;
    return lines
      .filter((_, at) => verdicts[at][0])
      .map(([start, period]) => ({...exactRoot(start), period}));
  }
  const common = asMultiples(
    [...lines.map(([, step]) => step), ...periods].map((step) =>
      Form.div(Form.ONE, step),
    ),
  );
  if (!common) return null;
  const period = Form.call('abs', Form.div(Form.ONE, common.unit));
  const members = lines.flatMap(([start], line) => {
    const count = Math.abs(common.counts[line]);
    const step = Form.scale(period, Rational.of(1, count));
    const first = Math.ceil(
      -Form.approximate(start) / Form.approximate(step) - 1e-12,
    );
    const within = Array.from({length: count}, (_, at) =>
      moved(start, step, first + at),
    );
    return candidates[line].isBlurred ? within.map(blurred) : within;
  });
  return members.length > MOST_PER_PERIOD
    ? null
    : merged(yield* passing(distinct(members), holds), period);
}

/** The members of a family without letters, up to `turns` periods either way. */
export function* membersOf(family, turns) {
  const members = [];
  for (let count = -turns; count <= turns; count++) {
    members.push(moved(formOf(family), family.period, count));
    yield;
  }
  return family.form ? members : members.map(blurred);
}
