// A part is a node of a formula's expression that the user can select.
import {isCondition} from '../latex';

/** The nodes from the root down to `target`, or none if it isn't there. */
export function pathTo(node, target) {
  if (node === target) return [node];
  for (const arg of node.args ?? []) {
    const path = pathTo(arg, target);
    if (path.length > 0) return [node, ...path];
  }
  return [];
}

const covers = (node, {start, end}) => node.start <= start && end <= node.end;

function smallestAround(node, range) {
  // No rule rewrites a lone letter or digit, so its term is taken instead.
  if (!node.args) return null;
  // The ½ of 2½ can't be rewritten where it stands.
  for (const arg of node.mixed ? [] : node.args) {
    const found = smallestAround(arg, range);
    if (found) return found;
  }
  return covers(node, range) ? node : null;
}

/** The whole formula, without any conditions that follow it. */
export const mainPart = ({ast}) =>
  ast.type === 'list' && !ast.joiner && ast.args.slice(1).every(isCondition)
    ? ast.args[0]
    : ast;

/** The smallest part that holds a range of the source. */
export const partAt = ({ast}, range) => smallestAround(ast, range) ?? ast;

/** The next larger part, or null for the whole formula. */
export const widerPart = ({ast}, part) =>
  pathTo(ast, part)
    .slice(0, -1)
    .findLast(
      (node) => node === ast || (covers(node, part) && !covers(part, node)),
    ) ?? null;
