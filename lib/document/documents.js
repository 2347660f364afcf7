import {newId} from './ids';
import {KINDS} from './kinds';
import {LIMITS} from './limits';

const tidyTitle = (title) =>
  [...title.replace(/\s+/g, ' ').trim()].slice(0, LIMITS.title).join('');

export function createDocument({title, variables = {}}) {
  const now = new Date().toISOString();
  return {
    id: newId(),
    title: tidyTitle(title ?? '') || 'Untitled',
    createdAt: now,
    updatedAt: now,
    variables,
    items: [],
  };
}

/** A blank title changes nothing. */
export function renameDocument(document, wanted) {
  const title = tidyTitle(wanted);
  return title && title !== document.title ? {...document, title} : document;
}

export const copyDocument = ({variables, items}, title) => ({
  ...createDocument({title, variables}),
  items,
});

const filesOf = (document, role) =>
  document.items.flatMap(
    ({kind, payload}) => KINDS[kind][role]?.(payload) ?? [],
  );

/** The names of the files in the document's folder that its items show. */
export const usedFiles = (document) => filesOf(document, 'files');

/** Those, and the files that only an item's editor needs. */
export const keptFiles = (document) => [
  ...usedFiles(document),
  ...filesOf(document, 'sourceFiles'),
];
