import {GREEK_LETTERS} from '../latex';
import {FUNCTIONS} from '../numbers';

// A shorter name, such as sh or tr, is more often two variables.
const isUnmistakable = (word) => word.length > 2 || word === 'ln';

const functionShortcuts = FUNCTIONS.flatMap(
  ({spellings, command}) =>
    spellings
      .filter(isUnmistakable)
      .map((word) => [
        word,
        word === spellings[0] ? command : `\\operatorname{${word}}`,
      ]),
  // a·sin x is typed more often than asin.
).filter(([word]) => !/^a(?!r|bs)/.test(word));

/** What a run of typed characters turns into. */
export const SHORTCUTS = new Map([
  ...functionShortcuts,
  ...[...GREEK_LETTERS].map((name) => [name, `\\${name}`]),
  ...Object.entries({
    sqrt: '\\sqrt{}',
    cbrt: '\\sqrt[3]{}',
    root: '\\sqrt[]{}',
    nthroot: '\\sqrt[]{}',
    int: '\\int',
    sum: '\\sum',
    prod: '\\prod',
    lim: '\\lim',
    mod: '\\bmod',
    oo: '\\infty',
    infty: '\\infty',
    infinity: '\\infty',
    times: '\\times',
    '<=': '\\le',
    '>=': '\\ge',
    '!=': '\\ne',
    '~~': '\\approx',
    '+-': '\\pm',
    '->': '\\to',
    '=>': '\\Rightarrow',
    '<=>': '\\Leftrightarrow',
    '...': '\\ldots',
  }),
]);

export const LONGEST_SHORTCUT = Math.max(
  ...[...SHORTCUTS.keys()].map((word) => word.length),
);
