import {COMMAND_SIGNATURES, insertAt, replaceNode, surround} from '../syntax';
import {isInTable} from './sites';
import {coreOf, isSeparator, isSymbol} from './vocabulary';

export const strayBrace = {
  code: 'repairs.strayBrace',
  on: ['}'],
  mend: ({node}) => replaceNode(node, ''),
};

/** A group that was left open ends with its cell or its fence at the latest. */
function groupEnd(site) {
  const {body, end, open} = site.node;
  const endsAtSeparator =
    isInTable(site) && site.parent.node.name !== '\\substack';
  const limit = body.find(
    (node) =>
      coreOf(node).name === '\\right' ||
      (open === '[' && coreOf(node).type !== 'char') ||
      (endsAtSeparator && isSeparator(node)),
  );
  return limit?.start ?? end;
}

/** In `\frac{a{b}` it is the numerator that lacks its brace. */
function swallowedArgument({node, index, parent}) {
  const isFollowedByGap = parent.node.args?.[index + 1]?.type === 'missing';
  return isFollowedByGap
    ? node.body.find((inner, at) => at > 0 && inner.type === 'group')
    : undefined;
}

export const unclosedText = {
  code: 'repairs.unclosedBrace',
  on: ['text'],
  mend: ({node: {open, close, end}}, source) =>
    open && !close && insertAt(end, source.endsWith('\\') ? ' }' : '}'),
};

export const unclosedBrace = {
  code: 'repairs.unclosedBrace',
  on: ['group'],
  mend(site) {
    const {open, close} = site.node;
    if (close) return null;
    const at = swallowedArgument(site)?.start ?? groupEnd(site);
    return insertAt(at, open === '[' ? ']' : '}');
  },
};

const argumentKind = ({index, parent}) =>
  COMMAND_SIGNATURES.get(parent.node.name)?.replace(/[^mtdl]/g, '')[index] ??
  'm';

export const missingArgument = {
  code: 'repairs.missingArgument',
  on: ['missing'],
  mend: (site) =>
    insertAt(site.node.start, argumentKind(site) === 'm' ? '{\\square}' : '{}'),
};

/** TeX takes one token as an argument, so `\bar\mathcal V` needs braces. */
export const bareArgument = {
  on: ['command', 'fence', 'environment', "'"],
  mend(site) {
    const {node, row, parent} = site;
    if (row || parent.node.type === 'fence' || argumentKind(site) !== 'm')
      return null;
    const isOneToken =
      node.type === 'command' && node.args.length === 0 && isSymbol(node.name);
    return !isOneToken && surround(node, '{', '}');
  },
};
