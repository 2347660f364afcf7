import {useDeferredValue, useMemo} from 'react';
import {SHEET, boundsOf, itemPicture, usedFiles} from '../../document';
import {useImageUris} from '../../services';
import {placeMarks} from '../../typeset';
import {Paper, PictureView, space} from '../../ui';

const MARGIN = space.md;
const LARGEST_SCALE = 0.75;

function Contents({document, width, height}) {
  const {id, items} = document;
  const uris = useImageUris(id, usedFiles(document));
  const picture = useMemo(
    () => ({
      marks: items.flatMap((item) =>
        placeMarks(itemPicture(item).marks, {x: item.x, y: item.y}),
      ),
    }),
    [items],
  );
  const bounds = boundsOf(items);
  const scale = Math.min(
    LARGEST_SCALE,
    (width - 2 * MARGIN) / Math.min(bounds.width, SHEET.width),
  );
  const clip = {
    x: bounds.x - MARGIN / scale,
    y: bounds.y - MARGIN / scale,
    width: width / scale,
    height: height / scale,
  };
  return (
    <PictureView
      picture={picture}
      clip={clip}
      scale={scale}
      imageUri={(name) => uris[name]}
    />
  );
}

/** The top of a document. The paper comes first, so that scrolling never waits. */
export function Thumbnail({document, width, height}) {
  const drawn = useDeferredValue(document, null);
  return (
    <Paper step={MARGIN} style={{width, height}}>
      {drawn?.items.length > 0 && (
        <Contents document={drawn} width={width} height={height} />
      )}
    </Paper>
  );
}
