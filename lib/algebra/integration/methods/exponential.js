import * as Form from '../../normal';
import {derivativeOf, isExponential, raised, slopeOf, varies} from '../forms';
import * as Dense from '../rational/dense';
import {polynomialOf, productOfPoles, ratioOf} from '../rational/ratio';
import {withSplitPoles} from '../rational/reduction';
import {polynomialTimes} from './rational';

const {add, div, mul, sub} = Form;

/** An integrand as `growth` times the `rest`, where growth' = rate · growth. */
function splitGrowth(integrand) {
  const powers = Form.factorsOf(integrand).filter(isExponential);
  if (powers.length === 0) return {};
  const growth = Form.productOf(powers);
  const rates = powers.map(({args: [base, exponent]}) =>
    mul(derivativeOf(exponent), Form.call('ln', base)),
  );
  return {growth, rate: Form.sumOf(rates), rest: div(integrand, growth)};
}

/** R e^P, for a rational R: the integral is y e^P if a rational y has y' + P'y = R. */
export function byUndeterminedCoefficients(integrand) {
  const {growth, rate, rest} = splitGrowth(integrand);
  const slope = growth && polynomialOf(rate);
  const ratio = slope?.length > 0 && ratioOf(rest);
  if (!ratio) return null;
  const {top, poles} = withSplitPoles(ratio);
  const lowered = poles.map(({factor, count}) => ({factor, count: count - 1}));
  const bottom = productOfPoles(lowered);
  const simple = productOfPoles(poles.map(({factor}) => ({factor, count: 1})));
  const weight = Dense.sub(
    Dense.mul(slope, simple),
    Dense.divide(Dense.mul(Dense.derivative(bottom), simple), bottom).quotient,
  );
  const {source, remainder} = Dense.preimage(
    top,
    (part) =>
      Dense.add(
        Dense.mul(Dense.derivative(part), simple),
        Dense.mul(part, weight),
      ),
    weight.length - 1,
  );
  if (remainder.length > 0) return null;
  return polynomialTimes(
    source,
    growth,
    ...lowered.map(({factor, count}) => raised(Dense.toForm(factor), -count)),
  );
}

/** e^(ax) sin bx and e^(ax) cos bx, to which integrating by parts twice returns. */
export function byReturningParts(integrand) {
  const {growth, rate, rest: wave} = splitGrowth(integrand);
  const isWave =
    growth &&
    !varies(rate) &&
    (Form.isCall(wave, 'sin') || Form.isCall(wave, 'cos'));
  const frequency = isWave && slopeOf(wave.args[0]);
  if (!frequency) return null;
  return mul(
    growth,
    sub(mul(rate, wave), derivativeOf(wave)),
    raised(add(raised(rate, 2), raised(frequency, 2)), -1),
  );
}
