import {markAnswer, statsAfter, taskAt} from '../../lib/practice';

const first = taskAt(1, 0);

test.each([
  ['x+1', 'correct', 'equalWhen'],
  ['1+x', 'correct', 'equalWhen'],
  ['=\\left(x+1.0\\right)', 'correct', 'equalWhen'],
  ['x+2-1', 'reducible', 'keepGoing'],
  ['1x+1', 'reducible', 'keepGoing'],
  ['x-(-1)', 'reducible', 'keepGoing'],
  ['-(-x-1)', 'reducible', 'keepGoing'],
  ['\\frac{x+1}{1}', 'reducible', 'keepGoing'],
  ['\\frac{1}{\\frac{1}{x+1}}', 'reducible', 'keepGoing'],
  ['x-1', 'unequal', 'differsAt'],
  ['|x+1|', 'unequal', 'differsAt'],
  ['3', 'unequal', 'differsAt'],
  ['x\\pm1', 'unequal', 'tryAgain'],
  ['\\frac{1}{0}', 'unequal', 'tryAgain'],
  ['\\infty', 'unequal', 'tryAgain'],
  ['\\begin{pmatrix}x&1\\end{pmatrix}', 'unequal', 'tryAgain'],
  ['', 'unreadable', 'empty'],
  ['x+', 'unreadable', 'unfinished'],
  ['\\frac{x}{}', 'unreadable', 'unfinished'],
  ['x=-1', 'unreadable', 'notExpression'],
  ['X+1', 'unreadable', 'strangeLetter'],
])('to the first task, "%s" is %s', (answer, verdict, key) => {
  expect(markAnswer(first, answer)).toMatchObject({
    verdict,
    detail: {code: `practice.${key}`},
  });
});

test('a very long answer is refused unread', () => {
  expect(markAnswer(first, 'x+'.repeat(300)).detail.code).toBe(
    'practice.tooLong',
  );
});

test('a wrong answer is shown a value at which it differs', () => {
  expect(markAnswer(first, '3').detail.values).toEqual({
    latex: 'x=3',
    expected: '4',
    found: '3',
  });
});

test.each([
  ['6x^5', 'x^5\\times6'],
  ['-2x+3', '3-2x'],
  ['2x-3', '-3+2\\cdot x'],
  ['-x-4', '-(x+4)'],
  ['\\frac{x+2}{x-2}', '(2+x)/(x-2)'],
  ['\\frac{x+2}{x-2}', '-\\frac{x+2}{2-x}'],
  ['\\frac{x+2}{x-2}', '(x+2)(x-2)^{-1}'],
  ['\\frac{3x}{x-2}', '3\\cdot\\frac{x}{x-2}'],
  ['\\frac{3}{x+2}', '3\\cdot\\frac{1}{x+2}'],
  ['\\frac{1}{x+2}', '(x+2)^{-1}'],
  ['\\frac{x-3}{x}', '1-\\frac{3}{x}'],
  ['\\sqrt{x}+2', '2+x^{\\frac12}'],
  ['e^x+2', '\\exp(x)+2'],
  ['5\\ln x', '\\ln(x^5)'],
  ['3\\tan x', '3\\cdot\\tan\\left(x\\right)'],
])('%s may be spelled %s', (target, answer) => {
  const task = {latex: `${target}+0`, target, conditions: []};
  expect(markAnswer(task, answer).verdict).toBe('correct');
});

test.each([
  ['correct', {streak: 3, best: 3, score: 60}],
  ['reducible', {streak: 2, best: 2, score: 50}],
  ['unequal', {streak: 0, best: 2, score: 50}],
])('the figures after an answer that is %s', (verdict, expected) => {
  expect(statsAfter({streak: 2, best: 2, score: 50}, verdict, first)).toEqual(
    expected,
  );
});
