import {useEffect, useEffectEvent, useRef} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {colors} from '../theme';

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrim: {backgroundColor: colors.scrim},
  content: {flex: 1, pointerEvents: 'box-none'},
});

const ORIENTATIONS = ['portrait', 'landscape'];

// Android's Modal has no onDismiss: it is gone as soon as it isn't visible.
function useAndroidDismissal(visible, onClosed) {
  const wasVisible = useRef(visible);
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible)
      reportClosed();
    wasVisible.current = visible;
  }, [visible]);
}

/** What sheets, dialogs and menus share: Esc, Back or a tap outside closes it. */
export function Overlay({
  visible,
  label,
  undimmed,
  onClose,
  onClosed,
  onShow,
  style,
  children,
}) {
  useAndroidDismissal(visible, onClosed);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={undimmed ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      onShow={onShow}
      onDismiss={onClosed}>
      <GestureHandlerRootView style={styles.fill}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[StyleSheet.absoluteFill, !undimmed && styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <View style={[styles.content, style]}>{children}</View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
