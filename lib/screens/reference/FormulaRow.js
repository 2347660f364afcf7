import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FilePlus from 'lucide-react-native/icons/file-plus';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Formula,
  Icon,
  IconButton,
  Label,
  Touchable,
  colors,
  space,
  useIsWide,
} from '../../ui';
import {Legend} from './Legend';

const styles = StyleSheet.create({
  entry: {
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  statement: {flex: 1, gap: space.xs, padding: space.md, paddingRight: 0},
  name: {flexShrink: 1, marginRight: space.xs},
  beside: {width: '42%', padding: space.md},
  below: {paddingHorizontal: space.md, paddingBottom: space.md},
});

function Statement({entry, icon}) {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Label variant="caption" tone="soft" style={styles.name}>
          {t(entry.label)}
        </Label>
        {icon && <Icon icon={icon} tone="soft" size={14} />}
      </View>
      <Formula latex={entry.latex} />
      {entry.when && (
        <Formula latex={entry.when} size={14} color={colors.softInk} />
      )}
    </>
  );
}

/** A formula. Its symbols are explained beside it where there is room, and else under it after a tap. */
export const FormulaRow = memo(({entry, isExplained, onToggle, onInsert}) => {
  const {t} = useTranslation();
  const isWide = useIsWide();
  return (
    <View style={styles.entry}>
      <View style={styles.row}>
        {isWide ? (
          <>
            <View style={styles.statement}>
              <Statement entry={entry} />
            </View>
            <Legend entry={entry} style={styles.beside} />
          </>
        ) : (
          <Touchable
            aria-expanded={isExplained}
            accessibilityHint={t('reference.explain')}
            onPress={() => onToggle(entry)}
            style={styles.statement}>
            <Statement
              entry={entry}
              icon={isExplained ? ChevronUp : ChevronDown}
            />
          </Touchable>
        )}
        <IconButton
          icon={FilePlus}
          tone="blue"
          label={t('reference.insert', {name: t(entry.label)})}
          onPress={() => onInsert(entry)}
        />
      </View>
      {isExplained && !isWide && <Legend entry={entry} style={styles.below} />}
    </View>
  );
});
FormulaRow.displayName = 'FormulaRow';
