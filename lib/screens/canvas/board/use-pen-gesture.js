import {useMemo} from 'react';
import {Gesture, PointerType} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {usePinch} from './use-pinch';
import {toCanvas} from './views';

/** The board's gesture while there is a pen: one finger draws, and two pan and zoom. */
export function usePenGesture(camera, pen) {
  const pinch = usePinch(camera);
  return useMemo(() => {
    if (!pen) return null;
    const {lower, moveTo, lift, interrupt} = pen;
    return Gesture.Pan()
      .withTestId('board-pen')
      .minDistance(0)
      .onBegin((event) => {
        if (event.pointerType === PointerType.KEY || pinch.isOn()) return;
        camera.stop();
        const view = camera.read();
        scheduleOnRN(lower, toCanvas(view, event), view.zoom);
      })
      .onTouchesDown(({allTouches}) => {
        if (allTouches.length < 2) return;
        pinch.begin(allTouches);
        scheduleOnRN(interrupt);
      })
      .onTouchesMove(({allTouches}) => pinch.follow(allTouches))
      .onTouchesUp(() => pinch.end())
      .onUpdate((event) => {
        if (event.numberOfPointers === 1)
          scheduleOnRN(moveTo, toCanvas(camera.read(), event));
      })
      .onFinalize(() => {
        pinch.end();
        scheduleOnRN(lift);
      });
  }, [camera, pen, pinch]);
}
