import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {symbolLatex} from '../../latex';
import {symbolsOf} from '../../reference';
import {Formula, Label, colors, space} from '../../ui';

const styles = StyleSheet.create({
  legend: {gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  letters: {minWidth: 52},
  meaning: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  words: {flexShrink: 1},
});

const lettersLatex = (names) =>
  `\\mathstrut ${names.map(symbolLatex).join(',')}`;

/** What each letter of a formula stands for, and its unit. */
export function Legend({entry, style}) {
  const {t} = useTranslation();
  const symbols = useMemo(() => symbolsOf(entry), [entry]);
  return (
    <View role="list" style={[styles.legend, style]}>
      {symbols.map((symbol) => (
        <View key={symbol.meaning} role="listitem" style={styles.line}>
          <Formula
            latex={lettersLatex(symbol.names)}
            size={16}
            color={colors.blueText}
            style={styles.letters}
          />
          <View style={styles.meaning}>
            <Label variant="caption" style={styles.words}>
              {t(symbol.meaning)}
              {symbol.unit && (
                <Label
                  variant="caption"
                  tone="soft">{` (${symbol.unit})`}</Label>
              )}
            </Label>
            {symbol.value && (
              <Formula latex={`\\mathstrut=${symbol.value}`} size={14} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
