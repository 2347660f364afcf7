export const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const textAt = (bytes, at, length) =>
  String.fromCharCode(...bytes.subarray(at, at + length));
