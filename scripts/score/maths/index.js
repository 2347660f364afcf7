import path from 'node:path';

import {repairFormula} from '../../../lib/latex';
import {runTask} from '../../../lib/solver';
import {readJsonLines} from '../../cases';
import {derivative, integral, ode} from './calculus';
import {divide, factor, matrix, solve, system} from './algebraic';
import {evaluate} from './evaluate';
import {respell} from './respell';

// A checker has the share of cases that must be right, and check(result, case),
// which says 'right', 'wrong' or 'none' (no answer). Its cases are in TASK.jsonl.
const CHECKERS = {
  evaluate,
  derivative,
  integral,
  ode,
  solve,
  factor,
  divide,
  system,
  matrix,
};

const SPELLINGS = {
  'as written': (latex) => latex,
  respelled: respell,
  'respelled and repaired': (latex) => repairFormula(respell(latex)).latex,
};

function scoreTask(task, cases, spelling) {
  const {target, check} = CHECKERS[task];
  const counts = {right: 0, wrong: 0, none: 0};
  const failures = [];
  for (const problem of cases) {
    const latex = SPELLINGS[spelling](problem.latex);
    const result = runTask(task, latex, problem.options);
    const verdict = check(result, problem);
    counts[verdict]++;
    if (verdict !== 'right') {
      failures.push(
        `${verdict} ${problem.id}: ${latex} → ${result.status} ${result.latex}`,
      );
    }
  }
  return {
    name: `${task}, ${spelling}`,
    figure: `${counts.right} of ${cases.length} right, ${counts.wrong} wrong`,
    target: `${target * 100}% right, none wrong`,
    met: counts.wrong === 0 && counts.right >= target * cases.length,
    failures,
  };
}

export const score = (casesDir) =>
  Object.keys(CHECKERS).flatMap((task) => {
    const cases = readJsonLines(path.join(casesDir, 'maths', `${task}.jsonl`));
    return Object.keys(SPELLINGS).map((spelling) =>
      scoreTask(task, cases, spelling),
    );
  });
