import {
  boxOf,
  dragMouse,
  expectNear,
  formulas,
  latexField,
  shifted,
  swipe,
} from './board';
import {
  button,
  createDocument,
  expect,
  expectCanvas,
  importSource,
  test,
} from './helpers';

const shapes = (page) => page.getByTestId('item-shape');
const styleButton = (page) =>
  page.getByRole('button', {name: /^Colour and width/});
const inkOf = (page, color) =>
  page.getByTestId('board').locator(`path[stroke="${color}"]`);

const FROM = {x: 80, y: 160};
const TO = {x: 280, y: 260};

async function startDrawing(page, tool) {
  await button(page, 'Draw').click();
  await button(page, tool).click();
}

test('each tool draws a shape, which is one undo step and is saved', async ({
  page,
}) => {
  await createDocument(page);
  await button(page, 'Draw').click();
  const tools = ['Line', 'Rectangle', 'Ellipse', 'Arrow', 'Freehand'];
  for (const [row, tool] of tools.entries()) {
    await button(page, tool).click();
    const from = shifted(FROM, 0, 90 * row);
    await dragMouse(page, from, shifted(from, 100, 70));
    const drawn = await boxOf(button(page, `Shape: ${tool}, Black`));
    expectNear(drawn.middle, shifted(from, 50, 35));
  }
  await button(page, 'Undo').click();
  await page.reload();
  await expect(shapes(page)).toHaveCount(4);
});

test('a shape is restyled later, and a slide is one undo step', async ({
  page,
}) => {
  await createDocument(page);
  await startDrawing(page, 'Rectangle');
  await dragMouse(page, FROM, TO);
  await button(page, 'Done').click();
  await page.mouse.click(FROM.x + 50, FROM.y);
  await styleButton(page).click();

  const hex = page.getByRole('textbox', {name: 'Hex colour'});
  await hex.fill('purple-ish');
  await hex.press('Enter');
  await expect(page.getByText('Enter a colour such as')).toBeVisible();
  await hex.fill('8A2BE2');
  await page.getByRole('radio', {name: 'Fill'}).click();
  const ink = inkOf(page, '#8a2be2');
  await expect(ink).toHaveAttribute('fill', '#8a2be2');

  const width = page.getByRole('slider', {name: 'Width'});
  const {middle} = await boxOf(width);
  await dragMouse(page, middle, shifted(middle, 130, 0));
  await expect(ink).toHaveAttribute('stroke-width', '20');
  await button(page, 'Undo').click();
  await expect(ink).toHaveAttribute('stroke-width', '2');

  const before = await boxOf(shapes(page));
  for (let presses = 0; presses < 5; presses++) await width.press('ArrowRight');
  await expect(ink).toHaveAttribute('stroke-width', '7');
  expectNear((await boxOf(shapes(page))).middle, before.middle);
});

test.describe('by touch', () => {
  test.use({hasTouch: true, isMobile: true});

  test('a ring leaves the answer within reach', async ({page}) => {
    await importSource(page, '$$x=2$$');
    const {middle} = await boxOf(formulas(page));
    await startDrawing(page, 'Ellipse');
    await swipe(page, [[shifted(middle, -35, -16), shifted(middle, 35, 16)]]);
    await button(page, 'Done').tap();
    await expect(shapes(page)).toHaveCount(1);
    await formulas(page).tap();
    await expect(latexField(page)).toHaveValue('x=2');
  });

  test('two fingers pan and zoom, and draw nothing', async ({page}) => {
    await createDocument(page);
    await startDrawing(page, 'Freehand');
    await swipe(page, [[FROM, TO]]);
    const before = await boxOf(shapes(page));
    const finger = (side) => [
      shifted(before.middle, 40 * side, 0),
      shifted(before.middle, 60 * side, 100),
    ];
    await swipe(page, [finger(-1), finger(1)]);
    const after = await boxOf(shapes(page));
    expect(after.width / before.width).toBeCloseTo(1.5, 1);
    expectNear(after.middle, shifted(before.middle, 0, 100));

    await page.touchscreen.tap(200, 600);
    expectNear((await boxOf(shapes(page).nth(1))).middle, {x: 200, y: 600});
  });

  test('an arrow is turned by its end', async ({page}) => {
    await createDocument(page);
    await startDrawing(page, 'Arrow');
    await swipe(page, [[FROM, TO]]);
    await button(page, 'Drawing').tap();
    await page.touchscreen.tap(180, 210);
    const tip = {x: 40, y: 400};
    await swipe(page, [
      [(await boxOf(page.getByTestId('handle-end'))).middle, tip],
    ]);
    expectNear((await boxOf(page.getByTestId('handle-end'))).middle, tip);
    expectNear((await boxOf(page.getByTestId('handle-start'))).middle, FROM);
    await button(page, 'Delete').tap();
    await expect(shapes(page)).toHaveCount(0);
    await button(page, 'Back').tap();
    await expectCanvas(page);
  });
});
