import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {
  ColorPicker,
  PALETTE,
  Segmented,
  Slider,
  colors,
  radius,
  shadows,
  space,
} from '../../../ui';

const WIDTHS = {min: 1, max: 20};
const MOST_RECENTS = 4;

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 1,
    maxHeight: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.paper,
    boxShadow: `${shadows.control}, 0 0 0 1px ${colors.hairline}`,
  },
  content: {padding: space.md, paddingTop: space.sm},
});

function recentColors(items) {
  const used = items
    .filter(({kind}) => kind === 'shape')
    .map(({payload}) => payload.stroke);
  return [...new Set(used.reverse())]
    .filter((color) => !PALETTE.includes(color))
    .slice(0, MOST_RECENTS);
}

export function StylePanel({drawing, items, onLayout, style}) {
  const {t} = useTranslation();
  const {tryStyle, setStyle} = drawing;
  const {stroke, fill, strokeWidth} = drawing.style;
  const fillChoice = (
    <Segmented
      snug
      label={t('drawing.fill')}
      options={[
        {value: false, label: t('drawing.outline')},
        {value: true, label: t('drawing.fill')},
      ]}
      value={Boolean(fill)}
      onChange={(isFilled) => setStyle({isFilled})}
    />
  );
  return (
    <ScrollView
      role="group"
      aria-label={t('drawing.style')}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      alwaysBounceVertical={false}
      style={[styles.panel, style]}
      contentContainerStyle={styles.content}>
      <ColorPicker
        value={stroke}
        recents={recentColors(items)}
        trailing={fillChoice}
        onChange={(color) => tryStyle({stroke: color})}
        onCommit={(color) => setStyle({stroke: color})}>
        <Slider
          label={t('drawing.width')}
          value={strokeWidth}
          {...WIDTHS}
          color={stroke}
          onChange={(width) => tryStyle({strokeWidth: width})}
          onCommit={(width) => setStyle({strokeWidth: width})}
        />
      </ColorPicker>
    </ScrollView>
  );
}
