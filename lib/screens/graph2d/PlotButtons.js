import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, colors, radius, shadows, space} from '../../ui';

// A narrower plot is on a phone, where two fingers zoom.
const ROOM_FOR_ZOOM = 440;

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  zoom: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
  button: {paddingHorizontal: space.md},
});

export function PlotButtons({input, box, isTracing, canTrace, onReset}) {
  const {t} = useTranslation();
  const {x: left, y: top, width, height} = box;
  return (
    <View style={[styles.buttons, {left, top, width, height}]}>
      {width > ROOM_FOR_ZOOM && (
        <View style={styles.zoom}>
          <IconButton
            icon={Minus}
            label={t('graph.zoomOut')}
            onPress={input.zoomOut}
          />
          <IconButton
            icon={Plus}
            label={t('graph.zoomIn')}
            onPress={input.zoomIn}
          />
        </View>
      )}
      {(canTrace || isTracing) && (
        <Button
          label={t('graph.trace')}
          selected={isTracing}
          onPress={input.toggleTrace}
          style={styles.button}
        />
      )}
      <Button
        label={t('graph.reset')}
        onPress={onReset}
        style={styles.button}
      />
    </View>
  );
}
