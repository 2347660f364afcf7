// Each file here holds the rows for one family of commands and environments. A
// row is a function of the reader and its own name. An environment's row runs
// inside a scope that its \end closes.
import {isKnownCommand} from '../../../latex';
import {applyMacro} from '../expansion';
import {byCommand} from '../../rows';
import * as code from './code';
import * as definitions from './definitions';
import * as exams from './exams';
import * as figures from './figures';
import * as layout from './layout';
import * as lists from './lists';
import * as maths from './maths';
import * as references from './references';
import * as registers from './registers';
import * as silent from './silent';
import * as structure from './structure';
import * as styles from './styles';
import * as symbols from './symbols';
import * as tables from './tables';
import * as theorems from './theorems';
import {readUnknownEnvironment} from './unknown';

const FAMILIES = [
  code,
  definitions,
  exams,
  figures,
  layout,
  lists,
  maths,
  references,
  registers,
  silent,
  structure,
  styles,
  symbols,
  tables,
  theorems,
];

const allRows = (kind) =>
  Object.assign({}, ...FAMILIES.map((family) => family[kind]));

const ENVIRONMENTS = new Map(Object.entries(allRows('environments')));

function begin(reader) {
  const {scanner, job} = reader;
  const name = scanner.name();
  const own = job.environments.get(name);
  reader.open(own ? `${name}@` : name);
  if (own) return applyMacro(scanner, name, own);
  if (job.theorems.has(name))
    return theorems.readTheorem(reader, job.theorems.get(name));
  const row = ENVIRONMENTS.get(name.replace('*', '')) ?? readUnknownEnvironment;
  return row(reader, name);
}

function end(reader) {
  const name = reader.scanner.name();
  const own = reader.job.environments.get(name);
  if (own) reader.scanner.insert(own.ending, name);
  else reader.close(name);
}

export const COMMANDS = byCommand({...allRows('commands'), begin, end});

// Formulas have these too, but a line that starts with one is prose.
const PROSE_STYLES =
  /^\\(?:text(?:bf|it|tt|sc)|emph|url|href|(?:eq)?ref|(?:re)?newcommand|def|includegraphics|verb)$/;

export const isTextCommand = (name) => COMMANDS.has(name);

export const isTextOnlyCommand = (name) =>
  name.length > 3 &&
  !/^\\(?:end|label)$/.test(name) &&
  COMMANDS.has(name) &&
  (!isKnownCommand(name) || PROSE_STYLES.test(name));

export const isKnownEnvironment = (name) =>
  ENVIRONMENTS.has(name.replace('*', ''));
