import {findItem} from './edits';
import {createItem} from './items';
import {addAtEnd, replaceItem} from './placement';

/** Puts a photo in the middle of an imported figure's place, above the same caption. */
export function fillFigure(document, id, photo) {
  const figure = findItem(document, id);
  const uncaptioned = createItem('image', photo);
  if (!figure) return addAtEnd(document, uncaptioned);

  const image = createItem(
    'image',
    {...photo, caption: figure.payload.caption},
    {width: Math.min(uncaptioned.width, figure.width)},
  );
  const x = figure.x + (figure.width - image.width) / 2;
  return replaceItem(document, {...image, id, x, y: figure.y, z: figure.z});
}
