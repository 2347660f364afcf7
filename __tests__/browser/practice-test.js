import {button, expect, test} from './helpers';

const field = (page) => page.getByRole('textbox', {name: 'Your answer'});

async function answer(page, keys, verdict) {
  await field(page).click();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(keys);
  await button(page, 'Check').click();
  await expect(page.getByText(verdict, {exact: true})).toBeVisible();
}

const expectFigures = (page, ...names) =>
  Promise.all(
    names.map((name) =>
      expect(page.getByRole('group', {name, exact: true})).toBeVisible(),
    ),
  );

/** Reloads once every save that has been started has ended. */
async function restart(page) {
  const locks = () =>
    page.evaluate(async () => JSON.stringify(await navigator.locks.query()));
  await expect.poll(locks).not.toContain('practice');
  await page.reload();
}

test.beforeEach(({page}) => page.goto('/practice'));

test('x+1 answers the first task, scores once, and is remembered', async ({
  page,
}) => {
  await answer(page, 'x-1', 'Not equal');
  await answer(page, 'x+2-1', 'Equal, but it can be simpler');
  await answer(page, 'x+', 'Not checked yet');
  await expectFigures(page, 'Streak 0', 'Score 0');
  await answer(page, 'x+1', 'Correct');
  await expectFigures(page, 'Streak 1', 'Best 1', 'Score 10');

  await restart(page);
  await answer(page, '1+x', 'Correct');
  await expectFigures(page, 'Streak 1', 'Best 1', 'Score 10');
  await button(page, 'Next').click();
  await answer(page, '0', 'Not equal');
  await expectFigures(page, 'Streak 0', 'Best 1', 'Score 10');

  await button(page, 'Attempts').click();
  await expect(page.getByText(/^Correct · /)).toHaveCount(2);
  await expect(page.getByText(/^Not accepted · /)).toHaveCount(3);
});

test('a task whose solution was shown scores nothing, even after a restart', async ({
  page,
}) => {
  await button(page, 'Show solution').click();
  await expect(page.getByText('1. Difference of squares')).toBeVisible();
  await restart(page);
  await answer(page, 'x+1', 'Correct');
  await expectFigures(page, 'Streak 0', 'Score 0');
});

test('each level keeps its answer, and Enter checks and goes on', async ({
  page,
}) => {
  await field(page).click();
  await page.keyboard.type('x+');
  await page.getByRole('radio', {name: '3'}).click();
  await expect(page.getByText('Simplify · 30 points')).toBeVisible();
  await page.getByRole('radio', {name: '1'}).click();
  await page.keyboard.type('1\n');
  await expect(page.getByText('Solved · 10 points earned')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Simplify · 10 points')).toBeVisible();
});
