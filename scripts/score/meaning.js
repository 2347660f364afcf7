import {readdirSync} from 'node:fs';
import {
  parseFormula,
  printExpression,
  repairFormula,
  sameExpression,
} from '../../lib/latex';
import {readJsonLines} from '../cases';

function refusalOf(latex) {
  const {error} = parseFormula(latex);
  return error && `${latex}  near ${error.values.token}`;
}

function misprintOf(latex) {
  const {ast} = parseFormula(latex);
  const printed = printExpression(ast);
  const readBack = parseFormula(printed).ast;
  return readBack && sameExpression(ast, readBack)
    ? null
    : `${latex}  printed as ${printed}`;
}

function share(name, percent, sources, failureOf) {
  const failures = sources.map(failureOf).filter(Boolean);
  const passed = sources.length - failures.length;
  const figure = (100 * passed) / sources.length;
  return {
    name,
    figure: `${figure.toFixed(1)}% (${passed} of ${sources.length})`,
    target: `${percent}%`,
    met: figure >= percent,
    failures,
  };
}

export function score(casesDir) {
  const imported = readJsonLines(`${casesDir}/latex/formulas.jsonl`).map(
    ({level, latex}) => ({level, latex: repairFormula(latex).latex}),
  );
  const school = imported
    .filter(({level}) => level === 'school')
    .map(({latex}) => latex);
  const tasks = readdirSync(`${casesDir}/maths`)
    .filter((file) => file.endsWith('.jsonl'))
    .flatMap((file) => readJsonLines(`${casesDir}/maths/${file}`))
    .map(({latex}) => latex);
  const understood = [...imported.map(({latex}) => latex), ...tasks].filter(
    (latex) => !refusalOf(latex),
  );
  return [
    share('School formulas with a meaning after import', 89, school, refusalOf),
    share('Maths tasks with a meaning', 100, tasks, refusalOf),
    share(
      'Meanings that print and read back the same',
      100,
      understood,
      misprintOf,
    ),
  ];
}
