import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import {Label} from '../controls/Label';
import {Paper} from '../layout/Paper';
import {useIsSideways} from '../layout/sizes';
import {confirmDiscard} from '../navigation';
import {Sheet} from '../overlays/Sheet';
import {colors, space} from '../theme';
import {MathField} from './field/MathField';
import {MathKeyboard} from './keyboard/MathKeyboard';
import {LatexLine} from './LatexLine';
import {useMathEditor} from './use-math-editor';

const styles = StyleSheet.create({
  sheet: {overflow: 'hidden'},
  body: {flexShrink: 1, marginHorizontal: -space.lg, marginBottom: -space.lg},
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  writing: {flexShrink: 1},
  paper: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  // High enough for a fraction, so that the keys hold still while one is typed.
  field: {flexShrink: 1, height: 96},
  done: {marginVertical: space.sm},
  error: {paddingBottom: space.sm},
});

/** Edits one formula with the maths keyboard. Mount it to open it. */
export function MathSheet({
  title,
  initial = '',
  prefix,
  placeholder,
  validate,
  doneLabel,
  onDone,
  onClose,
}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const [latex, setLatex] = useState(initial);
  const [refusal, setRefusal] = useState(null);
  const editor = useMathEditor(latex, setLatex);

  const finish = () => {
    const error = validate?.(latex);
    if (error) setRefusal({latex, error});
    else onDone(latex);
  };

  const close = async () => {
    if (latex === initial || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      visible
      title={title}
      scroll={false}
      action={
        <Button
          label={doneLabel ?? t('common.done')}
          variant="primary"
          onPress={finish}
          style={styles.done}
        />
      }
      onClose={close}
      broad={isSideways}
      style={styles.sheet}>
      <View style={[styles.body, isSideways && styles.row]}>
        <View style={isSideways ? styles.fill : styles.writing}>
          <Paper style={[styles.paper, isSideways && styles.fill]}>
            <MathField
              inDialog
              editor={editor}
              label={title}
              prefix={prefix}
              placeholder={placeholder}
              onSubmit={finish}
              style={isSideways ? styles.fill : styles.field}
            />
            {refusal?.latex === latex && (
              <Label
                role="alert"
                variant="caption"
                tone="red"
                style={styles.error}>
                {refusal.error}
              </Label>
            )}
          </Paper>
          <LatexLine editor={editor} onSubmit={finish} />
        </View>
        <MathKeyboard editor={editor} style={isSideways && styles.fill} />
      </View>
    </Sheet>
  );
}
