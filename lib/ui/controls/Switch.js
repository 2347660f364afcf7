import {StyleSheet, Switch as SystemSwitch, View} from 'react-native';
import {TARGET, colors, space} from '../theme';
import {Label} from './Label';

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  label: {flex: 1, paddingVertical: space.md},
});

const trackColor = {false: colors.faintInk, true: colors.blue};

export function Switch({label, value, onChange, style}) {
  return (
    <View style={[styles.row, style]}>
      <Label aria-hidden onPress={() => onChange(!value)} style={styles.label}>
        {label}
      </Label>
      <SystemSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={trackColor}
        thumbColor={colors.paper}
        activeThumbColor={colors.paper}
      />
    </View>
  );
}
