import {functionNamed} from '../../../numbers';
import * as Form from '../../normal';
import {
  derivativeOf,
  distribute,
  firstResult,
  isModest,
  wholeExponentOf,
} from '../forms';
import {polynomialOf} from '../rational/ratio';

const LOGARITHMIC = new Set([
  'ln',
  'erf',
  'arsinh',
  'arcosh',
  'artanh',
  'arcoth',
  'arsech',
  'arcsch',
]);

/** Logarithms and inverse functions, whose derivatives are simpler than they are. */
function simplifiesWhenDerived(factor) {
  const {type, name} = Form.baseOf(factor);
  return (
    type === 'call' &&
    wholeExponentOf(factor) > 0 &&
    (LOGARITHMIC.has(name) || functionNamed(name).angle === 'gives')
  );
}

/** ∫u dv = uv − ∫v du, where u is a logarithm or an inverse function. */
export function byParts(integrand, integrate) {
  const derived = Form.factorsOf(integrand).find(simplifiesWhenDerived);
  const integrated = derived && integrate(Form.div(integrand, derived));
  const rest =
    integrated && integrate(Form.mul(integrated, derivativeOf(derived)));
  return rest ? Form.sub(distribute(derived, integrated), rest) : null;
}

/** By parts again and again, until a polynomial factor has been derived away. */
export function byRepeatedParts(integrand, integrate) {
  let polynomial = Form.productOf(
    Form.factorsOf(integrand).filter(polynomialOf),
  );
  let other = Form.div(integrand, polynomial);
  if (Form.isOne(polynomial) || Form.isOne(other)) return null;
  const terms = [];
  while (!Form.isZero(polynomial)) {
    other = integrate(other);
    if (!other) return null;
    terms.push(distribute(polynomial, other));
    polynomial = Form.neg(derivativeOf(Form.expand(polynomial)));
  }
  return Form.sumOf(terms);
}

/** A sum that holds both halves of a product rule, neither of which has an integral alone. */
export function byProductRule(integrand, integrate) {
  if (integrand.type !== 'sum' || !isModest(integrand)) return null;
  return firstResult(integrand.args, (term) =>
    firstResult(Form.factorsOf(term), (kept) => {
      const integrated = integrate(Form.div(term, kept));
      if (!integrated) return null;
      const rest = Form.sub(
        integrand,
        Form.add(term, distribute(derivativeOf(kept), integrated)),
      );
      const others =
        Form.termsOf(rest).length < integrand.args.length - 1 &&
        integrate(rest);
      return others && Form.add(distribute(kept, integrated), others);
    }),
  );
}
