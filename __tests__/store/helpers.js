import {
  addAtEnd,
  createDocument,
  createItem,
  reviseItem,
} from '../../lib/document';
import {createDevice} from './device';

export const wait = (milliseconds) =>
  jest.advanceTimersByTimeAsync(milliseconds);

export const adding = (latex) => (document) =>
  addAtEnd(document, createItem('formula', {latex}));

export const rewriting = (at, latex) => (document) =>
  reviseItem(document, document.items[at].id, {latex});

export const documentOf = (title, formulas) =>
  formulas.reduce(
    (document, latex) => adding(latex)(document),
    createDocument({title}),
  );

export const linesOf = (store) => store.list.get().documents;

/** Holds a document open, as a screen does. */
export async function open(store, id) {
  const close = store.watch(id, () => {});
  const opened = store.opened(id);
  await opened.loaded;
  const document = () => opened.state.get().document;
  return {
    ...opened,
    close,
    document,
    problem: () => opened.state.get().problem?.code,
    formulas: () => document().items.map(({payload}) => payload.latex),
  };
}

/** A device that stores one document, with that document open. */
export async function startWith(formulas) {
  const device = createDevice();
  const store = await device.launch();
  const document = documentOf('Algebra', formulas);
  const {id} = document;
  await store.create(document);
  return {
    device,
    store,
    id,
    canvas: await open(store, id),
    reopen: async () => open(await device.restart(), id),
    pathOf: (name) => `documents/${id}/${name}`,
  };
}
