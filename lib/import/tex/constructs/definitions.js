import {isKnownCommand} from '../../../latex';
import {each} from '../../rows';
import {isKnownEnvironment, isTextCommand} from '.';

const NAME = /\\(?:[a-zA-Z@]+|[^])/y;
// A body built from TeX's boxes and internals says nothing that we can show.
const PLUMBING =
  /\\[a-zA-Z]*@[a-zA-Z]|\\(?:setbox|ooalign|mathpalette|mathchoice|futurelet|catcode|vrule)/;
const XPARSE_PARAMETER = /[mos]|O\{([^{}]*)\}/g;

const isBuiltIn = (name) => isTextCommand(name) || isKnownCommand(name);

function definedName(scanner) {
  scanner.accept('*');
  scanner.skipBlanks();
  return scanner.take(NAME) ?? scanner.name();
}

function define({macros}, name, macro) {
  const callsItself = macro.body
    .split(name)
    .slice(1)
    .some((rest) => !/^[a-zA-Z]/.test(rest));
  const keepsOurs =
    isBuiltIn(name) && (callsItself || PLUMBING.test(macro.body));
  if (!keepsOurs) macros.set(name, {parameters: [], ...macro});
}

/** LaTeX's [2][default]. */
function countedParameters(scanner) {
  const length = Math.min(9, parseInt(scanner.option(), 10) || 0);
  const fallback = scanner.option();
  return Array.from({length}, (_, at) =>
    at === 0 && fallback !== null ? {opener: '[', fallback} : {},
  );
}

/** xparse's {s O{default} m}. */
const specifiedParameters = (scanner) =>
  [...scanner.argument().matchAll(XPARSE_PARAMETER)].map(
    ([letter, fallback]) =>
      letter === 'm' ? {} : {opener: letter === 's' ? '*' : '[', fallback},
  );

const newCommand =
  (readParameters, replaces = true) =>
  ({scanner, job}) => {
    const name = definedName(scanner);
    const macro = {
      parameters: readParameters(scanner),
      body: scanner.argument(),
    };
    if (replaces || !(job.macros.has(name) || isBuiltIn(name)))
      define(job, name, macro);
  };

const newEnvironment =
  (readParameters) =>
  ({scanner, job}) => {
    const name = definedName(scanner);
    const parameters = readParameters(scanner);
    const [body, ending] = [scanner.argument(), scanner.argument()];
    if (
      isKnownEnvironment(name) &&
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

function def({scanner, job}, command) {
  const name = definedName(scanner);
  const [prefix, ...delimiters] = scanner.take(/[^{}]{0,200}/y).split(/#\d/);
  const parameters = delimiters.map((text) => ({until: text.trim()}));
  const body = scanner.argument();
  const growsItself = /[ex]def/.test(command) && body.includes(name);
  if (!growsItself)
    define(job, name, {prefix: prefix.trim(), parameters, body});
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

function mathOperator({scanner, job}) {
  const star = scanner.accept('*') ? '*' : '';
  const name = scanner.name();
  define(job, name, {body: `\\operatorname${star}{${scanner.argument()}}`});
}

function pairedDelimiter({scanner, job}) {
  const name = scanner.name();
  const body = `\\left${scanner.name()} #3\\right${scanner.name()} `;
  define(job, name, {parameters: [{opener: '*'}, {opener: '['}, {}], body});
}

function newIf({scanner, job}) {
  const name = definedName(scanner).slice('\\if'.length);
  for (const value of ['true', 'false']) {
    define(job, `\\${name}${value}`, {body: `\\setboolean{${name}}{${value}}`});
  }
}

function setSwitch({switches}, name, isOn) {
  if (isOn) switches.add(name);
  else switches.delete(name);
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
  ...each('def gdef edef xdef', def),
  ...each('let LetLtxMacro NewCommandCopy', alias),
  DeclareMathOperator: mathOperator,
  DeclarePairedDelimiter: pairedDelimiter,
  newif: newIf,
  font({scanner, job}) {
    define(job, definedName(scanner), {body: ''});
    scanner.take(/[ =]*\w+(?: (?:at|scaled) ?\S+)?/y);
  },
  ...each('setboolean setbool settoggle', ({scanner, job}) =>
    setSwitch(job, scanner.name(), scanner.name() === 'true'),
  ),
  ...each('toggletrue togglefalse booltrue boolfalse', ({scanner, job}, name) =>
    setSwitch(job, scanner.name(), name.endsWith('true')),
  ),
  newcounter({scanner, job}) {
    const name = scanner.name();
    job.counters.set(name, 0);
    scanner.skip('[');
  },
  setcounter: ({scanner, job: {counters}}) =>
    counters.set(scanner.name(), counters.evaluate(scanner.name())),
  addtocounter({scanner, job: {counters}}) {
    const name = scanner.name();
    counters.set(
      name,
      counters.value(name) + counters.evaluate(scanner.name()),
    );
  },
  ...each('stepcounter refstepcounter', ({scanner, job}) => {
    job.currentNumber = job.counters.step(scanner.name());
  }),
  ...each('numberwithin counterwithin', ({scanner, job}) =>
    job.counters.numberWithin(scanner.name(), scanner.name()),
  ),
};
