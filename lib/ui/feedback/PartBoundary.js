import {useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {ErrorBoundary} from './ErrorBoundary';
import {Notice} from './Notice';

const styles = StyleSheet.create({
  notice: {margin: space.sm},
});

function BrokenPart() {
  const {resetBoundary} = useErrorBoundary();
  const {t} = useTranslation();
  return (
    <Notice
      tone="error"
      text={t('common.brokenPart')}
      action={{label: t('common.retry'), onPress: resetBoundary}}
      style={styles.notice}
    />
  );
}

/** Keeps a fault in one part of a screen from taking the unsaved draft with it. */
export function PartBoundary({resetKey, children}) {
  return (
    <ErrorBoundary fallback={<BrokenPart />} resetKey={resetKey}>
      {children}
    </ErrorBoundary>
  );
}
