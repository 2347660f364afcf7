import {FlashList} from '@shopify/flash-list';
import Sigma from 'lucide-react-native/icons/sigma';
import {useRef, useState} from 'react';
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

// Rows come and go as the source is typed; the list stays where it is.
const NO_ANCHORING = {disabled: true};

export function PreviewPane({preview, isOpen, onOpen}) {
  const {t} = useTranslation();
  const {rows, notes, changeRow} = preview;
  const list = useRef(null);
  const [size, onLayout] = useLayoutSize();
  const [editedKey, setEditedKey] = useState(null);
  const [visitedKey, setVisitedKey] = useState(null);
  const visited = rows.findIndex(({key}) => key === visitedKey);
  const notesText = notes.map(({code, values}) => t(code, values)).join('\n');
  const rowWidth = (size?.width ?? NARROWEST) - 2 * space.lg;

  const reveal = (index) => index >= 0 && list.current?.scrollToIndex({index});

  const visitNext = (isWanted) => {
    const later = rows.findIndex(
      (row, index) => index > visited && isWanted(row),
    );
    const next = later >= 0 ? later : rows.findIndex(isWanted);
    setVisitedKey(rows[next].key);
    onOpen();
    reveal(next);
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
          ref={list}
          data={rows}
          keyExtractor={({key}) => key}
          renderItem={({item, index}) => (
            <BlockRow
              row={item}
              position={index + 1}
              width={rowWidth}
              isVisited={item.key === visitedKey}
              isEditing={item.key === editedKey}
              onEdit={setEditedKey}
              onChange={changeRow}
            />
          )}
          ListHeaderComponent={heading}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_ANCHORING}
          onLoad={() => reveal(visited)}
          contentContainerStyle={styles.content}
        />
      )}
    </View>
  );
}
