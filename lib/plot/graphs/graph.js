export const CURVE_COLORS = [
  '#247ba0',
  '#ff1654',
  '#1f9e89',
  '#e8890c',
  '#7a5fb5',
  '#222222',
  '#c2479b',
  '#7a9a1e',
];

/** Each mode's variables, the name of its value, and how far its first view reaches. */
export const MODES = {
  xy: {names: ['x'], output: 'y', reach: 5, mostFunctions: 8},
  xyHeat: {names: ['x', 'y'], output: 'z', reach: 5, mostFunctions: 1},
  complex: {names: ['z'], output: 'w', reach: 2.5, mostFunctions: 1},
};

export function createGraph({mode = 'xy', functions = [], ...fields} = {}) {
  const {reach} = MODES[mode];
  return {
    mode,
    style: 'heat',
    functions,
    colors: CURVE_COLORS.slice(0, functions.length),
    xMin: -reach,
    xMax: reach,
    yMin: -reach,
    yMax: reach,
    ...fields,
  };
}

/** How a graph is drawn: 'curves', 'heat', 'contours' or 'domain'. */
export const lookOf = ({mode, style}) =>
  ({xy: 'curves', xyHeat: style, complex: 'domain'})[mode];
