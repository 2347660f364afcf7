import {
  addItems,
  createDocument,
  createItem,
  documentFromBlocks,
} from '../../lib/document';

export const formula = (latex, more) => ({kind: 'formula', latex, ...more});
export const text = (markdown, more) => ({kind: 'text', markdown, ...more});

export const documentOf = (...blocks) =>
  documentFromBlocks({title: 'Notes', blocks});

/** A document with a formula at each `[x, y]`. */
export const formulasAt = (...places) =>
  addItems(
    createDocument({title: 'Notes'}),
    places.map(([x, y]) =>
      createItem('formula', {latex: '\\frac{a}{b}=c'}, {x, y}),
    ),
  );
