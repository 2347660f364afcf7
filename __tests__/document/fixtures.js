import {
  addItems,
  createDocument,
  createItem,
  overlaps,
} from '../../lib/document';

/** An item of exactly this size, named by its id. */
export const block = (id, x, y, width = 100, height = 72) => ({
  ...createItem('figure', {}, {x, y, width, height}),
  id,
});

export const documentOf = (...items) =>
  addItems(createDocument({title: 'Test'}), items);

export const idsOf = (items) => items.map(({id}) => id).join(' ');

export const topsOf = ({items}) =>
  Object.fromEntries(items.map(({id, y}) => [id, y]));

export const anyOverlap = ({items}) =>
  items.some((item, index) =>
    items.slice(0, index).some((other) => overlaps(item, other)),
  );
