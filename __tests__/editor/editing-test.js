import {selectedLatex} from '../../lib/editor';
import {press} from './press';

const {raw} = String;
const [LEFT, RIGHT, BACK] = ['ArrowLeft', 'ArrowRight', 'Backspace'];
const matrix = (body) => raw`\begin{pmatrix}${body}\end{pmatrix}`;

test.each([
  ['x^2', [LEFT, '3'], 'x^{23}'],
  ['x^2', ['3'], 'x^23'],
  ['x^2', [LEFT, '+', 'n'], 'x^{2+n}'],
  [raw`\frac12`, ['Home', RIGHT, RIGHT, '0'], raw`\frac{10}2`],
  [raw`\alpha+x`, [LEFT, BACK], raw`\alpha x`],
  ['1+(a+b)', ['/', '2'], raw`1+\frac{(a+b)}{2}`],
  ['(a+b', [')'], '(a+b)'],
  ['x+1=2', ['Home', '('], raw`\left(x+1\right)=2`],
  ['x+1', ['Home', '(', RIGHT, ')'], raw`\left(x\right)+1`],
  ['x+1', ['Home', '(', 'End', ')'], raw`\left(x+1\right)`],
  [raw`\sqrt{x+1}`, ['Home', RIGHT, BACK], 'x+1'],
  ['x^{2}y^{3}', [LEFT, LEFT, LEFT, BACK], 'x^{2}{}^{3}'],
  ['x^{2}y^{3}', [LEFT, LEFT, LEFT, BACK, 'z'], 'x^{2}z^{3}'],
  ['a_{n}^{}', [LEFT, BACK], 'a_{n}'],
  [raw`5\mathrm{cm}`, [BACK], raw`5\mathrm{c}`],
  [raw`\sum\limits`, [BACK], ''],
  ['x', [['raise', '2'], 'y'], 'x^{2}y'],
  ['2x^3', [['raise', '2']], raw`2\left(x^3\right)^{2}`],
  ['(a+b)^3', [['raise', '2']], raw`\left((a+b)^3\right)^{2}`],
  [raw`\frac{a}{b}`, [['raise', '2']], raw`\left(\frac{a}{b}\right)^{2}`],
  ['1+', [['raise', '2'], 'x'], raw`1+\left(x\right)^{2}`],
  ['a+b', ['Control+a', '^', '2'], raw`\left(a+b\right)^{2}`],
  ['a+b', ['Control+a', ['insert', raw`\sqrt{#}`], 'c'], raw`\sqrt{a+b}c`],
  ['', [['insert', raw`\int{#}\,dx`], 'x'], raw`\int x\,dx`],
  [
    '',
    [['insert', raw`\int_{}^{}{#}\,dx`], '0', RIGHT, '1', RIGHT, 'x'],
    raw`\int_{0}^{1}x\,dx`,
  ],
  ['x', ['\\', 'p', BACK, BACK], 'x'],
  ['', [...raw`\frac{\sqrt{a`, 'Enter', 'b'], raw`\frac{\sqrt{a}}{b}`],
  ['x^{2}', ["'"], "x^{2}{}'"],
  ['2', [['insertValue', '3']], raw`2\times3`],
  ['2-', [['insertValue', '1+i']], raw`2-\left(1+i\right)`],
  ['x', ['y', 'Control+z', 'Control+Shift+z'], 'xy'],
])('%s after %j is %s', (latex, keys, expected) => {
  expect(press(keys, latex).latex).toBe(expected);
});

test.each([
  [[['addRow'], '5'], raw`1&2\\3&4\\5&`],
  [['ArrowUp', ['addRow'], '5'], raw`1&2\\5&\\3&4`],
  [[['addColumn'], '5'], raw`1&2&\\3&4&5`],
  [[['removeRow'], '5'], '1&25'],
  [['ArrowUp', ['removeRow']], '3&4'],
  [[['removeColumn']], raw`1\\3`],
  [['Shift+Tab', ['removeColumn']], raw`2\\4`],
  [[['addRow'], BACK], raw`1&2\\3&4`],
  [[BACK, BACK, '0'], raw`1&2\\30&`],
])('in the last cell of a matrix, %j gives %s', (keys, body) => {
  expect(press([LEFT, ...keys], matrix(raw`1&2\\3&4`)).latex).toBe(
    matrix(body),
  );
});

test('an array keeps one alignment for each column', () => {
  const array = (heading, body) =>
    raw`\begin{array}{${heading}}${body}\end{array}`;
  const after = (command) =>
    press([LEFT, [command]], array('l|r', '1&2')).latex;
  expect(after('addColumn')).toBe(array('l|rc', '1&2&'));
  expect(after('removeColumn')).toBe(array('l|', '1'));
});

test('a selection that leaves a structure takes all of it', () => {
  const keys = [LEFT, 'Shift+ArrowLeft', 'Shift+ArrowLeft'];
  expect(selectedLatex(press(keys, raw`1+\frac{a}{b}`))).toBe(raw`\frac{a}{b}`);
});
