import {useEffect, useEffectEvent} from 'react';
import {usePlatform} from './context';

/** While enabled, Android's Back calls `handler` instead of leaving the screen. */
export function useBack(handler, enabled = true) {
  const {watchBack} = usePlatform();
  const onBack = useEffectEvent(handler);
  useEffect(
    () => (enabled ? watchBack?.(() => onBack()) : undefined),
    [enabled, watchBack],
  );
}
