import {isKnownCommand} from '../../latex';
import {finish} from '../../work';
import {checkNesting} from '../limits';
import {isLongWork, stepThrough} from '../steps';
import {collectMath} from './collect-math';
import {COMMANDS, isKnownEnvironment} from './constructs';
import {readDollar} from './constructs/maths';
import {withLigatures, readShorthand} from './constructs/symbols';
import {readAmpersand} from './constructs/tables';
import {readUnknownCommand} from './constructs/unknown';
import {expand} from './expansion';
import {TOKENS_PER_STEP, isBlankLine, Scanner} from './scanner';
import {readBareMaths} from './undelimited';

const TYPED_LABEL = /^(?:\(?[a-h]\) |§ \$)/;

const isBuiltIn = (name) => COMMANDS.has(name) || isKnownCommand(name);

const SPECIALS = {
  '{': (reader) => reader.open('{'),
  '}': (reader) => reader.closeGroup(),
  $: readDollar,
  '~': ({draft}) => draft.text(' '),
  '&': readAmpersand,
  '^': readBareMaths,
  _(reader, mark) {
    const answerLine = reader.scanner.take(/_+/y);
    if (answerLine) reader.draft.text(mark + answerLine);
    else readBareMaths(reader, mark);
  },
};

function readCommand(reader, token) {
  const name = expand(reader, token.text);
  if (!name) return null;
  const row =
    reader.context.commands?.get(name) ??
    COMMANDS.get(name) ??
    (isKnownCommand(name) ? readBareMaths : readUnknownCommand);
  return row(reader, name);
}

function readComment({scanner, draft, context}, {text, start}) {
  const before = scanner.source.slice(Math.max(0, start - 2), start);
  const startsWords = /^% ?[a-z,.)]/.test(text);
  // Only a whole file is sure to have been through LaTeX, where "5 % of" is a comment.
  const isPercentage = /\d$/.test(before)
    ? startsWords || (!context.isWholeFile && /^% *[^\s%]/.test(text))
    : startsWords && !context.isWholeFile && /\d $/.test(before);
  if (isPercentage && !context.isPreamble) {
    draft.text('%');
    scanner.at = start + 1;
  } else {
    scanner.endComment();
  }
}

function readSpace({scanner, draft}, token) {
  if (isBlankLine(token)) {
    draft.blankLine();
    return;
  }
  const last = draft.runs.at(-1);
  const startsItem =
    token.text.includes('\n') &&
    TYPED_LABEL.test(scanner.ahead(8)) &&
    (last?.type === 'math' || /[.:;?]/.test(last?.text.at(-1)));
  if (startsItem) draft.lineBreak();
  else draft.text(' ');
}

const TOKEN_READERS = {
  command: readCommand,
  comment: readComment,
  space: readSpace,
  special: (reader, {text}) =>
    SPECIALS[text] ? SPECIALS[text](reader, text) : reader.draft.text(text),
  text(reader, {text}) {
    const words = text + reader.scanner.take(/(?: +[^\s\\{}$&^_~%]+){0,40}/y);
    reader.draft.text(
      withLigatures(readShorthand(words, reader.job), reader.draft.style),
    );
  },
};

/**
 * Reads TeX's prose into the job's draft. It keeps a stack of the open groups
 * and environments; what each command does is a row in constructs/.
 */
class Reader {
  scopes = [];

  inMath = false;

  // The rows ask here, since importing their own table would be a cycle.
  isBuiltIn = isBuiltIn;

  isKnownEnvironment = isKnownEnvironment;

  /** Whether a branch of an \ifcase is being read. */
  isInCase = false;

  constructor(source, job, {hasComments = true, context = {}, nesting = 0}) {
    checkNesting(nesting);
    this.job = job;
    this.draft = job.draft;
    this.scanner = new Scanner(source, job.spend, hasComments);
    /** The innermost list, table and float, and the commands that they change. */
    this.context = context;
    this.nesting = nesting;
  }

  /** Opens a group ('{') or an environment. Styles and context end with it. */
  open(name) {
    const {style, href, quoted} = this.draft;
    const depth = this.scopes.push({
      name,
      style,
      href,
      quoted,
      context: this.context,
      endings: [],
    });
    checkNesting(this.nesting + depth);
  }

  /** Opens the next argument as a group, to be read in its turn. */
  openArgument() {
    const {scanner} = this;
    if (!scanner.accept('{')) scanner.insert(`${scanner.argument()}}`, '{');
    this.open('{');
  }

  /** Runs `ending` when the innermost scope closes. */
  atClose(ending) {
    this.scopes.at(-1).endings.unshift(ending);
  }

  /** Defines a macro until the innermost scope closes. */
  defineLocally(name, macro) {
    const {macros} = this.job;
    const outer = macros.get(name);
    macros.set(name, macro);
    this.atClose(() => macros.set(name, outer));
  }

  within(context) {
    this.context = {...this.context, ...context};
  }

  closeTo(depth) {
    while (this.scopes.length > depth) {
      const {style, href, quoted, context, endings} = this.scopes.pop();
      endings.forEach((ending) => ending());
      Object.assign(this.draft, {style, href, quoted});
      this.context = context;
    }
  }

  closeGroup() {
    if (this.scopes.at(-1)?.name === '{') this.closeTo(this.scopes.length - 1);
  }

  close(name) {
    const depth = this.scopes.findLastIndex((scope) => scope.name === name);
    if (depth >= 0) this.closeTo(depth);
  }

  /** Reads a piece of source at once, such as an argument that was set aside. */
  read(source) {
    const {job, scanner, context, nesting, scopes} = this;
    job.spend(source.length);
    finish(
      readTex(source, job, {
        hasComments: scanner.hasComments,
        context: {...context, table: null},
        nesting: nesting + scopes.length + 1,
      }),
    );
  }

  runsOf(source) {
    return this.draft.capture(() => this.read(source));
  }
}

/** A formula's LaTeX, made to stand alone. */
export function* expandMathInSteps(latex, job) {
  if (!latex.includes('\\')) return latex;
  const reader = new Reader(latex, job, {hasComments: false});
  return (yield* collectMath(reader, {})).latex;
}

export const expandMath = (latex, job) => finish(expandMathInSteps(latex, job));

export function* readTex(source, job, options = {}) {
  const reader = new Reader(source, job, options);
  const {scanner} = reader;
  reader.open('source');
  let count = 0;
  for (let token = scanner.next(); token; token = scanner.next()) {
    const work = TOKEN_READERS[token.type](reader, token);
    if (isLongWork(work)) yield* stepThrough(work, scanner.progress);
    if (++count % TOKENS_PER_STEP === 0) yield scanner.progress;
  }
  reader.closeTo(0);
}
