import {
  answerWork,
  equationsAmong,
  offerFor,
  offersFor,
  readQuestion,
} from '../../lib/solver';
import {finish} from '../../lib/work';

const MATRIX = '\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}';
const column = (top, bottom) =>
  `\\begin{pmatrix}${top}\\\\${bottom}\\end{pmatrix}`;
const read = (latex) => readQuestion(latex, {M: MATRIX});

test.each([
  ['x^2-5x+6=0', 'solve factor'],
  ['x^2-4', 'factor solve derivative integral'],
  ['x^2<4', 'factor'],
  ['\\frac{x^3-1}{x-1}', 'divide factor derivative integral'],
  ['f(x)=x^3-x', 'factor derivative integral'],
  ['y=\\sin x', 'derivative integral'],
  ['T=2\\pi\\sqrt{l/g}', 'solve derivative integral'],
  ['x+y=3, 2x+2y=6', 'system'],
  ['\\begin{cases}y=x+1\\\\y=2x\\end{cases}', 'system'],
  [`${MATRIX}${column('x', 'y')}=${column(1, 2)}`, 'system'],
  [`A=${MATRIX}, A^2`, 'matrix'],
  ['M^{-1}', 'matrix'],
  ['\\begin{vmatrix}x&1\\\\1&x\\end{vmatrix}=0', 'solve matrix'],
  ['\\frac{d}{dx}x^2', 'derivative'],
  ['\\int_0^1x^2\\,dx', 'integral'],
  ["y''+y=0, y(0)=1, y'(0)=0", 'ode'],
  ['g=9.81', ''],
])('%s is ready for: %s', (latex, tasks) => {
  const offers = offersFor(read(latex));
  const ready = offers.filter(({isReady}) => isReady);
  expect(ready.map(({task}) => task).join(' ')).toBe(tasks);
  expect(offers).toHaveLength(8);
});

test.each([
  ['solve', 'x+y=3', {variable: 'y'}, 'y=3-x'],
  ['divide', 'x^2-1=0', {divisor: 'x-1'}, '\\frac{x^2-1}{x-1}=x+1'],
  ['divide', '\\frac{x^2-a^2}{x-a}', {}, '\\frac{x^2-a^2}{x-a}=x+a'],
  ['divide', 'x^2-1', {}, 'needs-choice'],
  ['system', 'x+y=3.', {others: [{latex: 'x-y=1,'}]}, 'x=2,\\quad y=1'],
  ['system', 'x+y=3', {}, 'needs-choice'],
  ['matrix', 'M', {}, '\\det M=-2'],
  ['derivative', 'f(x)=x^3', {order: 2}, "f''(x)=6x"],
  ['integral', 'e^{-x^2}', {}, 'no-closed-form'],
  ['integral', 'e^{-x^2}', {from: '0'}, 'needs-choice'],
  [
    'integral',
    '\\int e^{-x^2}dx',
    {from: '0', to: '1'},
    '\\int_{0}^{1}e^{-x^2}\\,dx\\approx 0.746824',
  ],
  ['ode', 'x+1', {}, 'not-recognised'],
])('%s of %s with %j gives %s', (task, latex, choices, expected) => {
  const question = read(latex);
  const offer = offerFor(task, question, 0);
  const answer = finish(answerWork(question, offer, choices));
  expect(answer.latex || answer.status).toBe(expected);
});

test('only equations can be ticked, and related ones come first', () => {
  const formulas = ['a=b', 'x^2', '1+1=2', 'x<1', '\\frac{', 'x-y=1'].map(
    (latex) => ({latex}),
  );
  expect(finish(equationsAmong(formulas, read('x+y=3')))).toEqual([
    {latex: 'x-y=1'},
    {latex: 'a=b'},
  ]);
});

test("with f in the table, f'(x)=0 is an equation in x", () => {
  const question = readQuestion("f'(x)=0", {f: 'x^2-4x'});
  const [offer] = offersFor(question);
  expect(finish(answerWork(question, offer, {})).latex).toBe('x=2');
});
