import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors} from '../../../ui';

const SIZE = 18;

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    margin: -SIZE / 2,
    borderWidth: 2,
    borderRadius: SIZE / 2,
    borderColor: colors.blue,
    // Hollow, so that an arrow's head shows through.
    boxShadow: `0 0 0 1px ${colors.paper}`,
    cursor: 'pointer',
  },
});

/** The handle on one end of a line. It goes along when the line is moved `from` its place. */
export function EndHandle({camera, live, point, from, testID}) {
  const {x, y, zoom} = camera;
  const placed = useAnimatedStyle(() => {
    const to = live.get()?.mode === 'move' ? live.get().box : from;
    return {
      transform: [
        {translateX: (point.x + to.x - from.x) * zoom.get() + x.get()},
        {translateY: (point.y + to.y - from.y) * zoom.get() + y.get()},
      ],
    };
  });
  return <Animated.View testID={testID} style={[styles.handle, placed]} />;
}
