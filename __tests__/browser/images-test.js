import sharp from 'sharp';
import {SECRET, photo} from '../photos';
import {choose} from './board';
import {exportAs} from './exporting';
import {
  button,
  createDocument,
  expect,
  importSource,
  pickPhoto,
  test,
} from './helpers';

const images = (page) => page.getByTestId('item-image');
const shown = (page) => page.getByTestId('board').locator('image');

async function addPhoto(page, orientation) {
  await pickPhoto(
    button(page, 'Add image'),
    await photo(orientation).jpeg().toBuffer(),
  );
  await expect(shown(page)).toHaveCount(1);
}

async function deleteOnlyDocument(page) {
  await page.getByRole('button', {name: /^(More|Actions)/}).click();
  await choose(page, 'Delete');
  await button(page, 'Delete').click();
  await expect(button(page, 'Create')).toBeVisible();
}

/** The names of the image files in the browser's storage. */
const storedImages = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await resultOf(indexedDB.open('quadrille'));
    const keys = await resultOf(
      database.transaction('files').objectStore('files').getAllKeys(),
    );
    database.close();
    return keys.filter((key) => key.endsWith('.jpg'));
  });

/** The colour of each quarter, as which of red, green and blue are lit. */
async function quartersOf(png) {
  const pixels = await sharp(png)
    .removeAlpha()
    .resize(2, 2, {fit: 'fill', kernel: 'nearest'})
    .raw()
    .toBuffer();
  return [...pixels]
    .map((value) => Number(value > 127))
    .join('')
    .match(/.../g);
}

test('a photo is upright in the PNG, however it was stored', async ({page}) => {
  await createDocument(page);
  for (let orientation = 1; orientation <= 8; orientation++) {
    await addPhoto(page, orientation);
    const {bytes} = await exportAs(page, 'PNG');
    expect(await quartersOf(bytes), `orientation ${orientation}`).toEqual([
      '100',
      '010',
      '001',
      '111',
    ]);
    await button(page, 'Undo').click();
  }
});

test('a duplicate outlives its original, and undo brings an image back', async ({
  page,
}) => {
  await createDocument(page);
  await addPhoto(page);
  for (const action of ['Duplicate', 'Delete', 'Delete']) {
    await images(page).first().click({button: 'right'});
    await choose(page, action);
  }
  await expect(images(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await page.reload();
  await expect(shown(page)).toHaveCount(1);
  const {bytes} = await exportAs(page, 'PDF');
  expect([bytes.includes('DCTDecode'), bytes.includes(SECRET)]).toEqual([
    true,
    false,
  ]);
});

test('deleting a document removes its images from storage', async ({page}) => {
  await createDocument(page);
  await addPhoto(page);
  expect(await storedImages(page)).toHaveLength(1);
  await button(page, 'Back').click();
  await deleteOnlyDocument(page);
  await expect.poll(() => storedImages(page)).toEqual([]);
});

test('an imported figure is filled, and its caption edited', async ({page}) => {
  await importSource(
    page,
    '\\begin{figure}\\includegraphics{ramp}\\caption{A ramp}\\end{figure} $$F=ma$$',
  );
  await pickPhoto(
    page.getByTestId('item-figure'),
    await photo().jpeg().toBuffer(),
  );
  await expect(images(page)).toHaveAccessibleName(/A ramp/);
  await images(page).click();
  await page.getByRole('textbox', {name: 'Caption'}).fill('A slope');
  await button(page, 'Save').click();
  await expect(images(page)).toHaveAccessibleName('Image: A slope');
});

test('a huge or incomplete file is refused with the reason', async ({page}) => {
  await createDocument(page);
  const whole = await photo().jpeg().toBuffer();
  for (const [bytes, reason] of [
    [Buffer.concat([whole], 21 * 2 ** 20), 'larger than 20 MB'],
    [whole.subarray(0, -40), 'damaged or incomplete'],
  ]) {
    await pickPhoto(button(page, 'Add image'), bytes);
    await expect(page.getByText(reason)).toBeVisible();
  }
  expect(await storedImages(page)).toEqual([]);
});

test('a WebP picture is taken, even under the name of a JPEG', async ({
  page,
}) => {
  await createDocument(page);
  await pickPhoto(button(page, 'Add image'), await photo().webp().toBuffer());
  await expect(shown(page)).toHaveCount(1);
});

test("a document's images go once no tab has it open", async ({page}) => {
  await createDocument(page);
  await addPhoto(page);
  await page.reload();
  const other = await page.context().newPage();
  // With its news silenced, this tab's deleting goes unheard.
  await other.addInitScript(() => {
    BroadcastChannel.prototype.postMessage = () => {};
  });
  await other.goto('/');
  await deleteOnlyDocument(other);
  expect(await storedImages(other)).toHaveLength(1);
  await page.close();
  await other.reload();
  await expect.poll(() => storedImages(other)).toEqual([]);
});
