const PARAGRAPH_END = /\n\n(?=\S)/;
// From the best place to the worst. Before a sign, the rest would start a list or a quote.
const LESSER_ENDS = [
  /\n(?=\S)/,
  /\n/,
  /\. (?=\p{L})|。/u,
  / (?=\p{L})/u,
  /[^\\](?=[\p{L}\d])/u,
  /[^\\](?!\p{M})/u,
];
const REACH = 2000;

/** Where to cut Markdown after `from`: between paragraphs, unless none ends by about `latest`. */
export function cutAfter(source, from, latest) {
  const lastResort = Math.max(from, latest);
  const endOf = (pattern, start) => {
    const found = pattern.exec(source.slice(start, lastResort + REACH));
    return found ? start + found.index + found[0].length : 0;
  };
  const paragraphEnd = endOf(PARAGRAPH_END, from);
  if (paragraphEnd || lastResort + REACH >= source.length)
    return paragraphEnd || source.length;
  return (
    LESSER_ENDS.map((pattern) => endOf(pattern, lastResort)).find(Boolean) ??
    lastResort + REACH
  );
}
