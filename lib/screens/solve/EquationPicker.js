import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {readingOrder} from '../../document';
import {useComputed} from '../../services';
import {equationsAmong} from '../../solver';
import {
  Button,
  Checkbox,
  Formula,
  Label,
  TARGET,
  colors,
  radius,
  space,
  spokenFormula,
} from '../../ui';

const SHOWN_AT_A_TIME = 20;

const styles = StyleSheet.create({
  field: {gap: space.xs},
  list: {
    maxHeight: 4.5 * TARGET,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.md},
  equation: {
    flex: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
});

/** The document's other formulas, the nearest first. A new formula counts as its last. */
function formulasAround(items, itemId) {
  const formulas = readingOrder(items.filter(({kind}) => kind === 'formula'));
  const found = formulas.findIndex(({id}) => id === itemId);
  const place = found < 0 ? formulas.length : found;
  return formulas
    .map(({id, payload}, at) => ({
      id,
      latex: payload.latex,
      distance: Math.abs(at - place),
    }))
    .filter(({id}) => id !== itemId)
    .sort((a, b) => a.distance - b.distance);
}

/** Ticks the equations that make a system with this formula. */
export function EquationPicker({choices, question, formula, onChange}) {
  const {t} = useTranslation();
  const [count, setCount] = useState(SHOWN_AT_A_TIME);
  const {others = []} = choices;
  const {itemId} = formula;
  const {items} = formula.document;
  const {latest: equations = []} = useComputed(
    useCallback(
      () => equationsAmong(formulasAround(items, itemId), question),
      [items, itemId, question],
    ),
  );
  if (equations.length === 0) return null;

  const isTicked = ({id}) => others.some((other) => other.id === id);
  const toggle = (equation) =>
    onChange({
      others: isTicked(equation)
        ? others.filter(({id}) => id !== equation.id)
        : [...others, equation],
    });

  return (
    <View style={styles.field}>
      <Label variant="caption" tone="soft">
        {t('solveSheet.others')}
      </Label>
      <ScrollView nestedScrollEnabled style={styles.list}>
        {equations.slice(0, count).map((equation) => (
          <View key={equation.id} style={styles.row}>
            <Checkbox
              label={spokenFormula(t, equation.latex)}
              checked={isTicked(equation)}
              onChange={() => toggle(equation)}
            />
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => toggle(equation)}
              style={styles.equation}>
              <Formula latex={equation.latex} size={16} />
            </Pressable>
          </View>
        ))}
        {equations.length > count && (
          <Button
            variant="link"
            label={t('solveSheet.moreEquations')}
            onPress={() => setCount(count + SHOWN_AT_A_TIME)}
          />
        )}
      </ScrollView>
    </View>
  );
}
