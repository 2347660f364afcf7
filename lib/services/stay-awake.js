import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {useEffect, useId} from 'react';
import {usePlatform} from './context';

// In turn, so that a release never overtakes its request. A browser may refuse
// either, and then the screen merely dims as usual.
let lastCall = Promise.resolve();
function setAwake(tag, isAwake) {
  lastCall = lastCall
    .then(() =>
      isAwake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag),
    )
    .catch(() => {});
}

/** Keeps the screen on while `enabled`. */
export function useStayAwake(enabled) {
  const {watchForeground} = usePlatform();
  const tag = useId();
  useEffect(() => {
    if (!enabled) return undefined;
    setAwake(tag, true);
    // A browser takes the lock away from a tab that is hidden.
    const unwatch = watchForeground((isInFront) => setAwake(tag, isInFront));
    return () => {
      unwatch();
      setAwake(tag, false);
    };
  }, [enabled, tag, watchForeground]);
}
