import {AxeBuilder} from '@axe-core/playwright';
import {formulas, texts} from './board';
import {exportAs} from './exporting';
import {
  button,
  expect,
  expectCanvas,
  importSource,
  pick,
  pickFile,
  test,
} from './helpers';

const EXERCISE = String.raw`## Exercise 2

$$x ^ { 2 } - 5 x + 6 = 0$$

$$\frac{1}{2$$

$$v=\sqrt{2gh}+\vO$$`;

const sourceField = (page) => page.getByRole('textbox', {name: 'LaTeX source'});
const block = (page, position) =>
  page.getByRole('group', {name: `Block ${position}`, exact: true});
const manyFormulas = (length) =>
  Array.from(
    {length},
    (_, index) => `$$x_{${index}}=\\frac{${index}}{7}$$\n\n`,
  ).join('');
const exportedTex = async (page) =>
  (await exportAs(page, 'LaTeX')).bytes.toString();

async function preview(page, text) {
  await page.goto('/import');
  await sourceField(page).fill(text);
  await pick(page, 'Preview');
}

const pickSource = (page, name, contents) =>
  pickFile(button(page, 'Pick file'), {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(contents),
  });

async function dropFile(page, name, text) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text], file.name));
      return transfer;
    },
    {name, text},
  );
  await page.dispatchEvent('body', 'drop', {dataTransfer});
}

for (const source of [
  'This is a ratio.\n\\frac{a}{b}',
  'This is a ratio.\n\\[\\frac{a}{b}\\]',
  'This is a ratio $\\frac{a}{b}$ of lengths.',
  'This is a ratio \\frac{a}{b} of lengths.',
]) {
  test(`${JSON.stringify(source)} gives one formula and one text, both exported`, async ({
    page,
  }) => {
    await importSource(page, source);
    await expect(formulas(page)).toHaveCount(1);
    await expect(texts(page)).toHaveCount(1);
    const tex = await exportedTex(page);
    expect(tex).toContain('\\frac{a}{b}');
    expect(tex).toContain('This is a ratio');
  });
}

test('a repair shows the original, which can be kept', async ({page}) => {
  await preview(page, EXERCISE);
  await expect(page.getByText('3 formulas, 1 text')).toBeVisible();
  await expect(block(page, 3)).toContainText('\\frac{1}{2');
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await button(page, 'Keep original').click();
  await expect(button(page, '1 repaired')).toBeHidden();
  await button(page, 'Repair').click();
  await expect(button(page, '1 repaired')).toBeVisible();
});

test('blocks that are edited or left out stay so when the source changes', async ({
  page,
}) => {
  await preview(page, EXERCISE);
  await block(page, 2).getByRole('checkbox').click();
  await button(block(page, 4), 'Edit').click();
  await block(page, 4).getByRole('textbox').fill('v=v_0');
  await expect(button(page, '1 to check')).toBeHidden();
  await pick(page, 'Source');
  await sourceField(page).fill(`First words.\n\n${EXERCISE}`);
  await button(page, 'Import').click();
  const tex = await exportedTex(page);
  expect(tex).toMatch(/First words[^]*v=v_0/);
  expect(tex).not.toMatch(/5 ?x/);
});

test('the switch decides whether inline formulas become items too', async ({
  page,
}) => {
  await preview(page, 'Since $a+b=3$, we are done.');
  await expect(page.getByText('1 formula, 1 text')).toBeVisible();
  await page.getByRole('switch').click();
  await expect(page.getByText('1 text', {exact: true})).toBeVisible();
});

test('Paste previews the clipboard', async ({page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/import');
  await page.evaluate(() => navigator.clipboard.writeText('$$E=mc^2$$'));
  await button(page, 'Paste').click();
  await expect(block(page, 1)).toBeVisible();
});

test('a dropped file makes a document, or joins the open one as one step', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Create').hover();
  await dropFile(page, 'Week 3.TEX', '\ufeff\\[a=1\\]\r\n');
  await button(page, 'Import').click();
  await expect(page.getByRole('heading', {name: 'Week 3'})).toBeVisible();
  await expectCanvas(page);
  await dropFile(page, 'more.md', '$$b=2$$\n\n$$c=3$$');
  await button(page, 'Import').click();
  await expect(formulas(page)).toHaveCount(3);
  await button(page, 'Undo').click();
  await expect(formulas(page)).toHaveCount(1);
});

test('a bad file names its cause, and what was typed stays', async ({page}) => {
  await page.goto('/import');
  await sourceField(page).fill('x^2');
  for (const [name, contents, cause] of [
    ['blank.tex', '', 'blank.tex is empty'],
    ['page.png', [0x89, 0x50, 0x4e, 0x47], 'page.png is a picture'],
    ['old.tex', [0x63, 0xe9, 0x20], 'old.tex isn’t saved as UTF-8'],
    ['huge.tex', 'x'.repeat(6e6), 'larger than 5 MB'],
  ]) {
    await pickSource(page, name, contents);
    await expect(page.getByText(cause)).toBeVisible();
  }
  await expect(sourceField(page)).toHaveValue('x^2');
});

test('leaving with typed text asks first', async ({page}) => {
  await page.goto('/');
  await button(page, 'Import LaTeX').click();
  await sourceField(page).fill('x^2');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(sourceField(page)).toHaveValue('x^2');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Create')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('among 5,000 blocks few are mounted, and a count jumps to its block', async ({
  page,
}) => {
  await page.goto('/import');
  await pickSource(
    page,
    'long.md',
    `${manyFormulas(3999)}$$\\vO$$\n\n${manyFormulas(1000)}`,
  );
  await expect(page.getByText('5,000 formulas')).toBeVisible();
  await button(page, '1 to check').click();
  await expect(block(page, 4000)).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
  await button(page, 'Import').click();
  await expectCanvas(page);
});

test('a count visits each of its blocks in turn, among rows of any height', async ({
  page,
}) => {
  const stretch = `${manyFormulas(150)}${'Some words. '.repeat(60)}\n\n`;
  await page.goto('/import');
  await pickSource(page, 'mixed.md', `${stretch}$$\\vO$$\n\n`.repeat(3));
  for (const position of [152, 304, 456, 152]) {
    await button(page, '3 to check').click();
    await expect(block(page, position)).toBeInViewport({ratio: 0.9});
  }
});

test('a block that is edited at the foot of the screen comes into view', async ({
  page,
}) => {
  await preview(page, `${manyFormulas(30)}$$\\vO$$`);
  await button(page, '1 to check').click();
  await button(block(page, 31), 'Edit').click();
  await expect(button(page, 'Done')).toBeInViewport({ratio: 1});
  await page.setViewportSize({width: 390, height: 520});
  await expect(button(page, 'Done')).toBeInViewport({ratio: 1});
});

test('a long reading can be cancelled', async ({page}) => {
  await page.goto('/import');
  await pickSource(page, 'longer.md', manyFormulas(45000));
  await button(page, 'Cancel').click();
  await expect(button(page, 'Read again')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});
