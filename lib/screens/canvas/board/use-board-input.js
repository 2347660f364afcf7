import {useMemo} from 'react';
import {useContextMenu, useShiftKey, useWheel} from '../../../services';
import {clamp} from '../../../work';
import {grabAt, pressedItem} from './grabs';
import {useBoardGesture} from './use-board-gesture';
import {scrolledView, toCanvas, zoomedView} from './views';

// A trackpad's pinch sends small deltas, and a mouse's notch a large one.
const ZOOM_PER_PIXEL = 0.01;
const LARGEST_ZOOM_DELTA = 25;

/** Fingers, mouse and wheel on the board. Gives the gesture for its detector. */
export function useBoardInput(boardRef, board) {
  const {camera, size, extent, items, selected, dragging, onPress, onMenu} =
    board;
  const shiftKey = useShiftKey();

  useWheel(boardRef, ({x, y, deltaX, deltaY, zooming}) => {
    const delta = clamp(deltaY, -LARGEST_ZOOM_DELTA, LARGEST_ZOOM_DELTA);
    camera.jumpTo(
      zooming
        ? zoomedView(camera.read(), {x, y}, Math.exp(-ZOOM_PER_PIXEL * delta))
        : scrolledView(camera.read(), {x: deltaX, y: deltaY}, size, extent),
    );
  });

  useContextMenu(boardRef, (point) => {
    const item = pressedItem(items, {
      point,
      view: camera.read(),
      pointer: 'mouse',
    });
    if (item) onMenu(item, point);
  });

  const actions = useMemo(
    () => ({
      ...dragging.handlers,
      grabAt: (press) =>
        grabAt(press, {items, selected, size, isExtending: shiftKey.current}),
      onTap: (press) =>
        onPress(pressedItem(items, press), {
          point: toCanvas(press.view, press.point),
          isExtending: shiftKey.current,
        }),
      onLongPress(press) {
        const item = pressedItem(items, press);
        if (item) onMenu(item, press.point);
      },
    }),
    [dragging.handlers, items, onMenu, onPress, selected, shiftKey, size],
  );

  return useBoardGesture({camera, live: dragging.live, size, extent, actions});
}
