import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Radical from 'lucide-react-native/icons/radical';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, colors, radius, shadows} from '../../../ui';
import {FORMATS} from './formatting';

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
  button: {flex: 1, width: 'auto', minWidth: 0},
});

const BUTTONS = [
  {icon: Heading, label: 'formula.heading', format: FORMATS.heading},
  {icon: Bold, label: 'formula.bold', format: FORMATS.bold},
  {icon: Italic, label: 'formula.italic', format: FORMATS.italic},
  {icon: Radical, label: 'formula.inlineMaths', format: FORMATS.maths},
  {icon: List, label: 'formula.bullets', format: FORMATS.bullets},
  {icon: ListOrdered, label: 'formula.numbers', format: FORMATS.numbers},
  {icon: Table, label: 'formula.table', format: FORMATS.table},
];

export function FormatBar({onFormat}) {
  const {t} = useTranslation();
  return (
    <View
      role="toolbar"
      aria-label={t('formula.formatting')}
      style={styles.bar}>
      {BUTTONS.map(({icon, label, format}) => (
        <IconButton
          key={label}
          icon={icon}
          label={t(label)}
          onPress={() => onFormat(format)}
          style={styles.button}
        />
      ))}
    </View>
  );
}
