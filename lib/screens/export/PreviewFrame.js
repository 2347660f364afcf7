import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radius, shadows, space} from '../../ui';

export const PREVIEW_HEIGHT = 200;

export const previewPaper = {
  backgroundColor: colors.paper,
  boxShadow: shadows.control,
};

const styles = StyleSheet.create({
  frame: {
    height: PREVIEW_HEIGHT + 2 * space.lg,
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.board,
    overflow: 'hidden',
  },
});

/** The well that every format's preview sits in. It spins until it has one. */
export function PreviewFrame({onLayout, children}) {
  const {t} = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('exporting.preview')}
      style={styles.frame}
      onLayout={onLayout}>
      {children || (
        <ActivityIndicator
          aria-label={t('exporting.working')}
          color={colors.blue}
        />
      )}
    </View>
  );
}
