import fc from 'fast-check';

import {addItems, itemPicture} from '../../lib/document';
import {pagePicture} from '../../lib/export';
import {markBounds} from '../../lib/typeset';
import {
  documentOf,
  formula,
  formulasAt,
  labelledTriangle,
  pagesOf,
  text,
} from './documents';

const countOf = (char, marks) =>
  marks.filter((mark) => mark.char === char).length;

function marksOffPaper(page) {
  return pagePicture(page)
    .marks.map(markBounds)
    .filter(
      ({x, y, width, height}) =>
        x < 0 || y < 0 || x + width > page.width || y + height > page.height,
    );
}

test('an item on the sheet keeps its size and its distance from the edge', () => {
  const [{placement}] = pagesOf(formulasAt([200, 64]));
  expect(placement).toEqual({x: expect.closeTo(0, 0), y: 0, scale: 1});
});

test('a long text breaks between lines, and each glyph is printed once', () => {
  const document = documentOf(text('A lazy dog. '.repeat(600)));
  const pages = pagesOf(document);
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.map(({placement}) => placement.scale)).toEqual(
    pages.map(() => 1),
  );
  expect(
    countOf(
      'z',
      pages.flatMap((page) => pagePicture(page).marks),
    ),
  ).toBe(600);
  expect(pages.flatMap(marksOffPaper)).toEqual([]);
});

test('an empty stretch makes no blank page', () => {
  expect(pagesOf(formulasAt([200, 0], [200, 9000]))).toHaveLength(2);
});

test('what lies far beside the sheet is printed after it, at full size', () => {
  const pages = pagesOf(formulasAt([-9000, 0], [200, 0]));
  expect(
    pages.map(({pieces, placement}) => [pieces[0].item.x, placement.scale]),
  ).toEqual([
    [200, 1],
    [-9000, 1],
  ]);
});

test('a formula taller than a page is shrunk onto one', () => {
  const document = documentOf(
    formula(`\\begin{matrix}${'1\\\\'.repeat(80)}\\end{matrix}`),
  );
  const pages = pagesOf(document);
  expect(itemPicture(document.items[0]).height).toBeGreaterThan(
    pages[0].height,
  );
  expect(pages).toHaveLength(1);
  expect(marksOffPaper(pages[0])).toEqual([]);
});

test('a page does not end on a heading', () => {
  const sections = Array.from({length: 60}, () => [
    text('## Task'),
    formula('\\int_0^1\\frac{a}{b}'),
  ]);
  const ends = pagesOf(documentOf(...sections.flat())).map(
    ({pieces}) => pieces.at(-1).item.kind,
  );
  expect(new Set(ends)).toEqual(new Set(['formula']));
});

test('a page does not end between a drawing and its labels', () => {
  const {items} = formulasAt([200, 0], [200, 500]);
  const pages = pagesOf(addItems(labelledTriangle(950), items));
  expect(pages.map(({pieces}) => pieces.length)).toEqual([2, 6]);
});

test('wherever formulas lie, each is printed once and whole', () => {
  const coordinate = fc.integer({min: -2000, max: 3000});
  const places = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(places, fc.constantFrom('a4', 'letter'), (all, page) => {
      const pages = pagesOf(formulasAt(...all), {page});
      expect(
        countOf(
          'b',
          pages.flatMap((each) => pagePicture(each).marks),
        ),
      ).toBe(all.length);
      expect(pages.flatMap(marksOffPaper)).toEqual([]);
    }),
    {seed: 1, numRuns: 50},
  );
});

test('pages can be found only as far down as they are needed', () => {
  const document = documentOf(text('A lazy dog. '.repeat(1200)));
  const topsOf = (options) => pagesOf(document, options).map(({top}) => top);
  expect(topsOf().length).toBeGreaterThan(3);
  expect(topsOf({downTo: 1500})).toEqual(topsOf().slice(0, 3));
});
