import {parseFormula} from '../../../latex';
import * as Form from '../../normal';
import {
  compose,
  distribute,
  isExponential,
  logOfSize,
  raised,
  slopeOf,
  varies,
} from '../forms';

const INTEGRALS = {
  sin: '-\\cos x',
  cos: '\\sin x',
  tan: '-\\ln|\\cos x|',
  cot: '\\ln|\\sin x|',
  sec: '\\ln|\\sec x+\\tan x|',
  csc: '\\ln|\\csc x-\\cot x|',
  sinh: '\\cosh x',
  cosh: '\\sinh x',
  tanh: '\\ln(\\cosh x)',
  coth: '\\ln|\\sinh x|',
  sech: '\\arctan(\\sinh x)',
  csch: '\\ln|\\tanh\\frac{x}{2}|',
  arcsec: 'x\\operatorname{arcsec}(x)-\\ln(|x|+\\sqrt{x^2-1})',
  arccsc: 'x\\operatorname{arccsc}(x)+\\ln(|x|+\\sqrt{x^2-1})',
  ln: 'x\\ln(x)-x',
  abs: '\\frac{x|x|}{2}',
  sgn: '|x|',
};

// The floor counts the arches that have gone by, so that the integral keeps rising.
const INTEGRALS_OF_SIZE = {
  sin: '2\\lfloor\\frac{x}{\\pi}\\rfloor-\\cos(x-\\pi\\lfloor\\frac{x}{\\pi}\\rfloor)',
  cos: '2\\lfloor\\frac{x}{\\pi}+\\frac12\\rfloor+\\sin(x-\\pi\\lfloor\\frac{x}{\\pi}+\\frac12\\rfloor)',
};

const parsed = new Map();

/** The form of a table's LaTeX, read when first used. */
export function formOf(latex) {
  if (!parsed.has(latex)) parsed.set(latex, Form.from(parseFormula(latex).ast));
  return parsed.get(latex);
}

/** The table's integral of a function, at the given argument. */
export const tableIntegral = (name, argument) =>
  compose(formOf(INTEGRALS[name]), argument);

function powerRule(form) {
  const base = Form.baseOf(form);
  const higher = Form.add(Form.exponentOf(form), Form.ONE);
  return Form.isZero(higher)
    ? logOfSize(base)
    : Form.div(Form.pow(base, higher), higher);
}

const SHAPES = [
  {
    fits: (form) =>
      Form.isCall(form, 'abs') &&
      Object.keys(INTEGRALS_OF_SIZE).some((name) =>
        Form.isCall(form.args[0], name),
      ),
    innerOf: ({args: [wave]}) => wave.args[0],
    integralOf: ({args: [wave]}) =>
      compose(formOf(INTEGRALS_OF_SIZE[wave.name]), wave.args[0]),
  },
  {
    fits: (form) => form.type === 'call' && Object.hasOwn(INTEGRALS, form.name),
    innerOf: ({args}) => args[0],
    integralOf: ({name, args}) => tableIntegral(name, args[0]),
  },
  {
    fits: isExponential,
    innerOf: Form.exponentOf,
    integralOf: (form) => Form.div(form, Form.call('ln', form.args[0])),
  },
  {
    fits: (form) => form.type !== 'sum' && !varies(Form.exponentOf(form)),
    innerOf: Form.baseOf,
    integralOf: powerRule,
  },
];

/** A power, an exponential or a listed function of ax + b. */
export function byTable(integrand) {
  const shape = SHAPES.find(({fits}) => fits(integrand));
  const slope = shape && slopeOf(shape.innerOf(integrand));
  return slope
    ? distribute(raised(slope, -1), shape.integralOf(integrand))
    : null;
}
