import {listLabelAt} from './rules/list-items';

const INLINE_MARKUP =
  /[\\`*$_]|~(?=~|$)|^~|\](?=\()|<(?=[^\s<>]*(?: ?\/?>|$))|&(?=#?\w+;)/g;
const BLOCK_MARKUP = /^(?:#{1,6}(?:\s|$)|>|=+\s*$|[-|:][-|:\s]*$)/;

export const escapeInline = (text) => text.replace(INLINE_MARKUP, '\\$&');

/** Keeps a line from opening a heading, quote, rule or list item. */
export function escapeLineStart(line) {
  const text = line.replace(/^[ \t]+/, '');
  const label = listLabelAt(text);
  if (label) {
    const sign = label === '•' ? '&bull;' : `\\${label.slice(-1)}`;
    return label.slice(0, -1) + sign + text.slice(label.length);
  }
  return BLOCK_MARKUP.test(text) ? `\\${text}` : line;
}

/** Markdown that shows exactly this text. */
export const escapeMarkdown = (text) =>
  escapeInline(text).split('\n').map(escapeLineStart).join('\n');
