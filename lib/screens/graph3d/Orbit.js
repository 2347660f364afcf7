import {useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {turnCamera, zoomCamera} from '../../plot';
import {useWheel} from '../../services';

const styles = StyleSheet.create({orbit: {flex: 1}});

const DEGREES_PER_POINT = 0.5;
const WHEEL_RATES = {scrolling: 0.0015, pinching: 0.01};
const KEY_TURN = 10;
const KEY_ZOOM = 1.2;

const KEY_MOVES = {
  ArrowLeft: (camera) => turnCamera(camera, -KEY_TURN, 0),
  ArrowRight: (camera) => turnCamera(camera, KEY_TURN, 0),
  ArrowUp: (camera) => turnCamera(camera, 0, -KEY_TURN),
  ArrowDown: (camera) => turnCamera(camera, 0, KEY_TURN),
  '+': (camera) => zoomCamera(camera, KEY_ZOOM),
  '-': (camera) => zoomCamera(camera, 1 / KEY_ZOOM),
};

function gestureOf(onMove) {
  const turn = ({changeX, changeY}) =>
    onMove((camera) =>
      turnCamera(
        camera,
        DEGREES_PER_POINT * changeX,
        DEGREES_PER_POINT * changeY,
      ),
    );
  const zoom = ({scaleChange}) =>
    onMove((camera) => zoomCamera(camera, scaleChange));
  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('scene-turn')
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(1)
      .onChange(turn),
    Gesture.Pinch().withTestId('scene-zoom').runOnJS(true).onChange(zoom),
  );
}

/** Moves the camera by finger, mouse and keys, through `onMove(camera => camera)`. */
export function Orbit({onMove, children}) {
  const {t} = useTranslation();
  const viewRef = useRef(null);
  const gesture = useMemo(() => gestureOf(onMove), [onMove]);

  useWheel(viewRef, ({deltaY, zooming}) => {
    const rate = zooming ? WHEEL_RATES.pinching : WHEEL_RATES.scrolling;
    onMove((camera) => zoomCamera(camera, Math.exp(-rate * deltaY)));
  });

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={t('graph3d.view')}
      tabIndex={0}
      onKeyDown={({key}) => key in KEY_MOVES && onMove(KEY_MOVES[key])}
      style={styles.orbit}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.orbit}>
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}
