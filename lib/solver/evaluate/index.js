import {evaluate, plainValue} from '../../algebra';
import {build, printExpression, signChoices} from '../../latex';
import {pickStatement} from '../statements';
import {display} from './display';
import {isPlainNumber, lastWorking, unitOf} from './working';

const inDegrees = (node) =>
  build.div(node, {type: 'degrees', args: [build.number(1)]});

export function* evaluateTask(ast, options) {
  const {statement, definitionOf} = pickStatement(ast, options);
  const working = lastWorking(statement);
  const setting = {definitionOf, angle: options.angle, budget: options.budget};
  const results = new Map();
  for (const choice of signChoices(working)) {
    const result = yield* evaluate(choice, setting);
    const shown = result.isAngle
      ? (yield* evaluate(inDegrees(choice), setting)).value
      : result.value;
    const value = plainValue(result.value);
    results.set(String(value), {...result, value, shown});
  }
  const distinct = [...results.values()];
  const {value, angle, isAngle} = distinct[0];
  return {
    ...display(
      distinct.map(({shown}) => shown),
      {
        decimals: options.decimals,
        unit: unitOf(working, statement, value),
        isAngle,
      },
    ),
    value,
    values: distinct.map((result) => result.value),
    angle,
    isAsWritten: (working.type === 'matrix' ? working.args : [working]).every(
      isPlainNumber,
    ),
    subject:
      working === ast || working === ast.args.at(-1)
        ? null
        : printExpression(working),
  };
}
