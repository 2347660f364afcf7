import {useEffect, useMemo, useRef, useState} from 'react';
import {
  cancelAnimation,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import {travelOf} from './views';

const GLIDE = {duration: 240};

/** The view, held on the UI thread. Its methods run on either thread. */
export function useCamera(makeFirstView, boardWidth) {
  const [firstView] = useState(makeFirstView);
  const x = useSharedValue(firstView.x);
  const y = useSharedValue(firstView.y);
  const zoom = useSharedValue(firstView.zoom);

  // What is in the middle stays there when the phone turns or an editor opens.
  const lastWidth = useRef(boardWidth);
  useEffect(() => {
    x.set(x.get() + (boardWidth - lastWidth.current) / 2);
    lastWidth.current = boardWidth;
  }, [boardWidth, x]);

  return useMemo(
    () => ({
      firstView,
      x,
      y,
      zoom,
      read: () => {
        'worklet';

        return {x: x.get(), y: y.get(), zoom: zoom.get()};
      },
      jumpTo: (view) => {
        'worklet';

        x.set(view.x);
        y.set(view.y);
        zoom.set(view.zoom);
      },
      glideTo: (view) => {
        'worklet';

        x.set(withTiming(view.x, GLIDE));
        y.set(withTiming(view.y, GLIDE));
        zoom.set(withTiming(view.zoom, GLIDE));
      },
      fling: ({velocityX, velocityY}, size, extent) => {
        'worklet';

        const view = {x: x.get(), y: y.get(), zoom: zoom.get()};
        const travel = travelOf(view, size, extent);
        x.set(withDecay({velocity: velocityX, clamp: travel.x}));
        y.set(withDecay({velocity: velocityY, clamp: travel.y}));
      },
      stop: () => {
        'worklet';

        cancelAnimation(x);
        cancelAnimation(y);
        cancelAnimation(zoom);
      },
    }),
    [firstView, x, y, zoom],
  );
}
