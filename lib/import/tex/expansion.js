// Commands that turn into other source text, in prose and maths alike.
import {CONDITIONALS, NO_VALUE, PRIMITIVE_IF, readSwitch} from './conditionals';
import {NUMERALS, NUMERAL_COMMANDS} from './counters';
import {byCommand, each, rowsFrom} from '../rows';

const PARAMETER = /\\[a-zA-Z]+(?=#)|\\[^]|#[#1-9]/g;
const ENDS_IN_COMMAND = /\\[a-zA-Z]+$/;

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

/** Only where the order tells: a name is made, or a loop's \fi must go before it repeats. */
function expandAfter(reader) {
  const {scanner} = reader;
  scanner.skipBlanks();
  const first = scanner.take(/\\[a-zA-Z@]+ ?(?=\\(?:csname|else|fi)\b)/y);
  if (first) expand(reader, scanner.next().text);
  return first;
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
  ...CONDITIONALS,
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
    readSwitch(reader, name);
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
