import {answerPrompt, boxOf, formulas, latexField, startFormula} from './board';
import {button, createDocument, expect, pick, test} from './helpers';

const tex = String.raw;

test.beforeEach(({page}) => createDocument(page));

const sheet = (page) => page.getByRole('dialog', {name: 'Transform'});
const selection = (page) => page.getByRole('img', {name: /^Selected: /});
const offers = (page) =>
  page.getByRole('group', {name: 'Rules'}).getByRole('button');

const transform = (page, latex) => startFormula(page, latex, 'Transform');

async function expectPlacedBelow(page, latex) {
  await expect(formulas(page)).toHaveCount(2);
  const [original, result] = [formulas(page).first(), formulas(page).last()];
  expect((await boxOf(result)).y).toBeGreaterThan((await boxOf(original)).y);
  await result.click();
  await expect(latexField(page)).toHaveValue(latex);
}

test('a tapped part is rewritten, and the rest stays as it was', async ({
  page,
}) => {
  await transform(page, tex`\dfrac{\cos 2x}{\cos x - \sin x}`);
  const {middle} = await boxOf(selection(page));
  await page.mouse.click(middle.x + 20, middle.y - 18);
  await expect(selection(page)).toHaveAccessibleName(/^Selected: 2,? x$/);
  await expect(page.getByText('No rule fits this part')).toBeVisible();
  await button(page, 'Select more').click();
  await offers(page).filter({hasText: 'Double angle, sine only'}).click();
  await expectPlacedBelow(page, tex`\dfrac{1-2\sin^2 x}{\cos x - \sin x}`);
});

test('Place on canvas stays in view under a long answer', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await transform(page, 'x^2-5x+6=a+b+c+d+f+g+h+k');
  await pick(page, 'Solve for');
  await expect(button(page, 'Place on canvas')).toBeEnabled();
  await expect(button(page, 'Place on canvas')).toBeInViewport({ratio: 1});
});

test('a rule that factors is not also named Factor', async ({page}) => {
  await transform(page, 'x^2-5x+6');
  await expect(offers(page).first()).toHaveText('Factor the trinomial');
});

test('a condition shows in the sheet and in the result', async ({page}) => {
  await transform(page, tex`\sqrt{(x+8)^2}`);
  const conditional = offers(page).nth(1);
  await expect(conditional.getByText('if', {exact: true})).toBeVisible();
  await conditional.click();
  await expectPlacedBelow(page, tex`x+8,\quad x\ge-8`);
});

test('Substitute brackets what needs it', async ({page}) => {
  await transform(page, 'x^2-x');
  await pick(page, 'Substitute');
  await button(page, 'Replace with').click();
  await answerPrompt(page, 'Replace with', 'a+1');
  await button(page, 'Place on canvas').click();
  await expectPlacedBelow(page, '(a+1)^2-(a+1)');
});

test('a value stands on the baseline of its letter', async ({page}) => {
  await transform(page, 'x^2');
  await pick(page, 'Substitute');
  await button(page, 'Replace with').click();
  const prompt = page.getByRole('dialog', {name: 'Replace with'});
  const footOf = async (name) => {
    const ink = prompt.getByRole('img', {name, exact: true}).locator('g');
    const {y, height} = await boxOf(ink.first());
    return y + height;
  };
  for (const letter of ['a', 'b']) {
    await latexField(prompt).fill(letter);
    expect(await footOf(letter)).toBeCloseTo(await footOf('x, equals'), 0);
  }
});

test('Solve for keeps both signs of a root', async ({page}) => {
  await transform(page, tex`E=\frac12mv^2`);
  await pick(page, 'Solve for');
  await pick(page, 'm');
  await pick(page, 'v');
  await button(page, 'Place on canvas').click();
  await expectPlacedBelow(page, tex`v=\pm\sqrt{\frac{2E}{m}}`);
});

test('a formula that can’t be read says where', async ({page}) => {
  await transform(page, tex`x+\foo`);
  await expect(sheet(page).getByText(/Unsupported construct/)).toBeVisible();
});
