import {Form} from '../../algebra';
import {findNode} from '../../latex';
import {Complex, DEFAULT_DECIMALS} from '../../numbers';
import {givesAngle} from './degrees';
import {listed} from './writing';

// The abbreviation reads the same in each of the app's languages.
const multiplicityOf = ({multiplicity}) =>
  multiplicity > 1 ? `\\;\\text{(mult. ${multiplicity})}` : '';

/** Conjugates, and the two signs of a root with letters, as one formula. Real numbers stay apart. */
function pairLatex(first, second, writer) {
  if (
    !second ||
    first.multiplicity !== second.multiplicity ||
    first.value?.im === 0 ||
    first.period
  )
    return null;
  if (first.form && second.form) {
    const joined = writer.withBothSigns(first.form, second.form);
    return joined && `=${joined}`;
  }
  if (first.form || second.form) return null;
  const {re, im, error} = second.value;
  if (writer.decimal(first.value) !== writer.decimal({re, im: -im, error}))
    return null;
  return `\\approx ${re === 0 ? '' : writer.decimal({re, im: 0, error})}\\pm ${writer.decimal({re: 0, im, error})}`;
}

/** The user's decimal places, or as many more as tell the roots apart. */
export function decimalsFor(roots, decimals = DEFAULT_DECIMALS) {
  const values = roots.filter(({form}) => !form).map(({value}) => value);
  const gaps = values
    .slice(1)
    .map(
      (value, at) =>
        Complex.abs(Complex.sub(value, values[at])) /
        Math.min(1, Complex.abs(value)),
    );
  return Math.max(
    decimals,
    ...gaps
      .map((gap) => 2 - Math.ceil(Math.log10(gap)))
      .filter((needed) => needed > DEFAULT_DECIMALS),
  );
}

/** x=2, x=3, with each root once. */
export function rootList(name, roots, writer) {
  const parts = [];
  for (let at = 0; at < roots.length; at++) {
    const pair = pairLatex(roots[at], roots[at + 1], writer);
    parts.push(
      name + (pair ?? writer.equals(roots[at])) + multiplicityOf(roots[at]),
    );
    if (pair) at++;
  }
  return listed(parts);
}

export const describeRoot = ({form, value, multiplicity}, writer) => ({
  latex: form ? writer.latex(form) : writer.decimal(value),
  value: value && Complex.toPair(value),
  multiplicity,
  isExact: form !== null,
});

/** π/6 + 2πk. */
export function familyLatex(family, counter, writer) {
  const steps = writer.latex(Form.mul(family.period, Form.symbol(counter)));
  if (family.form && Form.isZero(family.form)) return steps;
  return `${describeRoot(family, writer).latex}${steps.startsWith('-') ? '' : '+'}${steps}`;
}

/** What follows a family's name. Its decimal is added where it starts at an arcsine or the like. */
export function familyEquals(family, counter, writer) {
  const {form, value} = family;
  const rounded = () =>
    `\\approx ${familyLatex({...family, form: null}, counter, writer)}`;
  if (!form) return rounded();
  const isHardToPlace = value && findNode(Form.toExpression(form), givesAngle);
  return `=${familyLatex(family, counter, writer)}${isHardToPlace ? rounded() : ''}`;
}

function intervalLatex(name, {from, to, hasFrom, hasTo}, endLatex) {
  const below = to ? `${hasTo ? '\\le ' : '<'}${endLatex(to)}` : '';
  if (!from) return name + below;
  return to
    ? `${endLatex(from)}${hasFrom ? '\\le ' : '<'}${name}${below}`
    : `${name}${hasFrom ? '\\ge ' : '>'}${endLatex(from)}`;
}

/** Whether the intervals leave out no more than single points. */
export const coverLine = (intervals) =>
  intervals.length > 0 &&
  !intervals.at(-1).to &&
  intervals.every(({from}, at) => from === intervals[at - 1]?.to);

export function intervalList(name, intervals, writer) {
  const endLatex = (end) => describeRoot(end, writer).latex;
  if (!coverLine(intervals))
    return intervals
      .map((interval) => intervalLatex(name, interval, endLatex))
      .join('\\;\\lor\\;');
  return (
    listed(
      intervals.slice(1).map(({from}) => `${name}\\ne ${endLatex(from)}`),
    ) || `${name}\\in\\mathbb{R}`
  );
}
