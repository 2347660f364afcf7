import {Pressable, StyleSheet} from 'react-native';

const styles = StyleSheet.create({
  hovered: {opacity: 0.85},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});

/** A button with no look of its own, beyond showing how it is being touched. */
export function Touchable({
  role = 'button',
  style,
  disabled,
  ...pressableProps
}) {
  // In a browser, Pressable answers the space bar only in the role of a button.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    pressableProps.onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({hovered, pressed}) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
