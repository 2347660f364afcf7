// KaTeX's inline SVGs (roots, wide accents, arrows, tall brackets, cancel lines) as path marks.
import svgpath from 'svgpath';
import {clamp, createMemory} from '../../work';
import {ems} from './stylesheet';

const ANCHORS = {xMin: 0, xMid: 0.5, xMax: 1};

const rememberShape = createMemory(200);

const twoThirds = (from, to) => (from + 2 * to) / 3;

const AS_LINE_OR_CUBIC = {
  H: ([, x], _, fromY) => ['L', x, fromY],
  V: ([, y], fromX) => ['L', fromX, y],
  Q: ([, controlX, controlY, x, y], fromX, fromY) => [
    'C',
    twoThirds(fromX, controlX),
    twoThirds(fromY, controlY),
    twoThirds(x, controlX),
    twoThirds(y, controlY),
    x,
    y,
  ],
};

function readSegments(pathNode) {
  const [, d] = /d="([^"]*)"/.exec(pathNode.toMarkup());
  const segments = [];
  svgpath(d)
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _, x, y) => {
      segments.push(AS_LINE_OR_CUBIC[segment[0]]?.(segment, x, y) ?? segment);
    });
  return segments;
}

function fittedOutline(segments, {viewWidth, aspectRatio}, visibleWidth) {
  // A sliced shape is 400 ems long. Its tails are straight, so clamping clips them.
  const isSliced = aspectRatio.endsWith('slice');
  const stretch = isSliced ? 1 : visibleWidth / viewWidth;
  const offset = isSliced
    ? (visibleWidth - viewWidth) * ANCHORS[aspectRatio.slice(0, 4)]
    : 0;

  let d = '';
  for (const segment of segments) {
    d += segment[0];
    for (let at = 1; at < segment.length; at += 2) {
      const x = clamp(segment[at] * stretch + offset, 0, visibleWidth);
      d += `${at > 1 ? ' ' : ''}${Math.round(x)} ${Math.round(segment[at + 1])}`;
    }
  }
  return d;
}

function outlineMark(pathNode, {viewBox, preserveAspectRatio = ''}, frame) {
  const [, , viewWidth, viewHeight] = viewBox.split(' ');
  const scale = frame.height / viewHeight;
  const visibleWidth = Math.round(frame.width / scale);
  const {segments, rememberFit} = rememberShape(
    pathNode.alternate ?? pathNode.pathName,
    () => ({segments: readSegments(pathNode), rememberFit: createMemory(100)}),
  );
  const view = {viewWidth, aspectRatio: preserveAspectRatio};
  const d = rememberFit(
    `${visibleWidth} ${viewWidth} ${view.aspectRatio}`,
    () => fittedOutline(segments, view, visibleWidth),
  );
  return {d, scale, fill: frame.color, stroke: null, strokeWidth: 0};
}

function lineMark({attributes}, {width, height, size, color}) {
  const point = (x, y) =>
    [(parseFloat(x) * width) / 100, (parseFloat(y) * height) / 100]
      .map((length) => length.toFixed(2))
      .join(' ');
  return {
    d: `M${point(attributes.x1, attributes.y1)}L${point(attributes.x2, attributes.y2)}`,
    scale: 1,
    fill: null,
    stroke: color,
    strokeWidth: ems(attributes['stroke-width']) * size,
  };
}

export const SVG_FIGURE = {
  draw({attributes, children}, {x, y, width, size, color}) {
    const height = ems(attributes.height) * size;
    const frame = {width, height, size, color};
    return children.map((child) => ({
      type: 'path',
      x,
      y: y - height,
      opacity: 1,
      ...(child.pathName
        ? outlineMark(child, attributes, frame)
        : lineMark(child, frame)),
    }));
  },
};
