import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../controls/IconButton';
import {Label} from '../controls/Label';
import {useIsWide} from '../layout/sizes';
import {colors, radius, shadows, space} from '../theme';
import {Overlay} from './Overlay';
import {PromptHost} from './PromptHost';

const styles = StyleSheet.create({
  atBottom: {alignItems: 'center', justifyContent: 'flex-end'},
  centred: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.xl,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.paper,
    boxShadow: shadows.overlay,
  },
  panel: {borderRadius: radius.sheet},
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  back: {marginLeft: -space.md},
  title: {flex: 1},
  body: {flexGrow: 0, flexShrink: 1},
  section: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});

export function Sheet({
  visible,
  title,
  action,
  footer,
  scroll = true,
  onBack,
  onClose,
  onClosed,
  style,
  children,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onClosed={onClosed}
      style={[
        isWide ? styles.centred : styles.atBottom,
        {paddingTop: insets.top + space.xl},
      ]}>
      <View
        style={[
          styles.sheet,
          isWide ? styles.panel : {paddingBottom: insets.bottom},
          style,
        ]}>
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Label
            role="heading"
            variant="heading"
            numberOfLines={1}
            style={styles.title}>
            {title}
          </Label>
          {action}
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={() => onClose()}
          />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.section]}>{children}</View>
        )}
        {footer && <View style={styles.section}>{footer}</View>}
      </View>
      {visible && <PromptHost />}
    </Overlay>
  );
}
