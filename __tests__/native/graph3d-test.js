import {act, screen} from '@testing-library/react-native';
import {activateKeepAwakeAsync} from 'expo-keep-awake';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {addAtEnd, createDocument, createItem} from '../../lib/document';
import {phonePlatform} from '../../lib/platform/phone';
import {PHOTO, createSurface} from '../../lib/plot';
import {updateScene} from '../../lib/screens/graph3d';
import {layOut, openOnPhone, press, send, storeDocument} from './helpers';
import {disk} from './phone';
import {GLView, contexts, createContext} from './phone/gl';

jest.mock('expo-gl', () => jest.requireActual('./phone/gl'));
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const callsOf = (method) => method.mock.calls.length;

async function openSample() {
  await openOnPhone(createDocument({title: 'Scenes'}));
  await press('Add graph');
  await press(/^Graph 3D/);
  await press('Samples');
  await press('Ringed planet');
}

test('a sample is drawn, turned, textured and placed, and its GL memory freed', async () => {
  const gl = createContext();
  await openSample();
  await layOut('scene', {width: 390, height: 320});
  await send(screen.getByTestId('gl'), 'contextCreate', gl);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(gl.viewport).toHaveBeenLastCalledWith(0, 0, 1170, 960);
  expect(callsOf(gl.endFrameEXP)).toBe(1);

  act(() =>
    getByGestureTestId('scene-turn').handlers.onChange({
      changeX: 40,
      changeY: 0,
    }),
  );
  await press(/^Implicit · Bands/);
  await press('Colour and texture', 'radio');
  await press('Wood', 'radio');
  expect(callsOf(gl.endFrameEXP)).toBe(3);

  await press('Place on canvas');
  expect(screen.getByLabelText('3D graph: Ringed planet')).toBeTruthy();
  expect(
    [...disk.files.keys()].filter((path) => path.endsWith('.png')),
  ).toHaveLength(1);
  expect(callsOf(gl.deleteBuffer)).toBe(callsOf(gl.createBuffer));
  expect(GLView.destroyContextAsync).toHaveBeenCalledTimes(contexts.length - 1);
});

test('a phone with only OpenGL ES 2 is told so', async () => {
  const oldPhone = jest
    .spyOn(GLView, 'createContextAsync')
    .mockResolvedValue({...createContext(), supportsWebGL2: false});
  await openSample();
  oldPhone.mockRestore();
  expect(screen.getByText('3D graphics aren’t available here')).toBeTruthy();
});

test('a photo reaches expo-gl as a file with its size', async () => {
  const document = createDocument({title: 'Scenes'});
  const store = await storeDocument(document);
  const localUri = await store.addImage(document.id, {
    bytes: Uint8Array.of(1),
    mime: 'image/png',
  });
  const photo = {localUri, widthPx: 640, heightPx: 480};
  const item = createItem('graph3d', {
    surfaces: [createSurface('parametric', {textureId: PHOTO, photo})],
    snapshotVariables: {a: '1'},
  });
  const updating = updateScene(addAtEnd(document, item), {
    store,
    platform: phonePlatform,
  });
  await jest.advanceTimersByTimeAsync(1000);
  const {items} = await updating;
  expect(items[0].payload.snapshotUri).toMatch(/\.png$/);
  expect(
    contexts.at(-1).texSubImage2D.mock.calls.map((call) => call.at(-1)),
  ).toContainEqual({
    localUri: expect.stringMatching(`^file://.*${localUri}$`),
    width: 640,
    height: 480,
  });
});

test('a view that fails leaves the scene to be edited and placed', async () => {
  await openSample();
  await layOut('scene', {width: 390, height: 320});
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await send(screen.getByTestId('gl'), 'contextCreate', {});
  logError.mockRestore();
  expect(screen.getByText(/^This part stopped working/)).toBeOnTheScreen();
  await press('Place on canvas');
  expect(screen.getByTestId('item-graph3d')).toBeOnTheScreen();
});
