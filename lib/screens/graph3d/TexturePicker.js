import ImagePlus from 'lucide-react-native/icons/image-plus';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {PHOTO, TEXTURES} from '../../plot';
import {
  Icon,
  Label,
  Touchable,
  colors,
  radius,
  space,
  useLayoutSize,
} from '../../ui';
import {Swatch} from './Swatch';

const NARROWEST = 56;
const RING = 2;

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm},
  choice: {alignItems: 'center'},
  ring: {
    padding: RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: radius.control + 2 * RING,
  },
  chosen: {borderColor: colors.ink},
});

const CHOICES = [null, PHOTO, ...Object.keys(TEXTURES)];

/** Chooses a surface's `textureId`. `uris` are the swatches, by id. */
export function TexturePicker({surface, uris, isPicking, onChoose}) {
  const {t} = useTranslation();
  const [size, onLayout] = useLayoutSize();
  const width = size
    ? Math.floor(size.width / Math.floor(size.width / NARROWEST))
    : NARROWEST;
  const photoSign = isPicking ? (
    <ActivityIndicator color={colors.blue} />
  ) : (
    <Icon icon={ImagePlus} />
  );
  return (
    <View
      role="radiogroup"
      aria-label={t('graph3d.look')}
      onLayout={onLayout}
      style={styles.grid}>
      {CHOICES.map((id) => (
        <Touchable
          key={String(id)}
          role="radio"
          aria-checked={id === surface.textureId}
          onPress={() => onChoose(id)}
          style={[styles.choice, {width}]}>
          <View
            style={[styles.ring, id === surface.textureId && styles.chosen]}>
            <Swatch uri={uris[id]} color={id ? undefined : surface.color}>
              {id === PHOTO && photoSign}
            </Swatch>
          </View>
          <Label
            variant="tiny"
            tone="soft"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t(`graph3d.texture.${id ?? 'none'}`)}
          </Label>
        </Touchable>
      ))}
    </View>
  );
}
