import {scriptName, writeMatlab} from '../../lib/export';
import {documentOf, formula, text} from './documents';

const linesOf = async (block, variables = {}) =>
  (await writeMatlab({...documentOf(block), variables}))
    .split('\n')
    .filter(Boolean)
    .slice(2);

test.each([
  ['2^{3^{2}}', ['result = 2.^(3.^2)']],
  ['\\sqrt[3]{-125}', ['result = nthroot(-125, 3)']],
  ['\\log_{5}625', ['result = log(625) ./ log(5)']],
  ['z=1+2i', ['z = 1 + 2 .* 1i']],
  ['x=1\\pm2', ['x = 1 + 2', 'x2 = 1 - 2']],
  ['f(t)=\\frac{at}{t+1}', ['f = @(t, a) a .* t ./ (t + 1);']],
  ['x^2=5x-6', ['residual = @(x) x.^2 - (5 .* x - 6);']],
  ['0<x\\le1', ['holds = @(x) 0 < x & x <= 1;']],
  ['\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}^2', ['result = [1, 2; 3, 4]^2']],
  ['\\frac{1}{0}', ['% Has no value: \\frac{1}{0}']],
  ['\\Gamma(i)', ['% Cannot be expressed in MATLAB: \\Gamma(i)']],
  ['1+2+\\cdots+n', ['% Cannot be expressed in MATLAB: 1+2+\\cdots+n']],
])('%s is written as %j', async (latex, expected) => {
  expect(await linesOf(formula(latex))).toEqual(expected);
});

test('variables come in order of dependency, and hide no built-in name', async () => {
  expect(
    await linesOf(formula('a\\cdot\\Gamma(5)'), {a: '2\\gamma', gamma: '1.4'}),
  ).toEqual(['gamma_ = 1.4;', 'a = 2 .* gamma_;', 'result = a .* gamma(5)']);
});

test('a formula does not overwrite a variable of the table', async () => {
  expect(await linesOf(formula('x=2'), {x: '5'})).toEqual(['x = 5;', 'x2 = 2']);
});

test("a solution takes the name of its equation's unknown", async () => {
  const script = await writeMatlab(documentOf(formula('2x=4'), formula('x=2')));
  expect(script).toContain('residual = @(x) 2 .* x - 4;\n\nx = 2\n');
});

test('a cycle of variables becomes comments', async () => {
  const lines = await linesOf(formula('1'), {a: 'b', b: 'a'});
  expect(lines.filter((line) => !line.startsWith('%'))).toEqual(['result = 1']);
});

test('text stays a comment, whatever ends its lines', async () => {
  expect(await linesOf(text('{\rdelete x\nquit'))).toEqual([
    '% {',
    '% delete x',
    '% quit',
  ]);
});

test('a script is named so that it can be run', () => {
  expect(scriptName('2º año: física')).toBe('v2_ano_fisica_script.m');
});
