import {chromium} from '@playwright/test';
import {quantile} from 'd3-array';
import sharp from 'sharp';

import {
  addItems,
  cleanPhoto,
  createDocument,
  createItem,
} from '../../lib/document';
import {writePdf} from '../../lib/export';
import {finish} from '../../lib/work';
import playwrightConfig from '../../playwright.config';
import {pictureOfPdf} from './programs';

const SIZE = {width: 123, height: 90};
const PLACE = {left: 200, top: 64};

// Stripes in colours that a wrong profile shifts, which fade out downwards.
const stripes = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="123" height="90">
      <path d="M0 0h41v60H0z" fill="#c85a3c"/><path d="M41 0h41v60H41z" fill="#28a050"/>
      <path d="M82 0h41v30H82z" fill="#1450c8"/><path d="M82 30h41v30H82z" opacity="0.5"/>
    </svg>`),
  );
const opaque = () => stripes().flatten({background: '#fff'});

let browser;
beforeAll(async () => {
  browser = await chromium.launch(playwrightConfig.use.launchOptions);
});
afterAll(() => browser.close());

const pixelsAt = (png, place) =>
  sharp(png)
    .extract({...place, ...SIZE})
    .removeAlpha()
    .raw()
    .toBuffer();

async function asShown(bytes, mime) {
  const page = await browser.newPage();
  await page.setContent(
    `<body style="margin: 0"><img src="data:${mime};base64,${Buffer.from(bytes).toString('base64')}">`,
  );
  return pixelsAt(await page.screenshot(), {left: 0, top: 0});
}

test.each([
  ['a JPEG', opaque().jpeg()],
  ['a grey JPEG', opaque().toColourspace('b-w').jpeg()],
  ['a wide-gamut JPEG', opaque().withIccProfile('p3').jpeg()],
  ['a CMYK JPEG', opaque().toColourspace('cmyk').jpeg()],
  ['a PNG', opaque().png({adaptiveFiltering: true})],
  ['a transparent PNG', stripes().png({adaptiveFiltering: true})],
  [
    'a transparent grey PNG',
    stripes().toColourspace('b-w').png({adaptiveFiltering: true}),
  ],
  ['a wide-gamut PNG', stripes().withIccProfile('p3').png()],
  ['a palette PNG', opaque().png({palette: true, colours: 16})],
  ['a transparent palette PNG', stripes().png({palette: true})],
  ['a 16-bit PNG', stripes().toColourspace('rgb16').png()],
  ['an interlaced PNG', stripes().png({progressive: true})],
])('%s looks in the PDF as it does in the browser', async (_, image) => {
  const {bytes, ...photo} = finish(
    cleanPhoto(new Uint8Array(await image.toBuffer())),
  );
  const localUri = photo.mime === 'image/png' ? 'a.png' : 'a.jpg';
  const document = addItems(createDocument({title: 'Photo'}), [
    createItem('image', {...photo, localUri}, {x: PLACE.left}),
  ]);
  const pdf = await writePdf(document, {readImage: () => bytes});
  const printed = await pixelsAt(pictureOfPdf(pdf), PLACE);
  const shown = await asShown(bytes, photo.mime);
  const errors = Array.from(printed, (level, at) =>
    Math.abs(level - shown[at]),
  );
  // Edges are sampled differently.
  expect(quantile(errors, 0.9)).toBeLessThan(6);
});
