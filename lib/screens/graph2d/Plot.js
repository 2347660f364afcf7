import {useIsFocused} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {Image} from 'react-native-svg';
import {frameOf, plotPicture} from '../../plot';
import {FloatingProgress, Marks} from '../../ui';
import {graphName} from './name';
import {PlotButtons} from './PlotButtons';
import {Trace} from './Trace';
import {usePlotInput} from './use-plot-input';

const styles = StyleSheet.create({
  fill: {position: 'absolute', width: '100%', height: '100%'},
});

function FieldImage({image, frame: {across, down}}) {
  if (!image) return null;
  const [x, y] = [across(image.xMin), down(image.yMax)];
  const size = {width: across(image.xMax) - x, height: down(image.yMin) - y};
  return (
    <Image href={image.uri} x={x} y={y} {...size} preserveAspectRatio="none" />
  );
}

/** The live graph, which can be moved, zoomed and traced. Its buttons give way to typing. */
export function Plot({
  graph,
  variables,
  plot,
  size,
  box,
  isTyping,
  onRanges,
  onReset,
}) {
  const {t} = useTranslation();
  const viewRef = useRef(null);
  const [trace, onTrace] = useState(null);
  const {content, images} = plot;
  const {functions} = graph;
  const frame = useMemo(() => frameOf(graph, box), [graph, box]);
  const {marks} = useMemo(
    () => plotPicture({graph, content: content ?? [], frame, size}),
    [graph, content, frame, size],
  );
  const name = useMemo(() => graphName(t, {functions}), [t, functions]);
  const input = usePlotInput(
    viewRef,
    {frame, trace, onTrace, onRanges},
    useIsFocused() && !isTyping,
  );

  return (
    <>
      <GestureDetector gesture={input.gesture}>
        <View
          ref={viewRef}
          accessible
          role="img"
          aria-label={name}
          style={styles.fill}>
          <Svg {...size}>
            <FieldImage image={images.coarse} frame={frame} />
            <FieldImage image={images.sharp} frame={frame} />
            <Marks marks={marks} />
          </Svg>
        </View>
      </GestureDetector>
      {trace && (
        <Trace graph={graph} variables={variables} frame={frame} near={trace} />
      )}
      {plot.work.busy && !trace && (
        <FloatingProgress label={t('graph.drawing')} onCancel={plot.cancel} />
      )}
      {!isTyping && (
        <PlotButtons
          input={input}
          box={box}
          isTracing={Boolean(trace)}
          canTrace={functions.length > 0}
          onReset={onReset}
        />
      )}
    </>
  );
}
