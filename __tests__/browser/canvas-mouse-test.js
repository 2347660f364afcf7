import {
  addFormula,
  boxOf,
  choose,
  dragMouse,
  expectNear,
  formulas,
  latexField,
  shifted,
  texts,
  zoomReadout,
} from './board';
import {button, createDocument, expect, importSource, test} from './helpers';

test.use({viewport: {width: 1280, height: 800}});

const THREE = '$$a=1$$\n\n$$b=2$$\n\n$$c=3$$';

test('a dragged formula is where it was left after a reload', async ({
  page,
}) => {
  await createDocument(page);
  await addFormula(page, 'x^2-5x+6=0');
  const {middle} = await boxOf(formulas(page));
  const dropped = shifted(middle, 90, 200);
  await dragMouse(page, middle, dropped);
  expectNear((await boxOf(formulas(page))).middle, dropped);

  await button(page, 'Undo').click();
  expectNear((await boxOf(formulas(page))).middle, middle);
  await page.keyboard.press('Control+Shift+Z');
  await page.reload();
  expectNear((await boxOf(formulas(page))).middle, dropped);
});

test('an item dropped near the column snaps to it', async ({page}) => {
  await importSource(page, THREE);
  const {middle} = await boxOf(formulas(page).last());
  await dragMouse(page, middle, shifted(middle, 4, 150));
  expectNear(
    (await boxOf(formulas(page).last())).middle,
    shifted(middle, 0, 150),
  );
});

test('a corner handle scales a formula', async ({page}) => {
  await createDocument(page);
  await addFormula(page, 'E=mc^2');
  const before = await boxOf(formulas(page));
  const {middle} = await boxOf(page.getByTestId('handle-bottom-right'));
  await dragMouse(page, middle, shifted(middle, before.width, before.height));
  const after = await boxOf(formulas(page));
  expectNear(after, before);
  expect(after.width / before.width).toBeCloseTo(2, 1);
});

test('the wheel zooms around the pointer, and the readout brings the content back', async ({
  page,
}) => {
  await importSource(page, THREE);
  const {middle} = await boxOf(formulas(page).first());
  await page.mouse.move(middle.x, middle.y);
  await page.keyboard.down('Control');
  for (const [delta, readout] of [
    [100, '25%'],
    [-100, '400%'],
  ]) {
    for (let notch = 0; notch < 14; notch++) await page.mouse.wheel(0, delta);
    await expect(zoomReadout(page)).toHaveText(readout);
    const zoomed = (await boxOf(formulas(page).first())).middle;
    expect(Math.hypot(zoomed.x - middle.x, zoomed.y - middle.y)).toBeLessThan(
      5,
    );
  }
  await page.keyboard.up('Control');

  await dragMouse(page, {x: 1200, y: 700}, {x: 100, y: 100});
  await expect(formulas(page).first()).not.toBeInViewport();
  await zoomReadout(page).click();
  await expect(zoomReadout(page)).toHaveText('100%');
  expectNear((await boxOf(formulas(page).first())).middle, middle);
});

test('several items are selected, moved and deleted together', async ({
  page,
}) => {
  await importSource(page, THREE);
  const first = await boxOf(formulas(page).first());
  const last = await boxOf(formulas(page).last());
  await page.keyboard.down('Shift');
  await dragMouse(page, shifted(first, -40, -20), last.middle);
  await expect(page.getByText('3 selected')).toBeVisible();
  await formulas(page).nth(1).click();
  await page.keyboard.up('Shift');
  await expect(page.getByText('2 selected')).toBeVisible();

  await dragMouse(page, first.middle, shifted(first.middle, 100, 0));
  expectNear(await boxOf(formulas(page).last()), shifted(last, 100, 0));
  await page.keyboard.press('Delete');
  await expect(formulas(page)).toHaveAccessibleName(/b,? equals,? 2/);
  await page.keyboard.press('Control+Z');
  await expect(formulas(page)).toHaveCount(3);
});

test('a right click offers Duplicate', async ({page}) => {
  await importSource(page, THREE);
  await formulas(page).first().click({button: 'right'});
  await choose(page, 'Duplicate');
  await expect(formulas(page)).toHaveCount(4);
  await expect(formulas(page).nth(1)).toHaveAccessibleName(/a,? equals,? 1/);
});

test('Tab reaches items far out of view, arrows move them, and Enter edits', async ({
  page,
}) => {
  const lines = Array.from({length: 60}, (_, index) => `$$x=${index}$$`);
  await importSource(page, lines.join(' '));
  await button(page, 'More').focus();
  for (let step = 0; step < 45; step++) await page.keyboard.press('Tab');
  const focused = page.locator(':focus');
  await expect(focused).toBeInViewport();
  const before = await boxOf(focused);
  await page.keyboard.press('Shift+ArrowRight');
  expectNear(await boxOf(focused), shifted(before, 16, 0));
  await page.keyboard.press('Enter');
  await expect(latexField(page)).toHaveValue('x=44');
  await page.keyboard.press('Escape');
  await expect(focused).toHaveAccessibleName(/44/);
});

test('pasted LaTeX is imported below the rest, as one step', async ({page}) => {
  await importSource(page, THREE);
  await page.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'And so\n\n$$\\frac{a}{b}$$');
    document.body.dispatchEvent(
      new ClipboardEvent('paste', {clipboardData, bubbles: true}),
    );
  });
  await page.getByRole('button', {name: /^(Import|Insert)$/}).click();
  await expect(formulas(page)).toHaveCount(4);
  await expect(texts(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(formulas(page)).toHaveCount(3);
  await expect(texts(page)).toHaveCount(0);
});

test('the menu renames the document', async ({page}) => {
  await createDocument(page);
  await button(page, 'More').click();
  await choose(page, 'Rename');
  await page.getByRole('textbox').fill('Quadratics');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', {name: 'Quadratics'})).toBeVisible();
});

test('a saved view stays centred at another width', async ({page}) => {
  await importSource(page, '$$x=2$$');
  await dragMouse(page, {x: 200, y: 400}, {x: 220, y: 500});
  const before = await boxOf(formulas(page));
  await button(page, 'Back').click();
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: width + 400, height});
  await page.getByText(/^Today/).click();
  expectNear(await boxOf(formulas(page)), shifted(before, 200, 0));
});
