export {INK, SOFT_INK} from './colors';
export {glyphOutline} from './fonts/outlines';
export {typesetFormula} from './formula';
export {formulaPage} from './formula/page';
export {markBounds, placeMarks, ruleMark} from './picture/marks';
export {imageMatrix, turnedSize} from './picture/orientation';
export {svgShapes} from './picture/svg-shapes';
export {typesetLabel, typesetText} from './prose';
export {LIST_INDENT} from './prose/blocks';
