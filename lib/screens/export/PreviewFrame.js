import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, radius, shadows, useLayoutSize} from '../../ui';

export const previewPaper = {
  backgroundColor: colors.paper,
  boxShadow: shadows.control,
};

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.board,
    overflow: 'hidden',
  },
});

export function PreviewSpinner() {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('exporting.working')}
      color={colors.blue}
    />
  );
}

/** The well that every format's preview sits in. `children` is given its size. */
export function PreviewFrame({style, children}) {
  const {t} = useTranslation();
  const [size, onLayout] = useLayoutSize();
  return (
    <View
      role="group"
      aria-label={t('exporting.preview')}
      style={[styles.frame, style]}
      onLayout={onLayout}>
      {size && children(size)}
    </View>
  );
}
