import {checkEquivalence, functionOf, unlessRefused} from '../algebra';
import {freeSymbols, isConstantName, parseFormula, symbolLatex} from '../latex';
import {valueText} from '../numbers';
import {message} from '../work';
import {isAsSimple} from './size';
import {listed} from './writing';

const LONGEST_ANSWER = 500;
const EASY_VALUES = [2, 3, 1, 4, 5, 9, -2, -10];
const SHOWN = {decimals: 4};

const read = (latex) => parseFormula(latex).ast;

/** Why an answer can't be marked at all, if it can't. */
function obstacleTo({ast, error, displayOnly}, given) {
  if (error) {
    if (error.code === 'latex.empty') return message('practice.empty');
    return message(
      displayOnly ? 'practice.notExpression' : 'practice.unfinished',
    );
  }
  if (ast.type === 'relation' || ast.type === 'list')
    return message('practice.notExpression');
  const letters = freeSymbols(given);
  const name = freeSymbols(ast).find(
    (one) => !letters.includes(one) && !isConstantName(one),
  );
  return name ? message('practice.strangeLetter', {name}) : null;
}

/** Shows two expressions to differ, at values that are easy to try by hand. */
function differenceBetween(given, answer) {
  const names = freeSymbols(given).filter((name) => !isConstantName(name));
  const sides = [given, answer].map((side) => functionOf(side, names));
  for (const first of EASY_VALUES) {
    const point = names.map((_, at) => first + at);
    const values = sides.map((side) => side.realAt(...point));
    const [expected, found] = values.every(Number.isFinite)
      ? values.map((value) => valueText([value, 0], SHOWN))
      : [];
    if (expected !== found) {
      const latex = listed(
        names.map((name, at) => `${symbolLatex(name)}=${point[at]}`),
      );
      return message(latex ? 'practice.differsAt' : 'practice.differs', {
        latex,
        expected,
        found,
      });
    }
  }
  return null;
}

/**
 * Gives `{verdict, detail}`. The verdict is 'correct', 'reducible' (equal, but
 * larger than the target), 'unequal', or 'unreadable', which is no attempt.
 */
export function markAnswer(task, latex) {
  if (latex.length > LONGEST_ANSWER)
    return {verdict: 'unreadable', detail: message('practice.tooLong')};
  const given = read(task.latex);
  const parsed = parseFormula(latex);
  const obstacle = obstacleTo(parsed, given);
  if (obstacle) return {verdict: 'unreadable', detail: obstacle};

  const answer = parsed.ast;
  const conditions = task.conditions.map(read);
  if (!checkEquivalence(given, answer, {conditions}).equivalent) {
    const difference = unlessRefused(() => differenceBetween(given, answer));
    return {
      verdict: 'unequal',
      detail: difference ?? message('practice.tryAgain'),
    };
  }

  return isAsSimple(answer, read(task.target))
    ? {verdict: 'correct', detail: task.validity}
    : {verdict: 'reducible', detail: message('practice.keepGoing')};
}
