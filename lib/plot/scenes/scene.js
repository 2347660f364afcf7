import {FIRST_CAMERA} from './camera';

const TURN = 2 * Math.PI;

const FIRST_RANGES = {
  implicit: {box: [-3, 3, -3, 3, -3, 3]},
  parametric: {uMin: 0, uMax: TURN, vMin: 0, vMax: TURN},
};

const FIRST_FORMULAS = {
  implicit: [['z=\\sin x\\cos y'], ['x^2+y^2+z^2=4'], ['x^2+y^2-z^2=1']],
  parametric: [
    ['(2+0.6\\cos v)\\cos u', '(2+0.6\\cos v)\\sin u', '0.6\\sin v'],
    ['0.4v\\cos u', '0.4v\\sin u', 'u-\\pi'],
  ],
};

/** The `textureId` of a surface that wears its `photo`. */
export const PHOTO = 'photo';

const SURFACE_COLORS = [
  '#70c1b3',
  '#247ba0',
  '#ff1654',
  '#f2b134',
  '#7a5fb5',
  '#b2dbbf',
];

export const FIRST_SCENE = {
  title: '',
  camera: FIRST_CAMERA,
  showAxes: true,
  surfaces: [],
};

export const createSurface = (kind, fields) => ({
  kind,
  exprs: FIRST_FORMULAS[kind][0],
  ...FIRST_RANGES[kind],
  color: SURFACE_COLORS[0],
  textureId: null,
  photo: null,
  resolution: 64,
  ...fields,
});

/** A new surface that can be told apart from those already there. */
export function nextSurface(kind, surfaces) {
  const unused = (field, choices) =>
    choices.find((choice) =>
      surfaces.every((surface) => String(surface[field]) !== String(choice)),
    ) ?? choices[0];
  return createSurface(kind, {
    exprs: unused('exprs', FIRST_FORMULAS[kind]),
    color: unused('color', SURFACE_COLORS),
  });
}

/** What decides a surface's mesh, as its looks don't. */
export const shapeOf = ({color, textureId, photo, ...shape}) => shape;

/** In pixels: 300 to the inch at the size at which a graph is first placed. */
export const SNAPSHOT_SIZE = {width: 1248, height: 936};
