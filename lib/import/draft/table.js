import {clamp} from '../../work';
import {STYLE, textRun} from './runs';

const WIDEST_SPAN = 50;

/** A first row that is all in bold is the header. */
function headerAndRows([first, ...rest]) {
  const isBold = first.flat().every((run) => run.style & STYLE.strong);
  if (!isBold || rest.length === 0) return {header: [], rows: [first, ...rest]};
  const plain = (run) => ({...run, style: run.style & ~STYLE.strong});
  return {header: first.map((cell) => cell.map(plain)), rows: rest};
}

/** Gathers the cells of a TeX or HTML table as they are written to the draft. */
export class Table {
  rows = [];

  cells = [];

  /** Counts the empty rows too, which are not kept. */
  rowIndex = 0;

  /** For each column, the first row that a tall cell above it leaves free. */
  freeFrom = [];

  /** How many rows a long table's head has taken so far. */
  headRows = 0;

  columnSpan = 1;

  rowSpan = 1;

  constructor(draft, align = []) {
    this.draft = draft;
    this.align = align;
    this.style = draft.style;
    draft.endParagraph();
    draft.startInline();
  }

  endCell() {
    const {cells, draft, freeFrom, rowIndex} = this;
    while (freeFrom[cells.length] > rowIndex) cells.push([]);
    const runs = draft.endInline();
    const span = clamp(this.columnSpan, 1, WIDEST_SPAN);
    for (let column = 0; column < span; column++) {
      freeFrom[cells.length] = rowIndex + this.rowSpan;
      cells.push(column === 0 ? runs : []);
    }
    this.columnSpan = 1;
    this.rowSpan = 1;
    draft.style = this.style;
    draft.startInline();
  }

  endRow() {
    if (this.cells.some((cell) => cell.length > 0)) this.rows.push(this.cells);
    this.cells = [];
    this.rowIndex++;
  }

  dropRow() {
    this.endCell();
    this.cells = [];
    this.endRow();
  }

  close() {
    const {draft, rows, align} = this;
    if (this.cells.length > 0 || draft.runs.some((run) => run.text.trim()))
      this.endCell();
    this.endRow();
    draft.endInline();
    // A table in a cell, or of one column, only stacks lines.
    if (draft.isInline || rows.every((row) => row.length === 1)) {
      for (const row of rows) {
        row.forEach((cell) => draft.append([...cell, textRun(' ')]));
        draft.lineBreak();
      }
    } else {
      draft.add({type: 'table', align, ...headerAndRows(rows)});
    }
  }
}
