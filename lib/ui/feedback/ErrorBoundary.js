import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  ErrorBoundary as Boundary,
  useErrorBoundary,
} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/Button';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {useGoBack} from '../navigation';
import {EmptyState} from './EmptyState';

function BrokenScreen() {
  const {resetBoundary} = useErrorBoundary();
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen header={<Header title={t('common.appName')} onBack={goBack} />}>
      <EmptyState
        icon={CircleAlert}
        title={t('common.brokenTitle')}
        text={t('common.brokenText')}>
        <Button
          variant="primary"
          label={t('common.retry')}
          onPress={resetBoundary}
        />
      </EmptyState>
    </Screen>
  );
}

/** Shows `fallback` in place of children that fail, until `resetKey` changes. */
export function ErrorBoundary({
  fallback = <BrokenScreen />,
  resetKey,
  onError,
  children,
}) {
  return (
    <Boundary fallback={fallback} resetKeys={[resetKey]} onError={onError}>
      {children}
    </Boundary>
  );
}
