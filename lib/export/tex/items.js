import {groups} from 'd3-array';

import {itemPicture, markedWholesOf, withResult} from '../../document';
import {parseMarkdown} from '../../markdown';
import {asComment} from '../comment';
import {writeBlocks} from './blocks';
import {writeImage} from './image';
import {environment, TEXT_BLOCK} from './layout';
import {writeTikz} from './tikz-items';

const centred = (latex) => ({
  type: 'written',
  text: environment('center', latex),
});

function formulaBlocks({payload}) {
  const block = {
    type: 'mathBlock',
    latex: withResult(payload),
    number: payload.number,
  };
  return [
    payload.label
      ? {type: 'list', items: [{label: payload.label, blocks: [block]}]}
      : block,
  ];
}

/** An image, or the blank space where one is still missing. */
function imageBlocks(item, context) {
  const {name, source, caption = ''} = item.payload;
  const {marks, placeholder} = itemPicture(item);
  const words = writeBlocks(parseMarkdown(caption), context);
  if (!placeholder)
    return [
      centred(
        [writeImage(marks[0], context), words].filter(Boolean).join('\n\n'),
      ),
    ];
  return [
    {type: 'written', text: asComment(source || name || '')},
    {type: 'gap', height: placeholder.height},
    ...(words ? [centred(words)] : []),
  ];
}

const BLOCKS_BY_KIND = {
  formula: formulaBlocks,
  text: ({payload}) => parseMarkdown(payload.markdown),
  figure: imageBlocks,
  image: imageBlocks,
  graph3d: imageBlocks,
};

// Shrunk to one page, the words in anything taller could not be read.
const TALLEST_PICTURE = 1.5 * TEXT_BLOCK.height;

/** The items and drawings that are written one after another. */
export const partsOf = (items) =>
  markedWholesOf(items).flatMap((whole) =>
    whole.height > TALLEST_PICTURE
      ? groups(whole.items, ({kind}) => kind === 'shape').flatMap(([, some]) =>
          markedWholesOf(some),
        )
      : whole,
  );

/** Work that gives the blocks of one of those parts. */
export function* blocksOf(whole, context) {
  const [first] = whole.items;
  return whole.ink || first.kind === 'graph2d'
    ? [centred(yield* writeTikz(whole, context))]
    : BLOCKS_BY_KIND[first.kind](first, context);
}
