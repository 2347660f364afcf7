import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {rangeProblem, readBound, writeBound} from '../../plot';
import {
  Formula,
  Label,
  TextField,
  space,
  textStyles,
  useSettled,
} from '../../ui';

const LABELS = ['graph.least', 'graph.greatest'];

const styles = StyleSheet.create({
  range: {gap: space.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  field: {flex: 1},
  between: {minWidth: 52},
  input: {...textStyles.mono, fontSize: 14},
});

/** min ≤ name ≤ max. A range is reported as soon as what is typed makes a good one. */
export function RangeRow({name, latex = name, min, max, onChange}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(null);
  // What was typed stands until the range is changed from elsewhere.
  const isTyped = typed?.min === min && typed.max === max;
  if (typed && !isTyped) setTyped(null);
  const texts = isTyped ? typed.texts : [min, max].map(writeBound);
  const lastProblem = isTyped ? typed.problem : null;
  const problem = useSettled(lastProblem) && lastProblem;

  function type(end, text) {
    const next = texts.map((last, at) => (at === end ? text : last));
    const [low, high] = next.map(readBound);
    const found = rangeProblem(low, high);
    const range = found ? {min, max} : {min: low, max: high};
    setTyped({...range, texts: next, problem: found, end});
    if (!found) onChange(low, high);
  }

  const field = (end) => (
    <TextField
      hideLabel
      label={t(LABELS[end], {axis: name})}
      value={texts[end]}
      onChangeText={(text) => type(end, text)}
      aria-invalid={Boolean(problem) && typed.end === end}
      autoCapitalize="none"
      autoCorrect={false}
      // The number pads lack a minus sign, a slash or the letters of pi.
      keyboardType={Platform.select({ios: 'numbers-and-punctuation'})}
      maxLength={24}
      selectTextOnFocus
      style={styles.field}
      inputStyle={styles.input}
    />
  );

  return (
    <View style={styles.range}>
      <View style={styles.row}>
        {field(0)}
        <Formula
          latex={`\\le ${latex}\\le`}
          size={16}
          align="center"
          style={styles.between}
        />
        {field(1)}
      </View>
      {problem && (
        <Label role="alert" variant="caption" tone="red">
          {t(problem)}
        </Label>
      )}
    </View>
  );
}
