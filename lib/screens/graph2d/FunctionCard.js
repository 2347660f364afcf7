import X from 'lucide-react-native/icons/x';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CURVE_COLORS, prefixOf} from '../../plot';
import {
  Card,
  ColorPicker,
  Formula,
  IconButton,
  TARGET,
  Touchable,
  radius,
  space,
  toast,
} from '../../ui';

const PALETTE = CURVE_COLORS.slice(0, 6);

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center'},
  colorButton: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {width: 18, height: 18, borderRadius: radius.control},
  formula: {
    flex: 1,
    minHeight: TARGET + space.xs,
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  alone: {paddingLeft: space.md},
  picker: {paddingHorizontal: space.md, paddingBottom: space.md},
});

/** One of the graph's functions. Its `children` say what is amiss with it. */
export function FunctionCard({graph, index, draft, onEdit, children}) {
  const {t} = useTranslation();
  const [isColoring, setIsColoring] = useState(false);
  const {mode} = graph;
  const [latex, color] = [graph.functions[index], graph.colors[index]];
  const shown = useMemo(
    () => `${prefixOf(latex, mode)} ${latex}`,
    [latex, mode],
  );
  const number = index + 1;
  const hasColor = mode === 'xy';

  const remove = () => {
    setIsColoring(false);
    draft.remove(index);
    toast(t('graph.removed'), {
      action: {label: t('common.undo'), onPress: () => draft.add(latex, color)},
    });
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {hasColor && (
          <Touchable
            aria-label={t('graph.colorOf', {number})}
            aria-expanded={isColoring}
            onPress={() => setIsColoring(!isColoring)}
            style={styles.colorButton}>
            <View style={[styles.swatch, {backgroundColor: color}]} />
          </Touchable>
        )}
        <Touchable
          aria-label={t('graph.editFunction', {number})}
          onPress={onEdit}
          style={[styles.formula, !hasColor && styles.alone]}>
          <Formula latex={shown} size={17} />
        </Touchable>
        <IconButton
          icon={X}
          tone="soft"
          label={t('graph.removeFunction', {number})}
          onPress={remove}
        />
      </View>
      {children}
      {hasColor && isColoring && (
        <View style={styles.picker}>
          <ColorPicker
            value={color}
            palette={PALETTE}
            onChange={(chosen) => draft.setColor(index, chosen)}
          />
        </View>
      )}
    </Card>
  );
}
