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
