// Commands that turn into other source text, in prose and maths alike.
import {isKnownCommand} from '../../latex';
import {pointsOf} from './lengths';
import {NUMERALS, NUMERAL_COMMANDS} from './counters';
import {byCommand, each, rowsFrom} from '../rows';

const NO_VALUE = '-NoValue-';
const PARAMETER = /\\[a-zA-Z]+(?=#)|\\[^]|#[#1-9]/g;
const LENGTH = / ?-?[\d.]* ?\\?[a-z]+ ?/y;
const ENDS_IN_COMMAND = /\\[a-zA-Z]+$/;
const NUMBER = /\s*(?:-?\d+|\\value ?\{\w+\}|\\[a-zA-Z]+)? ?/y;
// Commands that only look like TeX's \if…\fi take their branches in braces.
const PRIMITIVE_IF =
  /^\\if(?!f$|thenelse|toggle|bool|str|blank|oot$|cs(?:def|undef)|num[a-z]|language|def(?!ined)|undef)/;

export const spaced = (text) =>
  ENDS_IN_COMMAND.test(text.slice(-40)) ? `${text} ` : text;

function readParameter(scanner, {opener, fallback, until}) {
  if (opener === '*') return scanner.accept('*') ? '*' : '';
  if (opener) return scanner.option(opener) ?? fallback ?? NO_VALUE;
  return until ? scanner.until(until) : scanner.argument();
}

/** Reads a macro's arguments and puts its body, filled with them, in their place. */
export function applyMacro(scanner, name, {parameters, body, prefix}) {
  if (prefix) scanner.accept(prefix);
  const values = parameters.map((parameter) =>
    spaced(readParameter(scanner, parameter)),
  );
  const filled = body.replace(PARAMETER, (found) => {
    if (found[0] === '\\') return found.length > 2 ? `${found} ` : found;
    const value = found === '##' ? '#' : (values[found[1] - 1] ?? '');
    scanner.spend(value.length);
    return value;
  });
  scanner.insert(filled, name);
}

/** Skips to the next branch; with `cases`, past that many \or. */
function skipBranch(scanner, {cases = Infinity, toElse = true} = {}) {
  let depth = 0;
  let left = cases;
  for (let token = scanner.next(); token; token = scanner.next()) {
    if (token.type !== 'command') continue;
    if (PRIMITIVE_IF.test(token.text)) depth++;
    else if (token.text === '\\or' && depth === 0 && --left === 0) return;
    else if (token.text === '\\fi' && depth-- === 0) return;
    else if (token.text === '\\else' && depth === 0 && toElse) return;
  }
}

/** Without its \fi, a false branch would swallow the rest of the file. */
function hasFi(scanner) {
  return [scanner, ...scanner.suspended].some(({source, at}) => {
    const fi = /\\fi\b/g;
    fi.lastIndex = at;
    const isThere = fi.test(source);
    if (!isThere) scanner.spend(source.length - at);
    return isThere;
  });
}

const conditional = (holds) => (reader) => {
  if (!holds(reader) && hasFi(reader.scanner)) skipBranch(reader.scanner);
};

function endBranch(reader) {
  reader.isInCase = false;
  if (hasFi(reader.scanner)) skipBranch(reader.scanner, {toElse: false});
}

const choice = (holds) => (reader) => {
  const isTrue = holds(reader.scanner.name(), reader);
  const branches = [reader.scanner.argument(), reader.scanner.argument()];
  return branches[isTrue ? 0 : 1];
};

const meaningOf = (text, job) => job.macros.get(text.trim())?.body ?? text;

function readNumber({scanner, job}) {
  const written = meaningOf(scanner.take(NUMBER), job);
  return job.counters.evaluate(written.replace(/\\the(\w+)/, '\\value{$1}'));
}

const readLength = ({scanner}) => pointsOf(scanner.take(LENGTH));

const comparing = (readValue) => (reader) => {
  const left = readValue(reader);
  const relation = reader.scanner.take(/[<=>]/y);
  return '<=>'[Math.sign(left - readValue(reader)) + 1] === relation;
};

/** Only where the order tells: a name is made, or a loop's \fi must go before it repeats. */
function expandAfter(reader) {
  const {scanner} = reader;
  scanner.skipBlanks();
  const first = scanner.take(/\\[a-zA-Z@]+ ?(?=\\(?:csname|else|fi)\b)/y);
  if (first) expand(reader, scanner.next().text);
  return first;
}

function testHolds(test, {job}) {
  const [, left, right] = /^\\equal\{(.*?)\}\{(.*)\}$/.exec(test) ?? [];
  if (left !== undefined) return meaningOf(left, job) === meaningOf(right, job);
  return job.switches.has(/^\\boolean\{(\w+)\}$/.exec(test)?.[1]);
}

const EXPANDERS = byCommand({
  ...rowsFrom(
    NUMERAL_COMMANDS,
    (first) =>
      ({scanner, job}) =>
        NUMERALS[first](job.counters.value(scanner.name())),
  ),
  ...each('fi relax protect noexpand long ignorespaces unskip', () => ''),
  expandafter: expandAfter,
  global: ({scanner}) =>
    scanner
      .take(/ ?\\e?def\b/y)
      ?.replace('edef', 'xdef')
      .replace('\\def', '\\gdef'),
  iffalse: conditional(() => false),
  else: endBranch,
  // Wikipedia's formulas have an \or of their own.
  or: (reader) => (reader.isInCase ? endBranch(reader) : '\\lor '),
  ifodd: conditional((reader) => readNumber(reader) % 2 !== 0),
  ifdim: conditional(comparing(readLength)),
  ifcase(reader) {
    const number = readNumber(reader);
    reader.isInCase = true;
    if (number !== 0 && hasFi(reader.scanner))
      skipBranch(reader.scanner, {cases: number});
  },
  ifprintanswers: conditional(({job}) => job.loaded.has('answers')),
  iflanguage: choice((name, {job}) => job.loaded.has(name)),
  ifdef: choice((name, {job}) => job.macros.get(name)),
  ifundef: choice((name, {job}) => !job.macros.get(name)),
  ifdefempty: choice((name, {job}) => !meaningOf(name, job)),
  iftrue: conditional(() => true),
  ifmmode: conditional((reader) => reader.inMath),
  ifnum: conditional(comparing(readNumber)),
  ifx: conditional(({scanner, job}) => {
    const [left, right] = [scanner.argument(), scanner.argument()];
    return meaningOf(left, job) === meaningOf(right, job);
  }),
  ifdefined: conditional(({scanner, job}) => {
    const name = scanner.name();
    return job.macros.get(name) || isKnownCommand(name);
  }),
  ifthenelse: choice(testHolds),
  ...each(
    'iftoggle ifbool',
    choice((name, {job}) => job.switches.has(name)),
  ),
  ...each(
    'ifstrempty ifblank',
    choice((text) => !text),
  ),
  ...each(
    'IfFileExists IfFontExistsTF',
    choice(() => false),
  ),
  IfBooleanTF: choice(Boolean),
  IfNoValueTF: choice((value) => value === NO_VALUE),
  IfValueTF: choice((value) => value !== NO_VALUE),
  IfValueT({scanner}) {
    const [value, text] = [scanner.name(), scanner.argument()];
    return value === NO_VALUE ? '' : text;
  },
  csname: ({scanner}) => `\\${scanner.until('\\endcsname').trim()} `,
});

/**
 * Expands a command if it can be. Otherwise gives the name of the command to
 * carry out, which differs from `written` after a \let.
 */
export function expand(reader, written) {
  const {scanner, job} = reader;
  const macro = job.macros.get(written);
  if (macro && !macro.builtIn) {
    if (
      !reader.inMath &&
      /\w$/.test(written) &&
      !macro.body.includes('\\xspace')
    )
      scanner.skipBlanks();
    applyMacro(scanner, written, macro);
    return null;
  }
  const name = macro ? macro.builtIn : written;
  const expander = EXPANDERS.get(name);
  if (expander) {
    const text = expander(reader);
    if (text) scanner.insert(text, name);
  } else if (name[1] === 'i' && PRIMITIVE_IF.test(name)) {
    const isDeclared = job.macros.get(`\\${name.slice(3)}true`);
    if (!isDeclared && !reader.context.isPreamble)
      job.note('importing.unknownCommands', name);
    conditional(() => job.switches.has(name.slice(3)))(reader);
  } else if (
    name.startsWith('\\the') &&
    job.counters.values.has(name.slice(4))
  ) {
    scanner.insert(job.counters.usualFormat(name.slice(4)), name);
  } else {
    return name;
  }
  return null;
}
