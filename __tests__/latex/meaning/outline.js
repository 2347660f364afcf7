const DETAILS = ['variable', 'order', 'side', 'unit', 'joiner', 'columns'];

/** An expression on one line, with each node's kind before its children. */
export function outline(node) {
  if (!node.args) return node.text ?? node.name;
  const kind =
    node.type === 'call'
      ? [node.name]
      : [node.operators?.join() ?? node.type, node.name];
  const head = [...kind, ...DETAILS.map((field) => node[field])]
    .filter(Boolean)
    .join(':');
  return `(${head} ${node.args.map(outline).join(' ')})`;
}
