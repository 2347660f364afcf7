import SystemSlider from '@react-native-community/slider';
import {useId} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {clamp} from '../../work';
import {TARGET, colors, shadows, space} from '../theme';
import {Label} from './Label';

const THUMB = 26;
const TRACK = 12;
// How far from its edge each system's slider starts the middle of its own thumb.
const SYSTEM_INSET = Platform.select({ios: 14, android: 16, default: 10});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  caption: {width: 84},
  slider: {flex: 1, height: TARGET - space.xs, justifyContent: 'center'},
  track: {
    position: 'absolute',
    width: '100%',
    height: TRACK,
    overflow: 'hidden',
    borderRadius: TRACK / 2,
    backgroundColor: colors.hairline,
  },
  system: {
    height: '100%',
    marginHorizontal: THUMB / 2 - SYSTEM_INSET,
    ...Platform.select({
      web: {cursor: 'pointer', touchAction: 'pan-y', userSelect: 'none'},
    }),
  },
  travel: {
    position: 'absolute',
    left: 0,
    right: THUMB,
    zIndex: 1,
    pointerEvents: 'none',
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderWidth: 3,
    borderRadius: THUMB / 2,
    borderColor: colors.paper,
    boxShadow: shadows.control,
  },
});

const STEPS_BY_KEY = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

function Gradient({stops}) {
  const id = useId();
  const offsets = stops.map((_, index) => index / (stops.length - 1));
  return (
    <Svg aria-hidden width="100%" height={TRACK}>
      <Defs>
        <LinearGradient id={id}>
          {offsets.map((offset, index) => (
            <Stop key={offset} offset={offset} stopColor={stops[index]} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height={TRACK} fill={`url(#${id})`} />
    </Svg>
  );
}

/**
 * The system's slider takes the touches, unseen, since it can show no gradient.
 * `onChange` follows the finger, and `onCommit` gets the value that it leaves.
 */
export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  color = colors.blue,
  gradient,
  onChange,
  onCommit,
}) {
  const stepByKey = (event) => {
    const steps = STEPS_BY_KEY[event.key];
    if (!steps) return;
    event.preventDefault();
    const next = clamp(value + steps * step, min, max);
    onChange(next);
    onCommit?.(next);
  };
  const thumb = {
    left: `${(100 * (value - min)) / (max - min)}%`,
    backgroundColor: color,
  };
  const browserProps = Platform.OS === 'web' && {
    tabIndex: 0,
    onKeyDown: stepByKey,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
  };
  return (
    <View style={styles.row}>
      <Label
        aria-hidden
        variant="caption"
        tone="soft"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.caption}>
        {label}
      </Label>
      <View style={styles.slider}>
        <View style={styles.track}>
          {gradient && <Gradient stops={gradient} />}
        </View>
        <SystemSlider
          accessibilityLabel={label}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          onValueChange={onChange}
          onSlidingComplete={onCommit}
          style={styles.system}
          {...browserProps}
        />
        <View style={styles.travel}>
          <View style={[styles.thumb, thumb]} />
        </View>
      </View>
    </View>
  );
}
