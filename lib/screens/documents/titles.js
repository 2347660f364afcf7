import {LIMITS} from '../../document';

/**
 * The first of `name(title)`, `name(title) 2`, … that no document has. The
 * title is cut short where the whole would be too long.
 */
export function unusedTitle(documents, title, name = (same) => same) {
  const taken = new Set(documents.map((document) => document.title));
  for (let number = 1; ; number++) {
    const ending = number > 1 ? ` ${number}` : '';
    const room = LIMITS.title - name('').length - ending.length;
    const candidate =
      name([...title].slice(0, room).join('').trimEnd()) + ending;
    if (!taken.has(candidate)) return candidate;
  }
}
