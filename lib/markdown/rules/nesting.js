const MAX_NESTING = 20;

/** Past this depth a line is a paragraph, whatever it starts with: markdown-it would drop it. */
export function deepLine(state, line) {
  if (state.level < MAX_NESTING) {
    return false;
  }
  state.push('paragraph_open', 'p', 1);
  Object.assign(state.push('inline', '', 0), {
    content: state.getLines(line, line + 1, state.blkIndent, false).trim(),
    children: [],
  });
  state.push('paragraph_close', 'p', -1);
  state.line = line + 1;
  return true;
}
