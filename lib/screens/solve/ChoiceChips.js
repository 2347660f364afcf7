import {StyleSheet, View} from 'react-native';
import {
  Formula,
  Label,
  TARGET,
  Touchable,
  colors,
  radius,
  space,
} from '../../ui';

const styles = StyleSheet.create({
  field: {gap: space.xs},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  chip: {
    minWidth: TARGET,
    maxWidth: '100%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  chosen: {borderColor: colors.ink, backgroundColor: colors.ink},
});

/** One of several words or formulas, the first by default. With no choice to make, it shows nothing. */
export function ChoiceChips({label, options, value, onChange}) {
  if (options.length < 2) return null;
  return (
    <View style={styles.field}>
      <Label aria-hidden variant="caption" tone="soft">
        {label}
      </Label>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isChosen = option.value === (value ?? options[0].value);
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isChosen && styles.chosen]}>
              {option.latex ? (
                <Formula
                  latex={`\\mathstrut ${option.latex}`}
                  color={isChosen ? colors.paper : colors.ink}
                />
              ) : (
                <Label tone={isChosen ? 'white' : 'ink'}>{option.label}</Label>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
