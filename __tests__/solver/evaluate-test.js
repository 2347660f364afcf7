import {runTask, taskWork} from '../../lib/solver';
import {rows} from './answers';

const evaluate = (latex, options) => runTask('evaluate', latex, options);

test.each([
  ['10^{20}+1-10^{20}', '1'],
  ['0.1+0.2-0.3', '0'],
  ['\\sqrt2^2-2', '0'],
  ['(1+10^{-12})^{10^{12}}', '2.718282'],
  ['\\frac{171!}{170!}', '171'],
  ['\\frac{1000!}{998!}', '999000'],
  ['2^{100}\\bmod7', '2'],
  ['-17\\bmod5', '3'],
  ['-(17\\bmod5)', '-2'],
  ['(a) -2+3', '1'],
  ['\\left.2(3+1)\\right)', '8'],
  ['\\left.(3+1\\right)', '4'],
  ['(i) -2+3', '1'],
  ['\\text{(b) }-2+3', '1'],
  ['(2+3i)^*', '2-3i'],
  ['x=\\frac23=0.66\\ldots', '0.666667'],
  ['1+e^{-1000}', '1'],
  ['\\lfloor\\sqrt2^2\\rfloor', '2'],
  ['\\lfloor\\ln e^3\\rfloor', '3'],
  ['\\arccos(\\sin^21+\\cos^21)', '0'],
  ['\\arcsin2', '1.570796-1.316958i'],
  ['(-8)^{1/3}', '-2'],
  ['(-8)^{2/3}', '4'],
  ['(-4)^{0.5}', '2i'],
  ['\\sqrt[4]{-16}', '1.414214+1.414214i'],
  ['0^0', '1'],
  ['\\sin(10^{22})', '-0.852201'],
  ['\\ln(e^{i\\pi})', '3.141593i'],
  ['e^{i\\pi}+1', '0'],
  ['0.5!', '0.886227'],
  ['\\binom{5}{7}', '0'],
  ['\\binom{1/2}{2}', '-0.125'],
  ['\\binom{365}{3}', '8038030'],
  ['180^\\circ-40^\\circ-60^\\circ', '80°'],
  ['180^\\circ-40-60', '80°'],
  ['3\\cdot180^\\circ-(2\\cdot100+90)', '250°'],
  ['\\sin(30^\\circ+15)', '0.707107'],
  ['30^\\circ+\\frac{\\pi}{2}', '120°'],
  ['90^\\circ-\\arcsin0.5', '60°'],
  ['1-\\frac{90^\\circ}{360^\\circ}', '0.75'],
  ['1+30^\\circ\\cdot\\frac{\\pi}{180}', '1.523599'],
  ['22\\frac12^\\circ+10', '32.5°'],
  ['5\\angle90^\\circ', '5i'],
  ['\\frac{60^\\circ}{360^\\circ}\\cdot12', '2'],
  ['30^\\circ\\cdot\\frac{\\pi}{180^\\circ}', '0.523599'],
  ['30^\\circ\\cdot\\frac{\\pi}{180}', '0.523599'],
  ['\\sin(\\frac{30^\\circ\\pi}{180})', '0.5'],
  ['\\frac{60^\\circ}{360}\\cdot2\\pi\\cdot5', '5.235988'],
  ['20\\%\\cdot50', '10'],
  ['x=1\\pm2', '3, -1'],
  ['W=pV=2\\cdot3=6', '6'],
  ['v=5 \\mathrm{~m} / \\mathrm{s}', '5 m/s'],
  ['v=\\frac{100}{20}=5\\,\\mathrm{m/s}', '5 m/s'],
  ['\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}^{-1}', '[-2, 1; 1.5, -0.5]'],
  ['\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}^T', '[1, 3; 2, 4]'],
  ['(1,2,3)\\times(4,5,6)', '[-3, 6, -3]'],
  ['|(3,4)|', '5'],
  ['1.38\\times10^{-23}\\cdot300', '4.14e-21'],
  ['\\sin(10^{-20})', '1e-20'],
  ['\\sinh(10^{-20})', '1e-20'],
  ['\\cos(0.0001)-1', '-5e-9'],
  ['(1+2i)(3-i)', '5+5i'],
  ['10^{9}(\\sqrt{8}-2\\sqrt{2})', '0'],
])('%s shows %s', (latex, text) => {
  expect(evaluate(latex).text).toBe(text);
});

test.each([
  ['\\frac1{\\sqrt2^2-2}', 'undefined'],
  ['\\sqrt{10^{20}+1}-10^{10}', 'imprecise'],
  ['e^{-1000}', 'underflow'],
  ['10^{-400}', 'underflow'],
  ['9^{9^9}', 'overflow'],
  ['10^{10^{10}}', 'overflow'],
  ['1000000!', 'overflow'],
  ['\\sin(10^{30})', 'imprecise'],
  ['\\tan(\\arcsin1)', 'undefined'],
  ['\\operatorname{artanh}1', 'undefined'],
  ['\\Gamma(0)', 'undefined'],
  ['a=2,\\quad b=3a', 'needs-statement'],
  ['\\infty-\\infty', 'no-value'],
  ['1-\\cos(10^{-9})', 'imprecise'],
  ['\\tanh(30)-1', 'imprecise'],
  ['1-\\operatorname{erf}(7)', 'imprecise'],
  ['\\frac{1}{1-\\tanh30}', 'imprecise'],
  ['\\lfloor\\tanh30\\rfloor', 'imprecise'],
  ['\\frac{1}{0}', 'undefined'],
  ['\\sqrt{1-\\cos(10^{-9})}', 'imprecise'],
  ['\\sum_{k=1}^{3}a_k', 'needs-variable'],
  ['\\sum_{k=1}^{500}a_k', 'no-value'],
  ['x\\to0', 'no-value'],
  ['x=k\\pi,k\\in\\mathbb{Z}', 'needs-variable'],
  ['171!', 'overflow'],
  ['(1,2)+(1,2,3)', 'dimension'],
  ['\\begin{pmatrix}0.1&0.2\\\\0.3&0.6\\end{pmatrix}^{-1}', 'singular'],
  ['\\int x\\,dx', 'needs-limits'],
  ['1+2+\\cdots+n', 'unsupported'],
])('%s gives no number: %s', (latex, status) => {
  expect(evaluate(latex)).toMatchObject({status, latex: ''});
});

test.each([
  ['\\sum_{n=1}^{720}\\sin^2 n', '360', {angle: 'deg'}],
  ['\\tan(\\arcsin1)', 'undefined', {angle: 'deg'}],
  ['\\sin(30^\\circ+15)', '0.707107', {angle: 'deg'}],
  ['\\sin\\theta', '0.5', {angle: 'deg', variables: {theta: '30^\\circ'}}],
  ['a=2,\\quad b=3a', '6', {statement: 1}],
  ["f(x)=x^2,\\quad f'(3)+f(2)", '10', {statement: 1}],
  ['\\frac{d}{dx}\\sum_{i=1}^3 i^2x', '14', {variables: {x: '1'}}],
  ['\\frac{d}{dx}(i^2x)', '9', {variables: {x: '1', i: '3'}}],
  ['x', '1e-7', {variables: {x: 1e-7}}],
  ['f(g)=g+1,\\quad g(f)=f+1,\\quad 2f', 'cycle', {statement: 2}],
  ['2i', '6', {variables: {i: '3'}}],
  ['g(h+2)', '30', {variables: {g: '10', h: '1'}}],
  ['f(3)', '9', {variables: {f: 'x^2'}}],
  ['\\frac{d}{dx}x^3', '12', {variables: {x: '2'}}],
  ['\\frac{dy}{dx}', '1', {angle: 'deg', variables: {x: '0', y: '\\sin x'}}],
  ['\\frac{dy}{dx}', 'needs-function', {variables: {x: '0', y: '5'}}],
  ['\\frac{d}{dx}|x|', 'undefined', {variables: {x: '0'}}],
  ['\\frac{d}{dx}\\lfloor x\\rfloor', 'no-derivative', {variables: {x: '1'}}],
  [
    'A^TA',
    '[10, 14; 14, 20]',
    {variables: {A: '\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}'}},
  ],
  [
    'f(x)=\\begin{cases}x&x>0\\\\-2x&x\\le0\\end{cases}',
    '6',
    {variables: {x: '-3'}},
  ],
  [
    'a+b',
    'mixed-units',
    {variables: {a: '1\\,\\mathrm{km}', b: '2\\,\\mathrm{cm}'}},
  ],
  ['1/a', 'step-too-large', {variables: {a: 'e^{1000}'}}],
  ['\\int_0^{\\pi}\\sin x\\,dx', '2', {angle: 'deg'}],
])('%s gives %s with %j', (latex, outcome, options) => {
  const {text, status} = evaluate(latex, options);
  expect(text ?? status).toBe(outcome);
});

test.each(rows`
  \ln(200!) → 863.231987
  e^{1000}/e^{999} → 2.718282
  \frac{(-e)^{1001}}{e^{1000}} → -2.718282
  \log(10^{-400}) → -400
  e^{-800}\cdot10^{300} → 3.667875e-48
  \frac{5000!}{4998!} → 24995000
  \frac{e^{-800}800^{800}}{800!} → 0.014103
  \frac{e^{1000}}{1+e^{1000}} → 1
  \sqrt[200]{200!} → 74.900453
  \binom{20000}{10000}0.5^{20000} → 0.005642
  \lfloor\log(5000!)\rfloor+1 → 16326
  \frac{e^{1000}+1-e^{1000}}{2} → step-too-large
  \sin(e^{1000}) → step-too-large
  5000!\bmod7 → step-too-large
  \frac{\cosh 800}{e^{800}} → 0.5
  \cosh 800/e^{800} → 0.5
  \frac{\sinh(-800)}{e^{800}} → -0.5
  \frac{|-e^{1000}|}{e^{999}} → 2.718282
  3^{100000}\bmod 7 → 4
  (5-2\cdot3^{100000})\bmod 7 → 4
  7^{7^{100}}\bmod 1000 → 7
  0\cdot e^{1000} → 0
  \frac{0}{5000!}+2 → 2
  \sqrt[3]{-200!} → -9.239097e124
  \frac{(-e^{900})^{2/3}}{e^{600}} → 1
  \sum_{k=1}^{300}\ln(k!) → 190860.158033
  \ln\prod_{k=1}^{50}e^k → 1275
  \sum_{k=1}^{200}k! → overflow
  \sum_{k=1}^{800}e^k → overflow
  \cosh 800 → overflow
  1-e^{1000} → overflow
  e^{1000}\,\mathrm{m} → overflow
  \frac{1}{1+e^{1000}} → underflow
  \frac{e^{1000}}{e^{1000}}-1 → 0
  \frac{10^{-400}}{0} → undefined
  \frac{(10^9)!}{(10^9-1)!} → imprecise
`)('%s, with parts that no Number holds, gives %s', (latex, outcome) => {
  const {text, status} = evaluate(latex);
  expect(text ?? status).toBe(outcome);
});

test('missing variables are named, also those that other variables use', () => {
  expect(evaluate('a+b', {variables: {a: '2c', b: ' '}})).toMatchObject({
    status: 'needs-variable',
    names: ['c', 'b'],
  });
});

test('a cycle is named', () => {
  expect(evaluate('c', {variables: {c: 'a', a: 'b+1', b: '2a'}})).toMatchObject(
    {status: 'cycle', names: ['a', 'b', 'a']},
  );
});

test('several statements are offered', () => {
  expect(evaluate('a=1,\\quad b=2').statements).toEqual(['a=1', 'b=2']);
});

test.each([
  ['\\sin 30', 'deg'],
  ['\\arctan 1', 'deg'],
  ['\\sin 30^\\circ', null],
  ['\\sinh 1', null],
])('the angle unit of %s is %s', (latex, angle) => {
  expect(evaluate(latex, {angle: 'deg'}).angle).toBe(angle);
});

test.each([
  ['\\frac14', false],
  ['\\frac13', true],
  ['\\sqrt2^2', false],
  ['\\pi', true],
])('whether %s is rounded: %s', (latex, isRounded) => {
  expect(evaluate(latex).isRounded).toBe(isRounded);
});

test('a long sum yields its progress', () => {
  const progress = [...taskWork('evaluate', '\\sum_{n=1}^{10000}n')];
  expect(progress.length).toBeGreaterThan(10);
  expect(progress.at(-1)).toBeCloseTo(1, 1);
});
