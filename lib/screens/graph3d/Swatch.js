import {Image, StyleSheet, View} from 'react-native';
import {TARGET, colors, radius} from '../../ui';

const styles = StyleSheet.create({
  swatch: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
});

/** A square of a texture or, without one, of a colour. */
export function Swatch({uri, color = colors.control, children}) {
  return (
    <View aria-hidden style={[styles.swatch, {backgroundColor: color}]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        children
      )}
    </View>
  );
}
