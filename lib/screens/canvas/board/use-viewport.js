import {useCallback, useEffect, useMemo, useRef} from 'react';
import {SHEET, boundsOf, overlaps} from '../../../document';
import {useCamera} from './use-camera';
import {
  clearBox,
  fittedView,
  revealingView,
  scrolledView,
  seenBox,
  toCanvas,
  zoomedView,
} from './views';

const FIRST_PAGE = {x: 0, y: 0, width: SHEET.width, height: 0};

function firstView(saved, items, size) {
  if (!saved) return fittedView(items, size);
  // What was in the middle is there again, on a board of any width.
  const {x, y, zoom, boardWidth = size.width} = saved;
  const view = {x: x + (size.width - boardWidth) / 2, y, zoom};
  const seen = seenBox(view, size);
  return items.some((item) => overlaps(item, seen))
    ? view
    : fittedView(items, size, seen);
}

/** What an edit should bring into view: what it added, or a change that went unseen. */
function noteworthy(before, after, seen) {
  const earlier = new Map(before.map((item) => [item.id, item]));
  const added = after.filter(({id}) => !earlier.has(id));
  // The paper must hold still under a pen.
  const isDrawnHere = (item) => item.kind === 'shape' && overlaps(item, seen);
  if (!added.every(isDrawnHere)) return boundsOf(added);
  const changed = after.filter((item) => earlier.get(item.id) !== item);
  return changed.some((item) => overlaps(item, seen))
    ? null
    : boundsOf(changed);
}

/** Where the board looks, and the ways to make it look elsewhere. */
export function useViewport({items, size, firstItem, saved, save}) {
  const camera = useCamera(() => {
    const view = firstView(saved, items, size);
    return firstItem ? revealingView(view, size, firstItem) : view;
  }, size.width);
  const reveal = useCallback(
    (box) => camera.glideTo(revealingView(camera.read(), size, box)),
    [camera, size],
  );

  // A view is saved once it rests, by when an editor may have opened or closed.
  const boardWidth = useRef(size.width);
  useEffect(() => {
    boardWidth.current = size.width;
  }, [size.width]);
  const saveView = useCallback(
    (view) => save({...view, boardWidth: boardWidth.current}),
    [save],
  );

  const lastItems = useRef(items);
  useEffect(() => {
    if (lastItems.current === items) return;
    const box = noteworthy(
      lastItems.current,
      items,
      seenBox(camera.read(), size),
    );
    lastItems.current = items;
    if (box) reveal(box);
  }, [camera, items, reveal, size]);

  return useMemo(() => {
    const extent = boundsOf([FIRST_PAGE, ...items]);
    const middle = {x: size.width / 2, y: size.height / 2};
    return {
      camera,
      size,
      extent,
      save: saveView,
      reveal,
      clearBox: () => clearBox(camera.read(), size),
      fit: () =>
        camera.glideTo(
          fittedView(items, size, toCanvas(camera.read(), middle)),
        ),
      zoomBy: (factor) =>
        camera.jumpTo(zoomedView(camera.read(), middle, factor)),
      scrollBy: (by) =>
        camera.jumpTo(scrolledView(camera.read(), by, size, extent)),
    };
  }, [camera, items, reveal, saveView, size]);
}
