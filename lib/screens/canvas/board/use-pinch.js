import {useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {toCanvas, viewHolding} from './views';

function spread([a, b]) {
  'worklet';

  return {
    middle: {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2},
    span: Math.max(Math.hypot(a.x - b.x, a.y - b.y), 1),
  };
}

/**
 * Two fingers pan and zoom. The view comes from the touches themselves, so that
 * what is under each finger stays there: a pinch handler drops its first pixels.
 */
export function usePinch(camera) {
  const hold = useSharedValue(null);
  return useMemo(
    () => ({
      isOn: () => {
        'worklet';

        return hold.get() !== null;
      },
      begin: (touches) => {
        'worklet';

        const {middle, span} = spread(touches);
        const view = camera.read();
        hold.set({held: toCanvas(view, middle), zoomPerSpan: view.zoom / span});
      },
      follow: (touches) => {
        'worklet';

        if (!hold.get() || touches.length < 2) return;
        const {middle, span} = spread(touches);
        const {held, zoomPerSpan} = hold.get();
        camera.jumpTo(viewHolding(held, middle, zoomPerSpan * span));
      },
      end: () => {
        'worklet';

        hold.set(null);
      },
    }),
    [camera, hold],
  );
}
