import {button, createDocument, expect, expectCanvas, test} from './helpers';

const search = (page, query) =>
  page.getByRole('textbox', {name: 'Search formulas'}).fill(query);

test('topics are browsed, symbols explained, and formulas searched', async ({
  page,
}) => {
  await page.goto('/reference');
  await page.getByRole('radio', {name: 'Physics'}).click();
  await button(page, 'Electricity').click();
  await page.getByText('Ohm’s law', {exact: true}).click();
  await expect(page.getByText('resistance (Ω)')).toBeVisible();

  await search(page, 'λ photon');
  await expect(page.getByText('Momentum of a photon')).toBeVisible();
  await search(page, 'zebra');
  await expect(page.getByText('No formula found')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(
    page.getByRole('heading', {name: 'Direct current'}),
  ).toBeVisible();
});

test('a formula goes into a new document, ready to compute', async ({page}) => {
  await page.goto('/reference');
  await search(page, 'weight');
  await button(page, 'Insert Weight').click();
  await button(page, 'New document').click();
  await expectCanvas(page);
  await page.getByTestId('item-formula').press('Enter');
  await button(page, 'Evaluate').click();
  await expect(page.getByRole('textbox', {name: 'Value of m'})).toBeFocused();
  await page.keyboard.type('2\n');
  await expect(page.getByRole('img', {name: /19\D+62/}).first()).toBeVisible();
});

test('a formula goes into a chosen document', async ({page}) => {
  await createDocument(page);
  await button(page, 'Back').click();
  await page.getByRole('tab', {name: 'Reference'}).click();
  await button(page, 'Insert Square of a sum').click();
  await button(page.getByRole('dialog'), 'Untitled').click();
  await button(page, 'Open').click();
  await expect(page.getByTestId('item-formula')).toHaveCount(1);
});
