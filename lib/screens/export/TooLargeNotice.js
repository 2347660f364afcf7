import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PNG_SCALES, pngSize} from '../../export';
import {Notice, space} from '../../ui';

const styles = StyleSheet.create({
  notice: {margin: space.md},
});

/** Offers the largest scale that does fit in one image, or else a PDF. */
export function TooLargeNotice({document, scale, onChange}) {
  const {t} = useTranslation();
  const smaller = PNG_SCALES.findLast((each) => pngSize(document, each).fits);
  const action = smaller
    ? {
        label: t('exporting.useScale', {scale: smaller}),
        onPress: () => onChange({scale: smaller}),
      }
    : {label: t('exporting.usePdf'), onPress: () => onChange({format: 'pdf'})};
  return (
    <Notice
      tone="warning"
      text={t('exporting.tooLarge', {scale})}
      action={action}
      style={styles.notice}
    />
  );
}
