// Drives the whole app. The test must use fake timers.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {phonePlatform} from '../../lib/platform/phone';
import {createStore} from '../../lib/store';
import './phone';

export const BOARD = {width: 390, height: 788};

export const wait = (milliseconds) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Twice, since what one render starts may only show after the next. */
export async function settle() {
  await wait(600);
  await wait(600);
}

export async function send(element, ...event) {
  fireEvent(element, ...event);
  await settle();
}

export const press = (name, role = 'button') =>
  send(screen.getByRole(role, {name}), 'press');

/** Presses what has this label, or else shows this text. */
export const tap = (name) =>
  send(screen.queryByLabelText(name) ?? screen.getByText(name), 'press');

export const layOut = (testId, layout) =>
  send(screen.getByTestId(testId), 'layout', {nativeEvent: {layout}});

/** Acts on an element as a screen reader does. */
export const activate = (element) =>
  send(element, 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});

export async function launch() {
  render(<App />);
  await settle();
}

export async function storeDocument(document) {
  const store = createStore(phonePlatform);
  await store.load();
  await store.create(document);
  return store;
}

export async function launchAndOpen(title) {
  await launch();
  await tap(title);
  await layOut('board', BOARD);
}

export async function openOnPhone(document) {
  await storeDocument(document);
  await launchAndOpen(document.title);
}
