import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {valueText} from '../../numbers';
import {traceAt} from '../../plot';
import {Label, colors, radius, shadows, space} from '../../ui';

const DOT = 14;
const LEAST_DECIMALS = 3;

const styles = StyleSheet.create({
  layer: {position: 'absolute', overflow: 'hidden', pointerEvents: 'none'},
  guide: {position: 'absolute', width: 1, height: '100%', opacity: 0.35},
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderWidth: 3,
    borderRadius: DOT / 2,
    backgroundColor: colors.paper,
  },
  readout: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    margin: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.control,
    boxShadow: shadows.control,
  },
});

/** A ring on the graph at the point nearest `near`, and the values there. */
export function Trace({graph, variables, frame, near}) {
  const {t} = useTranslation();
  const point = useMemo(
    () => traceAt(graph, variables, near),
    [graph, variables, near],
  );
  if (!point) return null;

  const {x, y, width, height} = frame;
  const span = Math.min(frame.xMax - frame.xMin, frame.yMax - frame.yMin);
  const decimals = LEAST_DECIMALS - Math.min(Math.floor(Math.log10(span)), 0);
  const textOf = (value) =>
    value.every(Number.isFinite)
      ? valueText(value, {decimals})
      : t('graph.noValue');
  const color = graph.colors[point.index] ?? colors.ink;
  const [left, top] = [frame.across(point.x) - x, frame.down(point.y) - y];

  return (
    <View style={[styles.layer, {left: x, top: y, width, height}]}>
      {graph.mode === 'xy' && (
        <View
          style={[styles.guide, {left: left - 0.5, backgroundColor: color}]}
        />
      )}
      {top >= 0 && top <= height && (
        <View style={[styles.dot, {left, top, borderColor: color}]} />
      )}
      <View accessible role="status" aria-live="polite" style={styles.readout}>
        {Object.entries(point.values).map(([name, value]) => (
          <Label key={name} variant="mono">{`${name} ${textOf(value)}`}</Label>
        ))}
      </View>
    </View>
  );
}
