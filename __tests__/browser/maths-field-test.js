import {boxOf, dragMouse, formulas, latexField, shifted} from './board';
import {button, createDocument, expect, test} from './helpers';

const {raw} = String;

test.use({hasTouch: true, permissions: ['clipboard-read', 'clipboard-write']});

const keyboard = (page) => page.getByRole('group', {name: 'Maths keyboard'});
const field = (page) => page.getByRole('textbox', {name: 'Formula'});
const clipboardOf = (page) =>
  page.evaluate(() => navigator.clipboard.readText());

/** Taps keys by name. A name that ends in a colon is a page of keys. */
async function tapKeys(page, names) {
  for (const name of names.split(/,\s+|(?<=:)\s+/)) {
    const key = name.endsWith(':')
      ? keyboard(page).getByRole('tab', {name: name.slice(0, -1)})
      : button(keyboard(page), name);
    await key.tap();
  }
}

test.beforeEach(async ({page}) => {
  await createDocument(page);
  await button(page, 'Add formula').tap();
});

for (const [title, keys, latex] of [
  [
    'the quadratic formula',
    `x, Equals, Fraction, Minus, Latin: b, Calculus: Plus or minus, Numbers: Square root,
     Latin: b, Squared, Minus, 4, a, c, Move right, Move right, 2, a`,
    raw`x=\frac{-b\pm\sqrt{b^{2}-4ac}}{2a}`,
  ],
  [
    'a 2×2 matrix',
    'Matrices: 2 by 2 matrix, Numbers: 1, Move right, 2, Move right, 3, Move right, 4',
    raw`\begin{pmatrix}1&2\\3&4\end{pmatrix}`,
  ],
  [
    'a definite integral',
    'Calculus: Definite integral, Numbers: 0, Move right, 1, Move right, x, Squared',
    raw`\int_{0}^{1}x^{2}\,dx`,
  ],
]) {
  test(`${title} is built by touch alone`, async ({page}) => {
    await tapKeys(page, keys);
    await expect(latexField(page)).toHaveValue(latex);
    await button(page, 'Save').tap();
    await expect(formulas(page)).toHaveCount(1);
  });
}

test('a tap places the caret, and a drag selects', async ({page}) => {
  await latexField(page).fill('1111');
  const {x, middle} = await boxOf(field(page).locator('g').first());
  await page.touchscreen.tap(middle.x, middle.y);
  await tapKeys(page, 'Plus');
  await expect(latexField(page)).toHaveValue('11+11');

  const start = {x, y: middle.y};
  await dragMouse(page, start, shifted(start, 200, 0));
  await tapKeys(page, 'Square root');
  await expect(latexField(page)).toHaveValue(raw`\sqrt{11+11}`);
});

test('overlapping taps lose no key, and a held Backspace repeats', async ({
  page,
}) => {
  const screen = await page.context().newCDPSession(page);
  const finger = async (id, name) => ({
    id,
    ...(await boxOf(button(keyboard(page), name))).middle,
  });
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', {type, touchPoints});
  const [one, two, three] = [
    await finger(0, '1'),
    await finger(1, '2'),
    await finger(2, '3'),
  ];
  await touch('touchStart', one);
  await touch('touchStart', one, two);
  await touch('touchEnd', one);
  await touch('touchStart', two, three);
  await touch('touchEnd');
  await expect(latexField(page)).toHaveValue('123');

  await touch('touchStart', await finger(0, 'Backspace'));
  await expect(latexField(page)).toHaveValue('');
  await touch('touchEnd');
  await tapKeys(page, '4, 5');
  await expect(latexField(page)).toHaveValue('45');
});

test('a hardware keyboard types, copies, pastes and saves', async ({page}) => {
  await page.keyboard.type('1/y');
  for (const key of ['Control+a', 'Control+c', 'End', '+', 'Control+v']) {
    await page.keyboard.press(key);
  }
  await expect(latexField(page)).toHaveValue(raw`\frac{1}{y}+\frac{1}{y}`);
  await button(page, 'Copy LaTeX').click();
  expect(await clipboardOf(page)).toBe(raw`\frac{1}{y}+\frac{1}{y}`);

  await button(keyboard(page), '2').click();
  await page.keyboard.press('Enter');
  await expect(formulas(page)).toHaveCount(1);
});

test('the full-size view is KaTeX with its own fonts and MathML', async ({
  page,
}) => {
  await page.keyboard.type('sqrtx');
  await button(page, 'Full size').tap();
  const view = page.frameLocator('iframe');
  await expect(view.locator('math msqrt')).toHaveText('x');
  const fonts = await view
    .locator('body')
    .evaluate(async () => (await document.fonts.load('1em KaTeX_Main')).length);
  expect(fonts).toBe(1);

  await page.keyboard.type('2');
  await button(page, 'Close').tap();
  await expect(latexField(page)).toHaveValue(raw`\sqrt{x}`);
});
