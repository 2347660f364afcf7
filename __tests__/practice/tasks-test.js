import {range} from 'd3-array';
import {checkEquivalence} from '../../lib/algebra';
import {parseFormula} from '../../lib/latex';
import {LEVELS, markAnswer, taskAt} from '../../lib/practice';
import {runTask} from '../../lib/solver';
import {typesetFormula} from '../../lib/typeset';

const read = (latex) => parseFormula(latex).ast;
const UNTIDY = /\+-|--|(?<![\d.])[01][a-z(]|\^\{[01]\}|undefined|NaN/;

test('the first task is (x²-1)/(x-1)', () => {
  expect(taskAt(1, 0)).toMatchObject({
    latex: '\\frac{x^{2}-1}{x-1}',
    target: 'x+1',
  });
});

describe.each(LEVELS)('334 tasks of level %i', (level) => {
  const tasks = range(334).map((number) => taskAt(level, number));
  const failing = (holds) =>
    tasks.filter((task) => !holds(task)).map(({latex}) => latex);
  const isMarked = (verdict, answerTo) => (task) =>
    markAnswer(task, answerTo(task)).verdict === verdict;

  test('come from six families or more, and mostly differ', () => {
    expect(
      new Set(tasks.map(({family}) => family)).size,
    ).toBeGreaterThanOrEqual(6);
    expect(new Set(tasks.map(({latex}) => latex)).size).toBeGreaterThan(250);
  });

  test('are the same when made again', () => {
    expect(taskAt(level, 17)).toEqual(tasks[17]);
  });

  test('accept their target', () => {
    expect(failing(isMarked('correct', ({target}) => target))).toEqual([]);
  });

  test('are not their own answer', () => {
    expect(failing(isMarked('reducible', ({latex}) => latex))).toEqual([]);
  });

  test('are not done one step before the end', () => {
    expect(
      failing(isMarked('reducible', ({steps}) => steps.at(-2).latex)),
    ).toEqual([]);
  });

  test('are not done by putting the target under one root', () => {
    const asRoot = ({target}) => {
      const [value] = runTask('evaluate', `(${target})^2`).value ?? [];
      return value
        ? `\\sqrt{${Math.round(value)}}`
        : `\\sqrt[3]{(${target})^3}`;
    };
    expect(failing(isMarked('reducible', asRoot))).toEqual([]);
  });

  test('refuse a target that is slightly off', () => {
    expect(
      failing(isMarked('unequal', ({target}) => `${target}+0.001`)),
    ).toEqual([]);
  });

  test('keep their value through every step', () => {
    expect(
      failing(({latex, steps}) =>
        steps
          .slice(0, -2)
          .every(
            (step) =>
              checkEquivalence(read(latex), read(step.latex)).equivalent,
          ),
      ),
    ).toEqual([]);
  });

  test('are written tidily', () => {
    const isTidy = ({latex}) =>
      !UNTIDY.test(latex) && typesetFormula(latex).errors.length === 0;
    expect(failing((task) => [task, ...task.steps].every(isTidy))).toEqual([]);
  });
});
