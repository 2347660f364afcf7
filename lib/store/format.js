import {fromJson, toJson} from './json';

// A version of a document is one JSON value laid out in lines: the header, the
// document's own fields, and then each item. See docs/storage.md.

export const FORMAT = 1;
export const HEADER_LENGTH = 160;

const FNV_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const CLOSING = ']}';

const mix = (hash, value) => Math.imul(hash ^ value, FNV_PRIME);

function hashOf(text) {
  let hash = FNV_BASIS;
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), FNV_PRIME);
  }
  return hash;
}

const checksumOf = (sequence, hashes) =>
  hashes.reduce(mix, mix(FNV_BASIS, sequence)) >>> 0;

// Items never change, so a save encodes only those that are new.
const encodedItems = new WeakMap();

function encodeItem(item) {
  let encoded = encodedItems.get(item);
  if (!encoded) {
    const line = toJson(item);
    encoded = {line, hash: hashOf(line)};
    encodedItems.set(item, encoded);
  }
  return encoded;
}

/** Work that leaves a save of these items little to do. */
export function* encodeAhead(items) {
  for (const item of items) {
    encodeItem(item);
    yield;
  }
}

const withoutComma = (line) => (line.endsWith(',') ? line.slice(0, -1) : line);

export function encodeVersion({sequence, stamp, document}) {
  const {items, ...fields} = document;
  const opening = `"document":${toJson(fields)},"items":[`;
  const encoded = items.map(encodeItem);
  const checksum = checksumOf(
    sequence,
    [hashOf(opening)].concat(encoded.map(({hash}) => hash)),
  );
  const header = toJson({format: FORMAT, sequence, stamp, checksum});
  return [
    `${header.slice(0, -1)},`,
    opening,
    encoded.map(({line}) => line).join(',\n'),
    CLOSING,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Reads `{format, sequence, stamp, checksum}` from the start of a version. */
export function decodeHeader(text) {
  const [line] = text.split('\n', 1);
  // A later format may be laid out otherwise.
  return fromJson(`${withoutComma(line)}}`) ?? fromJson(text);
}

/** Gives `{sequence, stamp, document}`, or null unless the text is whole. */
export function decodeVersion(text) {
  const stored = fromJson(text);
  if (stored?.format !== FORMAT) return null;
  const {sequence, stamp, checksum, document, items} = stored;
  const lines = text.split('\n').slice(1, -1).map(withoutComma);
  const hashes = lines.map(hashOf);
  if (checksum !== checksumOf(sequence, hashes)) return null;
  items.forEach((item, at) => {
    encodedItems.set(item, {line: lines[at + 1], hash: hashes[at + 1]});
  });
  return {sequence, stamp, document: {...document, items}};
}
