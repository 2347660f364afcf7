import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {PNG_SCALES} from '../../export';
import {Label, Segmented, TARGET, space, useIsNarrow} from '../../ui';
import {FORMATS} from './formats';

const styles = StyleSheet.create({
  choices: {flexGrow: 0},
  rows: {gap: space.md},
  // As high as the row that other formats have here, so that nothing jumps.
  note: {minHeight: TARGET, justifyContent: 'center'},
});

export function ExportChoices({choices, hasScope, selectedItem, onChange}) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrow();
  const {note} = FORMATS[choices.format];
  const selectedKind =
    selectedItem && selectedItem.kind !== 'formula' ? 'other' : 'formula';
  const options = {
    format: Object.entries(FORMATS).map(([value, {label}]) => ({value, label})),
    ...(hasScope && {
      scope: [
        {value: 'document', label: t('exporting.wholeDocument')},
        {
          value: 'selection',
          label: t(`exporting.selected.${selectedKind}`),
          disabled: !selectedItem,
        },
      ],
    }),
    ...(choices.format === 'pdf' && {
      page: ['a4', 'letter'].map((value) => ({
        value,
        label: t(`exporting.${value}`),
      })),
    }),
    ...(choices.format === 'png' && {
      scale: PNG_SCALES.map((value) => ({value, label: `${value}×`})),
    }),
  };

  return (
    <ScrollView style={styles.choices} contentContainerStyle={styles.rows}>
      {Object.keys(options).map((name) => (
        <Segmented
          key={name}
          showLabel={!isNarrow}
          label={t(`exporting.${name}`)}
          options={options[name]}
          value={choices[name]}
          onChange={(value) => onChange({[name]: value})}
        />
      ))}
      {note && (
        <View style={styles.note}>
          <Label variant="caption" tone="soft">
            {t(note)}
          </Label>
        </View>
      )}
    </ScrollView>
  );
}
