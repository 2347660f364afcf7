import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows} from '../theme';
import {IconButton} from './IconButton';
import {Label} from './Label';

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
});

/** Moves through rising `steps`. `less` and `more` are each button's `{icon, label}`. */
export function Stepper({label, less, more, steps, value, onChange}) {
  const lower = steps.findLast((step) => step < value);
  const higher = steps.find((step) => step > value);
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        {...less}
        disabled={lower === undefined}
        onPress={() => onChange(lower)}
      />
      <Label variant="mono" aria-live="polite">
        {value}
      </Label>
      <IconButton
        {...more}
        disabled={higher === undefined}
        onPress={() => onChange(higher)}
      />
    </View>
  );
}
