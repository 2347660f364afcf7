import {fireEvent, screen} from '@testing-library/react-native';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {launch, settle, tap} from './helpers';
import {system} from './phone';

jest.mock('expo-keep-awake');
jest.useFakeTimers();

test('a formula is found, explained and put into a new document', async () => {
  await launch();
  await tap('Reference');
  fireEvent.changeText(screen.getByLabelText('Search formulas'), 'hooke');
  await settle();
  await tap('Hooke’s law');
  expect(screen.getByText('spring constant (N/m)')).toBeTruthy();
  await tap('Insert Hooke’s law');
  await tap('New document');
  expect(screen.getAllByTestId('item-formula')).toHaveLength(1);
});

test('an answer from the keys is scored, and the screen stays awake meanwhile', async () => {
  await launch();
  await tap('Practice');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  for (const name of ['x', 'Plus', '1']) {
    fireEvent(screen.getByRole('button', {name}), 'accessibilityAction');
    await settle();
  }
  await tap('Check');
  expect(screen.getByText('Correct')).toBeTruthy();
  expect(JSON.parse(system.preferences.get('practice'))).toEqual({
    streak: 1,
    best: 1,
    score: 10,
  });

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await tap('Reference');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
