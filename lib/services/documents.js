import {useMemo} from 'react';
import {useObserved, useStore} from './context';

export function useDocumentList() {
  const store = useStore();
  return {...useObserved(store.list), reload: store.load};
}

/** One document and one history, shared by every screen that names its id. */
export function useDocument(id) {
  const store = useStore();
  const {source, actions} = useMemo(
    () => ({
      source: {
        subscribe: (listener) => (id ? store.watch(id, listener) : () => {}),
        get: () => store.stateOf(id),
      },
      actions: {
        edit: (change, options) => store.opened(id)?.edit(change, options),
        undo: () => store.opened(id)?.undo(),
        redo: () => store.opened(id)?.redo(),
        saveViewport: (viewport) => store.opened(id)?.saveViewport(viewport),
      },
    }),
    [store, id],
  );
  const state = useObserved(source);
  return {...state, ...actions, viewport: store.opened(id)?.viewport() ?? null};
}

export function useSaveState() {
  const store = useStore();
  return {problem: useObserved(store.saveProblem), retry: store.flush};
}
