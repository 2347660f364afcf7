import {placeMarks, typesetText} from '../../typeset';

const FONT_SIZE = 14;
const GAP = 8;

/** The picture of what stands under an image, with the gap above it. */
export function captionPicture(caption, width) {
  if (!caption.trim()) return {height: 0, marks: [], errors: []};
  const {height, marks, errors} = typesetText(caption, {
    width,
    fontSize: FONT_SIZE,
    align: 'center',
  });
  return {height: GAP + height, marks: placeMarks(marks, {y: GAP}), errors};
}
