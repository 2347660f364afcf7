const ROOT_INDEX = /([^]{0,200}?)\\of(?![a-zA-Z])/y;
const RAISED_PART = /([^]{0,200}?)\\over(?![a-zA-Z])/y;
const CONDITION = /&([^&]*?)(?=\\cr|\\\\|$)/g;

/** The second column of \cases is text, though many write bare maths there. */
const withWordsAsText = (rows) =>
  rows.replace(CONDITION, (cell, words) =>
    /\$|^[\s,.]*[a-z]{3}[a-z\s,.]*$/i.test(words)
      ? `&\\text{${words.trim()}}`
      : cell,
  );

const upTo = (pattern, latexOf) => (call) => {
  const part = call.take(pattern)?.[1];
  return part === undefined ? call.node.name : latexOf(part.trim());
};

export const PLAIN_TEX = Object.entries({
  '\\root': upTo(ROOT_INDEX, (index) => `\\sqrt[${index}]`),
  '\\buildrel': upTo(RAISED_PART, (raised) => `\\stackrel{${raised}}`),
  '\\atopwithdelims': upTo(/\s*(\(\s*\))/y, () => '\\choose'),
  '\\cases': (call) =>
    `\\begin{cases}${withWordsAsText(call.raw())}\\end{cases}`,
});
