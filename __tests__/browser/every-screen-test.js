import {AxeBuilder} from '@axe-core/playwright';
import {animationsEnded, button, expect, test} from './helpers';
import {LEGS, userOf} from './walk';

const SERIOUS = ['serious', 'critical'];

async function seriousFaults(page) {
  await animationsEnded(page);
  // The only frame is sandboxed, so axe can't run inside it.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => SERIOUS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

test('every screen works offline, is accessible and asks no other site', async ({
  page,
  context,
  baseURL,
}) => {
  test.setTimeout(600000);
  page.setDefaultTimeout(60000);
  const origins = new Set();
  context.on('request', (request) =>
    origins.add(new URL(request.url()).origin),
  );
  await page.goto('/');
  await expect(button(page, 'Create')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  const user = userOf(page, 'en');
  // A sheet may start to open while axe is looking, so a fault must last.
  const see = (stop) =>
    expect
      .poll(() => seriousFaults(page), {message: stop, timeout: 90000})
      .toEqual([]);
  for (const leg of LEGS) await test.step(leg.name, () => leg(user, see));
  expect([...origins]).toEqual([baseURL]);
});
