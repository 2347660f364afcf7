import {Rational} from '../../numbers';
import * as Form from '../normal';
import * as Polynomial from '../polynomial';
import {asOneFraction} from '../simplify/fractions';

// Roots in radicals. Coefficients are forms, lowest power first.

const {add, sub, mul, div, neg, sqrt, integer} = Form;

const squared = (form) => Form.expand(mul(form, form));
const over = (form, whole) => Form.scale(form, Rational.of(1, whole));
export const bothSigns = (form) => [neg(form), form];

function complexSquareRoot(form) {
  const [size, re, im] = ['abs', 're', 'im'].map((name) =>
    Form.call(name, form),
  );
  const unit = Form.approximate(im) < 0 ? neg(Form.I) : Form.I;
  return add(
    sqrt(over(add(size, re), 2)),
    mul(unit, sqrt(over(sub(size, re), 2))),
  );
}

/** One of the square roots of a number, not nested where it needn't be: √(5 - 2√6) = √3 - √2. */
export function squareRoot(form) {
  if (Form.dependsOn(form, 'i')) return complexSquareRoot(form);
  if (form.type !== 'sum') return sqrt(form);
  if (Form.approximate(form) < 0)
    return Form.expand(mul(Form.I, squareRoot(neg(form))));
  const whole = form.args.find(Form.isRational) ?? Form.ZERO;
  const surd = sub(form, whole);
  const gap = sqrt(sub(squared(whole), squared(surd)));
  if (!Form.isRational(gap)) return sqrt(form);
  return (Form.leadsWithMinus(surd) ? sub : add)(
    sqrt(over(add(whole, gap), 2)),
    sqrt(over(sub(whole, gap), 2)),
  );
}

export const discriminantOf = ([c, b, a]) =>
  Form.expand(sub(mul(b, b), mul(integer(4), a, c)));

export function quadraticRoots(
  coefficients,
  root = squareRoot(discriminantOf(coefficients)),
) {
  const [, b, a] = coefficients;
  return bothSigns(root).map((signed) => div(sub(signed, b), mul(Form.TWO, a)));
}

/** yⁿ = value, for a real value or a multiple of i. */
function binomialRoots(value, degree) {
  const size = Form.call('abs', value);
  const quarters = [0, 1, 2, 3].find((count) =>
    Form.equals(mul(size, Form.pow(Form.I, integer(count))), value),
  );
  if (quarters === undefined) return [];
  const radius = Form.pow(size, Form.fraction(1, degree));
  return Array.from({length: degree}, (_, turn) =>
    Rational.of(quarters + 4 * turn, 2 * degree),
  )
    .filter(({den}) => den <= 6 && den !== 5)
    .map((halfTurns) => Form.scale(Form.PI, halfTurns))
    .map((angle) =>
      Form.expand(
        mul(
          radius,
          add(Form.call('cos', angle), mul(Form.I, Form.call('sin', angle))),
        ),
      ),
    );
}

/** The real roots of y³ + py + q: one by Cardano's formula, or three by Viète's. */
function cubicRoots([q, p]) {
  const half = over(q, -2);
  const gap = add(squared(half), Form.pow(over(p, 3), integer(3)));
  if (Form.approximate(gap) > 0) {
    const cubeRoot = (form) =>
      Form.approximate(form) < 0
        ? neg(cubeRoot(neg(form)))
        : Form.pow(form, Form.fraction(1, 3));
    return [
      Form.sumOf(bothSigns(sqrt(gap)).map((root) => cubeRoot(add(half, root)))),
    ];
  }
  const radius = sqrt(over(p, -3));
  const angle = Form.call('arccos', div(half, Form.pow(radius, integer(3))));
  if (!Form.isRational(div(angle, Form.PI))) return [];
  return [0, 2, -2].map((halfTurns) =>
    mul(
      Form.TWO,
      radius,
      Form.call('cos', over(add(angle, mul(integer(halfTurns), Form.PI)), 3)),
    ),
  );
}

/** y⁴ + py² + qy + r as two quadratics, if Descartes's resolvent has a rational root. */
function quarticRoots([r, q, p]) {
  const gap = discriminantOf([r, p, Form.ONE]);
  if (Form.isZero(q))
    return quadraticRoots([r, p, Form.ONE]).map(squareRoot).flatMap(bothSigns);
  const resolvent = [neg(squared(q)), gap, add(p, p), Form.ONE];
  const linear =
    resolvent.every(Form.isRational) &&
    Polynomial.factor(resolvent.map(({value}) => value)).factors.find(
      ({polynomial}) => polynomial.length === 2,
    );
  if (!linear) return [];
  const square = neg(Form.rational(Rational.div(...linear.polynomial)));
  return bothSigns(sqrt(square)).flatMap((slope) =>
    quadraticRoots([
      over(sub(add(p, square), div(q, slope)), 2),
      slope,
      Form.ONE,
    ]),
  );
}

const BY_DEGREE = {3: cubicRoots, 4: quarticRoots};
const HIGHEST_SHIFTED = 12;

/** The monic polynomial in y = x - shift. */
function shifted(coefficients, shift) {
  const moved = coefficients.map((value) =>
    asOneFraction(div(value, coefficients.at(-1))),
  );
  for (let from = 0; !Form.isZero(shift) && from < moved.length; from++) {
    for (let at = moved.length - 2; at >= from; at--) {
      moved[at] = Form.expand(add(moved[at], mul(shift, moved[at + 1])));
    }
  }
  return moved;
}

/** Those roots of a polynomial of degree 3 or more, without letters, that have a formula. */
export function rootsInRadicals(coefficients) {
  const degree = coefficients.length - 1;
  const shift = asOneFraction(
    over(div(coefficients.at(-2), coefficients.at(-1)), -degree),
  );
  if (degree > HIGHEST_SHIFTED && !Form.isZero(shift)) return [];
  const depressed = shifted(coefficients, shift);
  const roots = depressed.slice(1, -1).every(Form.isZero)
    ? binomialRoots(neg(depressed[0]), degree)
    : (BY_DEGREE[degree]?.(depressed) ?? []);
  return roots.map((root) => add(root, shift));
}
