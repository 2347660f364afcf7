import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors} from '../../../ui';

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    backgroundColor: colors.teal,
    pointerEvents: 'none',
  },
  x: {width: 1, height: '100%'},
  y: {width: '100%', height: 1},
});

/** The line that a dragged item has snapped to along one axis. */
export function SnapGuide({axis, camera, live}) {
  const {[axis]: offset, zoom} = camera;
  const placed = useAnimatedStyle(() => {
    const line = live.get()?.guides?.[axis] ?? null;
    const at = (line ?? 0) * zoom.get() + offset.get();
    return {
      opacity: line === null ? 0 : 1,
      transform: [axis === 'x' ? {translateX: at} : {translateY: at}],
    };
  });
  return <Animated.View style={[styles.guide, styles[axis], placed]} />;
}
