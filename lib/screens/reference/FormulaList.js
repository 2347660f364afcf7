import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, Platform, StyleSheet, View} from 'react-native';
import {Label, colors, radius, space} from '../../ui';
import {FormulaRow} from './FormulaRow';

const styles = StyleSheet.create({
  list: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  atTop: {paddingTop: space.md},
  heading: {
    padding: space.md,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  following: {marginTop: space.md},
});

// A browser would also leave the search field when the list scrolls by itself.
const KEYBOARD_DISMISS = Platform.select({web: 'none', default: 'on-drag'});

const rowsOf = (sheets) => sheets.flatMap((sheet) => [sheet, ...sheet.entries]);

export function FormulaList({sheets, isAtTop, onInsert}) {
  const {t} = useTranslation();
  const list = useRef(null);
  const rows = useMemo(() => rowsOf(sheets), [sheets]);
  const [explained, setExplained] = useState({});
  const onToggle = useCallback(
    ({id}) => setExplained((last) => ({...last, [id]: !last[id]})),
    [],
  );
  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [rows]);

  const renderItem = ({item, index}) =>
    item.entries ? (
      <View style={[styles.heading, index > 0 && styles.following]}>
        <Label role="heading" aria-level={2} variant="strong">
          {t(item.title, {count: item.entries.length})}
        </Label>
      </View>
    ) : (
      <FormulaRow
        entry={item}
        isExplained={Boolean(explained[item.id])}
        onToggle={onToggle}
        onInsert={onInsert}
      />
    );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={({title, label}) => title ?? label}
      renderItem={renderItem}
      windowSize={7}
      maxToRenderPerBatch={3}
      keyboardDismissMode={KEYBOARD_DISMISS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, isAtTop && styles.atTop]}
    />
  );
}
