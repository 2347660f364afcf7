import {evaluate, plainValue} from '../../algebra';
import {build, printExpression, signChoices} from '../../latex';
import {pickStatement} from '../statements';
import {display, sideBySide} from './display';
import {unitFromTable} from './table-units';
import {isPlainNumber, lastWorking, unitOf} from './working';

const inDegrees = (node) =>
  build.div(node, {type: 'degrees', args: [build.number(1)]});

export function* evaluateTask(ast, options) {
  const {statement, definitionOf} = pickStatement(ast, options);
  const working = lastWorking(statement);
  const setting = {definitionOf, angle: options.angle, budget: options.budget};
  const results = [];
  for (const choice of signChoices(working)) {
    const result = yield* evaluate(choice, setting);
    const shown = result.isAngle
      ? (yield* evaluate(inDegrees(choice), setting)).value
      : result.value;
    const value = plainValue(result.value);
    if (results.length === 0 || String(value) !== String(results[0].value))
      results.push({
        value,
        shown,
        angle: result.angle,
        isAngle: result.isAngle,
      });
  }
  const {value, angle, isAngle} = results[0];
  const style = {
    decimals: options.decimals,
    unit:
      unitOf(working, statement, value[0]) ??
      unitFromTable(working, definitionOf),
    isAngle,
  };
  const {latex, text, isRounded} = results
    .map(({shown}) => display(shown, style))
    .reduce(sideBySide);
  return {
    latex,
    text,
    isRounded,
    value,
    values: results.map((result) => result.value),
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
