import {
  MAX_DEPTH,
  childrenOf,
  parseSyntax,
  printSyntax,
  tableOf,
  tokenize,
} from '../../lib/latex';

const {raw} = String;

function outline(node) {
  if (node.type === 'text') return `"${node.text}"`;
  const title = node.name ?? node.type;
  const children = childrenOf(node).map(outline);
  return children.length > 0 ? `${title}<${children.join(' ')}>` : title;
}

test.each([
  ['1 2+𝑥', '1 2 + 𝑥'],
  [raw`\frac12`, raw`\frac<1 2>`],
  [raw`\sqrt [3] {x}`, raw`\sqrt<group<3> group<x>>`],
  [raw`{\sqrt}`, raw`group<\sqrt<missing>>`],
  [raw`\bar\mathcal V`, raw`\bar<\mathcal<V>>`],
  [raw`\text{ a {b} }c`, raw`\text<" a {b} "> c`],
  [raw`\unknown{a}`, raw`\unknown group<a>`],
  ["f ' ' _ 1", "scripts<f ' ' _<1>>"],
  ['a^b^c', 'scripts<a ^<b>> scripts<^<c>>'],
  [raw`\left[x\right]^2`, raw`scripts<fence<\left<[> x \right<]>> ^<2>>`],
  [raw`{\left(x}\right)`, raw`group<fence<\left<(> x>> \right<)>`],
  [raw`\big\frac12`, raw`\big<missing> \frac<1 2>`],
  [raw`\kern - . 2 e m x`, raw`\kern<"- . 2 e m"> x`],
  [raw`a\\[2mm]b\\[c]`, raw`a \\<"2mm"> b \\ [ c ]`],
  [
    raw`\begin{array}[t]{c}{a\end{array}`,
    raw`array<\begin<"array"> "t" "c" group<a> \end<"array">>`,
  ],
  [
    raw`\begin{cases}\left(a&b}\end{cases}`,
    raw`cases<\begin<"cases"> fence<\left<(> a> & b } \end<"cases">>`,
  ],
  [
    raw`\left(\begin{matrix}a\right)`,
    raw`fence<\left<(> matrix<\begin<"matrix"> a> \right<)>>`,
  ],
])('%s is read as %s and printed back', (latex, expected) => {
  const tree = parseSyntax(latex);
  expect(tree.body.map(outline).join(' ')).toBe(expected);
  expect(printSyntax(tree)).toBe(latex);
});

test('a body splits into rows and cells, without an empty last row', () => {
  const rows = tableOf(parseSyntax(raw`a&bc\\&d\\`).body);
  expect(rows.map((row) => row.map((cell) => cell.length))).toEqual([
    [1, 2],
    [0, 1],
  ]);
});

test.each(['{', raw`\sqrt`, raw`\left(`, 'x^{', raw`\begin{matrix}`])(
  'endless nesting of %s stops at the limit and loses nothing',
  (opener) => {
    const latex = opener.repeat(MAX_DEPTH * 100);
    const tree = parseSyntax(latex);
    expect(tree.tooDeep).toBe(true);
    expect(printSyntax(tree)).toBe(latex);
  },
);

test.each([
  [
    true,
    ['command', 'special', 'text', 'special', 'space', 'comment', 'space'],
  ],
  [false, ['command', 'special', 'text', 'special', 'space', 'text', 'space']],
])('tokens with comments: %s', (comments, types) => {
  const tokens = tokenize('\\emph{Größe} %note\n', {comments});
  expect(tokens.map((token) => token.type)).toEqual(types);
});
