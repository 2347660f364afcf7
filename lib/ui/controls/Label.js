import {StyleSheet, Text} from 'react-native';
import {textStyles, tones} from '../theme';

const styles = StyleSheet.create(textStyles);

export function Label({
  variant = 'body',
  tone = 'ink',
  style,
  children,
  ...textProps
}) {
  return (
    <Text style={[styles[variant], {color: tones[tone]}, style]} {...textProps}>
      {children}
    </Text>
  );
}
