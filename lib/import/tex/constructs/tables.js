import {Table} from '../../draft';
import {byCommand, each, rowsFrom} from '../../rows';
import {applyMacro} from '../expansion';
import {countedParameters} from '../parameters';
import {Scanner} from '../scanner';
import {commands as SYMBOLS} from './symbols';

const ALIGNMENTS = {
  ...each('l p m b X L', 'left'),
  ...each('c C S', 'center'),
  ...each('r R', 'right'),
};
const MOST_REPEATS = 50;

// The arguments before the columns.
const TABLES = {
  ...each('tabular longtable supertabular tblr longtblr tabu NiceTabular', '['),
  ...each('tabularx tabulary xltabular', '{['),
};

/** Each column's alignment, and what stands between it and the next, as in r@{.}l. */
function readColumns(written, {spend, columnTypes}) {
  const columns = /colspec ?= ?\{?([^,]*)/.exec(written)?.[1] ?? written;
  const scanner = new Scanner(columns, spend, true);
  const alignments = [];
  const separators = [];
  while (scanner.peek()) {
    const letter = scanner.take(/[^{\\]/y);
    if (letter === '*') {
      const count = Math.min(
        Math.abs(parseInt(scanner.argument(), 10)),
        MOST_REPEATS,
      );
      scanner.insert(scanner.argument().repeat(count), '*');
    } else if (letter === '@' || letter === '!') {
      separators[alignments.length - 1] = scanner.argument();
    } else if (letter === null) scanner.argument();
    else if (columnTypes.has(letter))
      applyMacro(scanner, letter, columnTypes.get(letter));
    else if (/[a-z]/i.test(letter)) {
      alignments.push(ALIGNMENTS[letter] ?? null);
      if (scanner.peek() === '[') scanner.option();
    }
  }
  return {alignments, separators};
}

function openTable(reader, {alignments, separators = []} = {}) {
  const table = new Table(reader.draft, alignments);
  reader.within({table, separators});
  reader.atClose(() => table.close());
}

export function readAmpersand(reader) {
  const {table, separators} = reader.context;
  if (!table) {
    reader.draft.text('&');
    return;
  }
  const separator = table.columnSpan === 1 && separators[table.cells.length];
  if (separator) reader.read(separator);
  table.endCell();
}

// Here some accents move between tab stops, and are themselves written \a'e.
const IN_TABBING = byCommand({
  ...each('= >', ({context}) => context.table?.endCell()),
  ...each("' ` < + pushtabs poptabs", ({draft}) => draft.text(' ')),
  kill: ({context}) => context.table?.dropRow(),
  a(reader) {
    const accent = reader.scanner.take(/['`=]/y);
    if (accent) SYMBOLS[accent](reader, `\\${accent}`);
  },
});

export const environments = {
  ...rowsFrom(TABLES, (signature) => (reader, name) => {
    const {scanner, job} = reader;
    scanner.skip(name === 'tabular*' ? '{[' : signature);
    openTable(reader, readColumns(scanner.argument(), job));
  }),
  tabbing(reader) {
    openTable(reader);
    reader.within({commands: IN_TABBING});
  },
};

export const commands = {
  newcolumntype({scanner, job}) {
    const name = scanner.name();
    const parameters = countedParameters(scanner);
    job.columnTypes.set(name, {parameters, body: scanner.argument()});
  },
  ...each('endfirsthead endhead endfoot', ({context: {table}}, name) => {
    if (!table) return;
    // What a long table repeats on later pages has no place on one sheet.
    const isRepeated =
      name === '\\endfoot' || (name === '\\endhead' && table.headRows);
    if (isRepeated) table.rows.length = table.headRows;
    table.headRows = table.rows.length;
  }),
  multicolumn({scanner, context}) {
    const span = parseInt(scanner.argument(), 10) || 1;
    scanner.skip('{');
    if (context.table) context.table.columnSpan = span;
  },
  ...each('diagbox backslashbox slashbox', (reader) => {
    const {scanner} = reader;
    scanner.skip('[');
    reader.read(
      `${scanner.argument()} \\textbackslash{} ${scanner.argument()}`,
    );
  }),
  multirow: ({scanner}) => scanner.skip('[{[{['),
  ...each('makecell thead shortstack', (reader) => {
    reader.scanner.skip('[');
    reader.read(reader.scanner.argument());
  }),
};
