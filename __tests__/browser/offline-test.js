import {formulas} from './board';
import {button, expect, importSource, test} from './helpers';

test('once the service worker is ready, a reload needs no network', async ({
  page,
  context,
}) => {
  await importSource(page, '$$x^2=9$$');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  await formulas(page).click();
  await button(page, 'Full size').click();
  await expect(page.frameLocator('iframe').locator('.katex-html')).toHaveText(
    'x2=9',
  );
});
