import {test as base, expect} from '@playwright/test';

export {expect};

/** Playwright's `test`, which also fails if the page throws or logs an error. */
export const test = base.extend({
  context: async ({context}, runTest) => {
    const errors = [];
    context.on('weberror', (thrown) => errors.push(thrown.error().stack));
    context.on('console', (entry) => {
      if (entry.type() === 'error') errors.push(entry.text());
    });
    await runTest(context);
    expect(errors).toEqual([]);
  },
});

export const button = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const radio = (scope, name) =>
  scope.getByRole('radio', {name, exact: true});

export const pick = (scope, name) => radio(scope, name).click();

/** Presses `control`, which opens the file picker, and picks a file there. */
export async function pickFile(control, file) {
  const choosing = control.page().waitForEvent('filechooser');
  await control.click();
  await (await choosing).setFiles(file);
}

export const pickPhoto = (control, buffer) =>
  pickFile(control, {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});

/** A sheet has its place, its contrast and its role only once it has come in. */
export const animationsEnded = (page) =>
  page.waitForFunction(
    () =>
      document
        .getAnimations()
        .every(
          ({playState, effect}) =>
            playState !== 'running' ||
            effect.getTiming().iterations === Infinity,
        ) &&
      [...document.querySelectorAll('[aria-modal]')].at(-1)?.role !== null,
  );

export const expectCanvas = (page) =>
  expect(button(page, 'Add formula')).toBeVisible();

/** Starts the app and ends on the canvas of a new, empty document. */
export async function createDocument(page) {
  await page.goto('/');
  await button(page, /^(Create|New)$/).click();
  await expectCanvas(page);
}

/** Starts the app and ends on the canvas of a document imported from `text`. */
export async function importSource(page, text) {
  await page.goto('/');
  await button(page, 'Import LaTeX').click();
  await page.getByRole('textbox', {name: 'LaTeX source'}).fill(text);
  await button(page, 'Import').click();
  await expectCanvas(page);
}
