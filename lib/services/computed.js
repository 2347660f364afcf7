import {useCallback, useEffect, useState} from 'react';
import {useWork} from './work';

/**
 * Runs the work that `start` gives, and again whenever `start` changes. `value`
 * is undefined until that work is done, while `latest` may be of earlier work.
 * `isStopped` says that it was cancelled, or ended in an `error`.
 */
export function useComputed(start) {
  const {run, cancel, progress} = useWork();
  const [ended, setEnded] = useState({});

  const compute = useCallback(() => {
    run(start()).then(
      (value) => value !== undefined && setEnded({start, value}),
      (error) => setEnded({start, error}),
    );
  }, [run, start]);
  useEffect(compute, [compute]);

  const busy = ended.start !== start;
  const {value, error} = busy ? {} : ended;
  return {
    value,
    error,
    latest: ended.value,
    busy,
    isStopped: !busy && value === undefined,
    progress,
    cancel() {
      cancel();
      setEnded({start});
    },
    retry() {
      setEnded({});
      compute();
    },
  };
}
