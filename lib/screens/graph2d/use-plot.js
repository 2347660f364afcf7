import {fromByteArray} from 'base64-js';
import {useCallback, useMemo} from 'react';
import {PixelRatio} from 'react-native';
import {
  frameOf,
  graphContent,
  isPainted,
  lookOf,
  paintGraph,
  rangesOf,
} from '../../plot';
import {useComputed} from '../../services';
import {useSettled} from '../../ui';
import {Refusal, message} from '../../work';

const COARSE_PIXELS = 3000;
const MOST_PIXELS = 600000;

function imageSize({width, height}, detail) {
  const most = detail === 'sharp' ? MOST_PIXELS : COARSE_PIXELS;
  const scale = Math.min(
    Math.max(PixelRatio.get(), 2),
    Math.sqrt(most / width / height),
  );
  return {
    width: Math.ceil(width * scale) + 1,
    height: Math.ceil(height * scale) + 1,
  };
}

/** A heat map keeps the scale of `scaledTo`, so that its colours hold still while it is moved. */
function* plotWork({graph, variables, box}, detail, scaledTo = graph) {
  const frame = frameOf(isPainted(graph) ? scaledTo : graph, box);
  const content = yield* graphContent(graph, variables, frame, detail);
  const [{scale, problem} = {}] = content;
  const bytes =
    isPainted(graph) &&
    !problem &&
    (yield* paintGraph(graph, variables, imageSize(box, detail), scale));
  const image = bytes && {
    ...rangesOf(graph),
    uri: `data:image/png;base64,${fromByteArray(bytes)}`,
  };
  return {graph, variables, content, image};
}

const problemOf = (error) =>
  error instanceof Refusal ? error : message('common.failed');

/** What to show of a graph: coarse at once, and sharp once it has stopped changing. */
export function usePlot(graph, variables, box) {
  const wanted = useMemo(
    () => ({graph, variables, box}),
    [graph, variables, box],
  );
  const settled = useSettled(wanted);
  const coarse = useComputed(
    useCallback(
      () => plotWork(wanted, 'coarse', settled.graph),
      [wanted, settled],
    ),
  );
  const sharp = useComputed(
    useCallback(() => plotWork(settled, 'sharp'), [settled]),
  );

  const ofThisLook = (plot) =>
    plot && lookOf(plot.graph) === lookOf(graph) ? plot : null;
  const [rough, fine] = [coarse.latest, sharp.latest].map(ofThisLook);
  // While the view moves, the sharp image moves with it and the coarse one fills in around.
  const isFineTrue =
    fine?.graph.functions === graph.functions && fine.variables === variables;
  const shown = isFineTrue && fine.graph === graph ? fine : rough;
  return {
    content: coarse.error
      ? [{problem: problemOf(coarse.error)}]
      : shown?.content,
    images: {coarse: rough?.image, sharp: isFineTrue && fine.image},
    work: sharp,
    cancel() {
      if (coarse.busy) coarse.cancel();
      sharp.cancel();
    },
  };
}
