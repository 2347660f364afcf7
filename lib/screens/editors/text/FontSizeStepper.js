import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Label, colors, radius, shadows} from '../../../ui';

const SIZES = [10, 12, 14, 16, 18, 20, 24, 28, 32, 40, 48];

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
});

export function FontSizeStepper({value, onChange}) {
  const {t} = useTranslation();
  const smaller = SIZES.findLast((size) => size < value);
  const larger = SIZES.find((size) => size > value);
  return (
    <View
      role="group"
      aria-label={t('formula.fontSize')}
      style={styles.stepper}>
      <IconButton
        icon={AArrowDown}
        label={t('formula.smaller')}
        disabled={!smaller}
        onPress={() => onChange(smaller)}
      />
      <Label variant="mono" aria-live="polite">
        {value}
      </Label>
      <IconButton
        icon={AArrowUp}
        label={t('formula.larger')}
        disabled={!larger}
        onPress={() => onChange(larger)}
      />
    </View>
  );
}
