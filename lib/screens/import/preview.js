import {createItem, itemOfBlock, itemPicture} from '../../document';
import {editBlock, keepOriginal, readSourceInSteps} from '../../import';
import {typesetText} from '../../typeset';

const READING_SHARE = 0.3;

const pictures = {
  formula: ({latex, label, number}, width) =>
    itemPicture(
      createItem('formula', {latex, label, number, wrapWidth: width}),
    ),
  text: ({markdown}, width) => typesetText(markdown, {width}),
  figure: ({caption}, width) => typesetText(caption, {width}),
};

export const blockPicture = (block, width) =>
  pictures[block.kind](block, width);

// A doubt usually explains the part that won't draw, so only one of them is told.
const concernsAbout = (block) =>
  block.doubts.length > 0
    ? block.doubts
    : itemPicture(itemOfBlock(block)).errors;

/**
 * Reads a source into rows of the preview. A row's key comes from its contents,
 * so what the user did to it outlasts changes elsewhere in the source.
 */
export function* readPreview(text, options) {
  const reading = readSourceInSteps(text, options);
  let step = reading.next();
  for (; !step.done; step = reading.next()) yield step.value * READING_SHARE;

  const {blocks, ...details} = step.value;
  const occurrences = new Map();
  const rows = [];
  for (const block of blocks) {
    const contents = `${block.kind} ${block.original}`;
    const occurrence = occurrences.get(contents) ?? 0;
    occurrences.set(contents, occurrence + 1);
    rows.push({
      key: `${occurrence} ${contents}`,
      block,
      concerns: concernsAbout(block),
    });
    yield READING_SHARE + ((1 - READING_SHARE) * rows.length) / blocks.length;
  }
  return {...details, rows};
}

const changedRows = new WeakMap();

function changedBlock(block, {editedSource, keepsOriginal}) {
  if (editedSource !== undefined) return editBlock(block, editedSource);
  return keepsOriginal ? keepOriginal(block) : block;
}

/** A row with the user's `{isLeftOut, keepsOriginal, editedSource}` applied. */
export function withChange(row, change) {
  if (!change) return row;
  if (changedRows.get(change)?.unchanged !== row) {
    const block = changedBlock(row.block, change);
    changedRows.set(change, {
      ...row,
      ...change,
      block,
      concerns: concernsAbout(block),
      unchanged: row,
    });
  }
  return changedRows.get(change);
}

export const isImported = ({isLeftOut, block, editedSource}) =>
  !isLeftOut && (block.kind === 'figure' || editedSource?.trim() !== '');

export const isRepaired = (row) =>
  isImported(row) && row.block.repairs.length > 0;

export const isToCheck = (row) => isImported(row) && row.concerns.length > 0;
