import {StyleSheet, View} from 'react-native';
import {TARGET, colors, radius, space} from '../theme';
import {Label} from './Label';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  caption: {minWidth: 56},
  segments: {
    flexShrink: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  segment: {
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET - 2,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  growing: {flexGrow: 1},
  chosen: {backgroundColor: colors.ink},
  label: {fontSize: 14, lineHeight: 18, textAlign: 'center'},
});

/**
 * It fills its width, unless it is `snug`. It must be so beside anything that
 * flexes: on a phone, what may grow takes all the room that it is offered.
 */
export function Segmented({
  label,
  showLabel,
  snug,
  options,
  value,
  onChange,
  style,
}) {
  const growing = !snug && styles.growing;
  return (
    <View style={[styles.row, style]}>
      {showLabel && (
        <Label
          aria-hidden
          variant="caption"
          tone="soft"
          style={!snug && styles.caption}>
          {label}
        </Label>
      )}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.segments, growing]}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, growing, isChosen && styles.chosen]}>
              <Label tone={isChosen ? 'white' : 'ink'} style={styles.label}>
                {option.label}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
