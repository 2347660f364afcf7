const CHILDREN = {
  root: (node) => node.body,
  group: (node) => node.body,
  command: ({option, args}) => (option ? [option].concat(args) : args),
  scripts: ({base, marks}) => (base ? [base].concat(marks) : marks),
  mark: ({arg}) => (arg ? [arg] : []),
  fence: ({left, body, right}) => [left].concat(body, right ?? []),
  environment: ({begin, option, args, body, finish}) =>
    [begin].concat(option ?? [], args, body, finish ?? []),
};

/** The nodes directly inside a node, in written order. */
export const childrenOf = (node) => CHILDREN[node.type]?.(node) ?? [];

/** Calls `visit(node, parent)` on a node and all below it, parents first. */
export function walkSyntax(node, visit, parent = null) {
  visit(node, parent);
  if (node.type === 'char') return;
  const children = childrenOf(node);
  for (let index = 0; index < children.length; index++) {
    walkSyntax(children[index], visit, node);
  }
}

/** What an argument holds, whether or not it is in braces. */
export function contentOf(argument) {
  if (!argument || argument.type === 'missing') return [];
  return argument.type === 'group' ? argument.body : [argument];
}

/** Splits a body at `\\` and `&` into rows of cells of nodes. */
export function tableOf(body) {
  let cell = [];
  let row = [cell];
  const rows = [row];
  body.forEach((node) => {
    if (node.name === '\\\\') {
      cell = [];
      row = [cell];
      rows.push(row);
    } else if (node.name === '&') {
      cell = [];
      row.push(cell);
    } else {
      cell.push(node);
    }
  });
  if (rows.length > 1 && row.length === 1 && cell.length === 0) rows.pop();
  return rows;
}
