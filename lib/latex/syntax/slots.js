// The places of a formula that wait to be filled, beyond empty arguments.

export const isEmptyGroup = (node) =>
  node?.type === 'group' && node.body.length === 0 && node.close !== '';

/** The braces of `\int{}\,dx`. Elsewhere an empty group is a trick of spacing. */
export const isOperandSlot = (node, next) =>
  isEmptyGroup(node) && next?.name === '\\,';

/** An environment's rows of cells, each `{start, end, nodes}` without its outer blanks. */
export function cellsOf({begin, option, args, body}) {
  const cellAt = (at) => ({start: at, end: at, nodes: []});
  const rows = [[cellAt((args.at(-1) ?? option ?? begin).end)]];
  for (const node of body) {
    const row = rows.at(-1);
    if (node.name === '\\\\') rows.push([cellAt(node.end)]);
    else if (node.name === '&') row.push(cellAt(node.end));
    else if (node.name === '\\hline' && row.at(-1).nodes.length === 0)
      row[row.length - 1] = cellAt(node.end);
    else {
      const cell = row.at(-1);
      if (cell.nodes.length === 0) cell.start = node.start;
      cell.end = node.end;
      cell.nodes.push(node);
    }
  }
  const [first, last] = [rows[0], rows.at(-1)];
  const endsInBreak =
    first.length > 1 && last.length === 1 && last[0].nodes.length === 0;
  return endsInBreak ? rows.slice(0, -1) : rows;
}
