import {useEffect} from 'react';
import {useObserved, useStore} from './context';

/** Practice's `stats` and `progress`, null until read. */
export function usePracticeRecord() {
  const {practice} = useStore();
  useEffect(() => {
    practice.load();
  }, [practice]);
  return {
    stats: useObserved(practice.stats),
    progress: useObserved(practice.progress),
  };
}
