import {useTranslation} from 'react-i18next';

import {PNG_SCALES} from '../../export';
import {Segmented} from '../../ui';
import {FORMATS} from './formats';

export function ExportChoices({choices, selectedItem, onChange}) {
  const {t} = useTranslation();
  const selectedKind =
    selectedItem && selectedItem.kind !== 'formula' ? 'other' : 'formula';
  const options = {
    format: Object.entries(FORMATS).map(([value, {label}]) => ({value, label})),
    scope: [
      {value: 'document', label: t('exporting.wholeDocument')},
      {
        value: 'selection',
        label: t(`exporting.selected.${selectedKind}`),
        disabled: !selectedItem,
      },
    ],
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

  return Object.keys(options).map((name) => (
    <Segmented
      key={name}
      showLabel
      label={t(`exporting.${name}`)}
      options={options[name]}
      value={choices[name]}
      onChange={(value) => onChange({[name]: value})}
    />
  ));
}
