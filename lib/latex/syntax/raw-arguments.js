import {characterEnd, closingBrace, commandEnd, spaceEnd} from './tokens';

// Recognisers put blanks anywhere in a length: `- . 2 5 e m`.
const UNIT = 'p ?[tcx]|[cm] ?m|e ?[mx]|m ?u|i ?n|[bs] ?p';
const LENGTH = `[-+ ]{0,4}[\\d.,][\\d., ]{0,20}(?:true ?)?(?:${UNIT})`;
const REGISTER =
  '[-\\d. ]{0,9}\\\\(?:[a-z]{2,14}(?:skip|width|space|amount)|jot)\\b';
const BARE_LENGTH = new RegExp(
  `=?(?:${LENGTH}|${REGISTER})(?: ?(?:plus|minus)${LENGTH}){0,2}`,
  'y',
);

const OPTIONS = {
  a: /\[ ?[tbclr] ?\]/y,
  p: /\[[^\]{}]{0,80}\]/y,
  s: new RegExp(`\\[(?:${LENGTH}|${REGISTER}) ?\\]`, 'y'),
};

export function missingAt(at) {
  return {type: 'missing', start: at, end: at, lead: ''};
}

function takeText(reader, start, end, open, close) {
  const {source, at} = reader;
  reader.at = end;
  return {
    type: 'text',
    start,
    end,
    lead: source.slice(at, start),
    open,
    text: source.slice(start + open.length, end - close.length),
    close,
  };
}

function takeMatch(reader, pattern, open, close) {
  const start = spaceEnd(reader.source, reader.at);
  pattern.lastIndex = start;
  return pattern.test(reader.source)
    ? takeText(reader, start, pattern.lastIndex, open, close)
    : null;
}

export function readRawOption(reader, kind) {
  return takeMatch(reader, OPTIONS[kind], '[', ']');
}

export function readText(reader) {
  const {source} = reader;
  const start = spaceEnd(source, reader.at);
  const first = source[start];
  if (first === undefined || first === '}') return missingAt(reader.at);
  if (first !== '{') {
    const end = (first === '\\' ? commandEnd : characterEnd)(source, start);
    return takeText(reader, start, end, '', '');
  }
  const closeAt = closingBrace(source, start);
  return closeAt < 0
    ? takeText(reader, start, source.length, '{', '')
    : takeText(reader, start, closeAt + 1, '{', '}');
}

export function readLength(reader) {
  const {source, at} = reader;
  if (source[spaceEnd(source, at)] === '{') return readText(reader);
  return takeMatch(reader, BARE_LENGTH, '', '') ?? missingAt(at);
}

export function readStar(reader) {
  const {source, at} = reader;
  const starAt = spaceEnd(source, at);
  if (source[starAt] !== '*') return '';
  reader.at = starAt + 1;
  return source.slice(at, reader.at);
}
