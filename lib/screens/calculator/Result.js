import {StyleSheet} from 'react-native';
import {Formula, Label, colors} from '../../ui';

const PLAIN_DIGITS = /^[-+\d.i]{1,18}$/;
const LINE_HEIGHT = 1.3;
const DIGITS_AT_FULL_SIZE = 11;
const SMALLEST_SIZE = 14;

const styles = StyleSheet.create({result: {flexShrink: 1}});

/** Digits are a readout. What needs more, such as a power of ten or a matrix, is typeset. */
export function Result({latex, size, color = colors.ink}) {
  if (!PLAIN_DIGITS.test(latex)) {
    return (
      <Formula latex={latex} size={size} color={color} style={styles.result} />
    );
  }
  const share = Math.min(1, DIGITS_AT_FULL_SIZE / latex.length);
  const fontSize = Math.max(SMALLEST_SIZE, size * share);
  return (
    <Label
      variant="mono"
      style={[
        styles.result,
        {color, fontSize, lineHeight: fontSize * LINE_HEIGHT},
      ]}>
      {latex}
    </Label>
  );
}
