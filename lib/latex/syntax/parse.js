import {
  missingAt,
  readLength,
  readRawOption,
  readStar,
  readText,
} from './raw-arguments';
import {COMMAND_SIGNATURES, ENVIRONMENT_SIGNATURES} from './signatures';
import {characterEnd, commandEnd, spaceEnd} from './tokens';

/** No tree is read deeper than this, so that every walk of one may recurse. */
export const MAX_DEPTH = 200;

// What ends the row that is being read, as bits.
const AT_BRACE = 1;
const AT_BRACKET = 2;
const AT_RIGHT = 4;
const AT_END = 8;
const AT_CELL = 16;
const IN_TABLE = 32;

const CLOSERS = new Map([
  ['}', AT_BRACE],
  [']', AT_BRACKET],
  ['\\right', AT_RIGHT],
  ['\\end', AT_END],
  ['&', AT_CELL],
  ['\\\\', AT_CELL],
]);
const AT_ANY_CLOSER = AT_BRACE | AT_RIGHT | AT_END | AT_CELL;
const NOT_ARGUMENTS = new Set(['^', '_', '$']);
const NO_ARGUMENTS = Object.freeze([]);

/** The character or command at `start`; undefined at the end of the source. */
function nameAt(source, start) {
  const first = source[start];
  if (first === '\\') return source.slice(start, commandEnd(source, start));
  return first >= '\ud800'
    ? source.slice(start, characterEnd(source, start))
    : first;
}

/** Reads up to a closer in `stops`, and leaves the blanks before it unread. */
function readRow(reader, stops) {
  const {source} = reader;
  const row = [];
  for (;;) {
    const {at} = reader;
    const start = source.charCodeAt(at) <= 32 ? spaceEnd(source, at) : at;
    const name = nameAt(source, start);
    if (name === undefined || stops & CLOSERS.get(name)) return row;
    const lead = start === at ? '' : source.slice(at, start);
    if (name === '^' || name === '_' || name === "'") {
      attachMark(row, readMark(reader, name, start, lead, stops));
    } else {
      row.push(readAtom(reader, name, start, lead, stops));
    }
  }
}

function readAtom(reader, name, start, lead, stops) {
  const end = start + name.length;
  reader.at = end;
  if (name !== '{' && name[0] !== '\\') {
    return {type: 'char', start, end, lead, name};
  }
  if (reader.depth === MAX_DEPTH) return readRest(reader, start, lead);
  reader.depth++;
  let node;
  if (name === '{') {
    node = readGroup(reader, start, lead, '}', AT_BRACE | (stops & AT_END));
  } else {
    node = readCommand(reader, name, start, lead, stops);
    if (name === '\\left') node = readFence(reader, node, stops);
    else if (name === '\\begin') node = readEnvironment(reader, node, stops);
  }
  reader.depth--;
  return node;
}

function readRest(reader, start, lead) {
  const {source} = reader;
  reader.at = source.length;
  reader.tooDeep = true;
  return {
    type: 'unread',
    start,
    end: reader.at,
    lead,
    text: source.slice(start),
  };
}

function readGroup(reader, start, lead, closer, stops) {
  const {source} = reader;
  reader.at = start + 1;
  const body = readRow(reader, stops);
  const closeAt = spaceEnd(source, reader.at);
  const close = source[closeAt] === closer ? closer : '';
  const tail = close && source.slice(reader.at, closeAt);
  if (close) reader.at = closeAt + 1;
  const open = source[start];
  return {type: 'group', start, end: reader.at, lead, open, body, tail, close};
}

function readOption(reader, stops) {
  const {source, at} = reader;
  const start = spaceEnd(source, at);
  if (source[start] !== '[') return null;
  const inner = AT_BRACKET | (stops & (AT_BRACE | AT_END));
  return readGroup(reader, start, source.slice(at, start), ']', inner);
}

function readArgument(reader, stops, asDelimiter) {
  const {source, at} = reader;
  const start = spaceEnd(source, at);
  const name = nameAt(source, start);
  const isAbsent =
    name === undefined ||
    NOT_ARGUMENTS.has(name) ||
    (asDelimiter ? AT_ANY_CLOSER : stops | AT_ANY_CLOSER) & CLOSERS.get(name) ||
    (asDelimiter && (name === '{' || COMMAND_SIGNATURES.has(name)));
  if (isAbsent) return missingAt(at);
  const lead = start === at ? '' : source.slice(at, start);
  return readAtom(reader, name, start, lead, stops);
}

function readSignature(reader, node, signature, stops) {
  const args = [];
  for (let index = 0; index < signature.length; index++) {
    const kind = signature[index];
    if (kind === 'm' || kind === 'd') {
      args.push(readArgument(reader, stops, kind === 'd'));
    } else if (kind === 't') args.push(readText(reader));
    else if (kind === 'l') args.push(readLength(reader));
    else if (kind === '*') node.star = readStar(reader);
    else if (kind === 'o') node.option = readOption(reader, stops);
    else node.option = readRawOption(reader, kind);
  }
  node.args = args;
  node.end = reader.at;
}

function readCommand(reader, name, start, lead, stops) {
  const node = {
    type: 'command',
    start,
    end: reader.at,
    lead,
    name,
    star: '',
    option: null,
    args: NO_ARGUMENTS,
  };
  const signature = COMMAND_SIGNATURES.get(name);
  if (signature) readSignature(reader, node, signature, stops);
  return node;
}

function readClosingCommand(reader, name, stops) {
  const {source, at} = reader;
  const start = spaceEnd(source, at);
  if (nameAt(source, start) !== name) return null;
  reader.at = start + name.length;
  return readCommand(reader, name, start, source.slice(at, start), stops);
}

function readFence(reader, left, stops) {
  const {start, lead} = left;
  left.lead = '';
  // As in TeX, a fence cannot reach past its own cell.
  const inner =
    AT_RIGHT | (stops & AT_ANY_CLOSER) | (stops & IN_TABLE ? AT_CELL : 0);
  const body = readRow(reader, inner);
  const right = readClosingCommand(reader, '\\right', inner);
  const open = left.args[0].name ?? '';
  const close = right?.args[0].name ?? '';
  const end = reader.at;
  return {type: 'fence', start, end, lead, open, close, left, body, right};
}

function readEnvironment(reader, begin, stops) {
  const {start, end, lead} = begin;
  begin.lead = '';
  const name = (begin.args[0].text ?? '').replace(/\s/g, '');
  const node = {
    type: 'environment',
    start,
    end,
    lead,
    name,
    begin,
    option: null,
  };
  readSignature(reader, node, ENVIRONMENT_SIGNATURES.get(name) ?? '', stops);
  // While an \end is still to come, a closer before it is a stray one.
  reader.lastEnd ??= reader.source.lastIndexOf('\\end');
  const outer = reader.lastEnd > start ? 0 : stops & (AT_BRACE | AT_RIGHT);
  node.body = readRow(reader, AT_END | IN_TABLE | outer);
  node.finish = readClosingCommand(reader, '\\end', stops);
  node.end = reader.at;
  return node;
}

function readMark(reader, name, start, lead, stops) {
  reader.at = start + 1;
  const arg = name === "'" ? null : readArgument(reader, stops, false);
  return {type: 'mark', start, end: reader.at, lead, name, arg};
}

function hasRoomFor(scripts, mark) {
  return mark.name === '_' ? !scripts.sub : !scripts.sup;
}

function attachMark(row, mark) {
  let scripts = row.length > 0 ? row[row.length - 1] : null;
  const isScripts = scripts?.type === 'scripts';
  if (!isScripts || !hasRoomFor(scripts, mark)) {
    const startsCell = !scripts || CLOSERS.get(scripts.name) === AT_CELL;
    const base = isScripts || startsCell ? null : row.pop();
    const first = base ?? mark;
    scripts = {
      type: 'scripts',
      start: first.start,
      end: first.end,
      lead: first.lead,
      base,
      sub: null,
      sup: null,
      primes: 0,
      marks: [],
    };
    first.lead = '';
    row.push(scripts);
  }
  scripts.marks.push(mark);
  scripts.end = mark.end;
  if (mark.name === '^') scripts.sup = mark.arg;
  else if (mark.name === '_') scripts.sub = mark.arg;
  else scripts.primes++;
}

/** How a formula is written, as a tree. Never fails, and loses nothing. */
export function parseSyntax(source) {
  const reader = {source, at: 0, depth: 0, tooDeep: false, lastEnd: null};
  const body = readRow(reader, 0);
  const tail = source.slice(reader.at);
  const {tooDeep} = reader;
  return {
    type: 'root',
    start: 0,
    end: source.length,
    lead: '',
    body,
    tail,
    tooDeep,
  };
}
