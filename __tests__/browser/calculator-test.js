import {choose} from './board';
import {button, expect, test} from './helpers';

const result = (page) => page.getByRole('status', {name: 'Result'});
const history = (page) => page.getByRole('listitem');

async function pressKeys(page, names) {
  for (const name of names.split(', ')) await button(page, name).click();
}

test.beforeEach(({page}) => page.goto('/calculator'));

test('(1+2i)(3-i) is 5+5i', async ({page}) => {
  await pressKeys(
    page,
    'Open bracket, 1, Plus, 2, i, Close bracket, Open bracket, 3, Minus, i, Close bracket',
  );
  await expect(result(page)).toHaveText('5+5i');
  await pressKeys(page, 'Equals');
  await expect(history(page)).toHaveText('5+5i');
});

test('angles follow the switch, with inverse and hyperbolic functions', async ({
  page,
}) => {
  await pressKeys(page, '2nd, arcsin, 1');
  await expect(result(page)).toHaveText('1.570796');
  await page.getByRole('radio', {name: 'DEG'}).click();
  await expect(result(page)).toHaveText('90');
  await pressKeys(page, 'All clear, hyp, cosh, 1');
  await expect(result(page)).toHaveText('1.543081');
});

test('a hardware keyboard goes on from the last answer', async ({page}) => {
  await expect(page.getByRole('textbox', {name: 'Calculation'})).toBeFocused();
  await page.keyboard.type('1/3=*6\n+1/0');
  await expect(history(page)).toHaveText(['2', '0.333333']);
  await expect(result(page)).toHaveText('Undefined');
});

test('the history and the memory outlast a reload, and can be used again', async ({
  page,
}) => {
  await pressKeys(page, '5, nCr, 2, Add to memory, 3, Subtract from memory');
  const other = await page.context().newPage();
  await other.goto('/calculator');
  await expect(other.getByRole('main')).toContainText('Memory7');
  await other.close();
  await page.reload();
  await button(page, 'Use the result 10').click();
  await pressKeys(page, 'Recall memory');
  await expect(result(page)).toHaveText('70');

  await button(page, 'More').click();
  await choose(page, 'Clear history');
  await button(page, 'Clear history').click();
  await expect(history(page)).toHaveCount(0);
});
