import {itemPicture, withResult} from '../../document';
import {parseMarkdown} from '../../markdown';
import {asComment} from '../comment';
import {writeImage} from './image';
import {environment} from './layout';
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
  const blocks = placeholder
    ? [
        {type: 'written', text: asComment(source || name || '')},
        {type: 'gap', height: placeholder.height},
      ]
    : [centred(writeImage(marks[0], context))];
  return [...blocks, ...parseMarkdown(caption)];
}

const BLOCKS_BY_KIND = {
  formula: formulaBlocks,
  text: ({payload}) => parseMarkdown(payload.markdown),
  figure: imageBlocks,
  image: imageBlocks,
  graph2d: (item, context) => [centred(writeTikz(item, [item], context))],
  graph3d: imageBlocks,
  drawing: (drawing, context) => [
    centred(writeTikz(drawing, drawing.items, context)),
  ],
};

export const blocksOf = (item, context) =>
  BLOCKS_BY_KIND[item.kind](item, context);
