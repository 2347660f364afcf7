export const DOCUMENTS = 'documents';
export const JOURNAL = 'journal';

/** Ids arrive in URLs, so only a plain name may become part of a path. */
export const isPlainName = (name) => /^[\w-]+(\.\w+)?$/.test(name);

export const folderOf = (id) => `${DOCUMENTS}/${id}`;
export const slotPath = (id, slot) => `${folderOf(id)}/document-${slot}.json`;
export const summaryPath = (id) => `${folderOf(id)}/summary.json`;
export const viewportPath = (id) => `${folderOf(id)}/viewport.json`;
export const imageFolder = (id) => `${folderOf(id)}/images`;
export const imagePath = (id, name) => `${imageFolder(id)}/${name}`;
