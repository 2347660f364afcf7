import {Form, hasDegreeSign} from '../../algebra';
import {build, findNode, freeSymbols, isLetterless, mapArgs} from '../../latex';
import {functionNamed} from '../../numbers';

const DEGREE = Form.div(Form.PI, Form.integer(180));

const takesAngle = ({type, name}) =>
  type === 'call' && functionNamed(name).angle === 'takes';

export const givesAngle = ({type, name}) =>
  type === 'call' && functionNamed(name).angle === 'gives';

const holdsPi = (node) => freeSymbols(node).includes('pi');

const holdsDegrees = (ast) =>
  findNode(ast, ({type}) => type === 'degrees') !== null;

export const isWrittenInDegrees = (ast) => holdsDegrees(ast) && !holdsPi(ast);

const isMarked = (node, ...names) =>
  hasDegreeSign(node, {angleNames: new Set(names)});

/** An angle with a degree sign on each plain number that it adds up. */
function asAngle(node) {
  const {type, args} = node;
  if (type === 'neg' || (type === 'add' && !node.mixed))
    return mapArgs(node, asAngle);
  if (isLetterless(node)) {
    const isPlain =
      !holdsPi(node) && !isMarked(node) && !findNode(node, givesAngle);
    return isPlain ? {type: 'degrees', args: [node]} : node;
  }
  const varying = args?.filter((arg) => !isLetterless(arg));
  const isScaled =
    varying?.length === 1 &&
    (type === 'mul' || (type === 'div' && varying[0] === args[0]));
  return isScaled
    ? mapArgs(node, (arg) => (arg === varying[0] ? asAngle(arg) : arg))
    : node;
}

const asMarked = (node) =>
  givesAngle(node) ? {type: 'degrees', args: [node]} : mapArgs(node, asMarked);

/** A side that is an angle whatever it is compared with: 2 arctan x, or the x of sin x. */
const isAngleSide = (side, ast) =>
  isMarked(asMarked(side)) ||
  (side.type === 'symbol' &&
    findNode(
      ast,
      (node) => takesAngle(node) && freeSymbols(node).includes(side.name),
    ) !== null);

/** With the angle unit set to degrees, sin 30, arctan x = 45 and the limits of an angle get their degree signs. */
export function withAngleUnit(ast, {angle}) {
  function marked(written) {
    const node = mapArgs(written, marked);
    if (takesAngle(node)) return mapArgs(node, asAngle);
    const comparesAngles =
      node.type === 'relation' &&
      !holdsPi(node) &&
      node.args.some((side) => isAngleSide(side, ast));
    return comparesAngles
      ? mapArgs(node, (side) =>
          isLetterless(side) || isMarked(asMarked(side)) ? asAngle(side) : side,
        )
      : node;
  }
  return angle === 'deg' ? marked(ast) : ast;
}

/** Whether a letter stands nowhere but in angles, as in sin 2x = 1, or alone against angles, as in x = arctan 2. */
function isOnlyAngle(ast, name) {
  const isAngleOrLimit = (side) => isMarked(asMarked(side), name);
  const standsElsewhere = (node) =>
    node.args
      ? !takesAngle(node) &&
        !(
          node.type === 'relation' &&
          node.args.some((side) => side.name === name) &&
          node.args.every(isAngleOrLimit)
        ) &&
        node.args.some(standsElsewhere)
      : node.name === name;
  const isScaledOtherwise = (node) =>
    takesAngle(node) &&
    freeSymbols(node).includes(name) &&
    (holdsPi(node) || holdsDegrees(node) || !isAngleOrLimit(node.args[0]));
  return !standsElsewhere(ast) && !findNode(ast, isScaledOtherwise);
}

/** Whether an answer rests on an angle that was taken to be in radians. */
export function leavesRadians(node, isAmongDegrees = false) {
  const {type, args = []} = node;
  if (takesAngle(node)) return !holdsDegrees(node);
  if (givesAngle(node)) return !isAmongDegrees;
  const comparesDegrees =
    type === 'relation' && args.some((side) => isMarked(side));
  return args.some((arg) =>
    leavesRadians(arg, isAmongDegrees || comparesDegrees),
  );
}

/** Whether a formula in degrees uses a letter as an angle, as 2x + 30° and sin x do, and x° doesn't. */
export function isAngleIn(ast, name, angle) {
  if (angle === 'deg' && isOnlyAngle(ast, name)) return true;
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
    takesAngle(node) && holdsPi(node) ? inDegrees : withArgumentsInDegrees,
  );
