import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '../../services';
import {Button, UnopenedDocument, useDeferredMount, useGoBack} from '../../ui';
import {Workspace} from './Workspace';

export function Canvas({navigation, route}) {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const session = useDocument(route.params.documentId);
  const {status, problem, document} = session;
  const isReady = useDeferredMount(status === 'ready');

  const title = document?.title;
  useEffect(() => {
    if (title) navigation.setOptions({title});
  }, [navigation, title]);

  if (isReady)
    return (
      <Workspace
        key={document.id}
        session={session}
        firstItemId={route.params.itemId}
      />
    );
  return (
    <UnopenedDocument title={title ?? t('canvas.board')} problem={problem}>
      <Button
        label={t('canvas.backToDocuments')}
        variant="primary"
        onPress={goBack}
      />
    </UnopenedDocument>
  );
}
