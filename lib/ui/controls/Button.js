import {ActivityIndicator, StyleSheet} from 'react-native';
import {TARGET, colors, radius, shadows, space, tones} from '../theme';
import {Icon} from './Icon';
import {Label} from './Label';
import {Touchable} from './Touchable';

const raised = (backgroundColor) => ({
  backgroundColor,
  boxShadow: shadows.control,
  paddingHorizontal: space.lg,
});

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  plain: raised(colors.control),
  primary: raised(colors.blue),
  danger: raised(colors.redText),
  selected: raised(colors.ink),
  link: {gap: space.xs},
  label: {flexShrink: 1, fontSize: 16, fontWeight: '500', textAlign: 'center'},
  linkLabel: {fontSize: 14, fontWeight: '600'},
});

const toneOfLook = {
  plain: 'ink',
  primary: 'white',
  danger: 'white',
  selected: 'white',
  link: 'blue',
};

export function Button({
  label,
  icon,
  variant = 'plain',
  selected,
  busy,
  disabled,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const look = selected ? 'selected' : variant;
  const tone = toneOfLook[look];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      aria-pressed={selected}
      accessibilityState={{selected}}
      disabled={disabled || busy}
      style={[styles.button, styles[look], style]}
      {...touchableProps}>
      {busy && <ActivityIndicator aria-hidden color={tones[tone]} />}
      {icon && !busy && <Icon icon={icon} tone={tone} size={20} />}
      <Label
        tone={tone}
        style={[styles.label, look === 'link' && styles.linkLabel]}>
        {label}
      </Label>
    </Touchable>
  );
}
