import {useObserved, useStore} from './context';

export function useSettings() {
  const store = useStore();
  return [useObserved(store.settings), store.changeSettings];
}
