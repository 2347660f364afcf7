import {build} from '../../latex';
import {Refusal} from '../../work';

export const isEquation = ({type, operators}) =>
  type === 'relation' &&
  operators.every((sign) => sign === '=' || sign === 'approx');

/** The sides of an equation, without their one unit. An expression is equated with zero. */
export function sidesOf(statement) {
  if (statement.type === 'relation' && !isEquation(statement))
    throw new Refusal('solving.notEquation');
  const sides = isEquation(statement)
    ? statement.args
    : [statement, build.number(0)];
  if (new Set(sides.flatMap(({unit}) => unit ?? [])).size > 1)
    throw new Refusal('maths.mixedUnits');
  return sides.map((side) => (side.type === 'unit' ? side.args[0] : side));
}
