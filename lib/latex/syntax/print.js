import {childrenOf} from './walk';

const printChildren = (node) => childrenOf(node).map(printSyntax).join('');

const PRINTERS = {
  root: (node) => printChildren(node) + node.tail,
  char: (node) => node.name,
  command: (node) => node.name + node.star + printChildren(node),
  group: (node) => node.open + printChildren(node) + node.tail + node.close,
  text: (node) => node.open + node.text + node.close,
  scripts: printChildren,
  mark: (node) => node.name + printChildren(node),
  fence: printChildren,
  environment: printChildren,
  missing: () => '',
  unread: (node) => node.text,
};

/** A node exactly as it was written, with the blanks before it. */
export function printSyntax(node) {
  return node.lead + PRINTERS[node.type](node);
}
