import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Quadrille} from '../../lib/app';
import {phonePlatform} from '../../lib/platform/phone';
import {system} from './phone';

jest.mock('expo-keep-awake');
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));

async function press(name) {
  fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
  await settle();
}

async function openTab(name) {
  render(<Quadrille platform={phonePlatform} />);
  await settle();
  await settle();
  await press(name);
}

test('a formula is found, explained and put into a new document', async () => {
  await openTab('Reference');
  fireEvent.changeText(screen.getByLabelText('Search formulas'), 'hooke');
  await settle();
  await press('Hooke’s law');
  expect(screen.getByText('spring constant (N/m)')).toBeTruthy();
  await press('Insert Hooke’s law');
  await press('New document');
  expect(screen.getAllByTestId('item-formula')).toHaveLength(1);
});

test('an answer from the keys is scored, and the screen stays awake meanwhile', async () => {
  await openTab('Practice');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  for (const name of ['x', 'Plus', '1']) {
    fireEvent(screen.getByRole('button', {name}), 'accessibilityAction');
    await settle();
  }
  await press('Check');
  expect(screen.getByText('Correct')).toBeTruthy();
  expect(JSON.parse(system.preferences.get('practice'))).toEqual({
    streak: 1,
    best: 1,
    score: 10,
  });

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Reference');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
