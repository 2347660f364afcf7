import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MathInput, space} from '../../ui';
import {valueError} from '../variables';
import {ChoiceChips} from './ChoiceChips';

const ORDERS = [1, 2, 3, 4, 5].map((value) => ({value, label: String(value)}));

const LIMITS = {from: 'solveSheet.from', to: 'solveSheet.to'};

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: space.md},
  half: {flex: 1},
});

function ValueField(inputProps) {
  const {t} = useTranslation();
  const validate = (latex) => (latex ? valueError(t, latex) : undefined);
  return <MathInput validate={validate} {...inputProps} />;
}

export function DivisorField({choices, onChange}) {
  const {t} = useTranslation();
  return (
    <ValueField
      label={t('solveSheet.divisor')}
      placeholder={t('solveSheet.divisorHint')}
      value={choices.divisor ?? ''}
      onChange={(divisor) => onChange({divisor})}
    />
  );
}

export function OrderField({choices, onChange}) {
  const {t} = useTranslation();
  return (
    <ChoiceChips
      label={t('solveSheet.order')}
      options={ORDERS}
      value={choices.order}
      onChange={(order) => onChange({order})}
    />
  );
}

export function LimitFields({choices, onChange}) {
  const {t} = useTranslation();
  return (
    <View style={styles.pair}>
      {Object.entries(LIMITS).map(([end, label]) => (
        <ValueField
          key={end}
          label={t(label)}
          placeholder={t('solveSheet.noLimit')}
          value={choices[end] ?? ''}
          onChange={(latex) => onChange({[end]: latex})}
          style={styles.half}
        />
      ))}
    </View>
  );
}
