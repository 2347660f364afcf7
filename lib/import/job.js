import {message} from '../work';
import {hasGermanShorthands} from './dialect';
import {Draft, textRun} from './draft';
import {createBudget} from './limits';
import {References} from './references';
import {Counters} from './tex';

const NAMES_IN_A_NOTE = 8;

/** All that one import knows, shared by the readers of each part of the source. */
export class Job {
  draft = new Draft();

  references = new References();

  counters = new Counters();

  /** The source's own commands, environments, kinds of theorem and of column, by name. */
  macros = new Map();

  environments = new Map();

  theorems = new Map();

  columnTypes = new Map();

  /** The names of the conditions that are true. */
  switches = new Set();

  /** The class, the packages and their options. */
  loaded = new Set();

  /** Runs of the title, subtitle, author and date. */
  frontMatter = {};

  /** Those of its fields that wait for \maketitle. */
  unshownFields = new Set();

  /** What a \label would now refer to. */
  currentNumber = '';

  footnotes = [];

  namedFootnotes = new Map();

  /** Repaired formulas, by their source. */
  formulas = new Map();

  noted = new Map();

  constructor(source) {
    this.spend = createBudget(source.length);
    if (hasGermanShorthands(source)) this.loaded.add('german');
  }

  /** Tells the user of something missing. Names under one code share a note. */
  note(code, name) {
    if (!this.noted.has(code)) this.noted.set(code, new Set());
    this.noted.get(code).add(name);
  }

  get notes() {
    return [...this.noted].map(([code, all]) => {
      const shown = [...all].slice(0, NAMES_IN_A_NOTE).join(', ');
      return message(code, {
        names: all.size > NAMES_IN_A_NOTE ? `${shown}, …` : shown,
      });
    });
  }

  /** Adds a footnote, whose runs may be filled in later. */
  addFootnote(runs = []) {
    const mark = [...String(this.footnotes.length + 1)]
      .map((digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[digit])
      .join('');
    this.footnotes.push({mark, runs});
    return this.footnotes.at(-1);
  }

  writeFootnotes() {
    const written = this.footnotes.filter(({runs}) => runs.length > 0);
    if (written.length > 0) this.draft.add({type: 'rule'});
    for (const {mark, runs} of written) {
      this.draft.add({type: 'paragraph', runs: [textRun(`${mark} `), ...runs]});
    }
  }
}
