import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {symbolLatex} from '../../latex';
import {symbolsOf} from '../../reference';
import {Formula, Label, colors, space} from '../../ui';

const styles = StyleSheet.create({
  legend: {gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  letters: {minWidth: space.xl},
  meaning: {flex: 1},
});

const lettersLatex = ({names, value}) =>
  `\\mathstrut ${names.map(symbolLatex).join(',')}${value ? `=${value}` : ''}`;

/** What each letter of a formula stands for, and its unit. */
export function Legend({entry, style}) {
  const {t} = useTranslation();
  const symbols = useMemo(() => symbolsOf(entry), [entry]);
  return (
    <View role="list" style={[styles.legend, style]}>
      {symbols.map((symbol) => (
        <View key={symbol.meaning} role="listitem" style={styles.line}>
          <Formula
            latex={lettersLatex(symbol)}
            size={16}
            color={colors.blueText}
            style={styles.letters}
          />
          <Label variant="caption" style={styles.meaning}>
            {t(symbol.meaning)}
            {symbol.unit && (
              <Label variant="caption" tone="soft">{` (${symbol.unit})`}</Label>
            )}
          </Label>
        </View>
      ))}
    </View>
  );
}
