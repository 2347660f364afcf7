// Pictures are kept by payload, which a move leaves alone. Two generations
// bound the memory: what goes unused for a whole one is dropped.

const MARKS_PER_GENERATION = 100000;

let recent = new WeakMap();
let older = new WeakMap();
let recentMarks = 0;

export function keepPicture(payload, picture) {
  if (recent.get(payload) === picture) return picture;
  if (recentMarks > MARKS_PER_GENERATION) {
    [older, recent, recentMarks] = [recent, new WeakMap(), 0];
  }
  recent.set(payload, picture);
  recentMarks += picture.marks.length;
  return picture;
}

export const keptPicture = (payload) =>
  recent.get(payload) ?? older.get(payload);
