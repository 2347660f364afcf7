import {PixelRatio, Platform, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
  },
  // Lets a browser move the layer without painting it again.
  sliding: Platform.select({web: {willChange: 'transform'}, default: {}}),
});

// A layer that rests between pixels is blurred.
function onPixel(length, density) {
  'worklet';

  return Math.round(length * density) / density;
}

/** Shows children, laid out at `drawnZoom`, as the camera sees them. */
export function CameraLayer({camera, drawnZoom, children}) {
  const {x, y, zoom} = camera;
  const density = PixelRatio.get();
  const panned = useAnimatedStyle(() => ({
    transform: [
      {translateX: onPixel(x.get(), density)},
      {translateY: onPixel(y.get(), density)},
    ],
  }));
  const zoomed = useAnimatedStyle(() => ({transform: [{scale: zoom.get()}]}));
  // React undoes `drawnZoom` itself, in the commit that applies it, so nothing jumps.
  const undrawn = {transform: [{scale: 1 / drawnZoom}]};
  return (
    <Animated.View style={[styles.layer, styles.sliding, panned]}>
      <Animated.View style={[styles.layer, zoomed]}>
        <View style={[styles.layer, undrawn]}>{children}</View>
      </Animated.View>
    </Animated.View>
  );
}

/** Carries children along with the dragged box, which set out `from` there. */
export function DraggedLayer({live, from, zoom, children}) {
  const carried = useAnimatedStyle(() => {
    const box = live.get()?.box ?? from;
    return {
      transform: [
        {translateX: (box.x - from.x) * zoom},
        {translateY: (box.y - from.y) * zoom},
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, styles.sliding, carried]}>
      {children}
    </Animated.View>
  );
}
