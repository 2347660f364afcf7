import {Form, Polynomial} from '../../algebra';
import {build, findNode} from '../../latex';
import {unknownsOf} from './letters';

const POWERED_UNIT = /^(\\[a-z]+\{[a-z]+\})\^\{(\d)\}$/i;

/** Other letters name quantities, whose coefficients have units of their own: 9.8m = 49 N. */
export const isPlainUnknown = (name) => /^[xyz](_|$)/.test(name);

/** The unit that an equation gives its terms. In x m = 5 m the letter is only a count, and has none. */
export function unitIn(statement) {
  const isCounted = ({type, args}) =>
    type === 'unit' && args[0].type !== 'add' && unknownsOf(args[0]).length > 0;
  const measured = findNode(statement, ({type}) => type === 'unit');
  return measured && !findNode(statement, isCounted) ? measured.unit : null;
}

/** The unit of the only unknown, where that of the terms settles it: m for 2x = 10 m and for x² = 9 m². */
export function unitOfUnknown(equation, unit) {
  const names = unit ? unknownsOf(equation) : [];
  if (names.length !== 1) return null;
  const coefficients =
    Polynomial.coefficientsIn(
      Form.from(build.sub(...equation.args)),
      names[0],
    ) ?? [];
  const degree = coefficients.length - 1;
  if (degree === 1) {
    const standsAlone = Math.abs(Form.approximate(coefficients[1])) === 1;
    return standsAlone || isPlainUnknown(names[0]) ? unit : null;
  }
  const [, base, power] = POWERED_UNIT.exec(unit) ?? [];
  return Number(power) === degree ? base : null;
}
