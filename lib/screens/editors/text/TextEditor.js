import Sigma from 'lucide-react-native/icons/sigma';
import {useDeferredValue, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createItem, inlineFormulaAt} from '../../../document';
import {
  Button,
  Paper,
  PartBoundary,
  TextField,
  colors,
  space,
  useIsSideways,
} from '../../../ui';
import {FontSizeStepper} from './FontSizeStepper';
import {FormatBar} from './FormatBar';
import {TextPreview} from './TextPreview';

const styles = StyleSheet.create({
  paper: {flex: 1},
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  source: {
    padding: space.md,
    gap: space.md,
    borderColor: colors.hairline,
  },
  // With little room above the keyboard, the preview gives way first.
  below: {flexGrow: 1, flexBasis: 128, maxHeight: 320, borderTopWidth: 1},
  beside: {flex: 1, borderLeftWidth: 1},
  row: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  input: {verticalAlign: 'top'},
});

export function TextEditor({draft, target, error, onChange, onSave}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const {markdown, fontSize} = draft;
  const previewed = useDeferredValue(markdown);
  const input = useRef(null);
  const atEnd = {start: markdown.length, end: markdown.length};
  const caret = useRef(atEnd);
  // Set only after a button: a selection that is always controlled fights the keyboard.
  const [placedCaret, setPlacedCaret] = useState(atEnd);
  const [chosenLatex, setChosenLatex] = useState(
    () => target.point && inlineFormulaAt(target.item, target.point),
  );

  const write = (text) => {
    setChosenLatex(null);
    onChange({markdown: text});
  };
  const applyFormat = (format) => {
    const {text, ...selection} = format({text: markdown, ...caret.current});
    write(text);
    caret.current = selection;
    setPlacedCaret(selection);
    input.current.focus();
  };

  return (
    <View style={isSideways ? styles.row : styles.fill}>
      <Paper style={styles.paper}>
        <PartBoundary resetKey={previewed}>
          <TextPreview
            markdown={previewed}
            fontSize={fontSize}
            chosenLatex={chosenLatex}
            onChoose={setChosenLatex}
          />
        </PartBoundary>
        <View style={styles.floating}>
          <FontSizeStepper
            value={fontSize}
            onChange={(size) => onChange({fontSize: size})}
          />
          {chosenLatex ? (
            <Button
              icon={Sigma}
              label={t('formula.useAsFormula')}
              onPress={() =>
                onSave(createItem('formula', {latex: chosenLatex}))
              }
            />
          ) : null}
        </View>
      </Paper>
      <View style={[styles.source, isSideways ? styles.beside : styles.below]}>
        <FormatBar onFormat={applyFormat} />
        <TextField
          ref={input}
          label={t('formula.markdown')}
          hideLabel
          placeholder={t('formula.markdownHint')}
          multiline
          autoFocus
          value={markdown}
          selection={placedCaret}
          onChangeText={(text) => {
            setPlacedCaret(undefined);
            write(text);
          }}
          onSelectionChange={({nativeEvent}) => {
            caret.current = nativeEvent.selection;
            setPlacedCaret(undefined);
          }}
          error={error}
          style={styles.fill}
          inputStyle={styles.input}
        />
      </View>
    </View>
  );
}
