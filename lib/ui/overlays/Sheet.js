import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../controls/IconButton';
import {Label} from '../controls/Label';
import {useIsWide} from '../layout/sizes';
import {colors, radius, shadows, space} from '../theme';
import {Overlay} from './Overlay';
import {PromptHost} from './PromptHost';

// The overlay fades as a whole, and the sheet rises within it.
const RISING = {
  animationName: {
    from: {transform: [{translateY: 64}]},
    to: {transform: [{translateY: 0}]},
  },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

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
  broad: {maxWidth: 780},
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
  broad,
  onBack,
  onClose,
  onClosed,
  style,
  children,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isStill = useReducedMotion() || isWide;
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onClosed={onClosed}
      style={[
        isWide ? styles.centred : styles.atBottom,
        {
          paddingTop: insets.top + space.xl,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <Animated.View
        style={[
          styles.sheet,
          broad && styles.broad,
          !isStill && RISING,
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
            numberOfLines={2}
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
      </Animated.View>
      {visible && <PromptHost />}
    </Overlay>
  );
}
