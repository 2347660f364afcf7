import {range} from 'd3-array';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../theme';
import {useLayoutSize} from './sizes';

const styles = StyleSheet.create({
  paper: {overflow: 'hidden', backgroundColor: colors.paper},
  ruling: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});

// Half a unit off the grid, so that each line fills whole pixels.
const rulingPath = ({width, height}, step) =>
  [
    ...range(step - 0.5, width, step).map((x) => `M${x} 0V${height}`),
    ...range(step - 0.5, height, step).map((y) => `M0 ${y}H${width}`),
  ].join('');

const Ruling = memo(({size, step}) => (
  <View aria-hidden style={styles.ruling}>
    <Svg width={size.width} height={size.height}>
      <Path d={rulingPath(size, step)} stroke={colors.ruling} />
    </Svg>
  </View>
));
Ruling.displayName = 'Ruling';

/** Squared paper. Its ruling is one Svg, so keep it within the screen's size. */
export function Paper({step = 16, style, children}) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[styles.paper, style]}>
      {size && <Ruling size={size} step={step} />}
      {children}
    </View>
  );
}
