import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';
import {Header} from '../layout/Header';
import {Screen} from '../layout/Screen';
import {useGoBack} from '../navigation';
import {EmptyState} from './EmptyState';
import {Progress} from './Progress';

/** The screen of a document that is still opening, or has a `problem` and these ways out. */
export function UnopenedDocument({title, problem, children}) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen header={<Header title={title} onBack={goBack} />}>
      {problem ? (
        <EmptyState
          icon={FileX}
          title={t('canvas.unopened')}
          text={t(problem.code, problem.values)}>
          {children}
        </EmptyState>
      ) : (
        <Progress label={t('canvas.opening')} />
      )}
    </Screen>
  );
}
