// TeX's \if…\fi, and the tests of packages that take their branches in braces.
import {isKnownCommand} from '../../latex';
import {each} from '../rows';
import {pointsOf} from './lengths';

/** What xparse gives for an optional argument that isn't there. */
export const NO_VALUE = '-NoValue-';

const LENGTH = / ?-?[\d.]* ?\\?[a-z]+ ?/y;
const NUMBER = /\s*(?:-?\d+|\\value ?\{\w+\}|\\[a-zA-Z]+)? ?/y;
// Commands that only look like TeX's \if…\fi take their branches in braces.
export const PRIMITIVE_IF =
  /^\\if(?!f$|thenelse|toggle|bool|str|blank|oot$|cs(?:def|undef)|num[a-z]|language|def(?!ined)|undef)/;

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

const valueOf = (text, job) =>
  job.counters.evaluate(
    meaningOf(text, job).replace(/\\the(\w+)/, '\\value{$1}'),
  );

const stands = (left, relation, right) =>
  '<=>'[Math.sign(left - right) + 1] === relation;

const readNumber = ({scanner, job}) => valueOf(scanner.take(NUMBER), job);

const readLength = ({scanner}) => pointsOf(scanner.take(LENGTH));

const comparing = (readValue) => (reader) =>
  stands(readValue(reader), reader.scanner.take(/[<=>]/y), readValue(reader));

/** The tests of \ifthenelse. */
function testHolds(written, {job}) {
  const [, not, test] = /^(\\not\b\s*)?([^]*)$/i.exec(written);
  const [, name, first, second = ''] =
    /^\\(equal|isempty|boolean|isodd) ?\{(.*?)\}(?: ?\{(.*)\})?$/.exec(test) ??
    [];
  const number = (text) => valueOf(text.trim(), job);
  const [left, relation, right = ''] = test.split(/([<=>])/, 3);
  const holds = {
    boolean: () => job.switches.has(first),
    isodd: () => number(first) % 2 !== 0,
    ...each(
      'equal isempty',
      () => meaningOf(first, job) === meaningOf(second, job),
    ),
  }[name];
  const isTrue = holds
    ? holds()
    : stands(number(left), relation, number(right));
  return isTrue !== Boolean(not);
}

/** One that \newif made. If the source didn't, the user is told that a branch was guessed. */
export function readSwitch(reader, command) {
  const {job, context} = reader;
  const name = command.slice('\\if'.length);
  if (!job.macros.get(`\\${name}true`) && !context.isPreamble)
    job.note('importing.unknownCommands', command);
  conditional(() => job.switches.has(name))(reader);
}

export const CONDITIONALS = {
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
};
