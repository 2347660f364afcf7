import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {symbolLatex} from '../../latex';
import {Label} from '../controls/Label';
import {Formula} from '../pictures/Formula';
import {space, tones} from '../theme';

const FORMULA_SIZE = 15;
// A character of private use, which no translation holds.
const MARK = '\ue000';

const MATHS = {
  latex: ({latex}) => latex,
  name: ({name}) => symbolLatex(name),
  cycle: ({names}) => names.map(symbolLatex).join('\\to '),
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  words: {flexShrink: 1},
});

/** A message from the solver, with the maths in it typeset. */
export function Message({message: {code, values}, tone = 'ink'}) {
  const {t} = useTranslation();
  const marks = Object.keys(MATHS).map((key) => [key, MARK + key + MARK]);
  const parts = t(code, {...values, ...Object.fromEntries(marks)})
    .split(MARK)
    .filter(Boolean);
  return (
    <View style={styles.line}>
      {parts.map((part) =>
        part in MATHS ? (
          <Formula
            key={part}
            latex={`\\mathstrut ${MATHS[part](values)}`}
            size={FORMULA_SIZE}
            color={tones[tone]}
          />
        ) : (
          <Label key={part} variant="caption" tone={tone} style={styles.words}>
            {part.trim()}
          </Label>
        ),
      )}
    </View>
  );
}
