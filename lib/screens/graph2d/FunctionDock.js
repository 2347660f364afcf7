import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {prefixOf} from '../../plot';
import {useBack, useKeys} from '../../services';
import {
  Button,
  LatexLine,
  MathField,
  MathKeyboard,
  colors,
  space,
  useIsSideways,
  useMathEditor,
} from '../../ui';

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderLeftWidth: space.xs,
    borderTopColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  // One height, so that the plot above holds still while a fraction is typed.
  field: {flex: 1, height: 64},
});

/** The maths field and its keys, where the panel was, so that the graph shows as it is typed. */
export function FunctionDock({graph, index, onChange, onDone}) {
  const {t} = useTranslation();
  const isSideways = useIsSideways();
  const latex = graph.functions[index];
  const editor = useMathEditor(latex, onChange);

  useBack(onDone);
  useKeys(({key, inDialog}) => {
    const isLeaving = key === 'Escape' && !inDialog;
    if (isLeaving) onDone();
    return isLeaving;
  });

  return (
    <View style={isSideways && styles.fill}>
      <View style={[styles.row, {borderLeftColor: graph.colors[index]}]}>
        <MathField
          editor={editor}
          label={t('graph.function', {number: index + 1})}
          prefix={prefixOf(latex, graph.mode)}
          size={20}
          onSubmit={onDone}
          style={styles.field}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </View>
      <LatexLine editor={editor} onSubmit={onDone} />
      <MathKeyboard editor={editor} style={isSideways && styles.fill} />
    </View>
  );
}
