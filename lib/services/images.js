import {useEffect, useState} from 'react';
import {useStore} from './context';

const NONE = {};

/** Addresses by which a document's image files can be shown, by name. */
export function useImageUris(documentId, names) {
  const store = useStore();
  const [uris, setUris] = useState(NONE);
  // Callers make a new array on every render.
  const joinedNames = names.join('/');

  useEffect(() => {
    if (!joinedNames) return undefined;
    let isWanted = true;
    const entryOf = async (name) => [
      name,
      await store.imageUri(documentId, name).catch(() => null),
    ];
    Promise.all(joinedNames.split('/').map(entryOf)).then((entries) => {
      if (isWanted) setUris(Object.fromEntries(entries));
    });
    return () => {
      isWanted = false;
    };
  }, [store, documentId, joinedNames]);

  return uris;
}

export const useImageUri = (documentId, name) =>
  useImageUris(documentId, name ? [name] : [])[name] ?? null;
