import {IMPORT_LIMITS, readFile, readSource} from '../../lib/import';

const CLEAN = '# Größe\n\n1. Find $x + 1$ (twice)\n\n$$\ny = 2\n$$\n';
const read = (text) =>
  readSource(readFile({name: 'a.md', bytes: Buffer.from(text)}).text);

test.each([
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['no-break spaces', CLEAN.replaceAll(' ', '\u00a0')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  [
    'full-width signs',
    CLEAN.replace(/[$=+()\d]/g, (sign) =>
      String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
    ),
  ],
])('a file with %s reads as a clean one', (_, text) => {
  expect(read(text)).toEqual(read(CLEAN));
});

test('the name gives a title', () => {
  expect(readFile({name: 'Week 1.2.TEX', bytes: Buffer.from('x')}).title).toBe(
    'Week 1.2',
  );
});

test.each([
  ['importing.emptyFile', Buffer.from('\ufeff \n')],
  ['importing.pictureFile', Buffer.from('\x89PNG\r\n', 'latin1')],
  ['importing.pdfFile', Buffer.from('%PDF-1.7')],
  ['importing.archiveFile', Buffer.from('PK\x03\x04')],
  ['importing.notUtf8', Buffer.from('Größe', 'latin1')],
  ['importing.notUtf8', Buffer.from('\ufeffx', 'utf16le')],
  ['importing.notText', Buffer.from([1, 0, 2])],
  ['importing.tooLarge', Buffer.alloc(IMPORT_LIMITS.bytes + 1, 'a')],
])('refuses with %s', (code, bytes) => {
  expect(() => readFile({name: 'a.tex', bytes})).toThrow(code);
});
