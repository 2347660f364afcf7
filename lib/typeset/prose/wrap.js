import {hasSeveralGlyphs, spelledOut} from './text-atoms';

// Sums of widths may differ in their last bits from the room measured for them.
const TOLERANCE = 1e-6;

function trimmed(atoms, from, to) {
  let start = from;
  let end = to;
  while (start < end && atoms[start].kind === 'space') start++;
  while (end > start && atoms[end - 1].kind === 'space') end--;
  return atoms.slice(start, end);
}

export const widthOf = (atoms) =>
  atoms.reduce((sum, {width}) => sum + width, 0);

/**
 * Fills rows one after another. A word longer than a row is cut; maths keeps its
 * punctuation, so a row with maths may come out too wide, and is drawn smaller.
 */
export function wrapAtoms(atoms, width) {
  const rows = [];
  let start = 0;
  let wordStart = 0;
  let used = 0;
  let wordText = 0;
  for (let at = 0; at < atoms.length; at++) {
    const atom = atoms[at];
    if (atom.canBreak) {
      wordStart = at;
      wordText = 0;
    }
    used += atom.width;
    wordText += atom.kind === 'word' ? atom.width : 0;
    if (atom.kind === 'end') {
      const row = trimmed(atoms, start, at);
      if (row.length > 0 || atom.isHard) {
        rows.push(row);
      }
      start = at + 1;
      used = 0;
    } else if (used > width + TOLERANCE && atom.kind !== 'space') {
      if (wordText > width + TOLERANCE) {
        if (hasSeveralGlyphs(atom))
          return wrapAtoms(atoms.flatMap(spelledOut), width);
        wordStart = at;
        wordText = atom.width;
      }
      if (wordStart > start) {
        rows.push(trimmed(atoms, start, wordStart));
        start = wordStart;
        used = widthOf(atoms.slice(start, at + 1));
      }
    } else if (at === start && atom.kind === 'space') {
      start++;
      used = 0;
    }
  }
  const last = trimmed(atoms, start, atoms.length);
  return last.length > 0 || rows.length === 0 ? [...rows, last] : rows;
}

/** The width of the longest word, and of the longest row if nothing wraps. */
export function widthRange(atoms) {
  let least = 0;
  let word = 0;
  for (const {kind, width, canBreak} of atoms) {
    word = (canBreak ? 0 : word) + (kind === 'space' ? 0 : width);
    least = Math.max(least, word);
  }
  return {least, most: Math.max(...wrapAtoms(atoms, Infinity).map(widthOf))};
}
