import {ruleMark} from '../../typeset';
import {finish} from '../../work';
import {graphContent} from '../graphs/content';
import {prefixOf} from '../graphs/formulas';
import {frameOf, marginsOf, plotBox} from '../graphs/frame';
import {lookOf} from '../graphs/graph';
import {crossedAxes, marginAxes} from './axes';
import {bandColors, contourMarks} from './contours';
import {curveMarks, legend} from './curves';
import {domainKey, scaleKey} from './keys';
import {INKS, outline, pictureOf} from './marks';

const REAL_AXES = ['x', 'y'];
const COMPLEX_AXES = ['\\operatorname{Re}z', '\\operatorname{Im}z'];

const LOOKS = {
  curves: ({graph, content, frame}) => [
    ...crossedAxes(frame),
    ...graph.colors.flatMap((color, at) =>
      curveMarks(content[at]?.lines ?? [], color, frame),
    ),
  ],
  heat: ({content: [field], frame, size}) => [
    ...marginAxes(frame, size, REAL_AXES),
    ...(field?.scale
      ? scaleKey(field.scale, frame)
      : outline(frame, INKS.edge)),
  ],
  contours({content: [field], frame, size}) {
    const axes = [
      ...marginAxes(frame, size, REAL_AXES),
      ...outline(frame, INKS.edge),
    ];
    if (!field?.scale) return axes;
    return [
      ...contourMarks(field, frame),
      ...axes,
      ...scaleKey(field.scale, frame, bandColors(field.scale)),
    ];
  },
  domain: ({content: [field], frame, size}) => [
    ...marginAxes(frame, size, COMPLEX_AXES),
    ...(field && !field.problem ? domainKey(frame) : outline(frame, INKS.edge)),
  ],
};

/** A graph's `content` with its axes and key. A painted field shows through it. */
export const plotPicture = (plot) =>
  pictureOf(LOOKS[lookOf(plot.graph)](plot), plot.size);

/** A placed graph, from its definition: on white, with its snapshot, over its legend. */
export function figurePicture(graph, width) {
  const {mode, functions, colors, aspect, snapshotUri, snapshotVariables} =
    graph;
  const {left, top, right, bottom} = marginsOf(mode);
  const size = {width, height: top + (width - left - right) * aspect + bottom};
  const box = plotBox(mode, size);
  const frame = frameOf(graph, box);
  const defined = Object.entries(snapshotVariables).filter(
    ([, latex]) => latex !== null,
  );
  const content = finish(
    graphContent(graph, Object.fromEntries(defined), frame),
  );
  const entries = functions.map((latex, at) => ({
    latex: `${prefixOf(latex, mode)} ${latex}`,
    color: mode === 'xy' && colors[at],
  }));
  const names = legend(entries, size.height, width);
  const whole = {x: 0, y: 0, width, height: names.bottom};
  return pictureOf(
    [
      ruleMark(0, 0, width, whole.height, INKS.paper),
      ...(snapshotUri ? [{type: 'image', name: snapshotUri, ...box}] : []),
      ...LOOKS[lookOf(graph)]({graph, content, frame, size}),
      ruleMark(0, size.height, width, 1, INKS.edge),
      ...outline(whole, INKS.edge),
      ...names.marks,
    ],
    whole,
  );
}
