import {CURVE_COLORS, createGraph, figurePicture} from '../../plot';

const FIRST_WIDTH = 400;
const SMALLEST_WIDTH = 200;

/** Curves or a field, drawn with `snapshotVariables`. Only a field's colours are a snapshot. */
export const graph2d = {
  defaults: {
    ...createGraph(),
    colors: CURVE_COLORS,
    aspect: 1,
    snapshotUri: null,
    snapshotVariables: {},
  },
  sizing: 'scale',
  draw: (payload, {width = FIRST_WIDTH}) =>
    figurePicture(payload, Math.max(width, SMALLEST_WIDTH)),
  resize: (item) => item.payload,
  files: ({snapshotUri}) => (snapshotUri ? [snapshotUri] : []),
};
