import * as Form from '../../normal';
import * as Dense from './dense';
import {multiplyRatios, productOfPoles, reciprocal} from './ratio';
import {realFactors} from './real-factors';

/** The same ratio, with each pole but the one `kept` split into its real factors. */
export const withSplitPoles = ({top, poles}, kept) =>
  poles
    .map((pole) =>
      pole === kept || pole.factor.length === 2
        ? {top: Dense.ONE, poles: [pole]}
        : reciprocal(pole.factor, pole.count, realFactors(pole.factor)),
    )
    .reduce(multiplyRatios, {top, poles: []});

/** The derivative of t√Q / q^power is this polynomial over q^(power+1) √Q. */
function derivativeTop(top, factor, power, radicand) {
  const ofNumerator = Dense.add(
    Dense.mul(Dense.derivative(top), radicand),
    Dense.scale(Dense.mul(top, Dense.derivative(radicand)), Form.HALF),
  );
  const ofDenominator = Dense.mul(
    Dense.mul(top, radicand),
    Dense.derivative(factor),
  );
  return Dense.sub(
    Dense.mul(ofNumerator, factor),
    Dense.scale(ofDenominator, Form.integer(power)),
  );
}

/**
 * Hermite's reduction of a ratio over √Q, where Q is the radicand, or 1.
 * - `integrated`: each {top, factor, power} is the term top·√Q / factor^power of the answer.
 * - `polynomial` and the `fractions`, each {top, factor}, are left to integrate over √Q.
 */
export function* reducePoles(ratio, radicand = Dense.ONE) {
  let {top} = ratio;
  const poles = ratio.poles.map((pole) => ({...pole}));
  const cofactorOf = (pole) =>
    productOfPoles(poles.filter((other) => other !== pole));
  const integrated = [];
  for (const pole of poles) {
    const {factor} = pole;
    // Where the root vanishes too, even a simple pole has an algebraic integral.
    const lowestCount = Dense.divides(factor, radicand) ? 0 : 1;
    for (; pole.count > lowestCount; pole.count--) {
      const power = pole.count - lowestCount;
      const cofactor = cofactorOf(pole);
      const imageOf = function* imageWork(source) {
        const slope = derivativeTop(source, factor, power, radicand);
        yield;
        const image = Dense.mul(cofactor, slope);
        yield;
        return lowestCount === 0 ? Dense.divide(image, factor).quotient : image;
      };
      const part = Dense.divideModulo(top, yield* imageOf(Dense.ONE), factor);
      integrated.push({top: part, factor, power});
      yield;
      const left = Dense.sub(top, yield* imageOf(part));
      yield;
      top = Dense.divide(left, factor).quotient;
      yield;
    }
  }
  const {quotient, remainder} = Dense.divide(top, productOfPoles(poles));
  const fractions = [];
  for (const pole of poles.filter(({count}) => count > 0)) {
    yield;
    const {factor} = pole;
    fractions.push({
      top: Dense.divideModulo(remainder, cofactorOf(pole), factor),
      factor,
    });
  }
  const isPresent = (part) => part.top.length > 0;
  return {
    integrated: integrated.filter(isPresent),
    polynomial: quotient,
    fractions: fractions.filter(isPresent),
  };
}
