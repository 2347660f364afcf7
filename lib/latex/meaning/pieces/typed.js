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
