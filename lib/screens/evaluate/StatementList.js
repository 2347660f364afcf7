import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Formula, Icon, Label, Touchable, colors, space} from '../../ui';

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  formula: {flex: 1},
});

export function StatementList({statements, onChoose}) {
  const {t} = useTranslation();
  return (
    <>
      <Label tone="soft">{t('maths.needsStatement')}</Label>
      <View>
        {[...new Set(statements)].map((latex) => (
          <Touchable
            key={latex}
            onPress={() => onChoose(statements.indexOf(latex))}
            style={styles.row}>
            <Formula latex={latex} style={styles.formula} />
            <Icon icon={ChevronRight} tone="soft" size={18} />
          </Touchable>
        ))}
      </View>
    </>
  );
}
