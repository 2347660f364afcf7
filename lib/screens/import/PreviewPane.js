import {FlashList} from '@shopify/flash-list';
import Sigma from 'lucide-react-native/icons/sigma';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState, Notice, Switch, space, useLayoutSize} from '../../ui';
import {BlockRow} from './BlockRow';
import {Summary} from './Summary';

const NARROWEST = 320;

const styles = StyleSheet.create({
  open: {flex: 1},
  content: {paddingHorizontal: space.lg, paddingBottom: space.sm},
  notes: {gap: space.sm, paddingBottom: space.xs},
});

/** Scrolls down, if need be, until the foot of a row shows. */
function revealFoot(list, index) {
  const row = list?.getLayout(index);
  if (!row) return;
  const foot = list.getFirstItemOffset() + row.y + row.height;
  const offset = foot - list.getWindowSize().height;
  if (offset > list.getAbsoluteLastScrollOffset())
    list.scrollToOffset({offset});
}

export function PreviewPane({preview, isOpen, onOpen}) {
  const {t} = useTranslation();
  const {rows, notes, changeRow} = preview;
  const list = useRef(null);
  const [size, onLayout] = useLayoutSize();
  const [editedKey, setEditedKey] = useState(null);
  const [visit, setVisit] = useState({key: null, count: 0});
  const visited = rows.findIndex(({key}) => key === visit.key);
  const edited = rows.findIndex(({key}) => key === editedKey);
  const editedSource = rows[edited]?.editedSource;
  const notesText = notes.map(({code, values}) => t(code, values)).join('\n');
  const rowWidth = (size?.width ?? NARROWEST) - 2 * space.lg;

  // The field stays in view as its row grows and as the keyboard opens.
  useEffect(() => {
    if (edited >= 0) revealFoot(list.current, edited);
  }, [edited, editedSource, size?.height]);

  const visitNext = (isWanted) => {
    const later = rows.findIndex(
      (row, index) => index > visited && isWanted(row),
    );
    const next = later >= 0 ? later : rows.findIndex(isWanted);
    setVisit({key: rows[next].key, count: visit.count + 1});
    setEditedKey(null);
    onOpen();
  };

  const heading = (
    <View style={styles.notes}>
      <Switch
        label={t('importScreen.liftInline')}
        value={preview.liftInline}
        onChange={preview.setLiftInline}
      />
      {notes.length > 0 && <Notice text={notesText} />}
    </View>
  );

  return (
    <View onLayout={onLayout} style={isOpen && styles.open}>
      {rows.length > 0 && <Summary rows={rows} onVisit={visitNext} />}
      {isOpen && rows.length === 0 && !preview.isReading && (
        <EmptyState
          icon={Sigma}
          title={t('importScreen.emptyTitle')}
          text={notesText || t('importScreen.emptyText')}
        />
      )}
      {isOpen && rows.length > 0 && (
        <FlashList
          // Scrolling to a far row goes by estimated heights and misses it,
          // so each visit starts the list afresh, anchored at its row.
          key={visit.count}
          initialScrollIndex={visited > 0 ? visited : undefined}
          maintainVisibleContentPosition={{disabled: visited <= 0}}
          ref={list}
          data={rows}
          keyExtractor={({key}) => key}
          renderItem={({item, index}) => (
            <BlockRow
              row={item}
              position={index + 1}
              width={rowWidth}
              isVisited={index === visited}
              isEditing={index === edited}
              onEdit={setEditedKey}
              onChange={changeRow}
            />
          )}
          ListHeaderComponent={heading}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}
