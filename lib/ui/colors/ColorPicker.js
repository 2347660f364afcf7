import {range} from 'd3-array';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import tinycolor from 'tinycolor2';
import {Label} from '../controls/Label';
import {Slider} from '../controls/Slider';
import {TARGET, space} from '../theme';
import {HexField} from './HexField';
import {PALETTE} from './palette';
import {Swatches} from './Swatches';

const styles = StyleSheet.create({
  palette: {justifyContent: 'space-between', marginHorizontal: -space.xs},
  recents: {flexDirection: 'row', alignItems: 'center'},
  caption: {width: 84},
  shrinking: {flexShrink: 1},
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    marginTop: space.xs,
  },
});

const CHANNELS = [
  {key: 'h', label: 'drawing.hue', max: 360, stops: 7},
  {key: 's', label: 'drawing.saturation', max: 100, stops: 2},
  {key: 'l', label: 'drawing.lightness', max: 100, stops: 3},
];

const hexOf = ({h, s, l}) =>
  tinycolor({h, s: `${s}%`, l: `${l}%`}).toHexString();

function mixOf(hex) {
  const {h, s, l} = tinycolor(hex).toHsl();
  return {hex, h, s: 100 * s, l: 100 * l};
}

function gradientOf({key, max, stops}, mix) {
  // The hues stay vivid, so that there is something to aim at from black.
  const others = key === 'h' ? {s: 100, l: 50} : mix;
  return range(stops).map((stop) =>
    hexOf({...others, [key]: (max * stop) / (stops - 1)}),
  );
}

/**
 * A palette, sliders and a hex field. `onChange` follows a slider, and `onCommit`
 * gets each finished choice. `children` go under the sliders, `trailing` beside the field.
 */
export function ColorPicker({
  value,
  palette = PALETTE,
  recents = [],
  trailing,
  onChange,
  onCommit,
  children,
}) {
  const {t} = useTranslation();
  // A hex forgets the hue of a grey, so the sliders keep their own positions.
  const [mix, setMix] = useState(() => mixOf(value));
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== mix.hex) setMix(mixOf(value));
  }

  const show = (next) => {
    setMix(next);
    onChange?.(next.hex);
  };
  const commit = (next) => {
    show(next);
    onCommit?.(next.hex);
  };
  const choose = (hex) => commit(mixOf(hex));
  const slid = (key, position) => {
    // Turning the hue of a grey would change nothing.
    const vivid = key === 'h' && mix.s === 0 && {s: 80, l: 45};
    const next = {...mix, ...vivid, [key]: position};
    return {...next, hex: hexOf(next)};
  };

  return (
    <View>
      <Swatches
        label={t('drawing.palette')}
        choices={palette}
        value={mix.hex}
        size={TARGET + space.sm}
        onChoose={choose}
        style={styles.palette}
      />
      {recents.length > 0 && (
        <View style={styles.recents}>
          <Label
            aria-hidden
            variant="caption"
            tone="soft"
            style={styles.caption}>
            {t('drawing.recents')}
          </Label>
          <Swatches
            label={t('drawing.recents')}
            choices={recents}
            value={mix.hex}
            onChoose={choose}
            style={styles.shrinking}
          />
        </View>
      )}
      {CHANNELS.map((channel) => (
        <Slider
          key={channel.key}
          label={t(channel.label)}
          value={Math.round(mix[channel.key])}
          min={0}
          max={channel.max}
          color={mix.hex}
          gradient={gradientOf(channel, mix)}
          onChange={(position) => show(slid(channel.key, position))}
          onCommit={(position) => commit(slid(channel.key, position))}
        />
      ))}
      {children}
      <View style={styles.foot}>
        <HexField value={mix.hex} onChoose={choose} />
        {trailing}
      </View>
    </View>
  );
}
