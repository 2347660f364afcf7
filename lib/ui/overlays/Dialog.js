import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Label} from '../controls/Label';
import {colors, radius, shadows, space} from '../theme';
import {Overlay} from './Overlay';

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center', padding: space.lg},
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.paper,
    boxShadow: shadows.overlay,
  },
  content: {gap: space.md, padding: space.xl},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.md,
    marginTop: space.sm,
  },
});

export function Dialog({
  visible,
  title,
  actions = [],
  onClose,
  onClosed,
  onShow,
  children,
}) {
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onClosed={onClosed}
      onShow={onShow}
      style={styles.centred}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <Label role="heading" variant="heading">
          {title}
        </Label>
        {children}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}
