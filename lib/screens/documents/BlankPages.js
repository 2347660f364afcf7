import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Formula, Paper, colors, radius, shadows, space} from '../../ui';

const styles = StyleSheet.create({
  pages: {width: 144, height: 168},
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radius.control,
    boxShadow: shadows.control,
  },
  behind: {transform: [{translateX: -space.md}, {rotate: '-7deg'}]},
  inFront: {transform: [{translateX: space.xs}, {rotate: '3deg'}]},
  formula: {marginTop: space.lg},
});

/** The picture on an empty list. */
export function BlankPages() {
  return (
    <View aria-hidden style={styles.pages}>
      <Paper step={12} style={[styles.page, styles.behind]} />
      <Paper step={12} style={[styles.page, styles.inFront]}>
        <Formula latex="y=x^2-1" align="center" style={styles.formula} />
        <View style={StyleSheet.absoluteFill}>
          <Svg width={144} height={168} fill="none" strokeLinecap="round">
            <Path d="M18 119.5H126M71.5 54V156" stroke={colors.softInk} />
            <Path
              d="M27 60Q71.5 228 116 60"
              stroke={colors.blue}
              strokeWidth={2.5}
            />
            <Circle cx={47.5} cy={119.5} r={3.5} fill={colors.red} />
            <Circle cx={95.5} cy={119.5} r={3.5} fill={colors.red} />
          </Svg>
        </View>
      </Paper>
    </View>
  );
}
