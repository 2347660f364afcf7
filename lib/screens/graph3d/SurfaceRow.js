import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {writeInlines} from '../../markdown';
import {Card, Icon, Label, Prose, Touchable, space} from '../../ui';
import {Swatch} from './Swatch';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 64,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  words: {flex: 1},
});

// Each is a list of pieces, which wrap as the maths in a sentence does.
const DEFINITIONS = {
  implicit: ([latex]) => [latex.includes('=') ? latex : `${latex}=0`],
  parametric: ([x, y, z]) => [`(${x},`, `${y},`, `${z})`],
};

const sentenceOf = (pieces) =>
  pieces
    .map((latex) => writeInlines([{type: 'math', latex: latex.trim()}]))
    .join(' ');

export function SurfaceRow({surface, swatches, remark, onPress}) {
  const {t} = useTranslation();
  const {kind, exprs, color, textureId} = surface;
  const names = [
    t(`graph3d.kind.${kind}`),
    textureId && t(`graph3d.texture.${textureId}`),
  ];
  return (
    <Card>
      <Touchable onPress={onPress} style={styles.row}>
        <Swatch
          uri={swatches[textureId]}
          color={textureId ? undefined : color}
        />
        <View style={styles.words}>
          <Label variant="caption" tone="soft">
            {names.filter(Boolean).join(' · ')}
          </Label>
          <Prose markdown={sentenceOf(DEFINITIONS[kind](exprs))} size={14} />
        </View>
        <Icon icon={ChevronRight} size={20} />
      </Touchable>
      {remark}
    </Card>
  );
}
