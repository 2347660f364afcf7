import tinycolor from 'tinycolor2';

import {graphExpressions, surfaceExpressions} from '../../plot';
import {takesArrays} from './calculus';
import {orComment, writeFunction} from './formula';

const CURVE_SAMPLES = 2000;
const FIELD_SAMPLES = 300;

// A graph shows real values only, and a curve breaks where it leaves the frame.
const WHERE_REAL = 'where_real = @(v) real(v) + 0 ./ (imag(v) == 0);';
const WITHIN = 'within = @(v, low, high) v + 0 ./ (v >= low & v <= high);';

const steps = (from, to, count) => `linspace(${from}, ${to}, ${count})`;

function rgb(color) {
  const {r, g, b} = tinycolor(color).toRgb();
  return `[${r}, ${g}, ${b}] / 255`;
}

/** Adds a handle for the expression to `lines`, and gives the code for its values on `grids`. */
function valuesOn(grids, expression, names, {lines, scope}) {
  const {text} = writeFunction(expression, names, {...scope, angle: 'rad'});
  const handle = scope.names.fresh('f');
  lines.push(`${handle} = ${text};`);
  return takesArrays(expression, names)
    ? `${handle}(${grids})`
    : `arrayfun(${handle}, ${grids})`;
}

function realValuesOn(grids, expression, names, plot) {
  plot.scope.helpers.add(WHERE_REAL);
  return `where_real(${valuesOn(grids, expression, names, plot)})`;
}

const planeOf = ({xMin, xMax, yMin, yMax}) =>
  `[xs, ys] = meshgrid(${steps(xMin, xMax, FIELD_SAMPLES)}, ${steps(yMin, yMax, FIELD_SAMPLES)});`;

// Each gives the commands that draw one expression.
const PLOTS = {
  xy(expression, {names, color, xMin, xMax, yMin, yMax}, plot) {
    plot.scope.helpers.add(WITHIN);
    const values = `within(${realValuesOn('xs', expression, names, plot)}, ${2 * yMin - yMax}, ${2 * yMax - yMin})`;
    return [
      `xs = ${steps(xMin, xMax, CURVE_SAMPLES)};`,
      `plot(xs, ${values}, 'Color', ${rgb(color)}, 'LineWidth', 2);`,
    ];
  },
  equation: (expression, graph, plot) => [
    planeOf(graph),
    `contour(xs, ys, ${realValuesOn('xs, ys', expression, graph.names, plot)}, [0, 0], 'LineColor', ${rgb(graph.color)}, 'LineWidth', 2);`,
  ],
  xyHeat(expression, graph, plot) {
    const values = realValuesOn('xs, ys', expression, graph.names, plot);
    const draw =
      graph.style === 'contours'
        ? `contour(xs, ys, ${values}, 'ShowText', 'on');`
        : `imagesc(xs(1, :), ys(:, 1), ${values});`;
    return [planeOf(graph), draw, 'colorbar;'];
  },
  complex: (expression, graph, plot) => [
    planeOf(graph),
    `imagesc(xs(1, :), ys(:, 1), mod(angle(${valuesOn('xs + 1i * ys', expression, graph.names, plot)}), 2 * pi), [0, 2 * pi]);`,
    "colormap('hsv'); colorbar;",
  ],
};

function writePlot(latex, scope, commandsOf) {
  return orComment(() => {
    const plot = {lines: [], scope};
    const commands = commandsOf(plot);
    return [...plot.lines, ...commands].join('\n');
  }, latex);
}

export function writeGraph2d(graph, scope) {
  const {mode, functions, colors, xMin, xMax, yMin, yMax} = graph;
  const plots = functions.map((latex, index) =>
    writePlot(latex, scope, (plot) => {
      const {names, isImplicit, branches} = graphExpressions(
        latex,
        mode,
        scope.variables,
      );
      const draw = PLOTS[isImplicit ? 'equation' : mode];
      return branches.flatMap((branch) =>
        draw(branch, {...graph, names, color: colors?.[index]}, plot),
      );
    }),
  );
  return [
    'figure; hold on; grid on;',
    ...plots,
    `axis([${[xMin, xMax, yMin, yMax].join(', ')}]);`,
  ].join('\n');
}

// Each gives the commands that draw a surface with these properties.
const SURFACES = {
  parametric(
    expressions,
    {uMin, uMax, vMin, vMax, resolution},
    properties,
    plot,
  ) {
    const coordinates = expressions.map((expression) =>
      realValuesOn('us, vs', expression, ['u', 'v'], plot),
    );
    return [
      `[us, vs] = meshgrid(${steps(uMin, uMax, resolution)}, ${steps(vMin, vMax, resolution)});`,
      `surf(${coordinates.join(', ')}, ${properties});`,
    ];
  },
  implicit([expression], {box, resolution}, properties, plot) {
    const axes = [0, 2, 4].map((at) => steps(box[at], box[at + 1], resolution));
    const values = realValuesOn(
      'xs, ys, zs',
      expression,
      ['x', 'y', 'z'],
      plot,
    );
    return [
      `[xs, ys, zs] = meshgrid(${axes.join(', ')});`,
      `patch(isosurface(xs, ys, zs, ${values}, 0), ${properties});`,
    ];
  },
};

export function writeGraph3d({surfaces, camera}, scope) {
  const plots = surfaces.map((surface) =>
    writePlot(surface.exprs.join(', '), scope, (plot) => {
      const properties = `'FaceColor', ${rgb(surface.color)}, 'EdgeColor', 'none'`;
      return SURFACES[surface.kind](
        surfaceExpressions(surface, scope.variables),
        surface,
        properties,
        plot,
      );
    }),
  );
  // MATLAB's azimuth starts at the negative y axis.
  const view = `view(${Math.round(camera.azimuth) + 90}, ${Math.round(camera.elevation)})`;
  return ['figure; hold on;', ...plots, `axis equal; ${view}; camlight;`].join(
    '\n',
  );
}
