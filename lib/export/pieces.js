/** Bytes in pieces, each short enough to be dealt with between two frames. */
export function* piecesOf(bytes, length = 48 * 1024) {
  for (let at = 0; at < bytes.length; at += length)
    yield bytes.subarray(at, at + length);
}
