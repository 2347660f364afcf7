import {useDeferredValue} from 'react';

/**
 * Whether a large part that `isWanted` may be mounted yet. It follows a moment
 * later, in a render that React does in slices, so the tap isn't held up.
 */
export const useDeferredMount = (isWanted = true) =>
  useDeferredValue(isWanted, false) && isWanted;
