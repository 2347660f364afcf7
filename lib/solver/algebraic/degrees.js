import {Form, hasDegreeSign} from '../../algebra';
import {build, findNode, freeSymbols, mapArgs} from '../../latex';
import {functionNamed} from '../../numbers';

const DEGREE = Form.div(Form.PI, Form.integer(180));

const takesAngle = ({type, name}) =>
  type === 'call' && functionNamed(name).angle === 'takes';

const holdsDegrees = (ast) =>
  findNode(ast, ({type}) => type === 'degrees') !== null;

export const isWrittenInDegrees = (ast) =>
  holdsDegrees(ast) && !freeSymbols(ast).includes('pi');

/** Whether a formula in degrees uses a letter as an angle, as 2x + 30° and sin x do, and x° doesn't. */
export function isAngleIn(ast, name) {
  const isMarked = (node, ...names) =>
    hasDegreeSign(node, {angleNames: new Set(names)});
  const isBare = (node) => isMarked(node, name) && !isMarked(node);
  function usesAsAngle(node) {
    const {type, args} = node;
    if (type === 'add' || type === 'relation')
      return args.some(isBare) && args.some((arg) => isMarked(arg));
    return (
      (takesAngle(node) || (type === 'div' && isMarked(args[1]))) &&
      isBare(args[0])
    );
  }
  return holdsDegrees(ast) && findNode(ast, usesAsAngle) !== null;
}

/** An angle with its multiples of π in degrees: π/6 + 2πk as 30° + 360°k. */
export function inDegrees(angle) {
  if (angle.type === 'add' || angle.type === 'neg')
    return mapArgs(angle, inDegrees);
  const count = Form.div(Form.from(angle), DEGREE);
  if (angle.type === 'degrees' || Form.dependsOn(count, 'pi')) return angle;
  const size = Form.toExpression(Form.rational(Form.coefficientOf(count)), {
    decimals: true,
  });
  return build.mul(
    {type: 'degrees', args: [size]},
    ...Form.factorsOf(count).map((factor) => Form.toExpression(factor)),
  );
}

/** sin(2π/9) as sin 40°. */
export const withArgumentsInDegrees = (node) =>
  mapArgs(
    node,
    takesAngle(node) && freeSymbols(node).includes('pi')
      ? inDegrees
      : withArgumentsInDegrees,
  );
