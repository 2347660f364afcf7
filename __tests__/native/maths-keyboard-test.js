import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {WebView} from 'react-native-webview';
import {launch, tap, wait} from './helpers';

jest.useFakeTimers();

async function pressKeys(...names) {
  for (const name of names) {
    fireEvent(screen.getByLabelText(name), 'accessibilityAction');
    await wait(20);
  }
}

const latex = () => screen.getByLabelText('LaTeX').props.value;

describe('the Formula Editor', () => {
  beforeEach(async () => {
    await launch();
    await tap('Create');
    await tap('Add formula');
  });

  test('loses no overlapping tap, and repeats a held Backspace', async () => {
    fireEvent(screen.getByLabelText('7'), 'layout', {
      nativeEvent: {layout: {width: 7, height: 5}},
    });
    const {onTouchesDown, onTouchesUp} = getByGestureTestId('keys').handlers;
    const land = (id, x, y) =>
      act(() =>
        onTouchesDown({changedTouches: [{id, x: x + 0.5, y: y + 0.5}]}),
      );
    const lift = (id) => act(() => onTouchesUp({changedTouches: [{id}]}));

    [3, 4, 5, 3, 4].forEach((column, at) => {
      land(at % 2, column, 0);
      lift((at + 1) % 2);
    });
    lift(0);
    expect(latex()).toBe('78978');

    land(0, 6, 4);
    await wait(480);
    lift(0);
    await wait(1000);
    expect(latex()).toBe('78');
  });

  test('keeps the keys and the LaTeX in step, one keyboard at a time', async () => {
    const report = (event) =>
      act(() =>
        DeviceEventEmitter.emit(event, {endCoordinates: {screenY: 500}}),
      );
    report('keyboardDidShow');
    expect(screen.queryByLabelText('Squared')).toBeNull();
    fireEvent.changeText(screen.getByLabelText('LaTeX'), '\\alpha');
    report('keyboardDidHide');
    await pressKeys('Squared');
    expect(latex()).toBe('\\alpha^{2}');
  });

  test('shows KaTeX in a web view that goes nowhere else', async () => {
    await pressKeys('pi');
    await tap('Full size');
    const {props} = screen.UNSAFE_getByType(WebView);
    expect(props.source.html).toContain('<mi>π</mi>');
    expect(
      props.onShouldStartLoadWithRequest({url: 'https://example.com'}),
    ).toBe(false);
  });
});

test('the Calculator keeps its history across a restart', async () => {
  await launch();
  await tap('Calculator');
  await pressKeys('6', 'Times', '7', 'Equals');
  screen.unmount();
  await launch();
  await tap('Calculator');
  expect(screen.getByLabelText('Use the result 42')).toBeTruthy();
});
