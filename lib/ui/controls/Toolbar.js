import {StyleSheet, View} from 'react-native';
import {TARGET, colors, radius, shadows, space} from '../theme';
import {Icon} from './Icon';
import {Label} from './Label';
import {Touchable} from './Touchable';

export const TOOL_WIDTH = 76;

const styles = StyleSheet.create({
  toolbar: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
  // Each is as wide as its label, and they share what is left.
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: colors.ink},
  label: {minWidth: TARGET - 4, maxWidth: '100%', textAlign: 'center'},
});

function Tool({
  item: {icon, label, name = label, onPress, selected, disabled},
}) {
  const tone = selected ? 'white' : 'ink';
  return (
    <Touchable
      aria-label={name}
      aria-pressed={selected}
      accessibilityState={{selected}}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tool, selected && styles.selected]}>
      <Icon icon={icon} tone={tone} />
      <Label
        variant="tiny"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

export function Toolbar({items, style}) {
  return (
    <View
      role="toolbar"
      style={[styles.toolbar, {width: items.length * TOOL_WIDTH}, style]}>
      {items.map((item) => (
        <Tool key={item.label} item={item} />
      ))}
    </View>
  );
}
