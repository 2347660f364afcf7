import {readSource} from '../../lib/import';
import {outline} from './outline';

const {raw} = String;
const notesOf = (source) => readSource(source).notes.map(({code}) => code);

describe('a formula that a web page repeated', () => {
  test.each([
    ['y=3x−1y = 3x - 1y=3x−1', '⟦y = 3x - 1⟧'],
    ['=5y+1= 5y + 1=5y+1', '⟦= 5y + 1⟧'],
    [raw`u⃗=0⃗\vec{u} = \vec{0}u=0`, raw`⟦\vec{u} = \vec{0}⟧`],
    ['p2+q2=1p^2 + q^2 = 1', '⟦p^2 + q^2 = 1⟧'],
    [raw`t=a+14t = \frac{a+1}{4}t=4a+1`, raw`⟦t = \frac{a+1}{4}⟧`],
    [
      raw`Take nnn with n→∞n \to \inftyn→∞, then add 777.`,
      raw`Take $n$ with $n \to \infty$, then add $7$.`,
    ],
    ['Square kk to get k2k^2, not 11.', 'Square $k$ to get $k^2$, not 11.'],
    [
      raw`B=[57]B = \begin{bmatrix} 5 \\ 7 \end{bmatrix}B=[57]`,
      raw`⟦B = \begin{bmatrix} 5 \\ 7 \end{bmatrix}⟧`,
    ],
  ])('%s comes once, with a note', (source, block) => {
    expect(outline(source)).toEqual([block]);
    expect(notesOf(source)).toEqual(['importing.renderedCopies']);
  });

  test.each([
    raw`3\sqrt{3}+12\frac{1}{2}`,
    '(x+2)(x+2)^2=0',
    'a+b=b+a',
    '=a=a',
    'x =2y=2y',
    'y=333+xxx',
  ])('%s only looks like one', (source) => {
    expect(outline(source)).toEqual([`⟦${source}⟧`]);
    expect(notesOf(source)).toEqual([]);
  });
});

test.each([
  [raw`"Add:\n\n$$\\frac{x}{2}$$"`, ['Add:', raw`⟦\frac{x}{2}⟧`]],
  [raw`Add:\n\n\\[\nw=1\n\\]`, ['Add:', '⟦w=1⟧']],
  [raw`'\\sqrt{y}'`, [raw`⟦\sqrt{y}⟧`]],
  [raw`r"\sqrt{y}"`, [raw`⟦\sqrt{y}⟧`]],
  ['"Let\\n",\n"$a \\\\neq 0$ hold."', ['Let\\\n$a \\neq 0$ hold.']],
])('the string %s is read as its contents', (source, blocks) => {
  expect(outline(source)).toEqual(blocks);
  expect(notesOf(source)).toContain('importing.unescaped');
});

test('commands that a string turned into control characters come back', () => {
  const source = '\frac{1}{2} \times \vec{v} \neq \\left(\beta\right)';
  expect(outline(source)).toEqual([
    raw`⟦\frac{1}{2} \times \vec{v} \neq \left(\beta\right)⟧`,
  ]);
  expect(notesOf(source)).toEqual(['repairs.lostBackslash']);
});

test.each([raw`a\neq b, \nu=2`, 'Go\n\tto the top\nnext to $x$'])(
  '%j has no escapes to undo',
  (source) => expect(notesOf(source)).toEqual([]),
);

test.each([
  [
    'y = 3\n$$\nThen we get\n$$\nz = 4\n$$',
    ['⟦y = 3⟧', 'Then we get', '⟦z = 4⟧'],
  ],
  ['n^2$ is even and $m^3$ is odd', ['$n^2$ is even and $m^3$ is odd']],
])('%j starts inside a formula', (source, blocks) => {
  expect(outline(source)).toEqual(blocks);
  expect(notesOf(source)).toEqual(['importing.cutStart']);
});

test.each([
  [raw`a = 1 2 {\displaystyle a={\frac {1}{2}}}`, [raw`⟦a={\frac {1}{2}}⟧`]],
  [':<math>y^2</math>', ['⟦y^2⟧']],
  [
    '<mml:math><mml:msup><mml:mi>y</mml:mi><mml:mn>3</mml:mn></mml:msup></mml:math>',
    ['⟦y^{3}⟧'],
  ],
  ['■(1&2@3&4)', [raw`⟦\begin{matrix}1&2\\ 3&4\end{matrix}⟧`]],
  [raw`factor\:2x+4`, [raw`⟦factor\:2x+4⟧`]],
  ['latex\nCopy code\ny^2', ['⟦y^2⟧']],
  [raw`So \$y^2\$ grows.`, ['So $y^2$ grows.']],
  [
    'De R$ 10,00 a R$ 20,00 em $n$ dias',
    [raw`De R\$ 10,00 a R\$ 20,00 em $n$ dias`],
  ],
  ['a) x+1=2 b) x-1=3', ['> a) ⟦x+1=2⟧', '> b) ⟦x-1=3⟧']],
  ['Expand A = (x + 3)² – 4.', ['Expand $A = (x + 3)^{2} - 4$.']],
  ['(x) (x+1) = 0', ['⟦(x) (x+1) = 0⟧']],
  ['解け。\n（1） 2x+3=7', ['解け。', '> （1） ⟦2x+3=7⟧']],
  ['(a) 3+4 (b) 5-2', ['> (a) ⟦3+4⟧', '> (b) ⟦5-2⟧']],
  ['f (b) - f (a) = (x + b) y', ['⟦f (b) - f (a) = (x + b) y⟧']],
  ['1. 9 – 5 =\n2. 8 : 4 =', ['> 1. ⟦9 - 5 =⟧', '> 2. ⟦8 : 4 =⟧']],
  [
    'x + y = 7 ... (1)\nx - y = 1   (2)',
    ['⟦x + y = 7⟧ (1)', '⟦x - y = 1⟧ (2)'],
  ],
])('%j is read as it was on the page', (source, blocks) => {
  expect(outline(source)).toEqual(blocks);
});

test.each(['> ', '  ', '  > '])(
  'two tables that touch after %j keep every cell',
  (indent) => {
    const tables = '|a|b|\n|--|--|\n|1|2|\n|c|d|e|\n|--|--|--|\n|3|4|5|6|';
    const source = `- Both:\n\n${tables.replace(/^/gm, indent)}`;
    const cells = outline(source)
      .slice(1)
      .map((block) => block.match(/\w/g).join(''));
    expect(cells).toEqual(['ab12', 'cde3456']);
  },
);
