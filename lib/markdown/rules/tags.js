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

/** Where a tag first opens and last closes. Each is looked for once. */
function reachOf(state, tag) {
  state.tagReaches ??= {};
  state.tagReaches[tag] ??= {
    from: state.src.indexOf(`<${tag}>`),
    to: state.src.lastIndexOf(`</${tag}>`),
  };
  return state.tagReaches[tag];
}

function tokenName(state, [, slash, tag]) {
  const name = TOKEN_NAMES[tag.toLowerCase()];
  if (!name) {
    return 'hardbreak';
  }
  // Without its partner it is text, as in a<b>c.
  const {from, to} = reachOf(state, tag);
  return slash
    ? from >= 0 && from < state.pos && `${name}_close`
    : to > state.pos && `${name}_open`;
}

export function styleTag(state, silent) {
  TAG.lastIndex = state.pos;
  const match = state.src[state.pos] === '<' && TAG.exec(state.src);
  const name = match && tokenName(state, match);
  if (!name) {
    return false;
  }
  if (!silent) {
    state.push(name, '', 0);
  }
  state.pos += match[0].length;
  return true;
}
