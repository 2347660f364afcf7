/** A cache that starts afresh when it is full: `remember(key, compute)`. */
export function createMemory(capacity) {
  const values = new Map();
  return (key, compute) => {
    let value = values.get(key);
    if (value === undefined) {
      if (values.size >= capacity) {
        values.clear();
      }
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}
