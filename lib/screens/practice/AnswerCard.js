import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Label, MathField, colors, space} from '../../ui';

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderColor: colors.paper},
  correct: {borderColor: colors.teal},
  unequal: {borderColor: colors.red},
  caption: {marginTop: space.sm, marginHorizontal: space.lg - 2},
  field: {marginHorizontal: space.xs},
});

export function AnswerCard({verdict, isCompact, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <Card style={[styles.card, styles[verdict]]}>
      {!isCompact && (
        <Label aria-hidden variant="caption" tone="soft" style={styles.caption}>
          {t('practice.answer')}
        </Label>
      )}
      <MathField
        label={t('practice.answer')}
        placeholder={t('practice.placeholder')}
        size={isCompact ? 20 : 24}
        style={styles.field}
        {...fieldProps}
      />
    </Card>
  );
}
