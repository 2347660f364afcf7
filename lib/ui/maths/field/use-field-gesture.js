import {useLayoutEffect, useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';

const DRAG_DISTANCE = 8;
const HOLD_MS = 300;

function createPointer(editor) {
  let layout;
  let drag;

  function runAt(command, {x, y}) {
    const {geometry, view} = layout;
    editor.run(command, geometry.placeNear({x: view.x + x, y: view.y + y}));
  }

  return {
    follow(latest) {
      layout = latest;
    },
    land({x, y}) {
      drag = {from: {x, y}, since: Date.now()};
    },
    startDrag({x, y}) {
      const {from, since} = drag;
      const axis = Math.abs(x - from.x) > Math.abs(y - from.y) ? 'x' : 'y';
      drag.isScrolling =
        layout.excess[axis] > 0 && Date.now() - since < HOLD_MS;
      if (!drag.isScrolling) runAt('moveTo', from);
    },
    continueDrag({x, y}) {
      if (drag.isScrolling) {
        layout.scrollBy({x: drag.from.x - x, y: drag.from.y - y});
        drag.from = {x, y};
      } else {
        runAt('selectTo', {x, y});
      }
    },
    lift(_, wasDragged) {
      if (!wasDragged) runAt('moveTo', drag.from);
    },
  };
}

/** A tap places the caret. A drag selects, or scrolls what doesn't fit unless the finger first rests. */
export function useFieldGesture(editor, layout) {
  const pointer = useMemo(() => createPointer(editor), [editor]);
  useLayoutEffect(() => pointer.follow(layout));
  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_DISTANCE)
        .onBegin(pointer.land)
        .onStart(pointer.startDrag)
        .onUpdate(pointer.continueDrag)
        .onFinalize(pointer.lift),
    [pointer],
  );
}
