import {range} from 'd3-array';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SHEET, bottomOf} from '../../../document';
import {colors, shadows} from '../../../ui';
import {placedAt} from './views';

// Blank paper that is always left below the last item.
const SPARE_LENGTH = 1120;
// Further out than this, every other line is left out.
const FINE_ZOOM = 0.5;

const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  down: {
    position: 'absolute',
    width: 1,
    height: '100%',
    backgroundColor: colors.ruling,
  },
  across: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: colors.ruling,
  },
});

// Views, since an Svg of this size would be a huge bitmap on Android.
const Ruling = memo(({step, zoom, rows}) => [
  ...range(step, SHEET.width, step).map((x) => (
    <View key={`x${x}`} style={[styles.down, {left: x * zoom}]} />
  )),
  ...range(step, rows * step, step).map((y) => (
    <View key={`y${y}`} style={[styles.across, {top: y * zoom}]} />
  )),
]);
Ruling.displayName = 'Ruling';

/** The stretch of the sheet that lies in `area`. It moves by whole squares. */
export function SheetPaper({extent, zoom, area}) {
  const step = zoom < FINE_ZOOM ? 2 * SHEET.grid : SHEET.grid;
  const firstRow = Math.max(0, Math.floor(area.y / step));
  const lastRow = Math.ceil((bottomOf(extent) + SPARE_LENGTH) / step);
  const rows = Math.min(Math.ceil(area.height / step) + 1, lastRow - firstRow);
  if (rows <= 0) return null;
  const stretch = {
    x: 0,
    y: firstRow * step,
    width: SHEET.width,
    height: rows * step,
  };
  return (
    <View style={[styles.paper, placedAt(stretch, zoom)]}>
      <Ruling step={step} zoom={zoom} rows={rows} />
    </View>
  );
}
