import {Pressable, StyleSheet} from 'react-native';

const styles = StyleSheet.create({
  hovered: {opacity: 0.85},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});

/** A button with no look of its own, beyond showing how it is being touched. */
export function Touchable({style, disabled, ...pressableProps}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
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
