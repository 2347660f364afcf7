import sharp from 'sharp';

export const SECRET = 'Kitchen camera';

const QUARTERS = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="150" height="100">
    <path d="M0 0h75v50H0z" fill="#f00"/><path d="M75 0h75v50H75z" fill="#0f0"/>
    <path d="M0 50h75v50H0z" fill="#00f"/>
  </svg>`);

// What a camera does to an upright scene for each orientation: a mirror, then a turn.
const STORINGS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

/** 150 by 100 pixels: red and green above, blue and nothing below. */
export const quarters = () => sharp(QUARTERS);

/** The quarters as a camera stores them, with its name and position. */
export function photo(orientation = 1) {
  const [isMirrored, angle] = STORINGS[orientation];
  return quarters()
    .flatten({background: '#fff'})
    .flop(isMirrored)
    .rotate(angle)
    .withMetadata({orientation})
    .withExifMerge({
      IFD0: {Model: SECRET},
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100'},
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`);
}
