import {AxeBuilder} from '@axe-core/playwright';
import {choose, formulas} from './board';
import {
  button,
  createDocument,
  expect,
  expectCanvas,
  importSource,
  test,
} from './helpers';

const card = (page, title) => button(page, new RegExp(`^${title} Today`));

async function act(page, title, action) {
  await button(page, `Actions for ${title}`).click();
  await choose(page, action);
}

async function listWaves(page) {
  await importSource(page, '# Waves\n\n$$v=f\\lambda$$');
  const id = page.url().split('/').at(-1);
  await button(page, 'Back').click();
  return id;
}

const damageFilesOf = (id) =>
  new Promise((resolve) => {
    indexedDB.open('quadrille').onsuccess = ({target}) => {
      const files = target.result
        .transaction('files', 'readwrite')
        .objectStore('files');
      files.getAllKeys().onsuccess = (found) =>
        found.target.result
          .filter((path) => path.includes(id))
          .forEach((path) => files.put('{"cut', path));
      files.transaction.oncomplete = () => resolve();
    };
  });

test('a fresh install shows the empty state and Create', async ({page}) => {
  await page.goto('/');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(button(page, 'Create')).toBeVisible();
});

test('a document is listed with its date and a thumbnail', async ({page}) => {
  await listWaves(page);
  await expect(
    card(page, 'Waves').locator('path[fill="#222222"]').first(),
  ).toBeVisible();
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
});

test('renaming refuses a blank title, and lasts', async ({page}) => {
  await listWaves(page);
  await act(page, 'Waves', 'Rename');
  const field = page.getByRole('textbox', {name: 'Title'});
  await expect(field).toBeFocused();
  await field.fill(' ');
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await expect(button(page, 'Rename')).toBeDisabled();
  await field.fill('Optics');
  await field.press('Enter');
  await expect(card(page, 'Optics')).toBeVisible();
  await page.reload();
  await expect(card(page, 'Optics')).toBeVisible();
});

test('a duplicate has the same items', async ({page}) => {
  await listWaves(page);
  await act(page, 'Waves', 'Duplicate');
  await card(page, 'Waves copy').click();
  await expect(formulas(page)).toHaveCount(1);
});

test('deleting asks first', async ({page}) => {
  await listWaves(page);
  await act(page, 'Waves', 'Delete');
  await button(page, 'Cancel').click();
  await act(page, 'Waves', 'Delete');
  await button(page, 'Delete').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('a damaged document is reported, and the others open', async ({page}) => {
  const id = await listWaves(page);
  await createDocument(page);
  await page.evaluate(damageFilesOf, id);
  await page.goto('/');
  await expect(page.getByText('This document is damaged')).toBeVisible();
  await card(page, 'Untitled').click();
  await expectCanvas(page);
});

test('Back, Forward and reload follow the address', async ({page}) => {
  await createDocument(page);
  await page.goBack();
  await expect(card(page, 'Untitled')).toBeVisible();
  await page.goForward();
  await expectCanvas(page);
  await button(page, 'More').click();
  await choose(page, 'Import LaTeX');
  await expect(page).toHaveURL(/import\?documentId=/);
  await page.reload();
  await expect(page.getByText('Add to the end of')).toBeVisible();
  await button(page, 'Back').click();
  await expectCanvas(page);
  await page.reload();
  await button(page, 'Back').click();
  await expect(card(page, 'Untitled')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('an unknown address opens the list', async ({page}) => {
  await page.goto('/no/such/page');
  await expect(button(page, 'Create')).toBeVisible();
});

test.describe('on a device in Spanish', () => {
  test.use({locale: 'es-MX'});

  test('the app speaks Spanish', async ({page}) => {
    await page.goto('/');
    await expect(page.getByText('Aún no hay documentos')).toBeVisible();
  });
});
