import {tokenize} from './tokens';

const CLOSERS = new Map([
  ['$', '$'],
  ['\\(', '\\)'],
]);

/**
 * The maths in the raw text of a `\text`: `{start, end, open}` for each span,
 * its delimiters included.
 */
export function mathsInText(text) {
  const spans = [];
  let opener = null;
  tokenize(text, {comments: false}).forEach((token) => {
    if (opener && token.text === CLOSERS.get(opener.text)) {
      spans.push({start: opener.start, end: token.end, open: opener.text});
      opener = null;
    } else if (!opener && CLOSERS.has(token.text)) {
      opener = token;
    }
  });
  return spans;
}
