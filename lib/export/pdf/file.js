import {strToU8, zlibSync} from 'fflate';

import {joinBytes} from '../../work';
import {createPacker, PACKING} from './packer';

export const bytesOf = (text) => strToU8(text, true);

/** A number as PDF takes it: short, and never with an exponent. */
export const decimal = (value) => Math.round(value * 1000) / 1000;

export const hex = (value, digits) => value.toString(16).padStart(digits, '0');

/** Text as UTF-16 in hex, in which no character is special. */
export const hexText = (text) =>
  text
    .split('')
    .map((unit) => hex(unit.charCodeAt(0), 4))
    .join('');

/** The numbered objects of a PDF file. Adding one gives a reference to it. */
export class PdfFile {
  objects = new Map();

  /** A reference for an object that can be written only later. */
  reserve() {
    const reference = `${this.objects.size + 1} 0 R`;
    this.objects.set(reference, []);
    return reference;
  }

  add(entries, reference = this.reserve()) {
    this.objects.set(reference, [bytesOf(`<<${entries}>>`)]);
    return reference;
  }

  addEncoded(bytes, filter, entries) {
    const reference = this.add(
      `${entries}/Filter/${filter}/Length ${bytes.length}`,
    );
    this.objects
      .get(reference)
      .push(bytesOf('\nstream\n'), bytes, bytesOf('\nendstream'));
    return reference;
  }

  addText(text, entries = '') {
    return this.addEncoded(
      zlibSync(bytesOf(text), PACKING),
      'FlateDecode',
      entries,
    );
  }

  *addBytes(bytes, entries = '') {
    const packer = createPacker();
    yield* packer.push(bytes);
    return this.addEncoded(packer.end(), 'FlateDecode', entries);
  }

  toBytes(trailer) {
    const chunks = [];
    let length = 0;
    const append = (bytes) => {
      chunks.push(bytes);
      length += bytes.length;
    };

    append(bytesOf('%PDF-1.5\n%\xe2\xe3\xcf\xd3\n'));
    const index = ['0000000000 65535 f \n'];
    for (const parts of this.objects.values()) {
      const number = index.length;
      index.push(`${String(length).padStart(10, '0')} 00000 n \n`);
      [bytesOf(`${number} 0 obj\n`), ...parts, bytesOf('\nendobj\n')].forEach(
        append,
      );
    }
    append(
      bytesOf(
        `xref\n0 ${index.length}\n${index.join('')}trailer\n<</Size ${index.length}${trailer}>>\nstartxref\n${length}\n%%EOF\n`,
      ),
    );

    return joinBytes(chunks);
  }
}
