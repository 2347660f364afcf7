import {StyleSheet} from 'react-native';
import {colors, radius, shadows, space} from '../theme';
import {Progress} from './Progress';

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
});

/** Progress over the top of its parent, for work that the user needn't wait for. */
export function FloatingProgress(progressProps) {
  return <Progress {...progressProps} style={styles.card} />;
}
