import {
  addFormula,
  boxOf,
  formulas,
  latexField,
  texts,
  zoomReadout,
} from './board';
import {button, createDocument, expect, test} from './helpers';

test.beforeEach(({page}) => createDocument(page));

const WAYS_BACK = {
  'the arrow': (page) => button(page, 'Back').click(),
  'the browser': (page) => page.evaluate(() => window.history.back()),
  Esc: (page) => page.keyboard.press('Escape'),
};

for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  test(`going back by ${way} asks before an edit is lost`, async ({page}) => {
    await button(page, 'Add formula').click();
    await latexField(page).fill('x+1');
    await goBack(page);
    await button(page, 'Keep editing').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(latexField(page)).toHaveValue('x+1');
    await goBack(page);
    await button(page, 'Discard').click();
    await expect(page.getByText('A clean sheet')).toBeVisible();
  });
}

test('a bad part is named, and too much LaTeX is refused but kept', async ({
  page,
}) => {
  await button(page, 'Add formula').click();
  await latexField(page).fill('x+\\nonsense');
  await expect(page.getByRole('status').getByText('\\nonsense')).toBeVisible();
  await latexField(page).fill('x'.repeat(10002));
  await expect(page.getByText('2 characters too long')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
});

test('a text is formatted, and its maths is copied into a formula', async ({
  page,
}) => {
  await button(page, 'Add text').click();
  await page.keyboard.type('We know ');
  await button(page, 'Inline maths').click();
  await page.keyboard.type('y=2');
  await expect(page.getByRole('textbox')).toHaveValue('We know $y=2$');
  await button(page, 'Larger text').click();
  await page.getByRole('button', {name: /y,? equals,? 2/}).click();
  await button(page, 'Use as formula').click();

  const text = await boxOf(texts(page));
  expect((await boxOf(formulas(page))).y).toBeGreaterThan(text.y + text.height);
  await texts(page).click();
  await expect(page.getByRole('group', {name: 'Font size'})).toHaveText('18');
});

test('beside the canvas, choosing another item asks before an edit is lost', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await addFormula(page, 'a=1');
  await addFormula(page, 'b=2');
  await formulas(page).first().click();
  await formulas(page).last().click();
  await expect(latexField(page)).toHaveValue('b=2');
  await latexField(page).fill('b=20');
  await formulas(page).first().click();
  await button(page, 'Keep editing').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await latexField(page).press('Enter');
  await expect(formulas(page).last()).toHaveAccessibleName(/b,? equals,? 20/);
});

test('beside the canvas, keys zoom the board but edit only the draft', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await addFormula(page, 'a=12');
  await formulas(page).click();
  const zoom = await zoomReadout(page).textContent();
  await page.keyboard.press('ControlOrMeta+=');
  await expect(zoomReadout(page)).not.toHaveText(zoom);
  await page.keyboard.press('Backspace');
  await expect(latexField(page)).toHaveValue('a=1');
  await expect(formulas(page)).toHaveAccessibleName(/12/);
});
