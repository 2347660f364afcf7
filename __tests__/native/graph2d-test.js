import {act, fireEvent, screen} from '@testing-library/react-native';
import {imageSize} from 'image-size';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {launch, press, settle} from './helpers';
import {disk} from './phone';

jest.useFakeTimers();

async function pinch(from, to) {
  const {handlers} = getByGestureTestId('plot-pan');
  const apart = (reach) => ({
    allTouches: [-reach, reach].map((x) => ({x: 195 + x, y: 195})),
  });
  act(() => {
    handlers.onTouchesDown(apart(from));
    handlers.onTouchesMove(apart(to));
  });
  await settle();
}

async function addFunction(latex) {
  await press('Add function');
  fireEvent.changeText(screen.getByLabelText('LaTeX'), latex);
  await press('Done');
}

test('a curve is zoomed and traced, and a field is placed with its snapshot', async () => {
  await launch();
  await press('Create');
  await press('Add graph');
  await press('Graph 2D');
  await addFunction('x^2');
  await pinch(40, 80);
  expect(screen.getByLabelText('x maximum')).toHaveDisplayValue('2.5');
  await press('Trace');
  expect(screen.getByText('y 0.25')).toBeOnTheScreen();

  await press('z = f(x, y)', 'radio');
  await addFunction('xy');
  await press('Place on canvas');
  expect(await screen.findByTestId('item-graph2d')).toBeOnTheScreen();
  const [, snapshot] = [...disk.files].find(([path]) => path.endsWith('.png'));
  expect(imageSize(snapshot)).toMatchObject({type: 'png', width: 864});
}, 180000);
