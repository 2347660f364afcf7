import {repairFormula} from '../latex';
import {record, redo, startHistory, undo} from '../work';
import {
  insert,
  insertAround,
  insertFactor,
  insertValue,
  raise,
} from './building';
import {erase} from './deleting';
import {
  extendAlong,
  moveAcross,
  moveAlong,
  moveToSlot,
  selectAll,
} from './moving';
import {endOf, spanOf, startOf} from './places';
import {confirmRaw, showRaw} from './raw-typing';
import {moveTo, replace, stateOf} from './state';
import {addColumn, addRow, removeColumn, removeRow} from './tables';
import {enter, type} from './typing';

// These carry on with LaTeX that is half typed; every other command ends it.
const TYPING = {
  type,
  backspace: (state) =>
    state.raw
      ? showRaw(state.raw.base, state.raw.text.slice(0, -1))
      : erase(state, -1),
};

const COMMANDS = {
  enter,
  insert,
  insertAround,
  insertFactor,
  insertValue,
  raise,
  addRow,
  addColumn,
  removeRow,
  removeColumn,
  selectAll,
  confirm: (state) => state,
  delete: (state) => erase(state, 1),
  paste: (state, text) =>
    replace(state, spanOf(state), repairFormula(text).latex),
  setLatex: (_, latex) => stateOf(latex),
  left: (state) => moveAlong(state, -1),
  right: (state) => moveAlong(state, 1),
  up: (state) => moveAcross(state, -1),
  down: (state) => moveAcross(state, 1),
  previousSlot: (state) => moveToSlot(state, -1),
  nextSlot: (state) => moveToSlot(state, 1),
  home: (state) => moveTo(state, startOf(state.root)),
  end: (state) => moveTo(state, endOf(state.root)),
  moveTo: (state, place) => moveTo(state, place),
  selectLeft: (state) => extendAlong(state, -1),
  selectRight: (state) => extendAlong(state, 1),
  selectHome: (state) => moveTo(state, startOf(state.root), state.anchor),
  selectEnd: (state) => moveTo(state, endOf(state.root), state.anchor),
  selectTo: (state, place) => moveTo(state, place, state.anchor),
};

const TRAVELS = {undo, redo};

/** The editing of one formula: a history whose `present` is the state to show. */
export const startEditing = (latex) => startHistory(stateOf(latex));

/** Runs a command by its name. One that changes the formula is a step to undo. */
export function runCommand(history, name, argument) {
  if (name in TRAVELS) return TRAVELS[name](history);
  const {present} = history;
  const next =
    name in TYPING
      ? TYPING[name](present, argument)
      : COMMANDS[name](confirmRaw(present), argument);
  if (next === present) return history;
  return next.latex === present.latex || present.raw
    ? {...history, present: next}
    : record(history, next);
}
