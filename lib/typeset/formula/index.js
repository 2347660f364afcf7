import {INK} from '../colors';
import {placeMarks} from '../picture/marks';
import {pictureOfRun} from './lines';
import {readFormula} from './read';
import {readByTerms} from './terms';
import {unalignedRows} from './unalign';
import {walkTree} from './walk';

const SMALLEST_ALIGNED_SCALE = 0.72;

function shrinkToFit(picture, maxWidth, minScale = 0) {
  if (picture.width <= maxWidth) {
    return picture;
  }
  const width = Math.max(maxWidth, minScale * picture.width);
  const scale = width / picture.width;
  return {
    ...picture,
    width,
    height: picture.height * scale,
    baseline: picture.baseline * scale,
    marks: placeMarks(picture.marks, {scale}),
  };
}

const withBoxes = (picture) => ({
  ...picture,
  marks: picture.marks.filter(({type}) => type !== 'box'),
  boxes: picture.marks.filter(({type}) => type === 'box'),
});

function fullSizePicture(latex, options) {
  const read = options.boxes ? readByTerms : readFormula;
  const {tree, errors} = read(latex, options);
  return {...pictureOfRun(walkTree(tree, options), options), errors};
}

/** Rows give up their alignment sooner than become too small to read. */
function narrowestPicture(latex, options) {
  const picture = fullSizePicture(latex, options);
  const isTooWide = picture.width * SMALLEST_ALIGNED_SCALE > options.maxWidth;
  const rows =
    isTooWide &&
    !options.boxes &&
    picture.errors.length === 0 &&
    unalignedRows(latex);
  const unaligned = rows && fullSizePicture(rows, options);
  return unaligned &&
    unaligned.errors.length === 0 &&
    unaligned.width < picture.width
    ? unaligned
    : picture;
}

/**
 * A picture of any LaTeX, broken and then shrunk to `maxWidth`, as far as `minScale`.
 * What can't be typeset shows in red and is listed in `errors`.
 * With `boxes`, it says where each atom of the source is.
 */
export function typesetFormula(latex, options = {}) {
  const {fontSize = 18, display = true, color = INK, boxes = false} = options;
  const maxWidth = options.maxWidth > 0 ? options.maxWidth : Infinity;
  const picture = shrinkToFit(
    narrowestPicture(latex, {fontSize, display, color, boxes, maxWidth}),
    maxWidth,
    options.minScale,
  );
  return boxes ? withBoxes(picture) : picture;
}
