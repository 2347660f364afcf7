export function joinBytes(parts) {
  const bytes = new Uint8Array(
    parts.reduce((sum, {length}) => sum + length, 0),
  );
  parts.reduce((at, part) => {
    bytes.set(part, at);
    return at + part.length;
  }, 0);
  return bytes;
}
