import UPNG from 'upng-js';

import {encodePng} from '../../lib/plot';
import {finish} from '../../lib/work';

test.each([
  [1, 1],
  [7, 8],
  [130, 99],
])('a PNG of %i × %i pixels reads back the same', (width, height) => {
  const pixels = Uint8Array.from({length: 4 * width * height}, (_, at) =>
    at % 4 === 3 ? 255 : (at * at) % 251,
  );
  const png = UPNG.decode(finish(encodePng({width, height, pixels})));
  expect([png.width, png.height]).toEqual([width, height]);
  expect(new Uint8Array(UPNG.toRGBA8(png)[0])).toEqual(pixels);
});
