import {readSource} from '../../lib/import';
import {outline} from './outline';

const tex = String.raw;

test.each([
  '26',
  'f(x)',
  'E = mgh',
  '- x + 1',
  tex`\int R \, de`,
  'a + b\n= c',
  tex`\label{a}x=1`,
  'A=\\begin{pmatrix}\n1\\\\\n2\n\\end{pmatrix}',
])('%j is one formula', (source) => {
  expect(readSource(source).blocks).toMatchObject([
    {kind: 'formula', original: source, label: null},
  ]);
});

test.each([
  [
    'x^2=1\n2x + 3y = 7\na) x+1=2',
    ['⟦x^2=1⟧', '⟦2x + 3y = 7⟧', '> a) ⟦x+1=2⟧'],
  ],
  [
    tex`It is a \sqrt{2} + 1, or so\ldots`,
    [tex`It is a $\sqrt{2} + 1$, or so…`],
  ],
  ['x+1\n2 × 3 = 6', ['⟦x+1⟧', tex`⟦2 \times 3 = 6⟧`]],
  [tex`Area = \pi r^2`, [tex`⟦Area = \pi r^2⟧`]],
  ['已知x^2=1，求值', ['已知$x^2=1$，求值']],
  [
    'Newton says\n\\textbf{F} = m\\textbf{a}',
    ['Newton says', tex`⟦\textbf{F} = m\textbf{a}⟧`],
  ],
])('finds the maths in %j', (source, expected) => {
  expect(outline(source)).toEqual(expected);
});

test.each([
  'a2 + b2 = c2',
  'Hello',
  tex`Save my_file.txt in C:\Users\me`,
  'Mail a_b@c.org or see https://c.org/a_b?x=1',
])('%j has no formulas', (source) => {
  expect(readSource(source).notes).toMatchObject([
    {code: 'importing.noFormulas'},
  ]);
});

test.each([
  ['Solve:\n\n- x^2 = 4', '- x^2 = 4', 'importing.dashAsMinus'],
  ['Solve:\n\n- x^2 = 4\n- y = 1', 'x^2 = 4', 'importing.dashAsBullet'],
])('asks about the dash in %j', (source, latex, code) => {
  expect(readSource(source).blocks[1]).toMatchObject({latex, doubts: [{code}]});
});
