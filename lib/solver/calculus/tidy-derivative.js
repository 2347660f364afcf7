import {
  Form,
  distribute,
  partsOf,
  simplifyForm,
  unlessRefused,
} from '../../algebra';
import {Rational} from '../../numbers';

// Past this length, trying every identity takes long and rarely helps.
const LONGEST_SIMPLIFIED = 130;

const isDivisor = (factor) =>
  Form.isRational(Form.exponentOf(factor)) &&
  Form.leadsWithMinus(Form.exponentOf(factor));

const isSquaredCall = ({type, args}) =>
  type === 'power' && args[0].type === 'call' && Form.equals(args[1], Form.TWO);

/** Whether the chain rule has left brackets that may cancel, or a fraction inside a fraction. */
function mayCancel(form) {
  const brackets = Form.factorsOf(form).filter(
    (factor) => Form.baseOf(factor).type === 'sum',
  );
  const isNested = (bracket) =>
    Form.baseOf(bracket)
      .args.flatMap(Form.factorsOf)
      .some((factor) => isDivisor(factor) || isSquaredCall(factor));
  return brackets.some(isDivisor) && brackets.some(isNested);
}

const simplifiedIf = (isWorthIt, form) =>
  isWorthIt && form.key.length <= LONGEST_SIMPLIFIED
    ? simplifyForm(form)
    : form;

function lowestPower(base, terms) {
  const exponents = terms.map((term) => {
    const factor = Form.factorsOf(term).find((found) =>
      Form.equals(Form.baseOf(found), base),
    );
    return factor ? Form.exponentOf(factor) : Form.ZERO;
  });
  const gaps = exponents.map((exponent) => Form.sub(exponent, exponents[0]));
  if (!gaps.every(Form.isRational)) return Form.ONE;
  const least = gaps.reduce((a, b) =>
    Rational.compare(a.value, b.value) < 0 ? a : b,
  );
  return Form.pow(base, Form.add(exponents[0], least));
}

/** The product and quotient rules' terms, with the original's own factors drawn out. */
function factored(derivative, original) {
  const common = Form.productOf(
    Form.factorsOf(original).map((factor) =>
      lowestPower(Form.baseOf(factor), derivative.args),
    ),
  );
  const opened = Form.expand(
    distribute(Form.pow(common, Form.MINUS_ONE), derivative),
  );
  const rest = simplifiedIf(partsOf(opened, isSquaredCall).length > 1, opened);
  if (rest.type !== 'sum') return Form.mul(common, rest);
  const hasFractions = rest.args.flatMap(Form.factorsOf).some(isDivisor);
  if (hasFractions && !Form.factorsOf(common).some(isDivisor))
    return derivative;
  const size = rest.args.map(Form.coefficientOf).reduce(Rational.gcd);
  const content = rest.args.every(Form.leadsWithMinus)
    ? Rational.neg(size)
    : size;
  return Form.mul(
    Form.rational(content),
    common,
    Form.scale(rest, Rational.inverse(content)),
  );
}

/** A first derivative as a textbook leaves it. */
export function tidyDerivative(form, variable) {
  const ofTerm = (term) => {
    const derivative = Form.differentiate(term, variable);
    const isSpread = derivative.type === 'sum' && term.type !== 'call';
    const joined = isSpread
      ? unlessRefused(() => factored(derivative, term), derivative)
      : derivative;
    return simplifiedIf(mayCancel(joined), joined);
  };
  return Form.sumOf(Form.termsOf(form).map(ofTerm));
}
