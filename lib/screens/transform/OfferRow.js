import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  Formula,
  Label,
  PictureView,
  Touchable,
  colors,
  space,
  spokenFormula,
} from '../../ui';
import {previewOf} from './preview';

const CONDITION_SIZE = 14;

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: space.xs,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  condition: {marginTop: space.xs},
  shrinking: {flexShrink: 1},
});

/** The rules that give one result, without a name that another one repeats. */
const caption = (names) =>
  names
    .filter((name) => !names.some((other) => other.startsWith(`${name} `)))
    .join(' · ');

export function OfferRow({offer, width, onPress}) {
  const {t} = useTranslation();
  const {names, before, after, condition} = offer;
  const preview = useMemo(
    () => previewOf(offer, {width, color: colors.blueText}),
    [offer, width],
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Label variant="caption" tone="soft">
        {caption(names.map(({code}) => t(code)))}
      </Label>
      <PictureView
        picture={preview}
        label={t('transform.becomes', {
          before: spokenFormula(t, before),
          after: spokenFormula(t, after),
        })}
      />
      {condition !== '' && (
        <Chip tone="lime" style={styles.condition}>
          <Label variant="caption">{t('transform.condition')}</Label>
          <Formula
            latex={`\\mathstrut ${condition}`}
            size={CONDITION_SIZE}
            style={styles.shrinking}
          />
        </Chip>
      )}
    </Touchable>
  );
}
