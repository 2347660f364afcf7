import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconButton, TextField, space} from '../../ui';

const LONGEST_QUERY = 100;

const styles = StyleSheet.create({
  icon: {
    justifyContent: 'center',
    marginLeft: space.md,
    marginRight: -space.xs,
  },
});

export function SearchField({value, onChange}) {
  const {t} = useTranslation();
  return (
    <TextField
      hideLabel
      label={t('reference.search')}
      placeholder={t('reference.search')}
      value={value}
      onChangeText={onChange}
      onKeyPress={({nativeEvent}) =>
        nativeEvent.key === 'Escape' && onChange('')
      }
      maxLength={LONGEST_QUERY}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon icon={Search} tone="soft" size={20} />
        </View>
      }
      trailing={
        Boolean(value) && (
          <IconButton
            icon={X}
            tone="soft"
            label={t('reference.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
