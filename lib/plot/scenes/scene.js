const TURN = 2 * Math.PI;

const STARTS = {
  implicit: {exprs: ['x^2+y^2+z^2=1'], box: [-3, 3, -3, 3, -3, 3]},
  parametric: {
    exprs: ['(2+0.6\\cos v)\\cos u', '(2+0.6\\cos v)\\sin u', '0.6\\sin v'],
    uMin: 0,
    uMax: TURN,
    vMin: 0,
    vMax: TURN,
  },
};

/** The `textureId` of a surface that wears its `photo`. */
export const PHOTO = 'photo';

export const SURFACE_COLORS = [
  '#70c1b3',
  '#247ba0',
  '#ff1654',
  '#f2b134',
  '#7a5fb5',
  '#b2dbbf',
];

export const createSurface = (kind, fields) => ({
  kind,
  ...STARTS[kind],
  color: SURFACE_COLORS[0],
  textureId: null,
  photo: null,
  resolution: 64,
  ...fields,
});

/** What decides a surface's mesh, as its looks don't. */
export const shapeOf = ({color, textureId, photo, ...shape}) => shape;

/** In pixels: 300 to the inch at the size at which a graph is first placed. */
export const SNAPSHOT_SIZE = {width: 1248, height: 936};
