import {range} from 'd3-array';
import sharp from 'sharp';
import {cleanPhoto} from '../../lib/document';
import {finish} from '../../lib/work';
import {SECRET, photo, quarters} from '../photos';

const clean = (bytes) => finish(cleanPhoto(new Uint8Array(bytes)));
const pixelsOf = (bytes) => sharp(Buffer.from(bytes)).raw().toBuffer();

const FILES = [
  ['a JPEG', photo().jpeg()],
  ['a progressive JPEG', photo().jpeg({progressive: true})],
  ['a wide-gamut JPEG', photo().withIccProfile('p3').jpeg()],
  ['a CMYK JPEG', quarters().toColourspace('cmyk').jpeg()],
  ['a PNG', photo().png()],
  ['a transparent palette PNG', quarters().png({palette: true})],
  ['a 16-bit PNG', quarters().toColourspace('rgb16').png()],
];

test.each(FILES)('%s keeps its pixels and loses all else', async (_, image) => {
  const file = await image.toBuffer();
  const cleaned = Buffer.from(
    clean(Buffer.concat([file, Buffer.from(SECRET)])).bytes,
  );
  const {exif, xmp} = await sharp(cleaned).metadata();
  expect([exif, xmp, cleaned.includes(SECRET)]).toEqual([
    undefined,
    undefined,
    false,
  ]);
  expect((await pixelsOf(cleaned)).equals(await pixelsOf(file))).toBe(true);
});

test.each(FILES)('%s is refused wherever it is cut short', async (_, image) => {
  const file = await image.toBuffer();
  for (const length of [...range(16, file.length, 97), file.length - 1])
    expect(() => clean(file.subarray(0, length))).toThrow('store.imageDamaged');
});

test.each(['jpeg', 'png'])(
  'a %s gives its stored size and its orientation',
  async (format) => {
    for (const orientation of range(1, 9)) {
      const [widthPx, heightPx] = orientation < 5 ? [150, 100] : [100, 150];
      const file = await photo(orientation).toFormat(format).toBuffer();
      expect(clean(file)).toMatchObject({
        mime: `image/${format}`,
        widthPx,
        heightPx,
        orientation,
      });
    }
  },
);

test('a PNG with a changed byte is refused', async () => {
  const file = await quarters().png().toBuffer();
  file[file.length - 30] ^= 1;
  expect(() => clean(file)).toThrow('store.imageDamaged');
});

test.each(['', 'GIF89a', 'x^2'])('%j is no photo', (text) => {
  expect(() => clean(Buffer.from(text))).toThrow('store.imageUnreadable');
});

test('a photo of more than 210 megapixels is refused', async () => {
  const file = await photo().jpeg().toBuffer();
  const frame = file.indexOf(Buffer.from([0xff, 0xc0, 0, 17, 8]));
  const cleanAt = (width) => {
    file.writeUInt16BE(14000, frame + 5);
    file.writeUInt16BE(width, frame + 7);
    return clean(file);
  };
  expect(cleanAt(15000).widthPx).toBe(15000);
  expect(() => cleanAt(15001)).toThrow('store.imageTooManyPixels');
});
