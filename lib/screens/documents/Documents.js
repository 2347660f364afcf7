import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Progress,
  RenameDialog,
  Screen,
  TAB_EDGES,
  space,
  useIsNarrow,
} from '../../ui';
import {openImport, useImportOnPasteOrDrop} from '../import';
import {useDocumentActions} from './actions';
import {BlankPages} from './BlankPages';
import {DocumentGrid} from './DocumentGrid';
import {useShownList} from './use-shown-list';

const styles = StyleSheet.create({
  loading: {margin: 'auto'},
  floating: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  shrinking: {flexShrink: 1},
});

export function Documents({navigation}) {
  const {t} = useTranslation();
  const {status, documents, reload} = useShownList();
  const isNarrow = useIsNarrow();
  const [renamed, setRenamed] = useState(null);
  const actions = useDocumentActions({askForTitle: setRenamed});
  useImportOnPasteOrDrop();

  const importButton = (
    <Button
      icon={!isNarrow && FileInput}
      label={t('documents.import')}
      onPress={() => openImport(navigation)}
      style={styles.shrinking}
    />
  );

  return (
    <Screen
      edges={TAB_EDGES}
      header={
        <Header large title={t('documents.title')}>
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }>
      {status === 'loading' && (
        <Progress label={t('documents.loading')} style={styles.loading} />
      )}
      {status === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          title={t('documents.failedTitle')}
          text={t('documents.failedText')}>
          <Button
            variant="primary"
            label={t('common.retry')}
            onPress={() => reload()}
          />
        </EmptyState>
      )}
      {status === 'ready' && documents.length === 0 && (
        <EmptyState
          art={<BlankPages />}
          title={t('documents.emptyTitle')}
          text={t('documents.emptyText')}>
          {importButton}
          <Button
            variant="primary"
            icon={Plus}
            label={t('documents.create')}
            onPress={actions.create}
          />
        </EmptyState>
      )}
      {status === 'ready' && documents.length > 0 && (
        <>
          <DocumentGrid documents={documents} actions={actions} />
          <View style={styles.floating}>
            {importButton}
            <Button
              variant="primary"
              icon={Plus}
              label={t('documents.new')}
              onPress={actions.create}
            />
          </View>
        </>
      )}
      {renamed && (
        <RenameDialog
          title={renamed.title}
          onRename={(title) => actions.rename(renamed, title)}
          onClose={() => setRenamed(null)}
        />
      )}
    </Screen>
  );
}
