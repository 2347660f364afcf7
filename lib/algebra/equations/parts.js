import * as Form from '../normal';

/** The distinct outermost parts of a form that hold the unknown and pass `test`. */
export function partsWhere(form, name, test) {
  const search = (part) => {
    if (!Form.dependsOn(part, name)) return [];
    return test(part) ? [part] : (part.args ?? []).flatMap(search);
  };
  return [...new Map(search(form).map((part) => [part.key, part])).values()];
}

/** A term as its factors that hold the unknown, and the `constant` product of the others. */
export function splitTerm(term, name) {
  const factors = Form.factorsOf(term);
  const varying = factors.filter((factor) => Form.dependsOn(factor, name));
  const others = factors.filter((factor) => !varying.includes(factor));
  return {
    varying,
    constant: Form.mul(Form.rational(Form.coefficientOf(term)), ...others),
  };
}

/** A form as the sum of its terms that hold the unknown, and that of the others. */
export function splitSum(form, name) {
  const varying = Form.sumOf(
    Form.termsOf(form).filter((term) => Form.dependsOn(term, name)),
  );
  return {varying, constant: Form.sub(form, varying)};
}
