import {StyleSheet, View} from 'react-native';
import {TARGET, colors, radius, space} from '../theme';
import {Label} from './Label';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  caption: {minWidth: 56},
  segments: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: TARGET - 2,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  chosen: {backgroundColor: colors.ink},
  label: {fontSize: 14, lineHeight: 18, textAlign: 'center'},
});

export function Segmented({label, showLabel, options, value, onChange, style}) {
  return (
    <View style={[styles.row, style]}>
      {showLabel && (
        <Label aria-hidden variant="caption" tone="soft" style={styles.caption}>
          {label}
        </Label>
      )}
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && styles.chosen]}>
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
