import FileX from 'lucide-react-native/icons/file-x';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '../../services';
import {
  Button,
  EmptyState,
  Header,
  Progress,
  Screen,
  useGoBack,
} from '../../ui';
import {Workspace} from './Workspace';

export function Canvas({navigation, route}) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const session = useDocument(route.params.documentId);
  const {status, problem, document} = session;

  const title = document?.title;
  useEffect(() => {
    if (title) navigation.setOptions({title});
  }, [navigation, title]);

  if (status === 'ready')
    return (
      <Workspace
        key={document.id}
        session={session}
        firstItemId={route.params.itemId}
      />
    );
  return (
    <Screen header={<Header title={t('canvas.board')} onBack={goBack} />}>
      {status === 'failed' ? (
        <EmptyState
          icon={FileX}
          title={t('canvas.unopened')}
          text={t(problem.code, problem.values)}>
          <Button
            label={t('canvas.backToDocuments')}
            variant="primary"
            onPress={goBack}
          />
        </EmptyState>
      ) : (
        <Progress label={t('canvas.opening')} />
      )}
    </Screen>
  );
}
