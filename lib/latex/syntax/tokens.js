const BACKSLASH = 92;
const OPEN_BRACE = 123;
const CLOSE_BRACE = 125;

const TOKEN_TYPES = Array.from({length: 128}, (_, code) => {
  const character = String.fromCharCode(code);
  if (code <= 32) return 'space';
  if (character === '\\') return 'command';
  if (character === '%') return 'comment';
  return '{}[]$&#^_~'.includes(character) ? 'special' : 'text';
});

export const isLetterCode = (code) =>
  (code >= 97 && code <= 122) || (code >= 65 && code <= 90);

/** Where the code point at `at` ends. */
export function characterEnd(source, at) {
  return source.codePointAt(at) > 0xffff ? at + 2 : at + 1;
}

/** Where the command whose backslash is at `at` ends. */
export function commandEnd(source, at) {
  let end = at + 1;
  let lowerCase = source.charCodeAt(end) | 32;
  while (lowerCase >= 97 && lowerCase <= 122) {
    lowerCase = source.charCodeAt(++end) | 32;
  }
  return end > at + 1 || end === source.length
    ? end
    : characterEnd(source, end);
}

/** Where the blanks that start at `at` end. */
export function spaceEnd(source, at) {
  let end = at;
  while (source.charCodeAt(end) <= 32) end++;
  return end;
}

/** The index of the brace that closes the one at `openAt`, or -1. */
export function closingBrace(source, openAt) {
  let depth = 0;
  for (let at = openAt; at < source.length; at++) {
    const code = source.charCodeAt(at);
    if (code === BACKSLASH) at++;
    else if (code === OPEN_BRACE) depth++;
    else if (code === CLOSE_BRACE && --depth === 0) return at;
  }
  return -1;
}

function textEnd(source, at) {
  let end = at + 1;
  let code = source.charCodeAt(end);
  while (code > 127 || TOKEN_TYPES[code] === 'text') {
    code = source.charCodeAt(++end);
  }
  return end;
}

function lineEnd(source, at) {
  const end = source.indexOf('\n', at);
  return end < 0 ? source.length : end;
}

const TOKEN_ENDS = {
  command: commandEnd,
  comment: lineEnd,
  space: spaceEnd,
  special: characterEnd,
  text: textEnd,
};

/** The token that starts at `start`. Without `comments`, % is ordinary text. */
export function tokenAt(source, start, comments = true) {
  let type = TOKEN_TYPES[source.charCodeAt(start)] ?? 'text';
  if (type === 'comment' && !comments) type = 'text';
  const end = TOKEN_ENDS[type](source, start);
  return {type, text: source.slice(start, end), start, end};
}

export function tokenize(source, {comments = true} = {}) {
  const tokens = [];
  let at = 0;
  while (at < source.length) {
    const token = tokenAt(source, at, comments);
    tokens.push(token);
    at = token.end;
  }
  return tokens;
}
