import {replaceNode, surround} from '../syntax';

// TeX raises only the 1 of 2^10. Braces make what is drawn, exported and
// computed the same as what a calculator would read.

export const MAY_LACK_BRACES = /\^ ?(?:[-−(]|\d[\d.])|\\sqrt(?:\[\w\])? ?\(/;

const isDigit = (node) => /^\d$/.test(node?.name);
const isMinus = ({name}) => name === '-' || name === '−';

const isTightLetter = (node) =>
  /^[a-z]$/i.test((node?.base ?? node)?.name) && !node.lead;

function afterDigits(nodes, from) {
  let at = from;
  while (
    !nodes[at]?.lead &&
    (isDigit(nodes[at]) || (nodes[at]?.name === '.' && isDigit(nodes[at + 1])))
  )
    at++;
  return at;
}

/** The index of each node that opens a round bracket → the node that closes it. */
function closersIn(nodes) {
  const closers = new Map();
  const open = [];
  nodes.forEach((node, at) => {
    if ((node.base ?? node).name === ')') closers.set(open.pop(), node);
    if ((node.sup ?? node.args?.[0] ?? node).name === '(') open.push(at);
  });
  return closers;
}

const unlessRaised = (closer) => !closer?.base && closer;

/** The last node of the exponent in e^-x, e^-x^2 or e^-(x+1). The p of e^-p is a particle. */
function negatedEnd(nodes, at, closers) {
  const {name} = nodes[at].base ?? nodes[at];
  if (name === '(') return unlessRaised(closers.get(at));
  return /^[knt-z]$/.test(name) && !isTightLetter(nodes[at + 1]) && nodes[at];
}

/** The last node of the exponent in 10^-3, e^(2x) or 2^10. In 2^32, the last digit may be a factor. */
function exponentEnd(nodes, at, closers) {
  const {base, sub, sup} = nodes[at];
  const next = nodes[at + 1];
  if (sub || sup?.type !== 'char') return null;
  if (sup.name === '(') return unlessRaised(closers.get(at));
  const runsOn =
    /^([a-z\d)π]|\\pi)$/i.test(base?.name) &&
    (isMinus(sup) ||
      /^[01]$/.test(sup.name) ||
      (isDigit(sup) && next?.name === '0'));
  if (!runsOn || next?.lead !== '') return null;
  const after = afterDigits(nodes, at + 1);
  if (after === at + 1)
    return (
      isMinus(sup) &&
      /^[e\d]$/.test(base.name) &&
      negatedEnd(nodes, after, closers)
    );
  // Nothing says whether the x of e^-2x is raised.
  return (
    !(isTightLetter(nodes[after]) && base.name === 'e') && nodes[after - 1]
  );
}

/** Braces for a row's powers and roots that were typed as on a calculator. */
export function calculatorEdits(nodes) {
  const closers = closersIn(nodes);
  return nodes.flatMap((node, at) => {
    const closer = node.name === '\\sqrt' && closers.get(at);
    if (closer)
      return [
        replaceNode(node.args[0], '{'),
        replaceNode(closer.base ?? closer, '}'),
      ];
    const last = exponentEnd(nodes, at, closers);
    return last
      ? surround({start: node.sup.start, end: last.end}, '{', '}')
      : [];
  });
}
