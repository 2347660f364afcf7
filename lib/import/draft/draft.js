import {checkBlockCount, checkNesting} from '../limits';
import {joinPieces} from './joins';
import {piecesOfParagraph} from './lines';
import {textRun, trimRuns} from './runs';

const LONGEST_GAP = 400;
// A look at the end of a growing string copies all of it, so a long run ends at a blank.
const LONG_RUN = 2000;
// A paragraph of this many runs would be split anyway, and ends at its next gap.
const MOST_RUNS = 4000;

/**
 * What the readers of every dialect write to. It gathers runs into paragraphs,
 * and keeps the finished pieces in order, each with its place in a list.
 *
 * Inside a cell, heading or caption there is no room for pieces, so there a
 * paragraph's end is a line break and a display formula is inline.
 */
export class Draft {
  pieces = [];

  runs = [];

  /** The runs of the paragraphs that wait for a cell or caption to end. */
  outerRuns = [];

  style = 0;

  href = null;

  depth = 0;

  quoted = false;

  /** A list label, and a question's marks, that wait for the next piece. */
  label = null;

  marks = null;

  get isInline() {
    return this.outerRuns.length > 0;
  }

  text(text) {
    if (text === ' ') this.endOverlongParagraph();
    const {runs, style, href} = this;
    const last = runs[runs.length - 1];
    if (
      last?.type === 'text' &&
      last.style === style &&
      last.href === href &&
      !last.isLead &&
      (last.text.length < LONG_RUN || text !== ' ')
    ) {
      last.text += text;
    } else {
      runs.push({type: 'text', text, style, href});
    }
  }

  math(latex) {
    if (latex.trim())
      this.runs.push({
        type: 'math',
        text: latex,
        style: this.style,
        href: this.href,
      });
  }

  endOverlongParagraph() {
    if (this.runs.length > MOST_RUNS && !this.isInline) this.endParagraph();
  }

  lineBreak() {
    this.endOverlongParagraph();
    this.runs.push({type: 'break', text: ' ', style: 0, href: null});
  }

  append(runs) {
    runs.forEach((run) => this.runs.push({...run}));
  }

  /** Starts a paragraph with a run-in heading such as "Theorem 2." */
  lead(runs) {
    this.endParagraph();
    [...runs, textRun(' ')].forEach((run) =>
      this.runs.push({...run, isLead: true}),
    );
  }

  startInline() {
    checkNesting(this.outerRuns.push(this.runs));
    this.runs = [];
  }

  endInline() {
    const runs = trimRuns(this.runs);
    this.runs = this.outerRuns.pop() ?? [];
    return runs;
  }

  /** The runs that `write` adds, kept out of the current paragraph. */
  capture(write) {
    this.startInline();
    write();
    return this.endInline();
  }

  /** A blank line, which doesn't part a run-in heading from its words. */
  blankLine() {
    const waits = this.runs.every((run) => run.isLead || !run.text.trim());
    if (waits) this.runs = this.runs.filter((run) => run.isLead);
    else this.endParagraph();
  }

  endParagraph() {
    if (this.runs.length === 0) return;
    if (this.isInline) {
      this.lineBreak();
      return;
    }
    const pieces = piecesOfParagraph(this.runs);
    this.runs = [];
    pieces.forEach((piece) => this.place(piece));
  }

  /** Ends a list item. One with nothing in it still shows its label. */
  endItem() {
    this.endParagraph();
    if (this.label && !this.isInline) this.place({type: 'paragraph', runs: []});
  }

  item(label) {
    this.endItem();
    if (this.isInline) this.text(`${label} `);
    else this.label = label;
  }

  formula(latex, details) {
    if (this.isInline) this.math(latex);
    else if (latex.trim()) this.add({type: 'formula', latex, ...details});
  }

  heading(level, runs) {
    if (this.isInline) this.append(runs);
    else if (runs.length > 0) this.add({type: 'heading', level, runs});
  }

  figure({name = '', source, caption = []}) {
    this.add({type: 'figure', name, source, runs: caption});
  }

  /** Leaves room for an answer after what was last written. */
  gap(points) {
    if (this.isInline) return;
    this.endItem();
    const last = this.pieces.at(-1);
    if (last) last.gap = Math.min(LONGEST_GAP, Math.round(last.gap + points));
  }

  add(piece) {
    if (piece.type === 'formula' || piece.type === 'figure')
      this.endParagraph();
    else this.endItem();
    this.place(piece);
  }

  place(piece) {
    if (piece.label && this.label) this.place({type: 'paragraph', runs: []});
    if (this.marks) this.addMarks(piece);
    piece.depth = this.depth + (piece.label && !piece.continuesList ? 1 : 0);
    piece.label ??= this.label;
    piece.quoted = this.quoted;
    piece.gap = 0;
    this.label = null;
    if (joinPieces(this.pieces.at(-1), piece)) return;
    checkBlockCount(this.pieces.push(piece));
  }

  addMarks(piece) {
    if (piece.type === 'paragraph') piece.runs.push(textRun(` ${this.marks}`));
    else piece.number = [piece.number, this.marks].filter(Boolean).join(' ');
    this.marks = null;
  }
}
