export {escapeMarkdown} from './escape';
export {parseInlines, parseMarkdown, plainText} from './read';
export {capitalLabelsIn, listLabelAt} from './rules/list-items';
export {writeMarkdown} from './write';
export {writeInlines} from './write-inlines';
export {mathAt} from './rules/maths';
