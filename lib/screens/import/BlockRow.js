import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../document';
import {blockSource} from '../../import';
import {
  Card,
  Checkbox,
  LatexField,
  TARGET,
  Touchable,
  colors,
  shadows,
  space,
} from '../../ui';
import {BlockPicture} from './BlockPicture';
import {BlockRemarks} from './BlockRemarks';

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginVertical: space.xs,
    paddingRight: space.md,
  },
  toCheck: {boxShadow: `inset 3px 0 0 ${colors.red}, ${shadows.card}`},
  visited: {outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.blue},
  body: {flex: 1},
  picture: {minHeight: TARGET, justifyContent: 'center', paddingVertical: 10},
  field: {marginBottom: space.md},
  input: {height: 104},
});

export const BlockRow = memo(
  ({row, position, width, isVisited, isEditing, onEdit, onChange}) => {
    const {t} = useTranslation();
    const {key, block, concerns, isLeftOut} = row;
    const change = (changes) => onChange(key, changes);
    const toggleEditing = () => onEdit(isEditing ? null : key);
    return (
      <Card
        role="group"
        aria-label={t('importScreen.block', {position})}
        style={[
          styles.card,
          !isLeftOut && concerns.length > 0 && styles.toCheck,
          isVisited && styles.visited,
        ]}>
        <Checkbox
          label={t('importScreen.include', {position})}
          checked={!isLeftOut}
          onChange={(isIncluded) => change({isLeftOut: !isIncluded})}
        />
        <View style={styles.body}>
          <Touchable
            aria-expanded={isEditing}
            accessibilityHint={t('common.edit')}
            disabled={isLeftOut}
            onPress={toggleEditing}
            style={styles.picture}>
            <BlockPicture block={block} width={width - TARGET - space.md} />
          </Touchable>
          {!isLeftOut && (
            <BlockRemarks
              key={key}
              row={row}
              isEditing={isEditing}
              onToggleEditing={toggleEditing}
              onChange={change}
            />
          )}
          {/* Last, since it is the row's foot that is kept above the keyboard. */}
          {isEditing && !isLeftOut && (
            <LatexField
              autoFocus
              hideLabel
              label={t('importScreen.blockSource', {position})}
              value={blockSource(block)}
              maxLength={
                block.kind === 'formula' ? LIMITS.latex : LIMITS.markdown
              }
              onChangeText={(editedSource) => change({editedSource})}
              style={styles.field}
              inputStyle={styles.input}
            />
          )}
        </View>
      </Card>
    );
  },
);
BlockRow.displayName = 'BlockRow';
