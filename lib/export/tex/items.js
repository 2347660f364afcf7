import {itemPicture} from '../../document';
import {parseMarkdown} from '../../markdown';
import {asComment} from '../comment';

function formulaBlocks({payload: {latex, lastResult, label, number}}) {
  const block = {
    type: 'mathBlock',
    latex: lastResult ? `${latex} ${lastResult.latex}` : latex,
    number,
  };
  return [label ? {type: 'list', items: [{label, blocks: [block]}]} : block];
}

function figureBlocks(item) {
  const {name, source, caption} = item.payload;
  return [
    {type: 'written', text: asComment(source || name)},
    {type: 'gap', height: itemPicture(item).placeholder.height},
    ...parseMarkdown(caption),
  ];
}

const BLOCKS_BY_KIND = {
  formula: formulaBlocks,
  text: ({payload}) => parseMarkdown(payload.markdown),
  figure: figureBlocks,
};

export const blocksOf = (item, context) =>
  BLOCKS_BY_KIND[item.kind](item, context);
