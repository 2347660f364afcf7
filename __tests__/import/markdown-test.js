import {outline, texFile} from './outline';

const tex = String.raw;

test.each([
  ['45% of $ n_1*n_2*k $ , for $5', ['45% of $n_1*n_2*k$, for \\$5']],
  [
    '1. Pick\na) $x=1$\nb) Two\n2. Next',
    ['> 1. Pick', '>> a) ⟦x=1⟧', '>> b) Two', '> 2. Next'],
  ],
  ['- A\n| b |\n|---|\n| c |', ['> - A', '| b |\n| --- |\n| c |']],
  ['##Notes##  \nSo', ['## Notes', 'So']],
  ['A. Einstein wrote it.', [tex`A\. Einstein wrote it.`]],
  ['A. Paris\nB. Rome', ['> A.  Paris', '> B.  Rome']],
  [
    'We study\n\nf(x)\n\nand\n\n3/4 * 8',
    ['We study', '⟦f(x)⟧', 'and', '⟦3/4 * 8⟧'],
  ],
  ['See the\n\npage(s)', ['See the', 'page(s)']],
  ['5) sqrt(49)\n6) 3/4 - 1/8', [tex`> 5) ⟦\sqrt{49}⟧`, '> 6) ⟦3/4 - 1/8⟧']],
  ['Q9. x^2-9\n1a) y=2', ['> Q9. ⟦x^2-9⟧', '> 1a) ⟦y=2⟧']],
  ['3. $x+1$ 4. $x+2$', ['> 3. ⟦x+1⟧', '> 4. ⟦x+2⟧']],
  ['So 15% of 80 = 12', ['So 15% of 80 = 12']],
  [tex`$a\over b$, $c$`, [tex`⟦{a\over b},\quad c⟧`]],
  ['$6-___=1$', [tex`⟦6-\underline{\qquad}=1⟧`]],
  ['∑_(k=0)^n▒〖x^k+1〗', [tex`⟦\sum_{k=0}^n(x^k+1)⟧`]],
  [
    'Use [tex]a[/tex], [$]b[/$], $latex c$ or :math:`d`',
    ['Use $a$, $b$, $c$ or $d$'],
  ],
  ['<h1>A&#xfdd4;0&#xfdd5;</h1>', ['# A0']],
  ['Dear\n\nMr(s)\n\n12/03 - 15/03', ['Dear', 'Mr(s)', '12/03 - 15/03']],
  ['- 1. First', ['> 1. First']],
  ['A. $1$ B. $2$', ['> A. ⟦1⟧', '> B. ⟦2⟧']],
  ['So\n$x=1$\nholds', ['So', '⟦x=1⟧', 'holds']],
  ['$$a=1$$ (3)\n\n$$b=2$$.', ['⟦a=1⟧ (3)', '⟦b=2⟧']],
  ['$$a=1$$\n---', ['⟦a=1⟧', '***']],
  ['$$a\n> b$$', ['⟦a > b⟧']],
  [
    '\\section*{Part}\n1. A \\textbf{bold} 5% rise',
    ['## Part', '> 1. A **bold** 5% rise'],
  ],
  [
    `Here:\n\`\`\`latex\n${texFile('\\[x=1\\] % no')}\n\`\`\`\nEnjoy!`,
    ['Here:', '⟦x=1⟧', 'Enjoy!'],
  ],
  ['```math\nx=1\n```\n```js\nlet $a$\n```', ['⟦x=1⟧', '```js\nlet $a$\n```']],
  [
    'Take ( x^2 ) (twice):\n\n[\ny\n====\n\n2\n]',
    ['Take $x^2$ (twice):', '⟦y = 2⟧'],
  ],
  [tex`Use \\(\\pi\\) as in \[1\].`, [tex`Use $\pi$ as in [1].`]],
  [
    tex`Thus E = m c 2 {\displaystyle E=mc^{2}} holds`,
    ['Thus $E=mc^{2}$ holds'],
  ],
  [
    '---\ntitle: "Limits"\ntags: a\n---\n> [!note] See [[Sums|this]]\n> $$\n> x=1\n> $$',
    ['# Limits', '> **Note.** See this', '⟦x=1⟧'],
  ],
  [
    '# A\n$$\\newcommand{\\e}{\\pi}$$\n\nLet $\\e$ be',
    ['# A', 'Let $\\pi$ be'],
  ],
  ['![](a.jpg)\n\nFigure 1: A ramp', ['▣a.jpg|Figure 1: A ramp']],
  ['Yes[^a].\n\n[^a]: Or no.', ['Yes¹.', '***', '¹ Or no.']],
  [
    '<table><tr><td rowspan=2>A</td><td>$a<b$</td></tr><tr><td>C</td></tr></table>',
    ['|  |  |\n| --- | --- |\n| A | $a<b$ |\n|  | C |'],
  ],
  ['<math><mfrac><mi>a</mi><mn>2</mn></mfrac></math>', [tex`⟦\frac{a}{2}⟧`]],
  [
    '<|ref|>text<|/ref|><|det|>[[1, 2]]<|/det|><center>Hello</center>',
    ['Hello'],
  ],
])('reads %j', (source, expected) => {
  expect(outline(source)).toEqual(expected);
});

test.each([
  [
    '|a|b|\n|-|-|\n|1|2|3|',
    ['| a | b |  |\n| --- | --- | --- |\n| 1 | 2 | 3 |'],
  ],
  ['- |a|\n  |-|\n  |1|2|', ['> -', '> | a |  |\n| --- | --- |\n| 1 | 2 |']],
  [tex`\item Up 20% = 4 marks`, [tex`> - Up 20% = 4 marks`]],
  [
    '|a|\n|--|\n> |b|\n> |--|\n> |1|2|',
    ['| a |\n| --- |', '| b |  |\n| --- | --- |\n| 1 | 2 |'],
  ],
  ['The volume is w*h*d here', [tex`The volume is w\*h\*d here`]],
  ['The *n*th and *m*th terms', ['The *n*th and *m*th terms']],
  ['Take 5%% now and 6%% later', ['Take 5%% now and 6%% later']],
  [
    '---\nTask: add them\n\n---\nNext',
    ['***', 'Task: add them', '***', 'Next'],
  ],
  [
    '---\ntitle: Sums\nlayout: post\nabstract: >\n  Two\n  lines\n---\nText',
    ['# Sums', 'Two lines', 'Text'],
  ],
  ['<ol type="a">Choose<li>one</li></ol>', ['Choose', '> a. one']],
  ['<table><td>a</td><td>b</td></table>', ['a\\\nb']],
  [
    '<math><mfrac linethickness="0"><mi>n</mi><mi>k</mi></mfrac></math>',
    [tex`⟦{{n}\atop{k}}⟧`],
  ],
  [
    '<math><msup><msup><mi>x</mi><mn>2</mn></msup><mn>3</mn></msup></math>',
    ['⟦{x^{2}}^{3}⟧'],
  ],
])('nothing is lost from %s', (source, expected) => {
  expect(outline(source)).toEqual(expected);
});

test.each([
  '\ue200cite\ue202turn0search1\ue201',
  ':contentReference[oaicite:0]{index=0}',
  '[cite: 1, 2]',
  '【4:0†source】',
])('a chat’s citation mark %s is left out', (mark) => {
  expect(outline(`It is prime${mark}.`)).toEqual(['It is prime.']);
});

test('blanks at line ends and a terminal’s colours make no difference', () => {
  const lines = [
    'Read each of the questions with care before you start to write.',
    'Then find _x_ in',
    '$x+1=2$',
  ];
  const clean = outline(lines.join('\n'));
  expect(clean).toEqual([`${lines[0]}\\\nThen find *x* in`, '⟦x+1=2⟧']);
  expect(
    outline(lines.map((line) => `\x1b[32m${line}\x1b[0m `).join('\n')),
  ).toEqual(clean);
});
