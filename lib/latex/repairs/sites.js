import {coreOf} from './vocabulary';

const LONGEST_BRACKETED = 200;

/**
 * Finds where each rule may apply, in one walk. A rule's `on` lists names of
 * characters and commands, and types of other nodes.
 *
 * A site is `{node, row, index, parent}`. `row[index]` is the node, or the
 * scripts that it belongs to; `row` is null for an argument. `parent` is the
 * site of the node that holds it.
 */
export function siteFinder(rules) {
  const ranksByKey = new Map();
  rules.forEach(({on}, rank) =>
    on.forEach((key) =>
      ranksByKey.set(key, [...(ranksByKey.get(key) ?? []), rank]),
    ),
  );

  function record(found, ranks, site) {
    for (let at = 0; at < ranks.length; at++) {
      (found[ranks[at]] ??= []).push(site);
    }
  }

  function visitAll(found, nodes, row, index, parent) {
    for (let at = 0; at < nodes.length; at++) {
      const node = nodes[at];
      if (node.type !== 'char' || ranksByKey.has(node.name)) {
        visit(found, node, row, index ?? at, parent);
      }
    }
  }

  function visit(found, node, row, index, parent) {
    const site = {node, row, index, parent};
    const byType = ranksByKey.get(node.type);
    const byName = node.type !== 'environment' && ranksByKey.get(node.name);
    if (byType) record(found, byType, site);
    if (byName) record(found, byName, site);
    if (node.type === 'char') return;
    if (node.base) visit(found, node.base, row, index, parent);
    if (node.marks) visitAll(found, node.marks, row, index, parent);
    if (node.arg) visit(found, node.arg, null, 0, site);
    if (node.left) visit(found, node.left, null, 0, site);
    if (node.option) visit(found, node.option, null, 0, site);
    if (node.args) visitAll(found, node.args, null, null, site);
    if (node.body) visitAll(found, node.body, node.body, null, site);
    if (node.right) visit(found, node.right, null, 0, site);
  }

  return (tree) => {
    const found = [];
    visit(found, tree, null, 0, null);
    return found;
  };
}

export const before = ({row, index}) => row?.[index - 1];
export const after = ({row, index}) => row?.[index + 1];

/** One site for each row, for a rule that looks at the row as a whole. */
export function oneForEachRow(sites) {
  const seen = new Set([null]);
  return sites.filter(({row}) => !seen.has(row) && seen.add(row));
}

export function isInside({parent}, test) {
  return parent !== null && (test(parent.node) || isInside(parent, test));
}

export const isInTable = (site) =>
  isInside(site, (node) => node.type === 'environment');

/** The `)` that closes a bracket opened at `row[openAt]`. */
export function closingBracket(row, openAt) {
  let depth = 1;
  return row
    .slice(openAt + 1, openAt + LONGEST_BRACKETED)
    .map(coreOf)
    .find(({name}) => {
      if (name === '(') depth++;
      return name === ')' && --depth === 0;
    });
}

export const textOf = (source, {start, end}) => source.slice(start, end);

/** The match of a sticky pattern at a place in the source, or null. */
export function matchAt(pattern, source, at) {
  pattern.lastIndex = at;
  return pattern.exec(source);
}
