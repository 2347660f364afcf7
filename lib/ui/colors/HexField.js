import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import tinycolor from 'tinycolor2';
import {TextField} from '../controls/TextField';
import {TARGET, space, textStyles} from '../theme';

const styles = StyleSheet.create({
  field: {flex: 1},
  input: {
    ...textStyles.mono,
    fontSize: 14,
    minHeight: TARGET - 2,
    paddingVertical: space.sm,
    paddingRight: 0,
  },
});

const FULL_HEX = /^\s*#?[\da-f]{6}\s*$/i;
const SHORT_HEX = /^\s*#?[\da-f]{3}\s*$/i;

/** Six digits count as they are typed. Three could be the start of six, so they wait. */
export function HexField({value, onChoose}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(null);
  // What was typed gives way to a colour that is chosen by other means.
  if (typed && typed.color !== value) setTyped(null);

  const type = (text) => {
    const color = FULL_HEX.test(text) ? tinycolor(text).toHexString() : value;
    setTyped({text, color});
    if (color !== value) onChoose(color);
  };
  const finish = () => {
    if (!typed) return;
    const isShort = SHORT_HEX.test(typed.text);
    if (isShort) onChoose(tinycolor(typed.text).toHexString());
    setTyped(
      isShort || FULL_HEX.test(typed.text) ? null : {...typed, isWrong: true},
    );
  };

  return (
    <TextField
      label={t('drawing.hex')}
      hideLabel
      value={typed?.text ?? value}
      error={typed?.isWrong && t('drawing.hexWrong')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={type}
      onBlur={finish}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}
