// The few HTML tags that say what Markdown can't in every place.

const TAG = /<(\/?)(br|strong|b|em|i|s|del) ?\/?>/iy;

const TOKEN_NAMES = {
  strong: 'strong',
  b: 'strong',
  em: 'em',
  i: 'em',
  s: 's',
  del: 's',
};

function tokenName(source, at, [, slash, tag]) {
  const name = TOKEN_NAMES[tag.toLowerCase()];
  if (!name) {
    return 'hardbreak';
  }
  // Without its partner it is text, as in a<b>c.
  return slash
    ? source.lastIndexOf(`<${tag}>`, at) >= 0 && `${name}_close`
    : source.includes(`</${tag}>`, at) && `${name}_open`;
}

export function styleTag(state, silent) {
  TAG.lastIndex = state.pos;
  const match = state.src[state.pos] === '<' && TAG.exec(state.src);
  const name = match && tokenName(state.src, state.pos, match);
  if (!name) {
    return false;
  }
  if (!silent) {
    state.push(name, '', 0);
  }
  state.pos += match[0].length;
  return true;
}
