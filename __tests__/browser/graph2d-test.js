import UPNG from 'upng-js';
import {
  boxOf,
  choose,
  dragMouse,
  enter,
  formulas,
  latexField,
  shifted,
  swipe,
} from './board';
import {exportAs} from './exporting';
import {
  button,
  createDocument,
  expect,
  expectCanvas,
  pick,
  test,
} from './helpers';

const RED = [255, 22, 84];
const YELLOW = [253, 231, 37];

const plot = (page) => page.getByRole('img', {name: /^Graph of/});
const placed = (page) => page.getByRole('button', {name: /^Graph of/});
const bound = (page, name) => page.getByRole('textbox', {name, exact: true});

async function startGraph(page) {
  await createDocument(page);
  await button(page, 'Add graph').click();
  await button(page, 'Graph 2D').click();
}

async function addFunction(page, latex) {
  await button(page, 'Add function').click();
  await enter(page, latex);
}

/** How many of a PNG file's pixels are near a colour. */
function countOf(color, png) {
  const pixels = new Uint8Array(UPNG.toRGBA8(UPNG.decode(png))[0]);
  let count = 0;
  for (let at = 0; at < pixels.length; at += 4)
    count += Number(
      color.every(
        (value, channel) => Math.abs(pixels[at + channel] - value) < 24,
      ),
    );
  return count;
}

const seen = (color, locator) =>
  expect.poll(async () => countOf(color, await locator.screenshot()));

test('curves are drawn as they are typed, traced, placed, reopened and replaced', async ({
  page,
}) => {
  await startGraph(page);
  await addFunction(page, '\\frac{x}{');
  await expect(
    page.getByRole('alert').filter({hasText: 'Unsupported'}),
  ).toBeVisible();
  await expect(button(page, 'Place on canvas')).toBeDisabled();
  await button(page, 'Add function').click();
  await page.keyboard.type('3sinx');
  await seen(RED, plot(page)).toBeGreaterThan(500);
  await page.keyboard.press('Enter');
  await button(page, 'Remove function 1').click();
  await button(page, 'Trace').click();
  await expect(page.getByText('y 2.524')).toBeVisible();

  await button(page, 'Place on canvas').click();
  await seen(RED, placed(page)).toBeGreaterThan(200);
  const {middle} = await boxOf(placed(page));
  await page.mouse.click(middle.x, middle.y);
  await addFunction(page, '7');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(placed(page)).toHaveAccessibleName(/; 7$/);

  const {bytes} = await exportAs(page, 'PDF');
  expect(bytes.includes('/Subtype/Image')).toBe(false);
});

test.describe('with a touch screen', () => {
  test.use({hasTouch: true});

  test('the view follows a drag, a pinch, the wheel and the range fields', async ({
    page,
  }) => {
    await startGraph(page);
    await addFunction(page, 'x');
    const {middle, width} = await boxOf(plot(page));
    const xMax = () =>
      expect.poll(async () =>
        Number(await bound(page, 'x maximum').inputValue()),
      );

    await dragMouse(page, middle, shifted(middle, width / 5, 0));
    await xMax().toBeCloseTo(3, 1);
    await button(page, 'Reset').click();
    await swipe(
      page,
      [-1, 1].map((side) => [
        shifted(middle, 40 * side, 0),
        shifted(middle, 80 * side, 0),
      ]),
    );
    await xMax().toBeCloseTo(2.5, 1);
    await page.mouse.move(middle.x, middle.y);
    await page.mouse.wheel(0, 100);
    await xMax().toBeGreaterThan(2.9);

    await bound(page, 'x minimum').fill('2pi');
    const refusal = page.getByText('The minimum must be less than the maximum');
    await expect(refusal).toBeVisible();
    await bound(page, 'x maximum').fill('10');
    await expect(refusal).toBeHidden();
  });
});

test('a heat map is exported alone, and its snapshot follows its variable', async ({
  page,
}) => {
  await startGraph(page);
  await pick(page, 'z = f(x, y)');
  await addFunction(page, '\\min(x,a)');
  await button(page, 'Give it a value').click();
  await enter(page, '5');
  await seen(YELLOW, plot(page)).toBeGreaterThan(500);

  await button(page, 'Export graph').click();
  await pick(page, 'PNG');
  const downloading = page.waitForEvent('download');
  await button(page, 'Download').click();
  const chunks = await (await (await downloading).createReadStream()).toArray();
  expect(countOf(YELLOW, Buffer.concat(chunks))).toBeGreaterThan(500);

  await button(page, 'Place on canvas').click();
  await seen(YELLOW, placed(page)).toBeGreaterThan(500);
  const before = countOf(YELLOW, await placed(page).screenshot());
  await button(page, 'More').click();
  await choose(page, 'Variables');
  await button(page, /^a,? equals/).click();
  await enter(page, '0');
  await button(page, 'Close').click();
  await seen(YELLOW, placed(page)).toBeGreaterThan(5 * before);
});

test('Graph in the editor draws both sides of an equation, below it', async ({
  page,
}) => {
  await createDocument(page);
  await button(page, 'Add formula').click();
  await latexField(page).fill('x^2=x+2');
  await button(page, 'Graph').click();
  await expect(button(page, /^Edit function/)).toHaveCount(2);
  await button(page, 'Place on canvas').click();
  await expectCanvas(page);
  expect((await boxOf(placed(page))).y).toBeGreaterThan(
    (await boxOf(formulas(page))).y,
  );

  const {middle} = await boxOf(placed(page));
  await page.mouse.click(middle.x, middle.y);
  await expect(plot(page)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Edit function/)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(placed(page)).toHaveCount(1);
});
