import {clamp, finish} from '../work';
import {createDocument} from './documents';
import {addItems} from './edits';
import {newId} from './ids';
import {createItem} from './items';
import {endOfSheet} from './placement';
import {INDENT, ITEM_GAP, SHEET} from './sheet';

const UNITS_PER_POINT = 4 / 3;
const DEEPEST_INDENT = 6;
// Lines of prose bring some room of their own.
const PROSE_GAP = 8;

// `steps` is how many indents a block stands in; a list label hangs in the last.
const BLOCKS = {
  formula: {
    steps: ({depth = 0, label}) => (label ? depth - 1 : depth + 1),
    item: ({latex, label = null, number = null}, width) =>
      createItem('formula', {latex, label, number, wrapWidth: width}),
  },
  text: {
    steps: ({depth = 0, opensItem}) => (opensItem ? depth - 1 : depth),
    item: ({markdown}, width) => createItem('text', {markdown}, {width}),
  },
  figure: {
    steps: ({depth = 0}) => depth,
    item: ({name, caption, source}, width) =>
      createItem(
        'figure',
        {name: name ?? '', caption: caption ?? '', source: source ?? ''},
        {width},
      ),
  },
};

const itemsByBlock = new WeakMap();

/** A block's item, which is typeset once for its preview and its import. */
export function itemOfBlock(block) {
  if (!itemsByBlock.has(block)) {
    const {steps, item: toItem} = BLOCKS[block.kind];
    const indent = INDENT * clamp(steps(block), 0, DEEPEST_INDENT);
    const item = toItem(block, SHEET.columnWidth - indent);
    itemsByBlock.set(block, {...item, x: SHEET.columnX + indent});
  }
  return itemsByBlock.get(block);
}

function gapBetween(block, next) {
  const answerRoom = (block.gap ?? 0) * UNITS_PER_POINT;
  if (next?.markdown?.startsWith('#')) return answerRoom + ITEM_GAP;
  const halfGap = (side) => (side?.kind === 'text' ? PROSE_GAP : ITEM_GAP) / 2;
  return answerRoom + halfGap(block) + halfGap(next);
}

/** Lays imported blocks down the column, below what the document has. */
export function* appendBlocks(document, blocks) {
  const items = [];
  let y = Math.ceil(endOfSheet(document));
  for (const [index, block] of blocks.entries()) {
    const item = itemOfBlock(block);
    items.push({...item, id: newId(), y});
    y += Math.ceil(item.height + gapBetween(block, blocks[index + 1]));
    yield (index + 1) / blocks.length;
  }
  return addItems(document, items);
}

export const buildDocument = ({title, blocks, variables}) =>
  appendBlocks(createDocument({title, variables}), blocks);

export const documentFromBlocks = (source) => finish(buildDocument(source));
