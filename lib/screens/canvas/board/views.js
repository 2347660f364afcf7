import {SHEET, bottomOf, boundsOf, rightOf} from '../../../document';
import {clamp} from '../../../work';

// A view is {x, y, zoom}: a canvas point shows at point * zoom + (x, y).
// `size` is the board's, in pixels.

/** How far beyond the board, in pixels, the canvas is kept drawn. */
export const DRAWN_MARGIN = {x: 128, y: 320};

const LEAST_ZOOM = 0.25;
const MOST_ZOOM = 4;
const TOP_MARGIN = 20;
const SIDE_MARGIN = 20;
// What the toolbar and the zoom readout float over, and room for a handle.
const BOTTOM_MARGIN = 148;
const COLUMN_TOP = {
  x: SHEET.columnX,
  y: 0,
  width: SHEET.columnWidth,
  height: 0,
};

export function toCanvas(view, {x, y}) {
  'worklet';

  return {x: (x - view.x) / view.zoom, y: (y - view.y) / view.zoom};
}

export const toBoard = (view, {x, y}) => ({
  x: x * view.zoom + view.x,
  y: y * view.zoom + view.y,
});

/** The view at about this zoom that shows a canvas point at a point of the board. */
export function viewHolding(canvasPoint, boardPoint, wantedZoom) {
  'worklet';

  const zoom = clamp(wantedZoom, LEAST_ZOOM, MOST_ZOOM);
  return {
    x: boardPoint.x - canvasPoint.x * zoom,
    y: boardPoint.y - canvasPoint.y * zoom,
    zoom,
  };
}

/** The part of the canvas on the board, and `margin` pixels around it. */
export const seenBox = (view, size, margin = {x: 0, y: 0}) => ({
  ...toCanvas(view, {x: -margin.x, y: -margin.y}),
  width: (size.width + 2 * margin.x) / view.zoom,
  height: (size.height + 2 * margin.y) / view.zoom,
});

/** The part of the canvas that no control floats over. */
export const clearBox = (view, size) =>
  seenBox(view, {...size, height: size.height - BOTTOM_MARGIN});

/** How far a fling or a wheel may carry the view before the content would be gone. */
export function travelOf(view, size, extent) {
  'worklet';

  const between = (offset, a, b) => [
    Math.min(offset, a, b),
    Math.max(offset, a, b),
  ];
  const {x, y, width, height} = extent;
  const top = TOP_MARGIN - y * view.zoom;
  return {
    x: between(
      view.x,
      SIDE_MARGIN - x * view.zoom,
      size.width - SIDE_MARGIN - (x + width) * view.zoom,
    ),
    y: between(
      view.y,
      top,
      Math.min(top, size.height / 3 - (y + height) * view.zoom),
    ),
  };
}

export function scrolledView(view, by, size, extent) {
  const travel = travelOf(view, size, extent);
  return {
    x: clamp(view.x - by.x, ...travel.x),
    y: clamp(view.y - by.y, ...travel.y),
    zoom: view.zoom,
  };
}

export const zoomedView = (view, around, factor) =>
  viewHolding(toCanvas(view, around), around, view.zoom * factor);

function nearestPoint(items, to) {
  const distance = ({x, y}) => Math.hypot(x - to.x, y - to.y);
  return items
    .map((item) => ({
      x: clamp(to.x, item.x, rightOf(item)),
      y: clamp(to.y, item.y, bottomOf(item)),
    }))
    .reduce((best, point) => (distance(point) < distance(best) ? point : best));
}

/** Fits the width of the content, and shows the part of it nearest to a point. */
export function fittedView(items, size, near = COLUMN_TOP) {
  const content = boundsOf([COLUMN_TOP, ...items]);
  const fittingZoom = (size.width - 2 * SIDE_MARGIN) / content.width;
  const focus = nearestPoint(items.length > 0 ? items : [COLUMN_TOP], near);
  if (fittingZoom >= LEAST_ZOOM) focus.x = content.x + content.width / 2;

  const middle = {x: size.width / 2, y: size.height / 2};
  const view = viewHolding(focus, middle, Math.min(fittingZoom, 1));
  const atTop = TOP_MARGIN - content.y * view.zoom;
  const atEnd = size.height - BOTTOM_MARGIN - bottomOf(content) * view.zoom;
  return {...view, y: clamp(view.y, atEnd, atTop)};
}

/** The least pan that shows a box, or its top left if it can't all be shown. */
export function revealingView(view, size, box) {
  const {zoom} = view;
  const showing = (offset, showsStart, showsEnd) =>
    Math.max(Math.min(offset, showsEnd), showsStart);
  return {
    x: showing(
      view.x,
      SIDE_MARGIN - box.x * zoom,
      size.width - SIDE_MARGIN - rightOf(box) * zoom,
    ),
    y: showing(
      view.y,
      TOP_MARGIN - box.y * zoom,
      size.height - BOTTOM_MARGIN - bottomOf(box) * zoom,
    ),
    zoom,
  };
}

/** The style that puts a view over a box of the canvas. */
export const placedAt = ({x, y, width, height}, zoom) => ({
  left: x * zoom,
  top: y * zoom,
  width: width * zoom,
  height: height * zoom,
});
