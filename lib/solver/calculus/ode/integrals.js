import {Form, antiderivative} from '../../../algebra';
import {Rational} from '../../../numbers';

/** An antiderivative, or the integral left standing if it has no closed form. */
export function* integralOf(form, {name}) {
  const found = yield* antiderivative(form, name);
  return found?.positive.length === 0
    ? found.integral
    : Form.from({
        type: 'integral',
        variable: name,
        args: [Form.toExpression(form)],
      });
}

/** e to a power, up to a sign that a constant takes in: that of ln|x| + x is x eˣ. */
export function exponentialOf(form) {
  const product = Form.productOf(
    Form.termsOf(form).map((term) => Form.pow(Form.E, term)),
  );
  return Form.productOf(
    Form.factorsOf(product).map((factor) => {
      const [base, exponent] = [Form.baseOf(factor), Form.exponentOf(factor)];
      const losesBars =
        Form.isCall(base, 'abs') &&
        Form.isRational(exponent) &&
        Rational.hasOddDenominator(exponent.value);
      return losesBars ? Form.pow(base.args[0], exponent) : factor;
    }),
  );
}
