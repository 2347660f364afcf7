import {
  bottomOf,
  createItem,
  documentFromBlocks,
  fillFigure,
  usedFiles,
} from '../../lib/document';

const photoOf = (widthPx, heightPx, orientation = 1) => ({
  localUri: 'a.jpg',
  mime: 'image/jpeg',
  widthPx,
  heightPx,
  orientation,
});

test.each([
  [photoOf(4000, 3000), 320, 240],
  [photoOf(4000, 3000, 6), 240, 320],
  [photoOf(200, 100), 200, 100],
  [photoOf(1, 1), 96, 96],
])('%j starts at %d by %d', (photo, width, height) => {
  expect(createItem('image', photo)).toMatchObject({width, height});
});

test('a filled figure keeps its place and caption, and makes room', () => {
  const document = documentFromBlocks({
    title: 'Forces',
    blocks: [
      {kind: 'figure', name: 'ramp.png', caption: 'A ramp'},
      {kind: 'formula', latex: 'F=ma'},
    ],
  });
  const [{id, y}] = document.items;
  const filled = fillFigure(document, id, photoOf(3000, 4000));
  const [image, formula] = filled.items;
  expect(image).toMatchObject({
    id,
    y,
    kind: 'image',
    payload: {caption: 'A ramp'},
  });
  expect(formula.y).toBeGreaterThan(bottomOf(image));
  expect(usedFiles(filled)).toEqual(['a.jpg']);
});
