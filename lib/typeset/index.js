export {glyphOutline} from './fonts/outlines';
export {typesetFormula} from './formula';
export {formulaPage} from './formula/page';
export {spokenFormula} from './formula/spoken';
export {markBounds, placeMarks} from './picture/marks';
export {imageMatrix, turnedSize, uprightMatrix} from './picture/orientation';
export {svgShapes} from './picture/svg-shapes';
export {typesetLabel, typesetText} from './prose';
export {LIST_INDENT} from './prose/blocks';
