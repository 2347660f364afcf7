import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {entryName, warningFor} from '../../solver';
import {
  Chip,
  Formula,
  IconButton,
  Message,
  Touchable,
  colors,
  space,
  spokenFormula,
} from '../../ui';

const styles = StyleSheet.create({
  row: {borderTopWidth: 1, borderColor: colors.hairline},
  line: {flexDirection: 'row', alignItems: 'center'},
  entry: {
    flex: 1,
    minHeight: 52,
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  remove: {marginRight: -space.md},
  remark: {alignItems: 'flex-start', paddingBottom: space.md},
});

export function VariableRow({entry, check = {}, onEdit, onRemove}) {
  const {t} = useTranslation();
  const name = entryName(entry);
  const warning = warningFor(entry.name);
  const value = check.value
    ? `\n\\textcolor{${colors.blueText}}{${check.value}}`
    : '';
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.line}>
        <Touchable onPress={onEdit} style={styles.entry}>
          <Formula latex={`${name}=${entry.latex}${value}`} />
        </Touchable>
        <IconButton
          icon={Trash}
          tone="soft"
          label={t('variables.remove', {words: spokenFormula(t, name)})}
          onPress={onRemove}
          style={styles.remove}
        />
      </View>
      {check.problem && (
        <View role="alert" style={styles.remark}>
          <Message message={check.problem} tone="red" />
        </View>
      )}
      {warning && (
        <View role="alert" style={styles.remark}>
          <Chip tone="lime" icon={TriangleAlert} label={t(warning.code)} />
        </View>
      )}
    </View>
  );
}
