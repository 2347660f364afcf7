// Rows and columns of the matrix or system that the caret is in.
import {applyEdits, insertAt} from '../latex';
import {atomAfter, endOf, placeAt, rowsAround, spanOfAtom} from './places';
import {moveTo, replace, stateOf} from './state';

const MOST_COLUMNS = {cases: 2, dcases: 2, rcases: 2, split: 2, gathered: 1};

const removal = (start, end) => ({start, end, text: ''});

export const cellAround = ({caret}) =>
  rowsAround(caret.row).find(({role}) => role === 'cell');

/** A command from `plan(cell, grid)`, which gives edits and the cell to go to, or null to remove the table. */
const tableCommand = (plan) => (state) => {
  const cell = cellAround(state);
  if (!cell) return state;
  const {owner} = cell;
  const change = plan(cell, owner.grid);
  if (!change) return replace(state, spanOfAtom(owner), '');
  const {edits, line = cell.line, column = cell.column} = change;
  const next = stateOf(applyEdits(state.latex, edits));
  const {grid} = atomAfter(placeAt(next.root, owner.start));
  const cells = grid[line] ?? grid.at(-1);
  return moveTo(next, endOf(cells[column] ?? cells.at(-1)));
};

/** Removes one of a list of ranges, with the separator on one side of it. */
function withoutPart(parts, index) {
  return index > 0
    ? removal(parts[index - 1].end, parts[index].end)
    : removal(parts[0].start, parts[1]?.start ?? parts[0].end);
}

/** Where an array's heading gives each column its alignment. */
function alignmentOffsets({name, args: [heading]}) {
  if (name !== 'array' || !/^[lcr|:\s]+$/.test(heading.text)) return [];
  const start = heading.start + heading.open.length;
  return [...heading.text.matchAll(/[lcr]/g)].map(({index}) => start + index);
}

export const addRow = tableCommand(({line}, grid) => {
  const cells = grid[line];
  const text = `\\\\${'&'.repeat(cells.length - 1)}`;
  return {
    edits: [insertAt(cells.at(-1).end, text)],
    line: line + 1,
    column: 0,
  };
});

export const removeRow = tableCommand(({line}, grid) => {
  if (grid.length === 1) return null;
  const lines = grid.map((cells) => ({
    start: cells[0].start,
    end: cells.at(-1).end,
  }));
  return {edits: [withoutPart(lines, line)], line: Math.max(0, line - 1)};
});

export const addColumn = tableCommand(({line, column, owner}, grid) => {
  if (grid[line].length >= MOST_COLUMNS[owner.node.name]) return {edits: []};
  const edits = grid
    .filter((cells) => cells[column])
    .map((cells) => insertAt(cells[column].end, '&'));
  const at = alignmentOffsets(owner.node)[column];
  if (at) edits.push(insertAt(at + 1, 'c'));
  return {edits, column: column + 1};
});

export const removeColumn = tableCommand(({column, owner}, grid) => {
  if (grid.every((cells) => cells.length === 1)) return null;
  const edits = grid
    .filter((cells) => cells[column])
    .map((cells) => withoutPart(cells, column));
  const at = alignmentOffsets(owner.node)[column];
  if (at) edits.push(removal(at, at + 1));
  return {edits, column: Math.max(0, column - 1)};
});
