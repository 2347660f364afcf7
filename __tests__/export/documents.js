import UPNG from 'upng-js';

import {
  addItems,
  createDocument,
  createItem,
  createShape,
  documentFromBlocks,
} from '../../lib/document';
import {paginate} from '../../lib/export';
import {createSurface} from '../../lib/plot';
import {finish} from '../../lib/work';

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

/** A ring around a formula, an arrow from it to a note, and a photo on its side. */
export function markedWorksheet() {
  const pen = {stroke: '#ff1654', fill: null, strokeWidth: 3};
  const photo = {
    localUri: 'photo.png',
    widthPx: 32,
    heightPx: 16,
    mime: 'image/png',
    orientation: 6,
  };
  const pixels = Uint8Array.from({length: 32 * 16 * 4}, (_, index) =>
    index % 4 === 3 ? 255 : index * (index % 4),
  );
  const document = addItems(createDocument({title: 'Worksheet'}), [
    createItem('formula', {latex: 'x=42'}, {x: 200, y: 100}),
    createShape({...pen, type: 'ellipse', points: [180, 84, 280, 130]}),
    createShape({...pen, type: 'arrow', points: [280, 110, 340, 200]}),
    createItem(
      'text',
      {markdown: 'Check this **root**.'},
      {x: 300, y: 200, width: 200},
    ),
    createItem('image', photo, {x: 200, y: 300}),
  ]);
  return {
    document,
    readImage: () => new Uint8Array(UPNG.encode([pixels.buffer], 32, 16, 0)),
  };
}

/** A triangle of three lines with its apex at `top`, and a letter beside each corner. */
export function labelledTriangle(top) {
  const side = (...points) =>
    createShape({type: 'line', points, strokeWidth: 2});
  const letter = (latex, x, y) => createItem('formula', {latex}, {x, y});
  const base = top + 120;
  return addItems(createDocument({title: 'Triangle'}), [
    side(200, base, 400, base),
    side(400, base, 300, top),
    side(300, top, 200, base),
    letter('A', 170, base),
    letter('B', 412, base),
    letter('C', 292, top - 32),
  ]);
}

/** Every mode of graph, using a variable. */
export function graphsDocument() {
  const surfaces = [
    createSurface('implicit', {exprs: ['x^2+y^2+z^2=a']}),
    createSurface('parametric', {exprs: ['v\\cos u', 'v\\sin u', '0']}),
  ];
  const graphs = [
    [
      'graph2d',
      {functions: ['a\\tan x', '\\pm\\sqrt{1-x^2}', '2', 'x^2+y^2=9']},
    ],
    ['graph2d', {mode: 'xyHeat', functions: ['\\sin x\\cos y']}],
    ['graph2d', {mode: 'xyHeat', style: 'contours', functions: ['xy']}],
    ['graph2d', {mode: 'complex', functions: ['\\frac{z^2-1}{z^2+1}']}],
    ['graph3d', {surfaces}],
  ];
  return addItems(
    createDocument({title: 'Graphs', variables: {a: '2'}}),
    graphs.map(([kind, payload], index) =>
      createItem(kind, payload, {x: 157, y: 500 * index}),
    ),
  );
}

export const pagesOf = (document, options) =>
  finish(paginate(document, options));
