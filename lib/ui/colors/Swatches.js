import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../controls/Touchable';
import {TARGET, colors, radius, space} from '../theme';
import {colorName} from './palette';

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  ring: {
    flexShrink: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.control + space.xs,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.ink},
  swatch: {
    flex: 1,
    borderRadius: radius.control,
    // Keeps a pale colour apart from the paper.
    boxShadow: 'inset 0 0 0 1px rgba(0, 0, 0, 0.08)',
  },
});

export function Swatches({
  label,
  choices,
  value,
  size = TARGET,
  onChoose,
  style,
}) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {choices.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={colorName(t, color)}
          aria-checked={color === value}
          onPress={() => onChoose(color)}
          style={[
            styles.ring,
            {width: size, height: size},
            color === value && styles.chosen,
          ]}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
        </Touchable>
      ))}
    </View>
  );
}
