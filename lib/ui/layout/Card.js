import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows} from '../theme';

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.control,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
});

export function Card({style, ...viewProps}) {
  return <View style={[styles.card, style]} {...viewProps} />;
}
