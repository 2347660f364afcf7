import {animationsEnded, button, expect, importSource, test} from './helpers';
import {enlargeText, layoutFaults} from './layout';
import {LEGS, userOf} from './walk';
import {phoneFaults} from './yoga';

const SMALL = {width: 320, height: 568};
const UPRIGHT = {width: 390, height: 844};
const SIDEWAYS = {width: 844, height: 390};

// The walk's document has a long title, which may end in an ellipsis.
const isTitle = (text) => /^A.ball/.test(text);

for (const [name, locale, viewport, textScale] of [
  ['in Spanish on a small phone', 'es', SMALL, 1],
  ['with large text', 'en', UPRIGHT, 1.3],
]) {
  test.describe(name, () => {
    test.use({locale, viewport});

    test('every screen fits, upright and on its side, in a browser and in Yoga', async ({
      page,
    }) => {
      test.setTimeout(600000);
      await page.goto('/');
      await page.evaluate(enlargeText, textScale);
      const faults = async () => {
        await animationsEnded(page);
        const labels = await page.evaluate(layoutFaults);
        return [
          ...labels.filter((label) => !isTitle(label)),
          ...(await phoneFaults(page)),
        ];
      };
      const see = async (stop) => {
        for (const size of [SIDEWAYS, viewport]) {
          await page.setViewportSize(size);
          await page.evaluate(() => new Promise(requestAnimationFrame));
          await expect.poll(faults, `${stop} at ${size.width} px`).toEqual([]);
        }
      };
      const user = userOf(page, locale);
      for (const leg of LEGS) await test.step(leg.name, () => leg(user, see));
    });
  });
}

test('Export shows all its choices, and they stay in place', async ({page}) => {
  await importSource(page, '$$x^2$$');
  await button(page, 'Export').click();
  const formats = page.getByRole('radiogroup', {name: 'Format'});
  for (const size of [UPRIGHT, SMALL, SIDEWAYS]) {
    await page.setViewportSize(size);
    const tops = new Set();
    for (const name of ['LaTeX', 'PNG', 'MATLAB', 'PDF']) {
      await formats.getByRole('radio', {name}).click();
      tops.add((await formats.boundingBox()).y);
    }
    expect(tops.size).toBe(1);
    await expect(page.getByRole('radio', {name: 'A4'})).toBeInViewport({
      ratio: 0.99,
    });
  }
});
