import {printExpression} from '../../latex';
import {Refusal} from '../../work';

const DRESSINGS = new Set(['neg', 'plusMinus', 'unit', 'degrees', 'percent']);

const isPlainNumber = (node) =>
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
