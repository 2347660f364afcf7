import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  Label,
  TARGET,
  Touchable,
  colors,
  radius,
  shadows,
  space,
} from '../../ui';

const styles = StyleSheet.create({
  readout: {
    minWidth: 62,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
});

export function ZoomReadout({viewport, style}) {
  const {t} = useTranslation();
  const {zoom, firstView} = viewport.camera;
  const [percent, setPercent] = useState(Math.round(100 * firstView.zoom));
  useAnimatedReaction(
    () => Math.round(100 * zoom.get()),
    (now, before) => {
      if (now !== before) scheduleOnRN(setPercent, now);
    },
  );
  return (
    <Touchable
      aria-label={t('canvas.zoomReadout', {percent})}
      onPress={viewport.fit}
      style={[styles.readout, style]}>
      <Label variant="mono">{percent}%</Label>
    </Touchable>
  );
}
