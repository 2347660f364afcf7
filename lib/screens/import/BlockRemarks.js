import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Chip, Label, TARGET, Touchable, space} from '../../ui';

const styles = StyleSheet.create({
  original: {minHeight: TARGET, justifyContent: 'center'},
  originalText: {fontSize: 12},
  remarks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  tags: {
    flexGrow: 1,
    flexBasis: 152,
    alignItems: 'flex-start',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  actions: {flexDirection: 'row', gap: space.lg, marginLeft: 'auto'},
});

// What has happened to a block, latest first, and the change that undoes it.
const HISTORY = [
  {
    holdsFor: (row) => row.editedSource !== undefined,
    tag: 'importScreen.edited',
    showsOriginal: true,
    undoLabel: 'importScreen.revert',
    undoing: {editedSource: undefined},
  },
  {
    holdsFor: (row) => row.keepsOriginal,
    tag: 'importScreen.originalKept',
    undoLabel: 'importScreen.repair',
    undoing: {keepsOriginal: false},
  },
  {
    holdsFor: (row) => row.block.repairs.length > 0,
    showsOriginal: true,
    undoLabel: 'importScreen.keepOriginal',
    undoing: {keepsOriginal: true},
  },
];

function Original({text}) {
  const {t} = useTranslation();
  const [isWhole, setIsWhole] = useState(false);
  return (
    <Touchable
      aria-label={t('importScreen.original', {text})}
      aria-expanded={isWhole}
      onPress={() => setIsWhole(!isWhole)}
      style={styles.original}>
      <Label
        variant="mono"
        tone="soft"
        numberOfLines={isWhole ? undefined : 1}
        style={styles.originalText}>
        {text}
      </Label>
    </Touchable>
  );
}

/** What was repaired or is in doubt in a block, and what can be done about it. */
export function BlockRemarks({row, isEditing, onToggleEditing, onChange}) {
  const {t} = useTranslation();
  const {block, concerns} = row;
  const latest = HISTORY.find(({holdsFor}) => holdsFor(row));
  const offersEditing = isEditing || concerns.length > 0;
  if (!latest && !offersEditing) return null;

  const tags = (messages, tone) =>
    [...new Set(messages.map(({code, values}) => t(code, values)))].map(
      (text) => <Chip key={text} tone={tone} label={text} />,
    );

  return (
    <>
      {latest?.showsOriginal && <Original text={block.original} />}
      <View style={styles.remarks}>
        <View style={styles.tags}>
          {latest?.tag && <Chip tone="mint" label={t(latest.tag)} />}
          {tags(block.repairs, 'lime')}
          {tags(concerns, 'red')}
        </View>
        <View style={styles.actions}>
          {latest && (
            <Button
              variant="link"
              label={t(latest.undoLabel)}
              onPress={() => onChange(latest.undoing)}
            />
          )}
          {offersEditing && (
            <Button
              variant="link"
              label={t(isEditing ? 'common.done' : 'common.edit')}
              onPress={onToggleEditing}
            />
          )}
        </View>
      </View>
    </>
  );
}
