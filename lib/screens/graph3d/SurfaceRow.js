import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Formula, Icon, Label, Touchable, space} from '../../ui';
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
  words: {flex: 1, gap: space.xs},
});

const DEFINITIONS = {
  implicit: ([latex]) => (latex.includes('=') ? latex : `${latex}=0`),
  parametric: (exprs) => `\\left(${exprs.join(',\\;')}\\right)`,
};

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
          <Formula latex={DEFINITIONS[kind](exprs)} size={17} />
        </View>
        <Icon icon={ChevronRight} size={20} />
      </Touchable>
      {remark}
    </Card>
  );
}
