import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../controls/IconButton';
import {Label} from '../controls/Label';
import {colors, space} from '../theme';

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  title: {flex: 1, marginHorizontal: space.xs},
  leadingTitle: {marginLeft: space.md},
});

export function Header({title, large, onBack, onClose, style, children}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.header, style]}>
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      {onClose && (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      )}
      <Label
        role="heading"
        variant={large ? 'title' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit={large}
        style={[styles.title, !onBack && !onClose && styles.leadingTitle]}>
        {title}
      </Label>
      {children}
    </View>
  );
}
