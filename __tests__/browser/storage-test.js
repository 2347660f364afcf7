import {addFormula, formulas} from './board';
import {button, createDocument, expect, expectCanvas, test} from './helpers';

const notice = (page) =>
  page.getByText('Your latest changes are not saved').filter({visible: true});

async function addFormulas(page, ...latexes) {
  for (const latex of latexes) await addFormula(page, latex);
}

async function openSecondTab(page) {
  const other = await page.context().newPage();
  await other.goto(page.url());
  await expectCanvas(other);
  return other;
}

test('a reload right after an edit loses nothing', async ({page}) => {
  await createDocument(page);
  for (const count of [1, 2, 3]) {
    await button(page, 'Add formula').click();
    await page.getByRole('textbox', {name: 'LaTeX'}).fill(`x^${count}`);
    const reloaded = page.waitForEvent('load');
    await button(page, 'Save').evaluate((save) => {
      save.click();
      setTimeout(() => window.location.reload());
    });
    await reloaded;
    await expect(formulas(page)).toHaveCount(count);
  }
});

test('with storage full a notice stays, export works and the last good copy opens', async ({
  page,
}) => {
  await createDocument(page);
  await addFormulas(page, 'a', 'b', 'c');
  await page.reload();
  await expect(formulas(page)).toHaveCount(3);
  await page.evaluate(() => {
    const refuse = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = refuse;
    Storage.prototype.setItem = refuse;
  });
  await addFormulas(page, 'd');
  await expect(notice(page)).toBeVisible();

  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
  await expect(notice(page)).toBeVisible();

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.accept());
  await Promise.all([asked, page.reload()]);
  await expect(formulas(page)).toHaveCount(3);
});

test('a stale tab overwrites no newer work', async ({page}) => {
  // With its news silenced, the other tab stays stale.
  await page.addInitScript(() => {
    BroadcastChannel.prototype.postMessage = () => {};
  });
  await createDocument(page);
  await addFormulas(page, 'a');
  await page.reload();
  const stale = await openSecondTab(page);
  await addFormulas(page, 'b', 'c');
  await page.reload();
  await expect(formulas(page)).toHaveCount(3);

  await expect(formulas(stale)).toHaveCount(1);
  await stale.mouse.move(200, 600);
  await stale.mouse.wheel(0, 20);
  await addFormulas(stale, 'd');
  await expect(formulas(stale)).toHaveCount(4);
  await expect(formulas(page)).toHaveCount(4);
});
