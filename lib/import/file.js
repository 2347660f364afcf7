import {Refusal} from '../work';
import {checkSize} from './limits';

// What people pick by mistake, by the bytes at the start of the file.
const SIGNATURES = [
  {at: 0, mark: '\x89PNG', code: 'importing.pictureFile'},
  {at: 0, mark: '\xff\xd8\xff', code: 'importing.pictureFile'},
  {at: 0, mark: 'GIF8', code: 'importing.pictureFile'},
  {at: 8, mark: 'WEBPVP8', code: 'importing.pictureFile'},
  {at: 4, mark: 'ftyp', code: 'importing.pictureFile'},
  {at: 0, mark: '%PDF-1.', code: 'importing.pdfFile'},
  {at: 0, mark: '%PDF-2.', code: 'importing.pdfFile'},
  {at: 0, mark: 'PK\x03\x04', code: 'importing.archiveFile'},
  {at: 0, mark: '\xff\xfe', code: 'importing.notUtf8'},
  {at: 0, mark: '\xfe\xff', code: 'importing.notUtf8'},
];

function decode(bytes, name) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new Refusal('importing.notUtf8', {name});
  }
}

/** A picked file's text, and a title for a source that has none of its own. */
export function readFile({name, bytes}) {
  const head = String.fromCharCode(...bytes.subarray(0, 16));
  const signature = SIGNATURES.find(({at, mark}) => head.startsWith(mark, at));
  if (signature) throw new Refusal(signature.code, {name});
  checkSize(bytes.length);
  if (bytes.includes(0)) throw new Refusal('importing.notText', {name});
  const text = decode(bytes, name);
  if (!text.trim()) throw new Refusal('importing.emptyFile', {name});
  return {text, title: name.replace(/(.)\.\w+$/, '$1').normalize()};
}
