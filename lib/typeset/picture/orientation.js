// A camera stores its pixels as the sensor lay, and notes which of Exif's eight
// orientations puts them upright. An image mark carries that number.

const MATRICES = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

/** The matrix that takes the unit square of stored pixels, y down, to the upright one. */
const uprightMatrix = (orientation = 1) => MATRICES[orientation];

/** A stored size as it is upright, or the other way round. */
export const turnedSize = ({width, height}, orientation) =>
  uprightMatrix(orientation)[0] === 0
    ? {width: height, height: width}
    : {width, height};

/** The matrix that takes an image, drawn as stored at `size`, into its mark's box. */
export function imageMatrix({x, y, width, height, orientation}, size) {
  const [a, b, c, d, e, f] = uprightMatrix(orientation);
  return [
    (a * width) / size.width,
    (b * height) / size.width,
    (c * width) / size.height,
    (d * height) / size.height,
    x + e * width,
    y + f * height,
  ];
}
