import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Label,
  TARGET,
  Touchable,
  radius,
  readableOn,
  shadows,
  space,
} from '../../../ui';

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    boxShadow: shadows.control,
  },
});

/** Shows the width and the colour, and opens the panel that changes them. */
export function StyleButton({drawing}) {
  const {t} = useTranslation();
  const {stroke, strokeWidth} = drawing.style;
  const readout = `${strokeWidth} px ${stroke}`;
  return (
    <Touchable
      aria-label={t('drawing.styleButton', {readout})}
      aria-expanded={drawing.showsStyle}
      onPress={drawing.toggleStyle}
      style={[styles.button, {backgroundColor: stroke}]}>
      <Label
        variant="mono"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{color: readableOn(stroke)}}>
        {readout}
      </Label>
    </Touchable>
  );
}
