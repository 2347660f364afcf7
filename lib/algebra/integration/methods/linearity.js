import * as Form from '../../normal';

/** Term by term. Terms that have no integral alone may have one together. */
export function byTerms(integrand, integrate) {
  if (integrand.type !== 'sum') return null;
  const integrals = integrand.args.map((term) => integrate(term));
  const left = integrand.args.filter((_, at) => !integrals[at]);
  if (left.length === integrals.length) return null;
  const together = integrate(Form.sumOf(left));
  return together && Form.add(together, ...integrals.filter(Boolean));
}
