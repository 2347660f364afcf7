const WRAPPED = {shortest: 55, longest: 130};
const ONLY_AN_ISLAND = /^\s*\ufdd4\d+\ufdd5[.,;]?$/;
const ENDS_SENTENCE = /[.:!?。：\ufdd5][*_)”]{0,3}$/;
// A table straight under a list item would be read as more of its words.
const TABLE_RULE = /^\| ?:?--/;
const CARRIES_ON = /^[\s>]*[a-zß-ÿа-я,.;)]/;

function endsOnPurpose(line, next, page) {
  if (!line || !next || line.endsWith('\\')) return false;
  if (ONLY_AN_ISLAND.test(line) || ONLY_AN_ISLAND.test(next)) return true;
  const {length} = page.raw(line);
  if (CARRIES_ON.test(next)) return length < WRAPPED.shortest / 2;
  return (
    length < WRAPPED.shortest ||
    length > WRAPPED.longest ||
    ENDS_SENTENCE.test(line)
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
      if (line && TABLE_RULE.test(lines[at + 2] ?? '')) return `${line}\n`;
      return endsOnPurpose(line, lines[at + 1], page) ? `${line}  ` : line;
    })
    .join('\n');

function numeralOf(counter, previous) {
  if (/\d/.test(counter)) return '1';
  const followsLetter =
    previous?.counter.charCodeAt(0) === counter.charCodeAt(0) - 1;
  const numeral = /^[ivx]+$/i.test(counter) && !followsLetter ? 'i' : 'a';
  return counter < 'a' ? numeral.toUpperCase() : numeral;
}

/**
 * Recognisers write "1.", "a)", "b)", "2." with no indents. A new kind of label
 * goes a level deeper; `open` holds the kinds met so far.
 */
export function labelLevel(label, open) {
  const [counter] = /\w+/.exec(label) ?? [];
  if (!counter) return 1;
  const style = label.replace(counter, numeralOf(counter, open.at(-1)));
  const known = open.findIndex((entry) => entry.style === style);
  if (known >= 0) open.length = known;
  else if (style === '1.' && counter !== '1') open.length = 0;
  return open.push({style, counter});
}
