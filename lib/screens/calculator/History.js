import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSettings} from '../../services';
import {operandOf} from '../../solver';
import {
  Formula,
  Label,
  TARGET,
  Touchable,
  colors,
  space,
  spokenFormula,
} from '../../ui';
import {Result} from './Result';

const styles = StyleSheet.create({
  list: {flex: 1},
  // A result with no room beside its input goes under it.
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.md,
    marginHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  part: {
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  input: {flexGrow: 1},
  formula: {flexShrink: 1},
  result: {minWidth: TARGET, justifyContent: 'flex-end'},
  empty: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    overflow: 'hidden',
  },
  hint: {maxWidth: 208, alignSelf: 'center', textAlign: 'center'},
});

const Entry = memo(({entry, editor}) => {
  const {t} = useTranslation();
  const [settings] = useSettings();
  const {input, result, angleUnit} = entry;
  return (
    <View role="listitem" style={styles.entry}>
      <Touchable
        aria-label={t('calculator.useInput', {input: spokenFormula(t, input)})}
        onPress={() =>
          editor.run(
            editor.state().latex ? 'insertValue' : 'insertFactor',
            input,
          )
        }
        style={[styles.part, styles.input]}>
        <Formula
          latex={input}
          size={16}
          color={colors.softInk}
          style={styles.formula}
        />
        {angleUnit && (
          <Label variant="small" tone="soft">
            {angleUnit.toUpperCase()}
          </Label>
        )}
      </Touchable>
      <Touchable
        aria-label={t('calculator.useResult', {
          result: spokenFormula(t, result),
        })}
        onPress={() =>
          editor.run('insertValue', operandOf(entry, settings.angleUnit))
        }
        style={[styles.part, styles.result]}>
        <Result latex={result} size={15} />
      </Touchable>
    </View>
  );
});
Entry.displayName = 'Entry';

/** Past calculations, the newest at the bottom. Either half of one can be used again. */
export const History = memo(({entries, editor}) => {
  const {t} = useTranslation();
  if (entries?.length === 0) {
    return (
      <View style={styles.empty}>
        <Label variant="caption" tone="soft" style={styles.hint}>
          {t('calculator.noHistory')}
        </Label>
      </View>
    );
  }
  return (
    <FlatList
      inverted
      role="list"
      aria-label={t('calculator.history')}
      data={entries}
      renderItem={({item}) => <Entry entry={item} editor={editor} />}
      windowSize={5}
      style={styles.list}
    />
  );
});
History.displayName = 'History';
