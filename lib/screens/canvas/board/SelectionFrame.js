import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {colors} from '../../../ui';
import {CORNERS, FRAME_GAP} from './grabs';

const HANDLE = 11;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.blue,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    width: HANDLE,
    height: HANDLE,
    margin: -(HANDLE + 1) / 2,
    borderWidth: 2,
    borderRadius: 2,
    borderColor: colors.blue,
    backgroundColor: colors.paper,
    cursor: 'pointer',
    pointerEvents: 'auto',
  },
});

/** The frame around `box`, or around what is being dragged. Its lines don't zoom. */
export function SelectionFrame({camera, live, box, hasHandles}) {
  const {x, y, zoom} = camera;
  const placed = useAnimatedStyle(() => {
    const framed = live.get()?.box ?? box;
    const gap = live.get()?.mode === 'marquee' ? 0 : FRAME_GAP;
    return {
      width: framed.width * zoom.get() + 2 * gap,
      height: framed.height * zoom.get() + 2 * gap,
      transform: [
        {translateX: framed.x * zoom.get() + x.get() - gap},
        {translateY: framed.y * zoom.get() + y.get() - gap},
      ],
    };
  });
  return (
    <Animated.View testID="selection" style={[styles.frame, placed]}>
      {hasHandles &&
        CORNERS.map((corner) => (
          <View
            key={corner.name}
            testID={`handle-${corner.name}`}
            style={[
              styles.handle,
              {
                [corner.x ? 'right' : 'left']: 0,
                [corner.y ? 'bottom' : 'top']: 0,
              },
            ]}
          />
        ))}
    </Animated.View>
  );
}
