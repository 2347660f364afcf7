import {INK} from '../colors';
import {placeMarks} from '../picture/marks';
import {pictureOfRun} from './lines';
import {readFormula} from './read';
import {walkTree} from './walk';

/** The formula on one line: see walkTree. */
export function formulaRun(latex, options) {
  const {tree, errors} = readFormula(latex, options);
  return {run: walkTree(tree, options), errors};
}

function shrinkToFit(picture, maxWidth) {
  if (picture.width <= maxWidth) {
    return picture;
  }
  const scale = maxWidth / picture.width;
  return {
    width: maxWidth,
    height: picture.height * scale,
    baseline: picture.baseline * scale,
    marks: placeMarks(picture.marks, {scale}),
  };
}

/** A picture of any LaTeX. What can't be typeset shows in red and is listed in `errors`. */
export function typesetFormula(latex, options = {}) {
  const {fontSize = 18, display = true, color = INK, boxes = false} = options;
  const maxWidth = options.maxWidth ?? Infinity;
  const {run, errors} = formulaRun(latex, {fontSize, display, color, boxes});
  return {
    ...shrinkToFit(pictureOfRun(run, {maxWidth, fontSize}), maxWidth),
    errors,
  };
}
