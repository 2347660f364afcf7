import {useCallback, useEffect, useRef, useState} from 'react';
import {runInSlices} from '../work';

const SLOW_MS = 300;
const PROGRESS_MS = 100;
const IDLE = {busy: false, slow: false, progress: undefined};

const begin = (work, controls) =>
  typeof work === 'function' ? work(controls) : runInSlices(work, controls);

/**
 * Runs one piece of long work at a time: a generator, or an async function of
 * `{signal, onProgress}`. `run` gives its result, or undefined once cancelled.
 */
export function useWork() {
  const [state, setState] = useState(IDLE);
  const running = useRef(null);

  const cancel = useCallback(() => {
    running.current?.abort();
    setState(IDLE);
  }, []);

  const run = useCallback(async (work) => {
    running.current?.abort();
    running.current = new AbortController();
    const {signal} = running.current;
    const show = (change) => {
      if (!signal.aborted) setState((shown) => ({...shown, ...change}));
    };

    let shownAt = Date.now();
    function onProgress(progress) {
      if (Date.now() - shownAt < PROGRESS_MS) return;
      shownAt = Date.now();
      show({progress});
    }

    show({...IDLE, busy: true});
    const slowTimer = setTimeout(() => show({slow: true}), SLOW_MS);
    try {
      const result = await begin(work, {signal, onProgress});
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      clearTimeout(slowTimer);
      show(IDLE);
    }
  }, []);

  useEffect(() => cancel, [cancel]);

  return {...state, run, cancel};
}
