export {blocksInSteps} from './blocks';
export {Draft} from './draft';
export {
  STYLE,
  firstLineOf,
  plainTextOf,
  runsOf,
  scriptLatex,
  textRun,
  withStyle,
} from './runs';
export {Table} from './table';
export {isLoneSymbol} from './lone-symbol';
