/** The number of nodes in an expression or a normal form. */
export const nodeCount = (node) =>
  node.args ? node.args.reduce((count, arg) => count + nodeCount(arg), 1) : 1;
