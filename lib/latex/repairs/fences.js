import {insertAt, rename, replaceNode} from '../syntax';
import {matchAt} from './sites';
import {SIZERS, coreOf, isDelimiter, isSeparator, isSign} from './vocabulary';

const OPENERS = new Set(['(', '[', '\\{', '\\langle', '\\lfloor', '\\lceil']);
const CLOSERS = new Set([')', ']', '\\}', '\\rangle', '\\rfloor', '\\rceil']);

const BRACED_DELIMITER = /\s*\{\s*(\\[a-zA-Z]+|\\?[^\s\\])\s*\}/y;

export const bracedDelimiter = {
  on: [...SIZERS],
  mend({node}, source) {
    const match =
      node.args[0].type === 'missing' &&
      matchAt(BRACED_DELIMITER, source, node.end);
    if (!match || !isDelimiter(match[1])) return null;
    return {start: node.end, end: node.end + match[0].length, text: match[1]};
  },
};

/** Markdown eats the backslash of `\left\{`, and adds one to `\left[`. */
export const markdownDelimiter = {
  code: 'repairs.lostBackslash',
  on: [...SIZERS],
  mend({node, parent}, source) {
    const [delimiter] = node.args;
    if (/^\\[[\]()]$/.test(delimiter.name))
      return rename(delimiter, delimiter.name[1]);
    if (delimiter.type !== 'missing') return null;
    const closesBrace = node.name === '\\right' && parent.node.open === '\\{';
    const opens = /(?:left|l)$/.test(node.name);
    const match =
      (opens || closesBrace) &&
      matchAt(opens ? /\s*\{/y : /\s*\}/y, source, node.end);
    return match && insertAt(node.end + match[0].length - 1, '\\');
  },
};

export const missingDelimiter = {
  code: 'repairs.missingDelimiter',
  on: [...SIZERS],
  mend({node, row, parent}) {
    const {name} = node.args[0];
    const isAstray = node.name === '\\middle' && parent.node.type !== 'fence';
    if (name && isDelimiter(name) && !isAstray) return null;
    const endsFence = !row && parent.node.type === 'fence';
    return rename(node, endsFence ? `${node.name}.` : '');
  },
};

function firstUnopened(body) {
  let depth = 0;
  return body.map(coreOf).find(({name}) => {
    if (OPENERS.has(name)) depth++;
    return CLOSERS.has(name) && --depth < 0;
  });
}

function plainPartner({open, body}) {
  if (open !== '|' && open !== '\\|') return firstUnopened(body);
  const bars = body.map(coreOf).filter(({name}) => name === open);
  return bars.length === 1 ? bars[0] : undefined;
}

export const leftWithoutRight = {
  code: 'repairs.unpairedFence',
  on: ['fence'],
  mend({node}) {
    if (node.right) return null;
    const partner = plainPartner(node);
    return partner
      ? insertAt(partner.start, '\\right')
      : insertAt(node.end, '\\right.');
  },
};

export const rightWithoutLeft = {
  code: 'repairs.unpairedFence',
  on: ['\\right'],
  wholeRow: true,
  mend({row}) {
    let openers = [];
    let cellStart = row[0].start;
    return row.map(coreOf).flatMap((node) => {
      if (OPENERS.has(node.name)) openers.push(node);
      else if (CLOSERS.has(node.name)) openers.pop();
      else if (isSeparator(node) || node.name === '\\hline') {
        openers = [];
        cellStart = node.end;
      }
      if (node.name !== '\\right') return [];
      const {name} = node.args[0];
      if (name === '.') return replaceNode(node, '');
      const partner = CLOSERS.has(name) && openers.pop();
      return partner
        ? insertAt(partner.start, '\\left')
        : insertAt(cellStart, '\\left.');
    });
  },
};

/** `\mid` stands between two things; with one side empty it is a plain bar. */
export const midAsBar = {
  code: 'repairs.midAsBar',
  on: ['\\mid'],
  wholeRow: true,
  mend({row}) {
    const cores = row.map(coreOf);
    const isEdge = (node) => !node || (isSign(node) && node.name !== '-');
    const bars = cores.filter(({name}) => name === '|' || name === '\\mid');
    const hasEmptySide = cores.some(
      (node, at) =>
        node.name === '\\mid' && (isEdge(row[at - 1]) || isEdge(row[at + 1])),
    );
    const isSet = cores.some(({name}) => name === '\\{');
    return (
      hasEmptySide &&
      !isSet &&
      bars.length % 2 === 0 &&
      bars.map((bar) => replaceNode(bar, '|'))
    );
  },
};
