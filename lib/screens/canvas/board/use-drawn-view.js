import {startTransition, useCallback, useEffect, useRef, useState} from 'react';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {DRAWN_MARGIN} from './views';

const REDRAW_AFTER = 0.8;
const REST_CHECK_MS = 120;

const isSameView = (a, b) => a.x === b.x && a.y === b.y && a.zoom === b.zoom;

/** Whether a view is about to show more than was drawn for an earlier one. */
function outruns(view, drawn, size) {
  'worklet';

  const ratio = drawn.zoom / view.zoom;
  const along = (axis, length) => {
    const start = drawn[axis] - view[axis] * ratio;
    const slack = REDRAW_AFTER * DRAWN_MARGIN[axis];
    return start < -slack || start + length * ratio > length + slack;
  };
  return along('x', size.width) || along('y', size.height);
}

/**
 * The view that React draws for. It follows the camera in batches, and catches
 * up with its zoom, so that pictures are sharp again, when it comes to rest.
 */
export function useDrawnView(camera, size, onRest) {
  const [drawn, setDrawn] = useState(camera.firstView);
  const requested = useSharedValue(camera.firstView);
  const isMoving = useSharedValue(false);
  const timer = useRef(null);
  const draw = useCallback((view) => startTransition(() => setDrawn(view)), []);

  const awaitRest = useCallback(
    function check(last) {
      timer.current = setTimeout(() => {
        const view = camera.read();
        if (!isSameView(view, last)) return check(view);
        isMoving.set(false);
        if (view.zoom !== requested.get().zoom) {
          requested.set(view);
          draw(view);
        }
        return onRest(view);
      }, REST_CHECK_MS);
    },
    [camera, draw, isMoving, onRest, requested],
  );
  useEffect(() => () => clearTimeout(timer.current), []);

  const {x, y, zoom} = camera;
  useAnimatedReaction(
    () => ({x: x.get(), y: y.get(), zoom: zoom.get()}),
    (view, previous) => {
      if (outruns(view, requested.get(), size)) {
        requested.set(view);
        scheduleOnRN(draw, view);
      }
      if (previous && !isMoving.get()) {
        isMoving.set(true);
        scheduleOnRN(awaitRest, view);
      }
    },
  );

  return drawn;
}
