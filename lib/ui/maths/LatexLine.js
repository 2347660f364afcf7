import Copy from 'lucide-react-native/icons/copy';
import {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useKeys, usePlatform} from '../../services';
import {IconButton} from '../controls/IconButton';
import {LATEX_INPUT} from '../controls/TextField';
import {toastError} from '../feedback/errors';
import {useIsRoomy} from '../layout/sizes';
import {toast} from '../overlays/prompts';
import {TARGET, colors, space, textStyles} from '../theme';
import {useEditorState} from './use-math-editor';

const SHORT_SOURCE = 30;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.control,
  },
  focused: {borderColor: colors.blue, backgroundColor: colors.paper},
  input: {
    ...textStyles.mono,
    flex: 1,
    minWidth: 0,
    height: TARGET,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    verticalAlign: 'top',
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fourLines: {height: 104},
  // More would leave the formula itself no room.
  twoLines: {height: 64},
  // Hides the top of a second line.
  hem: {
    position: 'absolute',
    left: 0,
    right: TARGET,
    bottom: 0,
    height: space.md,
    backgroundColor: colors.control,
    pointerEvents: 'none',
  },
});

const CopyButton = memo(({editor, disabled}) => {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const copy = () =>
    clipboard
      .write(editor.state().latex)
      .then(() => toast(t('formula.copied')), toastError);
  return (
    <IconButton
      icon={Copy}
      label={t('formula.copy')}
      tone="soft"
      disabled={disabled}
      onPress={copy}
    />
  );
});
CopyButton.displayName = 'CopyButton';

/** The source of a maths field, in step with it. A long one opens up while it is edited. */
export function LatexLine({editor, onSubmit}) {
  const {t} = useTranslation();
  const latex = useEditorState(editor, (state) => state.latex);
  const [isFocused, setIsFocused] = useState(false);
  // Closing it on blur would move the very button that is being pressed.
  const [isOpened, setIsOpened] = useState(false);
  useEffect(() => editor.onFieldUse(() => setIsOpened(false)), [editor]);
  const opened = useIsRoomy() ? styles.fourLines : styles.twoLines;
  const isTall =
    isOpened && (latex.length > SHORT_SOURCE || latex.includes('\n'));

  useKeys(
    ({key, shift, command}) => {
      const isDone = key === 'Enter' && !shift && !command;
      if (isDone) onSubmit();
      return isDone;
    },
    isFocused && Boolean(onSubmit),
  );

  return (
    <View style={[styles.line, isFocused && styles.focused]}>
      <TextInput
        {...LATEX_INPUT}
        aria-label={t('formula.latex')}
        placeholder={t('formula.latex')}
        placeholderTextColor={colors.faintInk}
        cursorColor={colors.red}
        disableFullscreenUI
        value={latex}
        onChangeText={(text) => editor.run('setLatex', text)}
        onFocus={() => {
          setIsFocused(true);
          setIsOpened(true);
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isTall && opened]}
      />
      {!isOpened && <View style={styles.hem} />}
      <CopyButton editor={editor} disabled={!latex} />
    </View>
  );
}
