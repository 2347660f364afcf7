import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Icon} from '../controls/Icon';
import {IconButton} from '../controls/IconButton';
import {Label} from '../controls/Label';
import {colors, radius, space} from '../theme';

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: {flex: 1, paddingVertical: space.md},
  dismiss: {marginHorizontal: -space.md},
  info: {backgroundColor: colors.control},
  success: {backgroundColor: colors.mint},
  warning: {backgroundColor: colors.lime},
  error: {backgroundColor: colors.blush},
});

const icons = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export function Notice({
  tone = 'info',
  title,
  text,
  action,
  onDismiss,
  style,
  children,
}) {
  const {t} = useTranslation();
  const isError = tone === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[tone], style]}>
      <Icon icon={icons[tone]} tone={isError ? 'red' : 'ink'} size={20} />
      <View style={styles.words}>
        {Boolean(title) && <Label variant="strong">{title}</Label>}
        {Boolean(text) && <Label variant="caption">{text}</Label>}
        {children}
      </View>
      {action && (
        <Button variant="link" label={action.label} onPress={action.onPress} />
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}
