import {preloadScreens} from '../screens';
import {runInSlices} from '../work';

const FIRST_SCREEN_MS = 500;

/**
 * Readies the likeliest screens while the first is being looked at. It is for a
 * browser, which compiles code as it first runs; a phone has bytecode.
 */
export const preload = () =>
  setTimeout(() => runInSlices(preloadScreens()), FIRST_SCREEN_MS);
