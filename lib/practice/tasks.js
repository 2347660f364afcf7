import {message} from '../work';
import {createDice} from './dice';
import {level1, squaresOverFactor} from './families/level-1';
import {level2} from './families/level-2';
import {level3} from './families/level-3';
import {listed} from './writing';

const FAMILIES = {1: level1, 2: level2, 3: level3};
const LETTERS = 'xxxayt';
const POINTS_PER_LEVEL = 10;
const FIRST_TASK = squaresOverFactor('x', 1);

export const LEVELS = Object.keys(FAMILIES).map(Number);

/**
 * A level's task of that number, counted from 0. The families take turns. Each
 * gives the task's `latex`, the `steps` to its target as pairs of a rule's name
 * and its outcome, and any `conditions` under which the two are equal.
 */
export function taskAt(level, number) {
  const families = Object.entries(FAMILIES[level]);
  const [family, make] = families[number % families.length];
  const dice = createDice(number * LEVELS.length + level);
  const {
    latex,
    steps,
    conditions = [],
  } = level === 1 && number === 0 ? FIRST_TASK : make(dice, dice.pick(LETTERS));
  return {
    id: `${level}-${number}`,
    family,
    latex,
    conditions,
    validity:
      conditions.length > 0
        ? message('practice.equalWhen', {latex: listed(conditions)})
        : message('practice.equalAlways'),
    steps: steps.map(([code, outcome]) => ({
      rule: message(code),
      latex: outcome,
    })),
    target: steps.at(-1)[1],
    points: POINTS_PER_LEVEL * level,
  };
}
