import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Label} from '../controls/Label';
import {Touchable} from '../controls/Touchable';
import {TARGET, colors, radius, shadows, space} from '../theme';
import {dismissToast} from './prompts';

const SHOWN_MS = 5000;
// Under the header, where neither a keyboard nor a toolbar can be.
const FROM_TOP = 68;

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
    boxShadow: shadows.control,
  },
  untouchable: {pointerEvents: 'none'},
  text: {flexShrink: 1, maxWidth: 480, paddingVertical: space.md},
  action: {minWidth: TARGET, minHeight: TARGET, justifyContent: 'center'},
  actionLabel: {color: colors.mint},
});

export function Toast({notice}) {
  const insets = useSafeAreaInsets();
  const {text, action} = notice;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View
      style={[
        styles.lane,
        !action && styles.untouchable,
        {top: insets.top + FROM_TOP},
      ]}>
      <View role="alert" style={styles.toast}>
        <Label tone="white" style={styles.text}>
          {text}
        </Label>
        {action && (
          <Touchable
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
            style={styles.action}>
            <Label variant="strong" style={styles.actionLabel}>
              {action.label}
            </Label>
          </Touchable>
        )}
      </View>
    </View>
  );
}
