import {Table} from '../../draft';
import {byCommand, each, rowsFrom} from '../../rows';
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

function alignmentsOf(columns, spend) {
  const scanner = new Scanner(columns, spend, true);
  const alignments = [];
  while (scanner.peek()) {
    const letter = scanner.take(/[^{\\]/y);
    if (letter === '*') {
      const count = Math.min(
        Math.abs(parseInt(scanner.argument(), 10)),
        MOST_REPEATS,
      );
      scanner.insert(scanner.argument().repeat(count), '*');
    } else if (letter === null) scanner.argument();
    else if (ALIGNMENTS[letter]) alignments.push(ALIGNMENTS[letter]);
  }
  return alignments;
}

function openTable(reader, alignments) {
  const table = new Table(reader.draft, alignments);
  reader.within({table});
  reader.atClose(() => table.close());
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
    openTable(reader, alignmentsOf(scanner.argument(), job.spend));
  }),
  tabbing(reader) {
    openTable(reader);
    reader.within({commands: IN_TABBING});
  },
};

export const commands = {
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
