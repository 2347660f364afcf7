import {
  Form,
  commonUnit,
  distribute,
  isTypicallyNegative,
  simplifyForm,
  unlessRefused,
} from '../../../algebra';
import {exponentialOf, integralOf} from './integrals';
import {splitFactors} from './isolate';
import {derivativeName} from './read';
import {separate} from './separate';

const {MINUS_ONE, ONE, ZERO, add, div, mul, neg, pow} = Form;

const FORMULAS = {
  separable: "y'=g(x)h(y),\\quad\\int\\frac{dy}{h(y)}=\\int g(x)\\,dx+C",
  linear:
    "y'+p(x)y=q(x),\\quad y=e^{-\\int p\\,dx}\\left(\\int qe^{\\int p\\,dx}\\,dx+C\\right)",
};

const SLOPE = Form.symbol(derivativeName(1));

const inverseOf = (form) => pow(form, MINUS_ONE);

/** The f of y' = f(x, y), or null if the equation isn't linear in y'. */
function slopeIn(residual) {
  const weight = Form.differentiate(residual, SLOPE.name);
  if (Form.dependsOn(weight, SLOPE.name)) return null;
  return unlessRefused(() =>
    div(neg(Form.replace(residual, SLOPE, ZERO)), weight),
  );
}

function linearParts(slope, y) {
  const rate = Form.differentiate(slope, y.name);
  return Form.dependsOn(rate, y.name)
    ? null
    : unlessRefused(() => ({rate, source: Form.replace(slope, y, ZERO)}));
}

/** y' = rate·y + source, by an integrating factor. */
function* solveLinear(rate, source, {x, y, constant, conditions}) {
  const growth = exponentialOf(yield* integralOf(rate, x));
  // A solution through a given point stays on that side of each pole.
  const onItsSide = (factor) => {
    const base = Form.baseOf(factor);
    if (!Form.isCall(base, 'abs') || conditions.length === 0) return factor;
    const [inner] = base.args;
    const isNegative = isTypicallyNegative(
      Form.replace(inner, x, conditions[0].point),
    );
    return pow(isNegative ? neg(inner) : inner, Form.exponentOf(factor));
  };
  const basic = Form.productOf(Form.factorsOf(growth).map(onItsSide));
  const varied = yield* integralOf(div(source, basic), x);
  return {left: y, right: distribute(basic, add(varied, constant))};
}

/** ∫dy/h = ∫g dx + C, with logarithms undone and C taking in any constant factor. */
function* solveSeparable({ofX, ofY}, {x, y, constant}) {
  const left = yield* integralOf(inverseOf(ofY), y);
  const right = yield* integralOf(ofX, x);
  const terms = Form.termsOf(left).map((term) => splitFactors(term, y));
  const unit = commonUnit(terms.map(({fixed}) => fixed));
  const scaled = (form) => distribute(inverseOf(unit), form);
  if (unit && terms.every(({moving}) => Form.isCall(moving, 'ln'))) {
    const sides = [left, right].map((side) => exponentialOf(scaled(side)));
    // (y − a)/y = Ce⁻ˣ, unlike its reciprocal, gives a y with one exponential.
    const isFlipped =
      terms.length > 1 &&
      Form.factorsOf(sides[0]).some((factor) => Form.equals(factor, y));
    const [product, growth] = isFlipped ? sides.map(inverseOf) : sides;
    return {
      left: product,
      right: mul(isFlipped ? MINUS_ONE : ONE, constant, growth),
    };
  }
  const [level, rise] = unit ? [left, right].map(scaled) : [left, right];
  return {left: level, right: add(rise, constant)};
}

export function* solveFirstOrder(problem) {
  const {residual, y, constant} = problem;
  const slope = slopeIn(residual);
  if (!slope) return null;
  const factors = separate(slope, problem);
  const {rate, source} =
    linearParts(slope, y) ??
    (factors ? null : linearParts(simplifyForm(slope), y)) ??
    {};
  if (!factors && !source) return null;
  const type =
    source && !(factors && (Form.isZero(source) || Form.isZero(rate)))
      ? 'linear'
      : 'separable';
  return {
    type,
    formula: FORMULAS[type],
    general: source
      ? yield* solveLinear(rate, source, problem)
      : yield* solveSeparable(factors, problem),
    constants: [constant],
    divisor: source ? ONE : factors.ofY,
  };
}
