import {LIMITS} from '../document';
import {finish, message} from '../work';
import {isBareFormula} from './bare-maths';
import {isTex} from './dialect';
import {
  blocksInSteps,
  firstLineOf,
  isLoneSymbol,
  plainTextOf,
  runsOf,
} from './draft';
import {Job} from './job';
import {checkBlockCount, checkSize} from './limits';
import {readMarkdown} from './markdown';
import {normaliseInSteps} from './normalise';
import {mendPaste} from './paste';
import {readTex} from './tex';

const SHORT_SOURCE = 1000;
// A heading further down names a part, not the whole.
const TITLE_REACH = 5;
const READING_SHARE = 0.4;

function* readDraft(source, job) {
  if (isBareFormula(source)) {
    job.draft.formula(source);
    return;
  }
  const steps = isTex(source)
    ? readTex(source, job)
    : readMarkdown(source, job);
  for (const progress of steps) yield progress * READING_SHARE;
  job.draft.endItem();
  job.writeFootnotes();
}

const isLiftable = (run) => run.type === 'math' && !isLoneSymbol(run.text);

const wantsLifting = (source, pieces) =>
  source.length <= SHORT_SOURCE &&
  pieces.every((piece) => piece.type !== 'formula') &&
  pieces.some((piece) => runsOf(piece).some(isLiftable));

function titleOf({frontMatter, draft, references}) {
  const firstHeading = draft.pieces
    .slice(0, TITLE_REACH)
    .find((piece) => piece.type === 'heading');
  const runs = frontMatter.title?.length
    ? firstLineOf(frontMatter.title)
    : firstHeading?.runs.filter((run) => !run.isLead);
  const words = references
    .resolve(plainTextOf(runs ?? []))
    .replace(/\s+/g, ' ');
  return words.slice(0, LIMITS.title).trim() || null;
}

function notesOf(job, blocks) {
  const {notes} = job;
  const count = blocks.filter((block) => block.kind === 'figure').length;
  if (count > 0) notes.push(message('importing.figures', {count}));
  if (blocks.length === 0) notes.push(message('importing.nothingToShow'));
  else if (job.formulas.size === 0) notes.push(message('importing.noFormulas'));
  return notes;
}

/** As `readSource`, yielding its progress. */
export function* readSourceInSteps(text, options = {}) {
  checkSize(text.length);
  const paste = mendPaste(text);
  const source = (yield* normaliseInSteps(paste.text)).trim();
  const job = new Job(source);
  yield* readDraft(source, job);

  const {pieces} = job.draft;
  const liftInline = options.liftInline ?? wantsLifting(source, pieces);
  const blocks = [];
  for (let at = 0; at < pieces.length; at++) {
    const progress =
      READING_SHARE + ((1 - READING_SHARE) * (at + 1)) / pieces.length;
    for (const finished of blocksInSteps(pieces[at], job, liftInline)) {
      checkBlockCount(blocks.push(...finished));
      yield progress;
    }
  }
  const notes = source ? [...paste.notes, ...notesOf(job, blocks)] : [];
  return {title: titleOf(job), blocks, notes, liftInline};
}

/** Reads LaTeX, Markdown, a chat reply or bare formulas: see docs/import.md. */
export const readSource = (text, options) =>
  finish(readSourceInSteps(text, options));
