import {extent, range} from 'd3-array';

// A shape stores its points flat: x, y, x, y…

const rounded = (length) => Math.round(length * 100) / 100;

export const paired = (points) =>
  range(0, points.length, 2).map((at) => ({x: points[at], y: points[at + 1]}));

export const shifted = (points, {x, y}) =>
  points.map((value, at) => rounded(value + (at % 2 ? y : x)));

export const stretched = (points, {x, y}) =>
  points.map((value, at) => value * (at % 2 ? y : x));

export function boxAround(points) {
  const corners = paired(points);
  const [left, right] = extent(corners, ({x}) => x);
  const [top, bottom] = extent(corners, ({y}) => y);
  return {x: left, y: top, width: right - left, height: bottom - top};
}
