import {StyleSheet} from 'react-native';
import {TARGET, radius} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

export function IconButton({icon, label, tone, style, ...touchableProps}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}>
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}
