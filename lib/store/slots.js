import {
  FORMAT,
  HEADER_LENGTH,
  decodeHeader,
  decodeVersion,
  encodeVersion,
} from './format';
import {slotPath} from './paths';

// Neither phone replaces a file atomically. So a document has two slots, and a
// save goes into the one that does not hold its last good version.

const SLOTS = ['a', 'b'];

async function readNewestFirst(id, read) {
  const texts = await Promise.all(
    SLOTS.map((slot) => read(slotPath(id, slot))),
  );
  return SLOTS.map((slot, at) => ({slot, text: texts[at]}))
    .filter(({text}) => text !== null)
    .map((file) => ({sequence: 0, ...decodeHeader(file.text), ...file}))
    .sort((one, other) => other.sequence - one.sequence);
}

const readHeaders = (files, id) =>
  readNewestFirst(id, (path) => files.readStart(path, HEADER_LENGTH));

export const hasSlots = async (files, id) =>
  (await readHeaders(files, id)).length > 0;

/** The stamp of the last save that was begun, without reading the document. */
export const newestStamp = async (files, id) =>
  (await readHeaders(files, id))[0]?.stamp;

/** Gives `{version}`, the newest that is whole, or `{problem}`, a code. */
export async function readVersion(files, id) {
  const slots = await readNewestFirst(id, (path) => files.read(path));
  if (slots.length === 0) return {problem: 'store.missing'};
  if (slots.some(({format}) => format > FORMAT))
    return {problem: 'store.newer'};
  for (const {slot, text} of slots) {
    const version = decodeVersion(text);
    if (version) return {version: {...version, slot}};
  }
  return {problem: 'store.damaged'};
}

/** Stores the version that follows `previous`, which is null for the first. */
export async function writeVersion(files, previous, {stamp, document}) {
  const version = {
    slot: SLOTS.find((slot) => slot !== previous?.slot),
    sequence: (previous?.sequence ?? 0) + 1,
    stamp,
    document,
  };
  await files.write(
    slotPath(document.id, version.slot),
    encodeVersion(version),
  );
  return version;
}
