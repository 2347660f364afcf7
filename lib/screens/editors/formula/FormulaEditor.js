import {useIsFocused, useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useKeys, usePlatform} from '../../../services';
import {typesetFormula} from '../../../typeset';
import {
  Chip,
  Formula,
  IconButton,
  Label,
  LatexField,
  Paper,
  colors,
  space,
  toast,
  toastError,
} from '../../../ui';
import {ActionBar} from './ActionBar';

const FORMULA_SIZE = 28;

const styles = StyleSheet.create({
  paper: {flex: 1},
  preview: {flexGrow: 1, justifyContent: 'center', padding: space.xl},
  hint: {textAlign: 'center'},
  problem: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    alignItems: 'flex-start',
  },
  source: {padding: space.md, borderTopWidth: 1, borderColor: colors.hairline},
  input: {minHeight: 88, maxHeight: 160},
});

export function FormulaEditor({
  draft,
  target,
  session,
  error,
  onChange,
  onSave,
}) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const latex = useDeferredValue(draft.latex);
  const [problem] = useMemo(() => typesetFormula(latex).errors, [latex]);
  const formula = {
    latex: draft.latex,
    draft,
    selection: null,
    document: session.document,
    edit: session.edit,
    item: target.item,
    itemId: target.id,
    navigation: useNavigation(),
    change: onChange,
    save: onSave,
  };

  const copy = () =>
    clipboard
      .write(draft.latex)
      .then(() => toast(t('formula.copied')), toastError);

  useKeys(({key, shift, inField, inDialog}) => {
    const isDone = inField && !inDialog && key === 'Enter' && !shift;
    if (isDone) onSave();
    return isDone;
  }, useIsFocused());

  return (
    <>
      <Paper style={styles.paper}>
        <ScrollView
          contentContainerStyle={styles.preview}
          keyboardShouldPersistTaps="handled">
          {latex.trim() ? (
            <Formula latex={latex} size={FORMULA_SIZE} />
          ) : (
            <Label tone="soft" style={styles.hint}>
              {t('formula.hint')}
            </Label>
          )}
        </ScrollView>
        {problem && (
          <View role="status" style={styles.problem}>
            <Chip
              tone="red"
              icon={TriangleAlert}
              label={t(problem.code, problem.values)}
            />
          </View>
        )}
      </Paper>
      <View style={styles.source}>
        <LatexField
          label={t('formula.latex')}
          placeholder="x^2-5x+6=0"
          value={draft.latex}
          onChangeText={(text) => onChange({latex: text})}
          error={error}
          autoFocus
          inputStyle={styles.input}
          trailing={
            <IconButton
              icon={Copy}
              label={t('formula.copy')}
              tone="soft"
              disabled={!draft.latex}
              onPress={copy}
            />
          }
        />
        <ActionBar
          formula={formula}
          disabled={Boolean(error) || !draft.latex.trim()}
        />
      </View>
    </>
  );
}
