import Shapes from 'lucide-react-native/icons/shapes';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {SAMPLE_IDS} from '../../plot';
import {
  Icon,
  Label,
  Sheet,
  Touchable,
  colors,
  radius,
  space,
  useIsBroad,
} from '../../ui';
import {SAMPLE_PICTURES, usePreviews} from './previews';

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  sample: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  fourAcross: {flexBasis: '22%'},
  picture: {
    width: '100%',
    aspectRatio: 1.2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {marginTop: space.xs, fontWeight: '600', textAlign: 'center'},
});

export function SamplesSheet({canDraw, onChoose, onClose}) {
  const {t} = useTranslation();
  const isBroad = useIsBroad();
  const uris = usePreviews(SAMPLE_PICTURES);
  const beingDrawn = canDraw && SAMPLE_IDS.find((id) => !uris[id]);
  const standIn = (id) =>
    id === beingDrawn ? (
      <ActivityIndicator color={colors.blue} />
    ) : (
      <Icon icon={Shapes} tone="soft" />
    );
  return (
    <Sheet
      visible
      title={t('graph3d.samples')}
      onClose={onClose}
      broad={isBroad}>
      <View style={styles.grid}>
        {SAMPLE_IDS.map((id) => (
          <Touchable
            key={id}
            onPress={() => onChoose(id)}
            style={[styles.sample, isBroad && styles.fourAcross]}>
            <View aria-hidden style={styles.picture}>
              {uris[id] ? (
                <Image
                  source={{uri: uris[id]}}
                  style={StyleSheet.absoluteFill}
                />
              ) : (
                standIn(id)
              )}
            </View>
            <Label variant="caption" style={styles.name}>
              {t(`graph3d.sample.${id}`)}
            </Label>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
