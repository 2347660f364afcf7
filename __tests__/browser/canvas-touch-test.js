import {
  boxOf,
  choose,
  expectNear,
  formulas,
  latexField,
  longPress,
  shifted,
  swipe,
  texts,
} from './board';
import {button, expect, importSource, test} from './helpers';

test.use({hasTouch: true, isMobile: true});

const SOURCE =
  'Find every real number for which\n\n$$x^2-5x+6=0$$\n\n$$(x-2)(x-3)=0$$';

test('a finger drags a formula, which stays there, and a tap opens it', async ({
  page,
}) => {
  await importSource(page, SOURCE);
  const {middle} = await boxOf(formulas(page).last());
  const dropped = shifted(middle, 60, 220);
  await swipe(page, [[middle, dropped]]);
  expectNear((await boxOf(formulas(page).last())).middle, dropped);
  await page.reload();
  expectNear((await boxOf(formulas(page).last())).middle, dropped);
  await formulas(page).last().tap();
  await expect(latexField(page)).toHaveValue('(x-2)(x-3)=0');
});

test('a wide text pans the board until it is selected', async ({page}) => {
  await importSource(page, SOURCE);
  const formula = await boxOf(formulas(page).first());
  const {middle} = await boxOf(texts(page));
  const lower = shifted(middle, 0, 200);
  await swipe(page, [[middle, lower]]);
  expectNear(await boxOf(formulas(page).first()), shifted(formula, 0, 200));

  await texts(page).tap();
  await button(page, 'Back').tap();
  await swipe(page, [[lower, shifted(lower, 0, 200)]]);
  expectNear((await boxOf(texts(page))).middle, shifted(lower, 0, 200));
  expectNear(await boxOf(formulas(page).first()), shifted(formula, 0, 200));
});

test('a pinch zooms around the fingers, and moves no item', async ({page}) => {
  await importSource(page, SOURCE);
  const before = await boxOf(formulas(page).first());
  const finger = (side) => [
    shifted(before.middle, 20 * side, 0),
    shifted(before.middle, 50 + 40 * side, 100),
  ];
  await swipe(page, [finger(-1), finger(1)]);
  const after = await boxOf(formulas(page).first());
  expect(after.width / before.width).toBeCloseTo(2, 1);
  expectNear(after.middle, shifted(before.middle, 50, 100));
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a long press starts picking several items', async ({page}) => {
  await importSource(page, SOURCE);
  await longPress(page, (await boxOf(formulas(page).first())).middle);
  await choose(page, 'Select more');
  await texts(page).tap();
  await expect(page.getByText('2 selected')).toBeVisible();
  await button(page, 'Delete').tap();
  await expect(formulas(page)).toHaveCount(1);
  await expect(texts(page)).toHaveCount(0);
});

test('a fling carries on, and only what is near is mounted', async ({page}) => {
  const lines = Array.from(
    {length: 400},
    (_, index) => `$$\\frac{${index}}{x}$$`,
  );
  await importSource(page, lines.join(' '));
  const tenth = page.getByRole('button', {name: /^Formula: \D*10\D*$/});
  await expect(tenth).toBeInViewport();
  await swipe(
    page,
    [
      [
        {x: 300, y: 700},
        {x: 300, y: 400},
      ],
    ],
    {isFling: true},
  );
  await expect(tenth).toHaveCount(0);
  expect(await formulas(page).count()).toBeLessThan(60);
});
