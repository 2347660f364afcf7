import {Table} from '../../draft';
import {each, rowsFrom} from '../../rows';
import {Scanner} from '../scanner';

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

export const environments = rowsFrom(TABLES, (signature) => (reader, name) => {
  const {scanner, draft, job} = reader;
  scanner.skip(name === 'tabular*' ? '{[' : signature);
  const table = new Table(draft, alignmentsOf(scanner.argument(), job.spend));
  reader.within({table});
  reader.atClose(() => table.close());
});

export const commands = {
  multicolumn({scanner, context}) {
    const span = parseInt(scanner.argument(), 10) || 1;
    scanner.skip('{');
    if (context.table) context.table.columnSpan = span;
  },
  multirow: ({scanner}) => scanner.skip('[{[{['),
  ...each('makecell thead shortstack', (reader) => {
    reader.scanner.skip('[');
    reader.read(reader.scanner.argument());
  }),
};
