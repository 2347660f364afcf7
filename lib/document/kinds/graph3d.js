import {FIRST_SCENE, SNAPSHOT_SIZE} from '../../plot';

const FIRST_WIDTH = 400;
const SMALLEST_WIDTH = 64;

/** Surfaces, shown by a snapshot that was made with `snapshotVariables`. */
export const graph3d = {
  defaults: {
    ...FIRST_SCENE,
    snapshotUri: null,
    snapshotVariables: {},
  },
  sizing: 'scale',

  draw({snapshotUri: name}, size) {
    const width = Math.max(size.width ?? FIRST_WIDTH, SMALLEST_WIDTH);
    const height = (width * SNAPSHOT_SIZE.height) / SNAPSHOT_SIZE.width;
    const picture = {width, height, baseline: height, errors: []};
    return name
      ? {...picture, marks: [{type: 'image', name, x: 0, y: 0, width, height}]}
      : {...picture, marks: [], placeholder: {width, height}};
  },

  resize: (item) => item.payload,

  files: ({snapshotUri}) => (snapshotUri ? [snapshotUri] : []),
  sourceFiles: ({surfaces}) =>
    surfaces.flatMap(({photo}) => photo?.localUri ?? []),
};
