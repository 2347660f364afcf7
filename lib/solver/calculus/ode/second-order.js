import {Form, eitherRoot, isTypicallyNegative} from '../../../algebra';
import {derivativeName} from './read';

const {E, TWO, ZERO, add, call, div, mul, neg, pow, sub} = Form;

// By the roots of the characteristic equation ar² + br + c = 0.
const FORMULAS = {
  distinct: 'y=C_1e^{r_1x}+C_2e^{r_2x}',
  repeated: 'y=(C_1+C_2x)e^{rx}',
  complex:
    'y=e^{\\alpha x}(C_1\\cos\\beta x+C_2\\sin\\beta x),\\quad r=\\alpha\\pm\\beta i',
};

/** ay'' + by' + cy = 0, with constant a, b and c. */
export function solveSecondOrder({residual, x, y, constant}) {
  const unknowns = [derivativeName(2), derivativeName(1), y.name];
  const coefficients = unknowns.map((name) =>
    Form.differentiate(residual, name),
  );
  const varies = (form) =>
    [...unknowns, x.name].some((name) => Form.dependsOn(form, name));
  if (coefficients.some(varies) || Form.isZero(coefficients[0])) return null;
  const forcing = unknowns.reduce(
    (form, name) => Form.replace(form, Form.symbol(name), ZERO),
    residual,
  );
  if (!Form.isZero(Form.expand(forcing))) return null;

  const [a, b, c] = coefficients;
  const centre = neg(div(b, mul(TWO, a)));
  const spread = Form.expand(sub(pow(centre, TWO), div(c, a)));
  const constants = [1, 2].map((index) =>
    Form.symbol(`${constant.name}_${index}`),
  );
  const combined = (solutions) =>
    Form.sumOf(solutions.map((solution, at) => mul(constants[at], solution)));
  const growth = (rate) => pow(E, mul(rate, x));
  const solution = (roots, right) => ({
    type: 'second-order',
    formula: `ar^2+br+c=0,\\quad ${FORMULAS[roots]}`,
    general: {left: y, right},
    constants,
  });
  if (Form.isZero(spread))
    return solution('repeated', mul(combined([Form.ONE, x]), growth(centre)));
  if (isTypicallyNegative(spread)) {
    const angle = mul(eitherRoot(neg(spread)), x);
    return solution(
      'complex',
      mul(growth(centre), combined([call('cos', angle), call('sin', angle)])),
    );
  }
  const gap = eitherRoot(spread);
  return solution(
    'distinct',
    combined([add(centre, gap), sub(centre, gap)].map(growth)),
  );
}
