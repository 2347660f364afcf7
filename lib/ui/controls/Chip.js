import {StyleSheet, View} from 'react-native';
import {TARGET, colors, radius, space} from '../theme';
import {Icon} from './Icon';
import {Label} from './Label';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  target: {maxWidth: '100%', minHeight: TARGET, justifyContent: 'center'},
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  choice: {paddingHorizontal: space.md, paddingVertical: space.sm},
  label: {flexShrink: 1},
  lime: {backgroundColor: colors.lime},
  red: {backgroundColor: colors.blush},
  mint: {backgroundColor: colors.mint},
  paper: {backgroundColor: colors.paper},
});

/** A tag. With `onPress` it is a button, and with `selected` one of a choice. */
export function Chip({
  label,
  icon,
  tone = 'paper',
  selected,
  onPress,
  accessibilityLabel,
  style,
  children,
}) {
  const isChoice = selected !== undefined;
  const textTone = tone === 'red' ? 'red' : 'ink';
  const chip = (
    <View
      style={[
        styles.chip,
        styles[selected ? 'mint' : tone],
        isChoice && styles.choice,
        !onPress && style,
      ]}>
      {icon && <Icon icon={icon} tone={textTone} size={14} />}
      {children ?? (
        <Label
          variant={isChoice ? 'body' : 'small'}
          tone={textTone}
          style={styles.label}>
          {label}
        </Label>
      )}
    </View>
  );
  if (!onPress) return chip;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-pressed={selected}
      accessibilityState={{selected}}
      onPress={onPress}
      style={[styles.target, style]}>
      {chip}
    </Touchable>
  );
}
