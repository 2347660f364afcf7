import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {TARGET, colors, radius, shadows, space} from '../theme';
import {Icon} from './Icon';
import {Label} from './Label';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  raised: {
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.card,
  },
  words: {flex: 1},
});

/** A row that leads somewhere: an icon, a title over a caption, and an arrow. */
export function ListRow({
  icon,
  title,
  caption,
  trailingIcon = ChevronRight,
  raised,
  style,
  children,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={title}
      style={[styles.row, raised && styles.raised, style]}
      {...touchableProps}>
      {icon && <Icon icon={icon} tone="blue" />}
      <View style={styles.words}>
        <Label variant="strong">{title}</Label>
        {caption && (
          <Label variant="caption" tone="soft">
            {caption}
          </Label>
        )}
        {children}
      </View>
      {trailingIcon && <Icon icon={trailingIcon} size={18} />}
    </Touchable>
  );
}
