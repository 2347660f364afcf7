import {wordsOf} from '../syntax';

/** `[command, alias]` entries for a list of names. */
export const each = (names, aliasOf) =>
  wordsOf(names).map((name) => [`\\${name}`, aliasOf(name)]);

/** Reads lines of `spelling spelling => LaTeX` as `[spelling, LaTeX]` entries. */
export function rows(strings) {
  return strings.raw[0]
    .trim()
    .split('\n')
    .flatMap((line) => {
      const [spellings, latex] = line.split(' => ');
      return wordsOf(spellings).map((spelling) => [spelling, latex]);
    });
}
