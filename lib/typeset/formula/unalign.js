import {contentOf, parseStandard, printSyntax, tableOf} from '../../latex';

const ROWS_OF_WORKING = /^(?:align|aligned|gather|gathered|split)\*?$/;
const COLUMNS_OF_WORKING = /^(?:[lcr]|rc?l)$/;

const isWorking = ({type, name, args}) =>
  type === 'environment' &&
  (ROWS_OF_WORKING.test(name) ||
    (name === 'array' &&
      COLUMNS_OF_WORKING.test(args[0].text?.replace(/\s/g, ''))));

const printNodes = (nodes) => nodes.map(printSyntax).join('');

const printCell = (nodes) =>
  printNodes(nodes.length === 1 ? contentOf(nodes[0]) : nodes);

/** Aligned rows as plain lines, which can break; null for any other formula. */
export function unalignedRows(latex) {
  const [first, ...rest] = parseStandard(latex).body;
  if (!first || !isWorking(first)) {
    return null;
  }
  const startsEquation = (column) =>
    first.name !== 'array' && column > 0 && column % 2 === 0;
  const rows = tableOf(first.body).map((cells) =>
    cells
      .map(
        (nodes, column) =>
          (startsEquation(column) ? '\\quad ' : '') + printCell(nodes),
      )
      .join(' '),
  );
  return rows.join('\\newline ') + printNodes(rest);
}
