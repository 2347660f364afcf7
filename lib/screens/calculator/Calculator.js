import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useKeys} from '../../services';
import {
  Chip,
  Label,
  MathField,
  Screen,
  TAB_EDGES,
  colors,
  radius,
  shadows,
  space,
  useIsSideways,
  useIsWide,
} from '../../ui';
import {CalculatorHeader} from './CalculatorHeader';
import {History} from './History';
import {Keypad} from './Keypad';
import {Readout} from './Readout';
import {Result} from './Result';
import {useCalculator} from './use-calculator';

const CONTINUING_KEYS = new Set('+-*/^!%');

const styles = StyleSheet.create({
  body: {flex: 1},
  row: {flexDirection: 'row'},
  desk: {alignItems: 'center', justifyContent: 'center', padding: space.xl},
  card: {
    width: '100%',
    maxWidth: 960,
    maxHeight: 500,
    overflow: 'hidden',
    borderRadius: radius.control,
    boxShadow: shadows.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  tape: {flex: 1, minHeight: 148, backgroundColor: colors.paper},
  memory: {alignSelf: 'flex-start', marginTop: space.sm, marginLeft: space.lg},
  field: {
    flexShrink: 1,
    minHeight: 52,
    maxHeight: 160,
    marginTop: space.xs,
    marginHorizontal: space.sm,
  },
  below: {flexGrow: 0},
  beside: {flex: 1, height: 'auto'},
});

/** Under a sum, or in LaTeX that is being typed, = is only a sign. */
const takesEquals = ({raw, caret}) => raw || caret.row.owner?.kind === 'limits';

export function Calculator() {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const isSplit = useIsSideways() || isWide;
  const calculator = useCalculator();
  const {editor, history, memory, outcome, work, press} = calculator;

  // This is asked before the field, and leaves the key to it.
  useKeys(({key, command, inDialog}) => {
    if (command || inDialog) return false;
    if (CONTINUING_KEYS.has(key)) calculator.continueFromAnswer();
    const isSubmit = key === '=' && !takesEquals(editor.state());
    if (isSubmit) press({action: 'submit'});
    return isSubmit;
  }, isFocused);

  return (
    <Screen
      edges={TAB_EDGES}
      header={
        <CalculatorHeader
          hasHistory={history.length > 0}
          result={outcome?.calculation?.result}
        />
      }
      style={isWide && styles.desk}>
      <View style={[styles.body, isSplit && styles.row, isWide && styles.card]}>
        <View style={styles.tape}>
          <History
            entries={calculator.isLoaded ? history : null}
            editor={editor}
          />
          {memory && (
            <Chip tone="mint" style={styles.memory}>
              <Label variant="small">{t('calculator.memory')}</Label>
              <Result latex={memory.result} size={14} />
            </Chip>
          )}
          <MathField
            editor={editor}
            label={t('calculator.input')}
            active={isFocused}
            onSubmit={() => press({action: 'submit'})}
            style={styles.field}
          />
          <Readout editor={editor} outcome={outcome} work={work} />
        </View>
        <Keypad
          onPress={press}
          style={isSplit ? styles.beside : styles.below}
        />
      </View>
    </Screen>
  );
}
