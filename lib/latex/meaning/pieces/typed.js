// What a keyboard or a calculator spells otherwise than LaTeX does.

const TYPED_SIGNS = new Map([
  ['<=', '\\le'],
  ['>=', '\\ge'],
  [':=', '='],
  ['==', '='],
  ['\\not=', '\\ne'],
  ['=>', '\\Rightarrow'],
  ['->', '\\to'],
  ['//', '\\parallel'],
]);

/** The one sign that `text` spells with the piece before it, if any. */
export function typedSign({last, pieces}, text, node) {
  if (!last || last.scripts) return null;
  if (node.name === '*' && last.node.name === '*' && last.kind === 'times')
    return '**';
  const pair = last.text + text;
  // x != 3, but 3!=6.
  if (pair === '!=' && last.afterBlank && !node.lead) return '\\ne';
  // x=+-2, but 5+-2.
  if (pair === '+-' && pieces.at(-2)?.kind === 'relation') return '\\pm';
  return TYPED_SIGNS.get(pair);
}

const isDigit = (node) => /^\d$/.test(node?.name);

function afterDigits(nodes, from) {
  let at = from;
  while (
    !nodes[at]?.lead &&
    (isDigit(nodes[at]) || (nodes[at]?.name === '.' && isDigit(nodes[at + 1])))
  )
    at++;
  return at;
}

function afterBracket(nodes, from) {
  let depth = 1;
  for (let at = from; at < nodes.length; at++) {
    const {name, base, sup, args} = nodes[at];
    if ((name ?? base?.name) === ')' && --depth === 0)
      return base ? from : at + 1;
    if ((args?.[0]?.name ?? name ?? sup?.name) === '(') depth++;
  }
  return from;
}

const isTightLetter = (node) =>
  /^[a-z]$/i.test((node?.base ?? node)?.name) && !node.lead;

/** Past the x of e^-x and e^-x^2, or the bracket of e^-(x+1). The p of e^-p is a particle. */
function afterNegated(nodes, from) {
  const {name} = nodes[from].base ?? nodes[from];
  if (name === '(') {
    const after = afterBracket(nodes, from + 1);
    return after > from + 1 ? after : from;
  }
  return /^[knt-z]$/.test(name) && !isTightLetter(nodes[from + 1])
    ? from + 1
    : from;
}

/**
 * Where the exponent of the scripts before `from` ends, when it was typed as on
 * a calculator: 10^-3, e^(2x), 2^10. In 2^32, the last digit may be a factor.
 */
export function afterTypedPower(nodes, from) {
  const {base, sub, sup} = nodes[from - 1];
  if (sub || sup?.type !== 'char') return from;
  if (sup.name === '(') return afterBracket(nodes, from);
  const runsOn =
    /^([a-z\d)]|\\pi)$/i.test(base?.name) &&
    (/^[-01]$/.test(sup.name) || (isDigit(sup) && nodes[from]?.name === '0'));
  if (!runsOn) return from;
  const after = afterDigits(nodes, from);
  if (after === from && sup.name === '-' && nodes[from]?.lead === '')
    return afterNegated(nodes, from);
  // Nothing says whether the x of e^-2x is raised.
  return isTightLetter(nodes[after]) && base.name === 'e' ? from : after;
}
