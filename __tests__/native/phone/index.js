import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, StyleSheet} from 'react-native';
import {outputs} from './outputs';

export {CACHES, DOCUMENTS, disk} from './disk';
export {choices} from './pickers';
export {system} from './system';
export {outputs};

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

export const moveApp = (state) =>
  act(async () => appStateListeners.forEach((listener) => listener(state)));

/** Lays out the view that a PNG is captured from, once it is mounted. */
export async function layOutBackstage() {
  const stage = await screen.findByTestId('backstage', {
    includeHiddenElements: true,
  });
  const {width, height} = StyleSheet.flatten(stage.props.style);
  outputs.laidOut = {width, height};
  fireEvent(stage, 'layout', {
    nativeEvent: {layout: {x: -width, y: 0, width, height}},
  });
}
