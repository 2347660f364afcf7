// A recogniser that loses its way repeats itself until it runs out of room.
import {replaceRange} from '../syntax';
import {textOf} from './sites';
import {isDigit, isSpace} from './vocabulary';

const LONGEST_UNIT = 24;
const SHORTEST_SPAN = 100;
const SUSPECT_REPEATS = 16;
const RUNAWAY_REPEATS = 50;
const KEPT_REPEATS = 2;
const MOST_SPACES = 8;

/** The first stretch of a row in which one unit comes `repeats` times or more. */
function findLoop(row, source, repeats) {
  if (row.length < repeats || source.length < SHORTEST_SPAN) return null;
  const texts = row.map((node) => textOf(source, node));
  const longest = Math.min(LONGEST_UNIT, row.length / repeats);
  for (let period = 1; period <= longest; period++) {
    let first = 0;
    for (let at = period; at <= row.length; at++) {
      if (texts[at] === texts[at - period]) continue;
      if (at - first >= period * repeats) {
        const unit = row.slice(first, first + period);
        const {end} = row[at - 1];
        // A long number is not a loop.
        if (!unit.every(isDigit) && end - unit[0].start >= SHORTEST_SPAN) {
          return {unit, start: row[first + period * KEPT_REPEATS].start, end};
        }
      }
      first = at - period + 1;
    }
  }
  return null;
}

const ROWS = ['root', 'group', 'fence', 'environment'];

/** The dots keep anyone from computing with what is left. */
export const runaway = {
  code: 'repairs.runaway',
  on: ROWS,
  mend({node}, source) {
    // A large matrix of zeros is no loop either.
    const isWholeTable = node.finish && node.end - node.start < 2000;
    const loop = !isWholeTable && findLoop(node.body, source, RUNAWAY_REPEATS);
    return (
      loop &&
      !loop.unit.every(isSpace) &&
      replaceRange(loop.start, loop.end, '\\cdots')
    );
  },
};

export const repeats = {
  code: 'repairs.repeats',
  on: ['root', 'group', 'fence'],
  check: ({node}, source) => findLoop(node.body, source, SUSPECT_REPEATS) && {},
};

export const repeatedSpacing = {
  on: ['\\quad', '\\qquad', '\\ ', '\\,', '\\;', '\\:', '\\!', '~'],
  wholeRow: true,
  mend({row}) {
    const edits = [];
    let first = 0;
    for (let at = 0; at <= row.length; at++) {
      if (isSpace(row[at])) continue;
      if (at - first > MOST_SPACES) {
        edits.push(
          replaceRange(row[first + MOST_SPACES / 2].start, row[at - 1].end, ''),
        );
      }
      first = at + 1;
    }
    return edits;
  },
};
