import {closingBrace} from '../../../latex';
import {each} from '../../rows';
import {spaced} from '../expansion';
import {countedParameters, specifiedParameters} from '../parameters';

const NAME = /\\(?:[a-zA-Z@]+|[^])/y;
// A body built from TeX's boxes and internals says nothing that we can show.
const PLUMBING =
  /\\[a-zA-Z]*@[a-zA-Z]|\\(?:setbox|ooalign|mathpalette|mathchoice|futurelet|catcode|vrule)/;
const PARAMETER_TEXT = /(?:[^{}\n]|\n(?! *\n)){0,200}/y;

function definedName(scanner) {
  scanner.accept('*');
  scanner.skipBlanks();
  return scanner.take(NAME) ?? scanner.name();
}

const callsItself = (name, body) =>
  body
    .split(name)
    .slice(1)
    .some((rest) => !/^[a-zA-Z]/.test(rest));

// What these define lasts. So does a new name, since unknown commands open groups too.
const LASTING_SCOPES = new Set([undefined, 'source', 'document']);

function define(reader, name, macro, isGlobal = false) {
  const {macros} = reader.job;
  const keepsOurs =
    reader.isBuiltIn(name) &&
    (callsItself(name, macro.body) || PLUMBING.test(macro.body));
  if (keepsOurs) return;
  const isLocal =
    !isGlobal &&
    (macros.get(name) || reader.isBuiltIn(name)) &&
    !reader.context.isPreamble &&
    !LASTING_SCOPES.has(reader.scopes.at(-1)?.name);
  if (isLocal) reader.defineLocally(name, {parameters: [], ...macro});
  else macros.set(name, {parameters: [], ...macro});
}

const newCommand =
  (readParameters, replaces = true) =>
  (reader) => {
    const {scanner, job} = reader;
    const name = definedName(scanner);
    const macro = {
      parameters: readParameters(scanner),
      body: scanner.argument(),
    };
    if (replaces || !(job.macros.get(name) || reader.isBuiltIn(name)))
      define(reader, name, macro);
  };

const twoArguments = (scanner) => [scanner.argument(), scanner.argument()];

/** `readEnds(scanner)` gives what \begin and \end stand for. */
const newEnvironment =
  (readParameters, readEnds = twoArguments) =>
  (reader) => {
    const {scanner, job} = reader;
    scanner.skip('[');
    const name = definedName(scanner);
    const parameters = readParameters(scanner);
    const [body, ending] = readEnds(scanner);
    if (
      reader.isKnownEnvironment(name) &&
      (PLUMBING.test(body) || body.includes(`{${name}}`))
    )
      return;
    // Its scope has a name of its own, so that closing it doesn't run the ending again.
    job.environments.set(name, {
      parameters,
      body,
      ending: `${ending}\\end{${name}@}`,
    });
  };

const boxWithOptions = (scanner) => [
  `\\begin{tcolorbox}[${scanner.argument()}]`,
  '\\end{tcolorbox}',
];

/** environ's \BODY may stand inside braces, where we can't cut: then only the contents show. */
function aroundBody(scanner) {
  const [before, after = ''] = scanner.argument().split('\\BODY');
  const isInBraces = closingBrace(`{${before}}`, 0) < 0;
  return isInBraces ? ['', ''] : [before, after];
}

/** \edef keeps what the macros in its body mean now. */
const frozen = (body, {macros, spend}) =>
  body.replace(/\\[a-zA-Z]+ ?|\\[^]/g, (written) => {
    const macro = macros.get(written.trim());
    if (macro?.parameters?.length !== 0) return written;
    spend(macro.body.length);
    return spaced(macro.body);
  });

function def(reader, command) {
  const {scanner, job} = reader;
  const name = definedName(scanner);
  const goBack = scanner.bookmark();
  const [prefix, ...delimiters] = scanner.take(PARAMETER_TEXT).split(/#\d/);
  if (scanner.peek() !== '{') {
    goBack();
    return;
  }
  const parameters = delimiters.map((text) => ({until: text.trim()}));
  const expands = /[ex]def/.test(command);
  const body = expands ? frozen(scanner.argument(), job) : scanner.argument();
  if (expands && callsItself(name, body)) return;
  const macro = {prefix: prefix.trim(), parameters, body};
  define(reader, name, macro, /[gx]def/.test(command));
}

function alias({scanner, job}) {
  const name = definedName(scanner);
  scanner.accept('=');
  const target = definedName(scanner);
  const plain = target.startsWith('\\')
    ? {builtIn: target}
    : {parameters: [], body: target};
  job.macros.set(name, job.macros.get(target) ?? plain);
}

function mathOperator(reader) {
  const {scanner} = reader;
  const star = scanner.accept('*') ? '*' : '';
  const name = scanner.name();
  define(reader, name, {body: `\\operatorname${star}{${scanner.argument()}}`});
}

function pairedDelimiter(reader, command) {
  const {scanner} = reader;
  const name = scanner.name();
  const hasBody = command.endsWith('X');
  const own = hasBody ? countedParameters(scanner) : [{}];
  const [left, right] = [scanner.name(), scanner.name()];
  // The star and the size come before the command's own arguments.
  const inside = (hasBody ? scanner.argument() : '#1')
    .replace(/#(\d)/g, (_, number) => `#${Number(number) + 2}`)
    .replaceAll('\\delimsize', '\\middle');
  define(reader, name, {
    parameters: [{opener: '*'}, {opener: '['}, ...own],
    body: `\\left${left} ${inside}\\right${right} `,
  });
}

function newIf(reader) {
  const {scanner} = reader;
  const name = definedName(scanner).slice('\\if'.length);
  for (const value of ['true', 'false']) {
    define(reader, `\\${name}${value}`, {
      body: `\\setboolean{${name}}{${value}}`,
    });
  }
}

export const commands = {
  ...each(
    'newcommand renewcommand DeclareRobustCommand',
    newCommand(countedParameters),
  ),
  providecommand: newCommand(countedParameters, false),
  ...each(
    'NewDocumentCommand RenewDocumentCommand DeclareDocumentCommand',
    newCommand(specifiedParameters),
  ),
  ...each('newenvironment renewenvironment', newEnvironment(countedParameters)),
  ...each(
    'NewDocumentEnvironment RenewDocumentEnvironment',
    newEnvironment(specifiedParameters),
  ),
  ...each(
    'newtcolorbox renewtcolorbox',
    newEnvironment(countedParameters, boxWithOptions),
  ),
  ...each(
    'NewTColorBox DeclareTColorBox',
    newEnvironment(specifiedParameters, boxWithOptions),
  ),
  newmdenv: newEnvironment(
    () => [],
    () => ['\\par ', '\\par '],
  ),
  NewEnviron: newEnvironment(countedParameters, aroundBody),
  ...each('def gdef edef xdef', def),
  ...each('let LetLtxMacro NewCommandCopy', alias),
  DeclareMathOperator: mathOperator,
  ...each('DeclarePairedDelimiter DeclarePairedDelimiterX', pairedDelimiter),
  newif: newIf,
  font(reader) {
    const {scanner} = reader;
    define(reader, definedName(scanner), {body: ''});
    scanner.take(/[ =]*\w+(?: (?:at|scaled) ?\S+)?/y);
  },
};
