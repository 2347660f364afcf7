import {range, shuffler} from 'd3-array';
import {createRandom} from '../algebra';

// Knuth's multiplier, which sends neighbouring seeds far apart.
const SCATTER = 2654435761;

/** The choices that a task is made from. The same seed gives the same ones. */
export function createDice(seed) {
  const random = createRandom(Math.abs(Math.imul(seed, SCATTER)));
  const between = (low, high) => Math.floor(random(low, high + 1));
  const pick = (choices) => choices[between(0, choices.length - 1)];
  const sign = () => pick([1, -1]);
  return {
    between,
    pick,
    sign,
    signed: (low, high) => sign() * between(low, high),
    /** The numbers from `low` to `high`, shuffled: take as many as needed. */
    distinct: (low, high) => shuffler(() => random(0, 1))(range(low, high + 1)),
  };
}
