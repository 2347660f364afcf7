import UPNG from 'upng-js';

import {boxOf, choose, dragMouse, enter, shifted, swipe} from './board';
import {exportAs} from './exporting';
import {
  button,
  createDocument,
  expect,
  expectCanvas,
  pickFile,
  radio,
  test,
} from './helpers';

const HUES = {
  red: (red, green, blue) => red > 2.5 * green && red > 1.5 * blue && red > 90,
  blue: (red, green, blue) =>
    blue > 1.8 * red && blue > 1.1 * green && blue > 60,
  teal: (red, green) => green > 1.25 * red && green > 60,
};

const view = (page) => page.getByRole('img', {name: /^3D view/});
const placed = (page) => page.getByRole('button', {name: /^3D graph/});

/** The share of a PNG that has a hue, and how far down that lies on average. */
function measure(bytes, hue) {
  const png = UPNG.decode(bytes);
  const pixels = new Uint8Array(UPNG.toRGBA8(png)[0]);
  let [count, depth] = [0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    if (!HUES[hue](pixels[at], pixels[at + 1], pixels[at + 2])) continue;
    count += 1;
    depth += at / pixels.length;
  }
  return {share: (4 * count) / pixels.length, depth: depth / count};
}

const seen = async (page, hue) => measure(await view(page).screenshot(), hue);
const expectShare = (page, hue) =>
  expect.poll(async () => (await seen(page, hue)).share);

async function openGraph3D(page) {
  await button(page, 'Add graph').click();
  await page.getByRole('button', {name: /^Graph 3D/}).click();
}

async function loadSample(page, name) {
  await button(page, 'Samples').click();
  await button(page, name).click();
}

async function addImplicit(page, latex) {
  await button(page, 'Add surface').click();
  await button(page.getByRole('dialog'), /^Implicit/).click();
  await button(page, 'Equation').click();
  await enter(page, latex);
}

test.beforeEach(async ({page}) => {
  // Without a GPU, Chromium draws in software.
  test.slow();
  await createDocument(page);
  await openGraph3D(page);
});

test('a texture shows on a copy of a sample, and the sample is unchanged', async ({
  page,
}) => {
  await loadSample(page, 'Ringed planet');
  await expectShare(page, 'blue').toBeGreaterThan(0.08);
  await expectShare(page, 'red').toBe(0);
  const original = await view(page).screenshot();

  await page.getByRole('button', {name: /^Implicit · Bands/}).click();
  await radio(page, 'Colour and texture').click();
  await radio(page, 'Candy').click();
  await expectShare(page, 'red').toBeGreaterThan(0.03);
  await expectShare(page, 'blue').toBeLessThan(0.001);
  await button(page, 'Place on canvas').click();
  await expect(placed(page)).toBeVisible();
  const {bytes} = await exportAs(page, 'PNG');
  expect(measure(bytes, 'red').share).toBeGreaterThan(0.02);

  await openGraph3D(page);
  await loadSample(page, 'Ringed planet');
  await expect
    .poll(async () => original.equals(await view(page).screenshot()))
    .toBe(true);
});

test('a photo lies upright on an implicit surface', async ({page}) => {
  const redOverBlue = new Uint8Array(4 * 64 * 64).map((zero, at) =>
    at % 4 === 3 || at % 4 === (at < 2 * 64 * 64 ? 0 : 2) ? 255 : 0,
  );
  await addImplicit(page, 'x^2+y^2+z^2=4');
  await radio(page, 'Colour and texture').click();
  await pickFile(radio(page, 'Photo'), {
    name: 'flag.png',
    mimeType: 'image/png',
    buffer: Buffer.from(UPNG.encode([redOverBlue.buffer], 64, 64, 0)),
  });
  await expectShare(page, 'red').toBeGreaterThan(0.1);
  expect((await seen(page, 'red')).depth).toBeLessThan(
    (await seen(page, 'blue')).depth,
  );
});

test('a drag rotates, a pinch zooms, and Reset goes back', async ({page}) => {
  await loadSample(page, 'Toadstools');
  await expectShare(page, 'red').toBeGreaterThan(0.05);
  const {middle} = await boxOf(view(page));
  const {share} = await seen(page, 'red');
  await dragMouse(page, middle, shifted(middle, 0, 130));
  await expectShare(page, 'red').toBeGreaterThan(1.4 * share);
  await button(page, 'Reset').click();
  await expectShare(page, 'red').toBe(share);
  await swipe(
    page,
    [-1, 1].map((side) => [
      shifted(middle, 120 * side, 0),
      shifted(middle, 30 * side, 0),
    ]),
  );
  await expectShare(page, 'red').toBeLessThan(0.5 * share);
});

test('a snapshot follows its variables, and reopens with its definition', async ({
  page,
}) => {
  const exportedShare = async () =>
    measure((await exportAs(page, 'PNG')).bytes, 'teal').share;
  await addImplicit(page, 'ax^2+ay^2+z^2=4');
  await button(page, 'Give it a value').click();
  await enter(page, '1');
  await button(page, 'Place on canvas').click();
  await expectCanvas(page);
  const round = await exportedShare();

  await button(page, 'More').click();
  await choose(page, 'Variables');
  await page.getByRole('button', {name: /^a,? equals/}).click();
  await enter(page, '9');
  await button(page, 'Close').click();
  expect((await exportedShare()) / round).toBeCloseTo(1 / 3, 1);

  const {middle} = await boxOf(placed(page));
  await page.mouse.click(middle.x, middle.y);
  await button(page, 'Axes').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(placed(page)).toHaveCount(1);
});

test('too many triangles bring a warning', async ({page}) => {
  await addImplicit(page, '\\cos 4x+\\cos 4y+\\cos 4z=0');
  await page.getByRole('slider', {name: 'Resolution'}).press('End');
  await expect(
    page.getByText(/200,000 triangles.*lowered to \d\d\./),
  ).toBeVisible();
});
