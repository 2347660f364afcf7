import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {addAtEnd, createDocument, createItem} from '../../document';
import {constantsFor, symbolsOf} from '../../reference';
import {useDocumentList, useStore} from '../../services';
import {
  Formula,
  ListRow,
  Paper,
  Sheet,
  Switch,
  colors,
  radius,
  space,
  toast,
  toastError,
} from '../../ui';
import {modifiedText, unusedTitle} from '../documents';

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  head: {gap: space.xs},
  paper: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  row: {paddingHorizontal: 0},
  document: {borderTopWidth: 1, borderTopColor: colors.hairline},
});

/** Asks which document a formula goes into. Mount it to open it. */
export function InsertSheet({entry, onClose}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const {documents} = useDocumentList();
  const [setsConstants, setSetsConstants] = useState(true);
  const [formula] = useState(() => createItem('formula', {latex: entry.latex}));

  const open = ({id}) =>
    navigation.navigate('Canvas', {documentId: id, itemId: formula.id});
  const withFormula = (document) => ({
    ...addAtEnd(document, formula),
    variables: {
      ...document.variables,
      ...(setsConstants && constantsFor(entry, document)),
    },
  });

  const insertInNew = () => {
    const title = unusedTitle(documents, t(entry.label));
    const document = withFormula(createDocument({title}));
    store.create(document).catch(toastError);
    onClose();
    open(document);
  };

  const insertIn = (document) => {
    const action = {label: t('reference.open'), onPress: () => open(document)};
    onClose();
    store
      .update(document.id, withFormula)
      .then(() =>
        toast(t('reference.inserted', {title: document.title}), {action}),
      )
      .catch(toastError);
  };

  const head = (
    <View style={styles.head}>
      <Paper style={styles.paper}>
        <Formula latex={entry.latex} size={22} align="center" />
      </Paper>
      {symbolsOf(entry).some(({value}) => value) && (
        <Switch
          label={t('reference.constants')}
          value={setsConstants}
          onChange={setSetsConstants}
        />
      )}
      <ListRow
        icon={Plus}
        title={t('reference.newDocument')}
        onPress={insertInNew}
        style={styles.row}
      />
    </View>
  );

  return (
    <Sheet
      visible
      scroll={false}
      title={t('reference.insertTitle')}
      onClose={onClose}>
      <FlatList
        data={documents.filter(({problem}) => !problem)}
        ListHeaderComponent={head}
        renderItem={({item}) => (
          <ListRow
            icon={FileText}
            title={item.title}
            caption={modifiedText(item.updatedAt, i18n)}
            trailingIcon={null}
            onPress={() => insertIn(item)}
            style={[styles.row, styles.document]}
          />
        )}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </Sheet>
  );
}
