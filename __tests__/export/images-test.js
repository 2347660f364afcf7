import {inflateSync} from 'node:zlib';
import sharp from 'sharp';

import {addItems, createDocument, createItem} from '../../lib/document';
import {writePdf, writeTex} from '../../lib/export';
import {createSurface} from '../../lib/plot';
import {quarters} from '../photos';

test.each([
  ['p3', 'srgb', 3],
  ['cmyk', 'cmyk', 4],
])(
  'a JPEG takes its %s profile into the PDF',
  async (profile, space, channels) => {
    const bytes = await quarters()
      .toColourspace(space)
      .withIccProfile(profile)
      .jpeg()
      .toBuffer();
    const document = addItems(createDocument({title: 'Photo'}), [
      createItem('image', {localUri: 'a.jpg', widthPx: 150, heightPx: 100}),
    ]);
    const pdf = Buffer.from(await writePdf(document, {readImage: () => bytes}));
    const opening = pdf.indexOf('stream\n', pdf.indexOf(`<</N ${channels}/`));
    const embedded = inflateSync(pdf.subarray(opening + 'stream\n'.length));
    expect(embedded.equals((await sharp(bytes).metadata()).icc)).toBe(true);
    expect(pdf.includes('/ColorSpace[/ICCBased')).toBe(true);
  },
);

test("an export reads a 3D graph's snapshot, and not its textures", async () => {
  const surfaces = [
    createSurface('parametric', {photo: {localUri: 'skin.png'}}),
  ];
  const document = addItems(createDocument({title: 'Scene'}), [
    createItem('graph3d', {surfaces, snapshotUri: 'snapshot.png'}),
  ]);
  const snapshot = await quarters().png().toBuffer();
  const readImage = jest.fn(() => snapshot);
  await writePdf(document, {readImage});
  const {files} = await writeTex(document, {readImage});
  expect(new Set(readImage.mock.calls.flat())).toEqual(
    new Set(['snapshot.png']),
  );
  expect(files).toEqual([{name: 'figure-1.png', bytes: snapshot}]);
});
