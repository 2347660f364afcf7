import SearchX from 'lucide-react-native/icons/search-x';
import {
  startTransition,
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SHEETS, createSearch} from '../../reference';
import {
  EmptyState,
  Header,
  Screen,
  TAB_EDGES,
  space,
  useIsSideways,
  useIsWide,
} from '../../ui';
import {FormulaList} from './FormulaList';
import {InsertSheet} from './InsertSheet';
import {SearchField} from './SearchField';
import {TopicPicker} from './TopicPicker';

const styles = StyleSheet.create({
  page: {width: '100%', maxWidth: 1120, alignSelf: 'center'},
  split: {flexDirection: 'row'},
  above: {flexGrow: 0, flexShrink: 0},
  beside: {flexGrow: 0, width: '40%', maxWidth: 344, marginRight: -space.lg},
  controls: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  results: {flex: 1},
});

export function Reference() {
  const {t} = useTranslation();
  const isWide = useIsWide();
  const isSplit = useIsSideways() || isWide;
  const [topic, setTopic] = useState(SHEETS[0].topic);
  const [typed, setTyped] = useState('');
  const [inserted, setInserted] = useState(null);
  const insert = useCallback(
    (entry) => startTransition(() => setInserted(entry)),
    [],
  );
  const query = useDeferredValue(typed.trim());
  const search = useMemo(() => createSearch(t), [t]);
  const sheets = useMemo(
    () =>
      query
        ? [{id: 'found', title: 'reference.found', entries: search(query)}]
        : SHEETS.filter((sheet) => sheet.topic === topic),
    [query, search, topic],
  );

  const showTopic = (chosen) => {
    setTopic(chosen);
    setTyped('');
  };

  return (
    <Screen
      edges={TAB_EDGES}
      header={<Header large title={t('reference.title')} />}
      style={[styles.page, isSplit && styles.split]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={isSplit ? styles.beside : styles.above}
        contentContainerStyle={styles.controls}>
        <SearchField value={typed} onChange={setTyped} />
        {(isSplit || !query) && (
          <TopicPicker topic={topic} isShown={!query} onChange={showTopic} />
        )}
      </ScrollView>
      <View style={styles.results}>
        {sheets[0].entries.length > 0 ? (
          <FormulaList sheets={sheets} isAtTop={isSplit} onInsert={insert} />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('reference.noneTitle')}
            text={t('reference.noneText')}
          />
        )}
      </View>
      {inserted && (
        <InsertSheet entry={inserted} onClose={() => setInserted(null)} />
      )}
    </Screen>
  );
}
