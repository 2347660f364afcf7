import {imageSize} from 'image-size';

import {exportAs} from './exporting';
import {button, createDocument, expect, importSource, test} from './helpers';

const SOURCE = '# Ratios\n\nHalf of it is\n\n$$\\frac{1}{2}$$';

test('a formula as PNG at 2× has twice the pixels of 1× each way', async ({
  page,
}) => {
  await importSource(page, '$$\\sqrt{x^2+1}$$');
  const single = imageSize((await exportAs(page, 'PNG', '1×')).bytes);
  const double = imageSize((await exportAs(page, 'PNG', '2×')).bytes);
  expect(single.width).toBeGreaterThan(60);
  expect(double).toMatchObject({
    width: 2 * single.width,
    height: 2 * single.height,
  });
});

test('a document is saved under its title as PDF, LaTeX and MATLAB', async ({
  page,
}) => {
  await importSource(page, SOURCE);
  for (const [format, name, content] of [
    ['PDF', 'Ratios.pdf', '%PDF-'],
    ['LaTeX', 'Ratios.tex', 'Half of it is\n\\[\n  \\frac{1}{2}'],
    ['MATLAB', 'Ratios_script.m', 'result = 1 ./ 2'],
  ]) {
    const file = await exportAs(page, format);
    expect(file.name).toBe(name);
    expect(file.bytes.toString()).toContain(content);
  }
});

test('a board too large for one image offers a smaller scale', async ({
  page,
}) => {
  await importSource(page, `${SOURCE}\n\n`.repeat(40));
  await button(page, 'Export').click();
  await page.getByRole('radio', {name: 'PNG'}).click();
  await expect(page.getByText('too large for one image')).toBeVisible();
  await expect(button(page, 'Download')).toBeDisabled();
  await button(page, 'Use 1×').click();
  await expect(button(page, 'Download')).toBeEnabled();
});

test('an empty document offers no export', async ({page}) => {
  await createDocument(page);
  await expect(button(page, 'Export')).toBeDisabled();
});
