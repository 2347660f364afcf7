import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {selectedRange} from '../../../editor';
import {
  LatexLine,
  MathKeyboard,
  PartBoundary,
  space,
  useDeferredMount,
  useEditorState,
  useIsSideways,
  useMathEditor,
} from '../../../ui';
import {ResultStrip} from '../../evaluate';
import {ActionBar} from './ActionBar';
import {FormulaPaper} from './FormulaPaper';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flex: 1, flexDirection: 'row'},
  unseen: {opacity: 0},
  actions: {width: 'auto', margin: space.sm, marginBottom: space.xs},
});

export function FormulaEditor({
  draft,
  target,
  session,
  error,
  onChange,
  onSave,
}) {
  const isSideways = useIsSideways();
  // The field comes first, so that no key is lost, and shows once the rest is round it.
  const isWhole = useDeferredMount();
  const editor = useMathEditor(draft.latex, (latex) =>
    onChange({latex, lastResult: null}),
  );
  const formula = {
    latex: draft.latex,
    draft,
    selection: selectedRange(useEditorState(editor)),
    document: session.document,
    edit: session.edit,
    item: target.item,
    itemId: target.id,
    navigation: useNavigation(),
    change: onChange,
    save: onSave,
  };
  const save = () => onSave();

  return (
    <View
      style={[
        isSideways ? styles.row : styles.fill,
        !isWhole && styles.unseen,
      ]}>
      <View style={styles.fill}>
        <PartBoundary resetKey={draft.latex}>
          <FormulaPaper
            editor={editor}
            latex={draft.latex}
            error={error}
            onSubmit={save}
          />
          {isWhole && <ResultStrip formula={formula} />}
        </PartBoundary>
        {isWhole && (
          <>
            <LatexLine editor={editor} onSubmit={save} />
            <ActionBar
              formula={formula}
              disabled={Boolean(error) || !draft.latex.trim()}
              style={styles.actions}
            />
          </>
        )}
      </View>
      {isWhole && (
        <MathKeyboard editor={editor} style={isSideways && styles.fill} />
      )}
    </View>
  );
}
