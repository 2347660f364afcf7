import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {imageSize} from 'image-size';
import {Image, Platform} from 'react-native';
import {writePdf} from '../../lib/export';
import {phonePlatform as platform} from '../../lib/platform/phone';
import {documentOf, text} from '../export/documents';
import {
  DOCUMENTS,
  choices,
  disk,
  layOutBackstage,
  outputs,
  system,
} from './phone';

const bytes = Uint8Array.of(255, 216, 255, 0);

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
    expect(disk.files.size).toBe(0);
  });

  describe('a picture that is no JPEG or PNG', () => {
    const webp = {name: 'a.jpg', bytes: Buffer.from('RIFF....WEBP')};

    async function pickWebp(event) {
      choices.photo = {...webp, width: 4000, height: 1000};
      render(<platform.Backstage />);
      const outcome = platform.pickImage().catch(({code}) => code);
      await layOutBackstage();
      fireEvent(
        screen.getByTestId('redrawn', {includeHiddenElements: true}),
        event,
      );
      return act(() => outcome);
    }

    test('is redrawn as a PNG of a size that the phone can hold', async () => {
      const file = await pickWebp('load');
      expect(imageSize(await file.readBytes())).toEqual({
        type: 'png',
        width: 2048,
        height: 512,
      });
      expect(disk.files.size).toBe(0);
    });

    test('is refused if the system cannot show it', async () => {
      expect(await pickWebp('error')).toBe('store.imageUnreadable');
    });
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
    expect(disk.files.size).toBe(0);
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

  describe('pages too large for the printer', () => {
    const makePdf = (markdown, html) =>
      platform.makePdf({
        page: 'a4',
        html: async () => html,
        pdf: (options) => writePdf(documentOf(text(markdown)), options),
      });

    test("go through the app's own writer", async () => {
      const pdf = Buffer.from(await makePdf('A dog', null));
      expect(pdf.includes('/Creator(Quadrille)')).toBe(true);
      expect(outputs.printed).toEqual([]);
    });

    test('start at 12 MB on Android', async () => {
      await makePdf('A dog', 'a'.repeat(12e6 + 1));
      expect(outputs.printed.length).toBe(Platform.OS === 'android' ? 0 : 1);
    });

    test('are refused if they need the fonts of the system', async () => {
      await expect(makePdf('犬', null)).rejects.toMatchObject({
        code: 'store.pdfTooLarge',
      });
    });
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
