import {button, createDocument, expect, test} from './helpers';

test.beforeEach(async ({page}) => {
  await createDocument(page);
  await button(page, 'Add formula').click();
  await page.getByLabel('LaTeX', {exact: true}).fill('x^2-1');
});

for (const action of ['Search online', 'Ask AI']) {
  test(`offline, ${action} says that it needs a connection`, async ({
    page,
    context,
  }) => {
    await context.setOffline(true);
    await button(page, action).click();
    await expect(page.getByText('Needs internet connection')).toBeVisible();
  });
}

test('Search online opens the chosen site with the formula', async ({page}) => {
  await page.evaluate(() => {
    window.open = (address) => {
      window.opened = address;
    };
  });
  await button(page, 'Search online').click();
  await button(page, 'Web search').click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toBe('https://duckduckgo.com/?q=x%5E2-1');
});

test('with no hint address, Ask AI says why it sends nothing', async ({
  page,
}) => {
  await button(page, 'Ask AI').click();
  await expect(page.getByText('has no hint service')).toBeVisible();
});
