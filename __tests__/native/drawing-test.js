import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {Image} from 'react-native-svg';
import {photo} from '../photos';
import {launch, press, settle} from './helpers';
import {choices} from './phone';

jest.useFakeTimers();

async function stroke(...points) {
  const {handlers} = getByGestureTestId('board-pen');
  const [first, ...rest] = points.map(([x, y]) => ({
    x,
    y,
    numberOfPointers: 1,
  }));
  await act(async () => {
    handlers.onBegin(first);
    rest.forEach(handlers.onUpdate);
    handlers.onFinalize();
  });
  await settle();
}

beforeEach(async () => {
  await launch();
  await press('Create');
});

test('a stroke takes the chosen tool, colour and width', async () => {
  await press('Draw');
  await press('Ellipse');
  await press(/^Colour and width/);
  await press('Red', 'radio');
  fireEvent(screen.getByLabelText('Width'), 'slidingComplete', 12);
  expect(screen.getByText('12 px #ff1654')).toBeOnTheScreen();
  await stroke([100, 100], [150, 120], [240, 160]);
  await press('Done');
  expect(screen.getByLabelText('Shape: Ellipse, Red')).toBeOnTheScreen();
});

test('a photo is shown from the document’s folder', async () => {
  choices.photo = {name: 'IMG_1.jpg', bytes: await photo(6).jpeg().toBuffer()};
  await press('Add image');
  await settle();
  const [shown] = within(screen.getByTestId('board')).UNSAFE_getAllByType(
    Image,
  );
  expect(shown.props.href).toMatch(/^file:.*\/images\/.*\.jpg$/);
});

test('denied photos are explained, with a way to Settings', async () => {
  choices.deniesPhotos = true;
  await press('Add image');
  expect(
    screen.getByText(/isn’t allowed to see your photos/),
  ).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
