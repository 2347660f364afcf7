import {button, createDocument, expect, radio, test} from './helpers';

test('settings survive a restart, and deleting all data leaves a fresh install', async ({
  page,
}) => {
  await createDocument(page);
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await radio(page, 'Degrees').click();
  await radio(page, 'Español').click();
  await expect(radio(page, 'Grados')).toBeChecked();

  await page.reload();
  await expect(radio(page, 'Grados')).toBeChecked();
  await button(page, 'Eliminar todos los datos').click();
  await button(page, 'Eliminar').click();
  await expect(page.getByText('No documents yet')).toBeVisible();

  await page.reload();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(radio(page, 'Radians')).toBeChecked();
});

test('the licences of what is bundled can be read', async ({page}) => {
  await page.goto('/settings');
  await button(page, 'Licences').click();
  await button(page, '@babel/runtime').click();
  await expect(page.getByText('Permission is hereby granted')).toBeVisible();
});

test('the space bar picks a choice', async ({page}) => {
  await page.goto('/settings');
  await radio(page, 'Degrees').press('Space');
  await expect(radio(page, 'Degrees')).toBeChecked();
});
