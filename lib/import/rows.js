/** Table rows that give each of the blank-separated names the same value. */
export const each = (names, value) =>
  Object.fromEntries(
    names
      .trim()
      .split(/\s+/)
      .map((name) => [name, value]),
  );

/** Table rows made from the values of a simpler table. */
export const rowsFrom = (table, rowOf) =>
  Object.fromEntries(
    Object.entries(table).map(([name, value]) => [name, rowOf(value, name)]),
  );

/** Rows by command name, to look up by a token's text. */
export const byCommand = (rows) =>
  new Map(Object.entries(rows).map(([name, row]) => [`\\${name}`, row]));
