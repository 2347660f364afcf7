import {Form, simplifyForm} from '../../../algebra';
import {Refusal} from '../../../work';

export const withValues = (form, values) =>
  values.reduce(
    (result, [symbol, value]) => Form.replace(result, symbol, value),
    form,
  );

/** Pairs of a constant and the value that the conditions give it, to be put in in order. */
export function fitConstants({general, constants}, {x, y, conditions}) {
  const values = [];
  conditions.forEach(({order, point, value}) => {
    // A value at ∞ is a limit, which isn't worked out.
    const isAtInfinity = point.isOpaque || value.isOpaque;
    if (isAtInfinity || (order > 0 && !Form.equals(general.left, y)))
      throw new Refusal('calculus.notFitted');
    const right = Form.replace(
      Form.differentiate(general.right, x.name, order),
      x,
      point,
    );
    const gap = Form.expand(
      withValues(Form.sub(right, Form.replace(general.left, y, value)), values),
    );
    const constant = constants.find(({name}) => Form.dependsOn(gap, name));
    if (constant) {
      const weight = Form.differentiate(gap, constant.name);
      values.push([
        constant,
        simplifyForm(
          Form.neg(Form.div(Form.replace(gap, constant, Form.ZERO), weight)),
        ),
      ]);
    } else if (!Form.isZero(simplifyForm(gap))) {
      throw new Refusal('calculus.notFitted');
    }
  });
  return values.map(([constant, value]) => [
    constant,
    simplifyForm(withValues(value, values)),
  ]);
}
