import {clamp} from '../../work';
import {RULING, SHADE} from '../colors';
import {ruleMark, shiftMarks} from '../picture/marks';
import {atomsOf, restyle} from './atoms';
import {linesOfAtoms, shrinkLine, stackLines} from './lines';
import {widthRange} from './wrap';

// In ems.
const PADDING_X = 0.5;
const PADDING_Y = 0.2;
const RULE_THICKNESS = 0.05;
const EMPTY_CELL_WIDTH = 2;
const NARROWEST_WRAP = 5;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function columnRange(cells, size) {
  const ranges = cells.map((atoms) =>
    atoms.length > 0
      ? widthRange(atoms)
      : {least: 0, most: EMPTY_CELL_WIDTH * size},
  );
  const most = Math.max(...ranges.map((range) => range.most));
  const least = Math.max(
    Math.min(most, NARROWEST_WRAP * size),
    ...ranges.map((range) => range.least),
  );
  return {least, most};
}

/** Every column gets its longest word, and the rest of the room in step with its need. */
function columnWidths(rows, {width, style: {size}}) {
  const ranges = rows[0].map((_, column) =>
    columnRange(
      rows.map((cells) => cells[column]),
      size,
    ),
  );
  const room = width - (ranges.length * 2 * PADDING_X + RULE_THICKNESS) * size;
  const least = sum(ranges.map((range) => range.least));
  const wanted = sum(ranges.map((range) => range.most)) - least;
  const share = wanted > 0 ? clamp((room - least) / wanted, 0, 1) : 0;
  return ranges.map(
    (range) => range.least + (range.most - range.least) * share,
  );
}

function rowLine(cells, columns, context, isHeader) {
  const {size} = context.style;
  const thickness = RULE_THICKNESS * size;
  const stacks = cells.map((atoms, at) =>
    stackLines(linesOfAtoms(atoms, {...context, ...columns[at]})),
  );
  const ascent =
    Math.max(...stacks.map(({baseline}) => baseline)) + PADDING_Y * size;
  const descent =
    Math.max(...stacks.map(({height, baseline}) => height - baseline)) +
    PADDING_Y * size;

  const edges = [0];
  stacks.forEach(({marks, baseline}, at) => {
    shiftMarks(marks, edges[at] + PADDING_X * size, -baseline);
    edges.push(edges[at] + columns[at].width + 2 * PADDING_X * size);
  });
  const width = edges[cells.length] + thickness;
  const marks = [
    ...(isHeader ? [ruleMark(0, -ascent, width, ascent + descent, SHADE)] : []),
    ...edges.map((x) =>
      ruleMark(x, -ascent, thickness, ascent + descent, RULING),
    ),
    ruleMark(0, descent - thickness, width, thickness, RULING),
    ...stacks.flatMap((stack) => stack.marks),
  ];
  return {marks, width, ascent, descent, gap: 0};
}

/** A ruled grid, one line to a row. Cells wrap, and a table that is still too wide shrinks. */
export function tableLines({align, header, rows}, context) {
  const hasHeader = rows.length === 0 || header.some((cell) => cell.length > 0);
  const headerContext = restyle(context, {bold: true});
  const atomRows = [
    ...(hasHeader ? [header.map((cell) => atomsOf(cell, headerContext))] : []),
    ...rows.map((cells) => cells.map((cell) => atomsOf(cell, context))),
  ];
  const columns = columnWidths(atomRows, context).map((width, at) => ({
    width,
    align: align[at] ?? 'left',
  }));
  const lines = atomRows.map((cells, at) =>
    rowLine(cells, columns, context, hasHeader && at === 0),
  );
  const [first] = lines;
  first.marks.push(
    ruleMark(
      0,
      -first.ascent,
      first.width,
      RULE_THICKNESS * context.style.size,
      RULING,
    ),
  );
  return lines.map((line) => shrinkLine(line, context.width));
}
