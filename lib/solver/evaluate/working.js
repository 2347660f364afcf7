import {printExpression} from '../../latex';
import {Refusal} from '../../work';

const ROUNDED_BY = 0.05;
const DRESSINGS = new Set(['neg', 'plusMinus', 'unit', 'degrees', 'percent']);

export const isPlainNumber = (node) =>
  DRESSINGS.has(node.type)
    ? isPlainNumber(node.args[0])
    : node.type === 'number';

const isName = ({type, args}) =>
  type === 'symbol' ||
  (type === 'apply' && args.every((arg) => arg.type === 'symbol'));

/** What a statement asks for: in W = pV = 2·3 = 6, its last working, 2·3. */
export function lastWorking(statement) {
  if (statement.type !== 'relation') return statement;
  const {args, operators} = statement;
  const working = args.findLast(
    (side) => !isPlainNumber(side) && !isName(side),
  );
  if (working) return working;
  if (operators.every((sign) => sign === '=' || sign === 'approx'))
    return args.at(-1);
  throw new Refusal('maths.noValue', {latex: printExpression(statement)});
}

/** The working's unit, or that of the answer after it, as in 100/20 = 5 m/s, if the two agree. */
export function unitOf(working, statement, value) {
  const answer =
    statement.type === 'relation' ? statement.args.at(-1) : working;
  const agrees =
    answer.type === 'unit' &&
    Math.abs(answer.args[0].value / value - 1) < ROUNDED_BY;
  return working.unit ?? (agrees ? answer.unit : undefined);
}
