import {
  addFormula,
  answerPrompt,
  choose,
  formulas,
  latexField,
  startFormula,
  texts,
} from './board';
import {button, createDocument, expect, test} from './helpers';

test.beforeEach(({page}) => createDocument(page));

const result = (page) =>
  page.getByRole('group', {name: 'Result'}).getByRole('img').first();
const task = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name: new RegExp(`^${name}`)});

test('a result stands beside its formula until that is edited', async ({
  page,
}) => {
  await startFormula(page, '\\int_0^1 x^2 dx', 'Evaluate');
  await expect(button(page, 'Remove result')).toBeVisible();
  await expect(result(page)).toHaveAccessibleName(/0\D+333333$/);
  await button(page, 'Save').click();
  await expect(formulas(page)).toHaveAccessibleName(/0\D+333333$/);
  await formulas(page).click();
  await latexField(page).fill('\\int_0^2 x^2 dx');
  await button(page, 'Save').click();
  await expect(formulas(page)).not.toHaveAccessibleName(/0\D+333333/);
});

test('missing values are asked for, and results follow the table', async ({
  page,
}) => {
  await startFormula(page, 'F=ma', 'Evaluate');
  await answerPrompt(page, 'Value of m', '2');
  await answerPrompt(page, 'Value of a', '5m');
  await expect(result(page)).toHaveAccessibleName(/20$/);
  await button(page, 'Save').click();

  await button(page, 'More').click();
  await choose(page, 'Variables');
  await page.getByRole('button', {name: /^m,? equals/}).click();
  await answerPrompt(page, 'Value of m', '3');
  await button(page, 'Close').click();
  await expect(formulas(page)).toHaveAccessibleName(/45$/);
  await button(page, 'Undo').click();
  await expect(formulas(page)).toHaveAccessibleName(/20$/);
});

test('the table names a cycle, and warns about i', async ({page}) => {
  await startFormula(page, 'a=i+1', 'Add to variables');
  await button(page, 'Variables').click();
  await button(page, 'Add variable').click();
  await answerPrompt(page, 'New variable', 'i=2a');
  await expect(page.getByText('depend on each other')).toHaveCount(2);
  await expect(page.getByText('not the imaginary unit')).toBeVisible();
});

test('one of several statements is picked', async ({page}) => {
  await startFormula(page, 'a=0,\\ 1/a', 'Evaluate');
  await task(page, '.*(over|fraction)').click();
  await expect(result(page)).toHaveAccessibleName(/Undefined/);
});

test('the roots of an equation become a new formula', async ({page}) => {
  await startFormula(page, 'x^2-5x+6=0', 'Solve');
  await task(page, 'Solve equation').click();
  await expect(formulas(page)).toHaveCount(2);
  await expect(formulas(page).last()).toHaveAccessibleName(
    /x,? equals,? 2.*x,? equals,? 3/,
  );
  await expect(formulas(page).last()).toBeInViewport();
});

test('a long answer breaks into lines, and shows whole', async ({page}) => {
  await startFormula(page, 'x^7-3x^4+2x-11=0', 'Solve');
  const roots = task(page, 'Solve equation').getByRole('img').first();
  await expect(roots).toBeInViewport({ratio: 0.99});
});

test('a singular system gives its rank', async ({page}) => {
  await startFormula(page, 'x+y=3, 2x+2y=6', 'Solve');
  await expect(page.getByText('No unique solution: rank 1')).toBeVisible();
  await task(page, 'Linear system').click();
  await expect(texts(page)).toHaveAccessibleName(/No unique solution: rank 1/);
});

test('a system is ticked from the document', async ({page}) => {
  await addFormula(page, 'x-y=1');
  await startFormula(page, 'x+y=3', 'Solve');
  await task(page, 'Linear system').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Place on canvas').click();
  await expect(formulas(page).last()).toHaveAccessibleName(
    /x,? equals,? 2.*y,? equals,? 1/,
  );
});

test('an integral with no closed form asks for limits', async ({page}) => {
  await startFormula(page, '\\int e^{-x^2}dx', 'Solve');
  await task(page, 'Integral').click();
  await expect(page.getByText('Enter both limits')).toBeVisible();
  await button(page, 'Lower limit').click();
  await answerPrompt(page, 'Lower limit', '0');
  await button(page, 'Upper limit').click();
  await answerPrompt(page, 'Upper limit', '1');
  await button(page, 'Place on canvas').click();
  await expect(formulas(page).last()).toHaveAccessibleName(/0\D+746824/);
});
