import {useCallback, useRef, useState} from 'react';
import {useComputed, usePlatform, useStore} from '../../services';
import {loadParts} from './parts';

/** Meshes surfaces as they change. The last `parts` stay until the next are ready. */
export function useParts(surfaces, {id, variables}) {
  const store = useStore();
  const platform = usePlatform();
  const [parts, setParts] = useState([]);
  const earlier = useRef(parts);

  const start = useCallback(
    () => async (controls) => {
      const sources = {document: {id, variables}, store, platform};
      const loaded = await loadParts(
        surfaces,
        earlier.current,
        sources,
        controls,
      );
      earlier.current = loaded;
      if (!controls.signal.aborted) setParts(loaded);
      return loaded;
    },
    [surfaces, id, variables, store, platform],
  );

  return {...useComputed(start), parts};
}
