import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addItems, appendBlocks, buildDocument} from '../../document';
import {useDocument, useStore, useWork} from '../../services';
import {
  Button,
  Label,
  Progress,
  space,
  toastError,
  useLeaveGuard,
} from '../../ui';
import {isImported} from './preview';

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  fill: {flex: 1},
  button: {minWidth: 112},
});

/** Where the blocks will go: into the document `documentId`, or a new one. */
export function ImportBar({documentId, source, preview}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const current = useDocument(documentId);
  const work = useWork();
  const leave = useLeaveGuard(source.isTyped || preview.isChanged);

  const isOpening = Boolean(documentId) && current.status === 'loading';
  const isInserting = current.status === 'ready';
  const title = preview.title ?? source.title ?? t('importScreen.untitled');
  const blocks = preview.rows.filter(isImported).map(({block}) => block);

  async function insert() {
    const grown = await work.run(appendBlocks(current.document, blocks));
    if (!grown) return;
    const added = grown.items.slice(current.document.items.length);
    current.edit((latest) => addItems(latest, added));
    leave(() => navigation.popTo('Canvas', {documentId}));
  }

  async function create() {
    const document = await work.run(buildDocument({title, blocks}));
    if (!document) return;
    store.create(document).catch(toastError);
    leave(() => navigation.replace('Canvas', {documentId: document.id}));
  }

  return (
    <View style={styles.bar}>
      {!work.slow && (
        <View style={styles.fill}>
          <Label variant="caption" tone="soft" numberOfLines={1}>
            {t(
              isInserting ? 'importScreen.intoCurrent' : 'importScreen.intoNew',
            )}
          </Label>
          <Label variant="strong" numberOfLines={1}>
            {isInserting ? current.document.title : title}
          </Label>
        </View>
      )}
      {work.busy && (
        <Progress
          label={t('importScreen.placing')}
          value={work.progress}
          onCancel={work.cancel}
          style={styles.fill}
        />
      )}
      <Button
        variant="primary"
        label={t('importScreen.import')}
        disabled={
          work.busy || isOpening || preview.isReading || blocks.length === 0
        }
        onPress={() => (isInserting ? insert() : create()).catch(toastError)}
        style={styles.button}
      />
    </View>
  );
}
