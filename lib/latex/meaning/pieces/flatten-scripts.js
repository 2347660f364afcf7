import {contentOf} from '../../syntax';
import {addNode, addNodes} from './flatten';
import {enclose, push} from './row';
import {broken, forDisplay} from '../trouble';
import {STRIKES} from './vocabulary';

export const STACKED_SCRIPTS = new Map([
  ['\\underset', 'sub'],
  ['\\overset', 'sup'],
]);
// With limits such as k=1 and n, these letters stand for the signs that they resemble.
const LETTER_OPERATORS = new Map([
  ['Sigma', 'sum'],
  ['Pi', 'product'],
]);

export function scriptsOf(piece) {
  piece.scripts ??= {sub: null, sup: null, primes: 0, start: piece.end};
  return piece.scripts;
}

function scriptContent(script) {
  if (script.type === 'missing' || script.close === '') {
    throw broken({start: script.start - 1, end: script.end});
  }
  const content = contentOf(script);
  const isWrapped = content.length === 1 && content[0].type === 'group';
  return isWrapped ? scriptContent(content[0]) : content;
}

function attachScripts(piece, {sub, sup, primes, end}) {
  const lower = sub ? scriptContent(sub) : [];
  const upper = sup ? scriptContent(sup) : [];
  if (primes + lower.length + upper.length === 0) return;
  const scripts = scriptsOf(piece);
  piece.end = end;
  let count = 0;
  while (upper[count]?.name === '\\prime') count++;
  scripts.primes += primes + count;
  if (upper[count]?.base === null && !upper[count].sup && !upper[count].sub) {
    scripts.primes += upper[count++].primes;
  }
  if (lower.length > 0) scripts.sub = lower;
  if (upper.length > count) scripts.sup = count ? upper.slice(count) : upper;
}

/** Reads the n of a\_{n}, where Markdown's escape was left in. Says whether it did. */
export function addEscapedSubscript(row, node) {
  const sub = node?.type === 'scripts' ? node.base : node;
  const fits =
    /^(letter|operator|function|accent)$/.test(row.last?.kind) &&
    !row.last.scripts?.sub &&
    !node?.sub &&
    (sub?.type === 'group' || /^[a-z\d]$/i.test(sub?.name));
  if (fits) attachScripts(row.last, {primes: 0, ...node, sub});
  return fits;
}

/** \left.F\right|_a^b is another way to write [F]_a^b. */
function baseOf({base, sub}) {
  const isEvaluated =
    sub && base.open === '.' && /^(\||\]|\\r?vert)$/.test(base.close);
  return isEvaluated ? {...base, open: '[', close: ']'} : base;
}

export function addScripts(row, node) {
  // The script of a brace is a caption.
  if (node.base?.name === '\\underbrace' || node.base?.name === '\\overbrace') {
    addNode(row, node.base);
    return;
  }
  // The script of something cancelled may be what is left of it.
  if (STRIKES.has(node.base?.name)) throw forDisplay(node);
  const count = row.pieces.length;
  const endBefore = row.last?.end;
  if (node.base) addNode(row, baseOf(node));
  const {last} = row;
  const hasBase = last?.end !== endBefore;
  const isTaken =
    (node.sup && last?.scripts?.sup) || (node.sub && last?.scripts?.sub);
  if (row.pieces.length > count)
    row.pieces[count].afterBlank = Boolean(node.lead);
  if (isTaken && !node.base && !node.sub) {
    // a^b^c nests to the right.
    last.scripts.sup = [...last.scripts.sup, node];
    last.end = node.end;
    return;
  }
  if (hasBase && isTaken) enclose(row, count, node);
  else if (!hasBase && (!last || isTaken || row.gap > 0 || isInfix(last))) {
    push(row, 'prescript', '', node);
  }
  attachScripts(row.last, node);
  const operator = node.sup && LETTER_OPERATORS.get(row.last.text);
  if (operator && row.last.scripts?.sub?.some(({name}) => name === '='))
    Object.assign(row.last, {kind: 'operator', text: operator});
}

/** Word processors write the limits of a sum with \underset and \overset. */
export function addStacked(row, node) {
  const count = row.pieces.length;
  addNodes(row, contentOf(node.args[1]));
  const script = contentOf(node.args[0]);
  if (row.pieces[count]?.kind !== 'operator' || script.length === 0)
    push(row, 'other', node.name, node);
  else scriptsOf(row.pieces[count])[STACKED_SCRIPTS.get(node.name)] = script;
}

function isInfix({kind}) {
  return /^(sign|times|divide|relation|separator|open)$/.test(kind);
}
