// Where Markdown would read a text otherwise than its writer meant it.
const WRAPPED = {shortest: 55, longest: 130};
const ONLY_AN_ISLAND = /^\s*\ufdd4\d+\ufdd5[.,;]? *$/;
const ENDS_SENTENCE = /[.:!?。：\ufdd5][*_)”]{0,3}$/;
// A table straight under a list item would be read as more of its words.
const TABLE_RULE = /^([ \t>]*)\| ?:?--/;
const CARRIES_ON = /^[\s>]*[a-zß-ÿа-я,.;)]/;

function endsOnPurpose(line, next, page) {
  if (!line || !next || line.endsWith('\\')) return false;
  if (ONLY_AN_ISLAND.test(line) || ONLY_AN_ISLAND.test(next)) return true;
  const {length} = page.raw(line.trimEnd());
  if (CARRIES_ON.test(next)) return length < WRAPPED.shortest / 2;
  return (
    length < WRAPPED.shortest ||
    length > WRAPPED.longest ||
    ENDS_SENTENCE.test(line.trimEnd())
  );
}

/**
 * Markdown joins a paragraph's lines, but recognisers and people mean most of
 * theirs. Keeps every line end that isn't only where the text was wrapped.
 */
export const withLineBreaks = (text, page) =>
  text
    .split('\n')
    .map((line, at, lines) => {
      const rule = line && TABLE_RULE.exec(lines[at + 2] ?? '');
      if (rule)
        return `${line}\n${line.includes('>') ? rule[1].trimEnd() : ''}`;
      return endsOnPurpose(line, lines[at + 1], page) ? `${line}  ` : line;
    })
    .join('\n');

const PRODUCT = /(?<=[^\W_]|\))\*\*?(?=[\w(])(?:[^*\n]*[\w)]\*\*?(?=\(*\w))+/g;

/** The stars of x*y*z and x**2 + y**2 are no emphasis. */
export const withProducts = (text) =>
  text.replace(PRODUCT, (product) => product.replaceAll('*', '\\*'));

const TABLE =
  /^(?=.*\|)(.+)\n(?=.*-)([ \t>|:-]+)$((?:\n(?!.*\n[ \t>]*\| ?:?--)[ \t>]*[^\s>].*)*)/gm;

const ROW_START_OR_ESCAPED_BAR =
  /^[ \t>]*(?:(?:(?:[-+*]|\(?\w{1,3}[.)]) +)*\|)?|\\\|/g;

const withoutLastBar = (row) => row.trimEnd().replace(/(?<!\\)\|$/, '');
const cellsIn = (row) =>
  withoutLastBar(row).replace(ROW_START_OR_ESCAPED_BAR, '').split('|').length;

function widened(table, header, rule, body) {
  const most = body
    .split('\n')
    .reduce((count, row) => Math.max(count, cellsIn(row)), 0);
  const missing = most - cellsIn(rule);
  if (missing <= 0 || cellsIn(header) !== cellsIn(rule)) return table;
  return `${withoutLastBar(header)}|${' |'.repeat(missing)}\n${withoutLastBar(rule)}|${'-|'.repeat(missing)}${body}`;
}

/** Markdown drops the cells of a row that is longer than its table's header. */
export const withWholeRows = (text) =>
  text.includes('|') ? text.replace(TABLE, widened) : text;

/** The first two lines of a table that was cut off at the end of this text, to start the rest with. */
export function openTableHead(text) {
  if (text.endsWith('\n\n') || !text.includes('|')) return '';
  const last = [...text.matchAll(TABLE)].at(-1);
  const isOpen = last && last.index + last[0].length === text.length - 1;
  return isOpen && last[2].includes('|') ? `${last[1]}\n${last[2]}\n` : '';
}
