import {build, findNode, freeSymbols, isAntiderivative} from '../latex';
import {statementsIn} from '../solver';
import {message} from '../work';
import {keyOf} from './conditions';
import {replaced, ungrouped} from './nodes';
import {spliced} from './splice';
import {stepsFor} from './steps';
import {print} from './subject';

const CLOSING_MARK = /(?<!\\|\\right)[.,;]\s*$/;

const nameOf = (id) => message(`rules.${id}`);

/** The step that takes the last integral sign out of a formula brings in the constant. */
function withConstant(step, root) {
  const {node, replacement, after} = step;
  const endsIntegration =
    isAntiderivative(node) &&
    !findNode(replaced(root, node, replacement), isAntiderivative);
  if (!endsIntegration) return step;
  const taken = freeSymbols(root);
  let name = 'C';
  for (let index = 1; taken.includes(name); index++) name = `C_${index}`;
  const sum = build.add(after, build.symbol(name));
  return {...step, after: sum, replacement: sum};
}

/**
 * What a part of a formula can become, the most useful first. An offer has `names`
 * (messages), and its `before`, `after` and `condition` as LaTeX.
 */
export function* offersWork(subject, part) {
  const steps = yield* stepsFor(subject.ast, part, subject.matrices);
  return steps
    .map((step) => withConstant(step, subject.ast))
    .map((step, at) => ({
      key: `${at} ${step.rule.id}`,
      names: [step.rule.id, ...step.alsoIds].map(nameOf),
      before: print(step.before),
      after: print(ungrouped(step.after)),
      condition: step.conditions.map(print).join(',\\ '),
      step,
    }));
}

/** The whole formula after an offer, followed by the conditions that it doesn't state yet. */
export function applyOffer(subject, {step}) {
  const latex = spliced(subject, step.node, step.replacement);
  const stated = statementsIn(subject.ast).map(keyOf);
  const added = step.conditions.filter((one) => !stated.includes(keyOf(one)));
  return added.length === 0
    ? latex
    : [latex.replace(CLOSING_MARK, ''), ...added.map(print)].join(',\\quad ');
}
