export {blocksOf} from './blocks';
export {Draft} from './draft';
export {
  STYLE,
  firstLineOf,
  plainTextOf,
  scriptLatex,
  textRun,
  withStyle,
} from './runs';
export {Table} from './table';
export {isLoneSymbol} from './lone-symbol';
