import {mean} from 'd3-array';
import {useLayoutEffect, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {movedRanges} from '../../plot';
import {useKeys, useWheel} from '../../services';
import {clamp} from '../../work';

// A trackpad's pinch sends small deltas, and a mouse's notch a large one.
const ZOOM_PER_PIXEL = 0.008;
const LARGEST_DELTA = 25;
const ZOOM_STEP = 2;
const PAN_STEP = 40;
const TRACE_STEP = 6;
const ARROWS = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
};
const ZOOM_KEYS = {'+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP};

function gripOf(touches) {
  const [first, second = first] = touches;
  return {
    count: touches.length,
    middle: {x: mean(touches, ({x}) => x), y: mean(touches, ({y}) => y)},
    span: Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1),
  };
}

function move({frame, onRanges}, change) {
  const ranges = movedRanges(frame, change);
  if (ranges) onRanges(ranges);
}

/** Keeps what is under the fingers under them. It is made once, and follows each new `plot`. */
function createDrag() {
  let plot;
  let held;
  const drag = {
    follow(latest) {
      plot = latest;
    },
    press(event) {
      held = null;
      drag.pull(event);
    },
    pull({allTouches}) {
      const {count, middle, span} = gripOf(allTouches);
      if (plot.trace && count === 1) plot.onTrace(plot.frame.pointAt(middle));
      else if (held?.count !== count)
        held = {count, middle, span, frame: plot.frame};
      else
        move(
          {...plot, frame: held.frame},
          {from: held.middle, to: middle, zoom: span / held.span},
        );
    },
  };
  // Each move samples the functions again, which only JavaScript can do.
  const gesture = Gesture.Pan()
    .withTestId('plot-pan')
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(drag.press)
    .onTouchesMove(drag.pull);
  return {gesture, follow: drag.follow};
}

/** Fingers, wheel and keys on the plot. While there is a `trace`, one finger and the arrows move that. */
export function usePlotInput(viewRef, plot, takesKeys) {
  const {frame, trace, onTrace} = plot;
  const [drag] = useState(createDrag);
  useLayoutEffect(() => drag.follow(plot));

  const middle = {x: frame.x + frame.width / 2, y: frame.y + frame.height / 2};
  const zoomBy = (zoom) => move(plot, {from: middle, zoom});

  useWheel(viewRef, ({x, y, deltaY}) => {
    const delta = clamp(deltaY, -LARGEST_DELTA, LARGEST_DELTA);
    move(plot, {from: {x, y}, zoom: Math.exp(-ZOOM_PER_PIXEL * delta)});
  });

  function step([right, down]) {
    const past = ({x, y}, length) => ({
      x: x + right * length,
      y: y + down * length,
    });
    if (trace)
      onTrace(
        frame.pointAt(
          past({x: frame.across(trace.x), y: frame.down(trace.y)}, TRACE_STEP),
        ),
      );
    else move(plot, {from: past(middle, PAN_STEP), to: middle});
  }

  useKeys(({key, command, inField, inDialog}) => {
    if (command || inField || inDialog) return false;
    if (key in ARROWS) step(ARROWS[key]);
    if (key in ZOOM_KEYS) zoomBy(ZOOM_KEYS[key]);
    return key in ARROWS || key in ZOOM_KEYS;
  }, takesKeys);

  return {
    gesture: drag.gesture,
    zoomIn: () => zoomBy(ZOOM_STEP),
    zoomOut: () => zoomBy(1 / ZOOM_STEP),
    toggleTrace: () =>
      onTrace(
        trace
          ? null
          : frame.pointAt({...middle, x: middle.x + frame.width / 10}),
      ),
  };
}
