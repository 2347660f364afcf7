import {act, render, screen} from '@testing-library/react-native';
import {imageSize} from 'image-size';
import {Image} from 'react-native';
import {phonePlatform as platform} from '../../lib/platform/phone';
import {
  CACHES,
  DOCUMENTS,
  choices,
  disk,
  layOutBackstage,
  outputs,
  system,
} from './phone';

const bytes = Uint8Array.of(0, 200, 255);
const cached = () =>
  [...disk.files.keys()].filter((path) => path.startsWith(CACHES));

describe('files', () => {
  const {files} = platform;

  test('are written, listed, copied and removed by relative path', async () => {
    await files.write('a/b/one.json', '{"x":1}');
    await files.writeBytes('a/two.png', bytes);
    await files.copy('a/two.png', 'c/two.png');
    expect(disk.files.get(`${DOCUMENTS}/a/b/one.json`).toString()).toBe(
      '{"x":1}',
    );
    expect(await files.readStart('a/b/one.json', 4)).toBe('{"x"');
    expect(await files.list('a')).toEqual(['b', 'two.png']);
    await files.remove('a');
    expect(await files.read('a/b/one.json')).toBeNull();
    expect(await files.readBytes('c/two.png')).toEqual(bytes);
    expect(await files.uri('c/two.png')).toBe(
      'file:///app%20data/documents/c/two.png',
    );
  });

  test.each([
    ['read', null],
    ['readStart', null],
    ['readBytes', null],
    ['uri', null],
    ['remove', null],
    ['list', []],
  ])('%s of a missing path gives %j', async (call, expected) => {
    expect(await files[call]('missing')).toEqual(expected);
  });

  test('an empty file is not taken for a missing one', async () => {
    await files.write('empty', '');
    expect(await files.readStart('empty', 10)).toBe('');
  });
});

describe('pickers', () => {
  test.each(['pickTextFile', 'pickImage'])(
    '%s gives null when cancelled',
    async (picker) => {
      expect(await platform[picker]()).toBeNull();
    },
  );

  test.each([
    ['pickTextFile', 'file', bytes],
    ['pickTextFile', 'file', new Uint8Array()],
    ['pickImage', 'photo', bytes],
  ])('%s reads a %s and leaves no copy', async (picker, choice, content) => {
    choices[choice] = {name: 'Examen nº 1', bytes: content};
    const file = await platform[picker]();
    expect(file.name).toBe('Examen nº 1');
    expect(await file.readBytes()).toEqual(content);
    expect(cached()).toEqual([]);
  });

  test('a file that cannot be copied is refused by name', async () => {
    choices.file = {name: 'cloud.tex', bytes, isUnreachable: true};
    await expect(
      (await platform.pickTextFile()).readBytes(),
    ).rejects.toMatchObject({
      code: 'store.fileUnreadable',
      values: {name: 'cloud.tex'},
    });
  });

  test.each([
    ['store.photosDenied', {deniesPhotos: true}],
    [
      'store.imageTooLarge',
      {photo: {name: 'huge.jpg', bytes: new Uint8Array(20 * 2 ** 20 + 1)}},
    ],
  ])('a photo is refused with %s', async (code, choice) => {
    Object.assign(choices, choice);
    await expect(platform.pickImage()).rejects.toMatchObject({code});
    expect(cached()).toEqual([]);
  });
});

describe('exports', () => {
  const file = {name: '100% álgebra #2.pdf', mime: 'application/pdf', bytes};

  test('a file is shared under its own name', async () => {
    await platform.share(file);
    expect(outputs.shared).toEqual([{...file, bytes: Buffer.from(bytes)}]);
  });

  test('closing the share sheet is no error', async () => {
    outputs.cancelsSharing = true;
    await expect(platform.share(file)).resolves.toBeUndefined();
  });

  test('PDFs are printed one at a time, on white, without padding', async () => {
    const pdfs = await Promise.all(
      ['a4', 'letter'].map((page) =>
        platform.makePdf({page, html: async () => page}),
      ),
    );
    expect(pdfs.map((pdf) => Buffer.from(pdf).toString())).toEqual([
      '%PDF-1.4\na4',
      '%PDF-1.4\nletter',
    ]);
    expect(outputs.printed).toMatchObject([
      {width: 595, height: 841, padding: 0, bgColor: '#FFFFFF'},
      {width: 612, height: 792},
    ]);
    expect(disk.files.size).toBe(0);
  });

  function startCapture() {
    const element = ({onReady}) => (
      <Image testID="photo" source={{uri: 'a.png'}} onLoad={onReady} />
    );
    render(<platform.Backstage />);
    return platform.capturePng({width: 1001, height: 333, element});
  }

  test('a PNG waits for its images, and has exactly the pixels asked for', async () => {
    const captured = startCapture();
    await layOutBackstage();
    screen.getByTestId('photo', {includeHiddenElements: true}).props.onLoad();
    await act(() => captured);
    expect(imageSize(await captured)).toMatchObject({width: 1001, height: 333});
    expect(screen.toJSON()).toBeNull();
  });

  test('a PNG whose image never loads is refused', async () => {
    jest.useFakeTimers();
    const outcome = startCapture().catch(({code}) => code);
    await act(() => jest.advanceTimersByTimeAsync(30000));
    expect(await outcome).toBe('store.pngFailed');
    jest.useRealTimers();
  });
});

test('the clipboard gives back what was copied', async () => {
  await platform.clipboard.write('\\frac{a}{b}');
  expect(await platform.clipboard.read()).toBe('\\frac{a}{b}');
});

test('asking whether the phone is online makes no request', async () => {
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('No network in tests'));
  expect(await platform.connectivity.isOnline()).toBe(system.isConnected);
  expect(fetch).not.toHaveBeenCalled();
});
