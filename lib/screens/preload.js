// From the lowest layer up, so that each step runs little.
const STEPS = [
  () => require('../import'),
  () => require('./import'),
  () => require('../algebra'),
  () => require('../solver'),
  () => require('../plot'),
  () => require('../export'),
  () => require('../ui'),
  () => require('./editors'),
  () => require('./export'),
  () => require('./canvas'),
];

/** Work that runs the code of Import and the Canvas, one of which nearly every visit opens. */
export function* preloadScreens() {
  for (const load of STEPS) {
    load();
    yield;
  }
}
