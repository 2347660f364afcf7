import {ScrollView, StyleSheet, View} from 'react-native';
import {Icon} from '../controls/Icon';
import {Label} from '../controls/Label';
import {Paper} from '../layout/Paper';
import {useIsSideways} from '../layout/sizes';
import {radius, shadows, space} from '../theme';

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  artBeside: {flexDirection: 'row', gap: 2 * space.xl},
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    boxShadow: shadows.card,
  },
  words: {maxWidth: 360, gap: space.sm},
  centred: {textAlign: 'center'},
  actions: {
    flexDirection: 'row',
    // The main action comes last in a row, and first in a stack.
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    gap: space.md,
    marginTop: space.lg,
  },
});

export function EmptyState({icon, art, title, text, style, children}) {
  const isSideways = useIsSideways();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={[
        styles.content,
        art && isSideways && styles.artBeside,
      ]}>
      {art}
      {icon && !isSideways && (
        <Paper style={styles.tile}>
          <View>
            <Icon icon={icon} tone="blue" size={36} />
          </View>
        </Paper>
      )}
      <View style={styles.words}>
        <Label
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.centred}>
          {title}
        </Label>
        {Boolean(text) && (
          <Label tone="soft" style={styles.centred}>
            {text}
          </Label>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}
