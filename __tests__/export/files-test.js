import {fileName, pngSize, writeHtmlPages, writePdf} from '../../lib/export';
import {
  documentOf,
  formula,
  formulasAt,
  markedWorksheet,
  pagesOf,
  text,
} from './documents';

test.each([
  ['Week 3: limits / sums?', 'Week 3 limits sums.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Größe 解', 'Größe 解.pdf'],
  ['100% #1', '100 1.pdf'],
  ['...', 'Quadrille.pdf'],
])('%s is saved as %s', (title, expected) => {
  expect(fileName(title, 'pdf')).toBe(expected);
});

test.each([2, 3])('a PNG at %i× is an exact multiple', (scale) => {
  const document = documentOf(formula('\\sqrt{x^2+1}'));
  const {width, height} = pngSize(document, 1);
  expect(pngSize(document, scale)).toEqual({
    width: width * scale,
    height: height * scale,
    fits: true,
  });
});

test.each([
  [8192, 2048, true],
  [8193, 100, false],
  [4096, 4096, true],
  [4096, 4097, false],
])('whether %i by %i pixels fit in one image is %s', (width, height, fits) => {
  const items = [{x: 0, y: 0, width: width - 32, height: height - 32}];
  expect(pngSize({items}, 1)).toEqual({width, height, fits});
});

test.each([
  ['a4', '595.28 841.89'],
  ['letter', '612 792'],
])('both ways to a PDF give the previewed %s pages', async (page, size) => {
  const document = formulasAt([200, 0], [200, 2000], [200, 4000]);
  const pdf = Buffer.from(await writePdf(document, {page})).toString('latin1');
  expect(pagesOf(document, {page})).toHaveLength(3);
  expect(pdf.split(`/MediaBox[0 0 ${size}]`)).toHaveLength(4);
  expect((await writeHtmlPages(document, {page})).match(/<svg/g)).toHaveLength(
    3,
  );
});

test('a title and a text stay text in the HTML pages', async () => {
  const markup = '</title></text><script>解</script>';
  const html = await writeHtmlPages({
    ...documentOf(text(markup)),
    title: markup,
  });
  expect(html).not.toContain('<script');
  expect(html).toContain('&lt;script&gt;');
});

test('HTML pages of more than 40 MB are given up', async () => {
  const {document} = markedWorksheet();
  const readImage = () => new Uint8Array(30e6);
  expect(await writeHtmlPages(document, {readImage})).toBeNull();
});

test('an empty document is refused', async () => {
  await expect(writePdf(documentOf())).rejects.toMatchObject({
    code: 'exporting.empty',
  });
});
