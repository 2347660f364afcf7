import {useDeferredValue, useMemo} from 'react';
import {SHEET, boundsOf, itemPicture, usedFiles} from '../../document';
import {useImageUris} from '../../services';
import {markBounds, placeMarks} from '../../typeset';
import {Paper, PictureView, space} from '../../ui';

const MARGIN = space.md;
const LARGEST_SCALE = 0.75;

/** Fits the items' ink, not their boxes, so that short lines stay readable. */
function viewOf(items, width, height) {
  const marks = items.flatMap((item) =>
    placeMarks(itemPicture(item).marks, {x: item.x, y: item.y}),
  );
  const ink = boundsOf(marks.map(markBounds));
  if (!ink) return null;
  const scale = Math.min(
    LARGEST_SCALE,
    (width - 2 * MARGIN) / Math.min(ink.width, SHEET.width),
  );
  const clip = {
    x: ink.x - MARGIN / scale,
    y: ink.y - MARGIN / scale,
    width: width / scale,
    height: height / scale,
  };
  return {picture: {marks}, clip, scale};
}

function Contents({document, width, height}) {
  const {id, items} = document;
  const uris = useImageUris(id, usedFiles(document));
  const view = useMemo(
    () => viewOf(items, width, height),
    [items, width, height],
  );
  return view && <PictureView {...view} imageUri={(name) => uris[name]} />;
}

/** The top of a document. The paper comes first, so that scrolling never waits. */
export function Thumbnail({document, width, height}) {
  const drawn = useDeferredValue(document, null);
  return (
    <Paper step={MARGIN} style={{width, height}}>
      {drawn && <Contents document={drawn} width={width} height={height} />}
    </Paper>
  );
}
