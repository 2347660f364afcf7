import {parseFormula, printExpression, sameExpression} from '../../lib/latex';
import {calculate, runTask} from '../../lib/solver';
import {finish} from '../../lib/work';
import {answerOf, rows} from './answers';

const valueOf = (latex, variables) => {
  const {text, status} = runTask('evaluate', latex, {decimals: 4, variables});
  return text ?? status;
};

test.each(rows`
  -\log1.8\times10^{-5} → 4.7447
  \ln2\cdot3 → 2.0794
  \log_2 1/8 → -3
  \ln8/2 → 1.0397
  \sin30^0 → 0.5
  30^0 → 1
  \prod_{k=1}^3k\cdot\prod_{k=1}^2k → 12
  \prod_{k=1}^2\prod_{j=1}^2jk → 16
  500(1,05) → 525
  0.05(12,000) → 600
  (1,5)^{-2} → 0.4444
  A=1,5\cdot2=3 → 3
  1.10^2 → 1.21
  \sqrt{3.10^2+4.25^2} → 5.2605
  2.10_3 → unsupported
  \frac129.8 → 4.9
  10\quad/\quad2 → 5
  2+3=5,4+5=9 → needs-statement
  a=1,2+3=5 → needs-statement
  5e-3\,\mathrm{F} → 0.005 F
  10e-3 → 0.01
  0,5(4)(3) → 6
  5e-12\cdot10^{12} → 5
  2e+1 → 6.4366
  e^2-2e-1 → 0.9525
  \int_0^1(2e^x-3)\,dx=2e-5 → 0.4366
  |\binom34| → 5
  |\binom52-\binom53| → 0
  \binom34 → 0
  1+\binom{0.5}{2} → 0.875
  3\cdot(-1;5) → [-3, 15]
  (2,1)\cdot(-1,5) → 3
  \vec c=\binom12+2\binom34 → [7; 10]
  \begin{pmatrix}1&2\\3&4\end{pmatrix}\binom12 → [5; 11]
  \binom52\begin{pmatrix}1\\2\end{pmatrix} → [10; 20]
  \frac{360}{30^\circ} → 12
  \frac{90^\circ}{360}\cdot100 → 25
  \frac{40}{360^\circ}\pi\cdot9 → 3.1416
  \frac{\pi}{180^\circ}\cdot30^\circ → 0.5236
  \frac{90}{360}\cdot360^\circ → 90°
  90^\circ\cdot\frac{3.14}{180} → 1.57
  \frac{5}{30^\circ} → 9.5493
  400^\circ\bmod360 → 40°
  \lfloor\log10^{20}\rfloor → 20
  \lfloor\log(10^{15}-1)\rfloor → imprecise
  \lfloor10^{20}\pi\rfloor\bmod10 → imprecise
`)('%s is %s', (latex, value) => {
  expect(valueOf(latex)).toBe(value);
});

test.each(rows`
  6\times10^8\div2\times10^4
  \sin2\cdot15^\circ
  \sin2\pi\cdot50\cdot0.001
  \arcsin1/2
  3.10^8
  0,1(6)\cdot6
  \ln2\times10^3
  \exists x:2x=4
  \exists x\ x^2=4
  \sum_{k=1}^10k
  (f+g)(2)
  fg(2)
  2x+1=5\quad/-1
  2x=4\ (i)
  x+y=3,2x-y=1,5
`)('%s has two readings, and is refused', (latex) => {
  expect(valueOf(latex)).toBe('unsupported');
});

test.each(rows`
  5e-3 → exponent → 5e-3
  e^{-1/5e-3} → exponent → 5e-3
  3\cdot(-1,5) → comma → (-1,5)
  (-1,5)\cdot(-2,5) → comma → (-1,5)
  \binom34+\binom21 → column → \binom34
`)('%s is refused for its %s', (latex, cause, token) => {
  expect(parseFormula(latex).error).toEqual({
    code: `latex.unsupported_${cause}`,
    values: {token},
  });
});

test.each(rows`
  v(2) → 12
  \int_0^2v(t)\,dt → 8
  v(1+1) → 150
  B(2) → 120
  u(3) → 36
  2A+Aa → mixed-units
  z\bar z → 2
  180-a → 150°
  180^\circ-A-B → 80°
  \sin a^\circ → 0.5
  \frac{a}{360}\cdot2\pi\cdot3 → 1.5708
  \frac{A}{360^\circ}\pi\cdot9 → 3.1416
  180^\circ-2A → 100°
  \sin(A\cdot0.01+0^\circ) → 0.3894
  q+30^\circ → 58.6479°
`)('with a variable table, %s is %s', (latex, value) => {
  const table = {
    v: '3t^2',
    t: '5',
    u: 'B/t',
    z: '1+i',
    a: '30^\\circ',
    A: '40',
    B: '60',
    q: '0.5',
  };
  expect(valueOf(latex, table)).toBe(value);
});

test.each(rows`
  solve → \frac{360}{n}=30^\circ → n=12
  solve → (n-2)180^\circ=540 → n=5
  solve → (n-2)180=540^\circ → n=5
  solve → 2x^\circ=60 → x=30
  system → x+y=90^\circ,x-y=10 → x=50^{\circ},y=40^{\circ}
  system → x+y=3\ (I)\\x-y=1\ (II) → x=2,y=1
  system → g:y=2x+1\\h:y=4-x → x=1,y=3
  system → i+j=3,i-j=1 → i=2,j=1
  system → a=1+i,2a=2+2i → a=1+i
  factor → ax+ay+dx+dy → ax+ay+d\cdotx+d\cdoty=(a+d)(x+y)
  derivative → L\frac{di}{dt} → needs-function
  derivative → \frac{d}{dt}(\pi r^2) → needs-function
  derivative → (uv)' → needs-function
  derivative → \frac{d}{dx}(2a) → \frac{d}{dx}(2a)=0
  derivative → \frac{d}{dx}(2p) → \frac{d}{dx}(2p)=0
  integral → \int u\,dv → needs-function
  integral → \pi\int_0^2y^2\,dx → needs-function
  integral → \int a\,dt → \inta\,dt=at+C
  integral → \int_0^xx\,dy → \int_{0}^{x}x\,dy=x^2
  integral → \int_0^{2\pi}i\,dt → \int_{0}^{2\pi}i\,dt=2\pii
  ode → y'=3y^{2/3},y(0)=0 → y=x^3,y=0
  ode → y'=y^2,y(0)=0 → y=0
`)('%s of %s gives %s', (task, latex, answer) => {
  expect(answerOf(task, latex)).toBe(answer);
});

test.each([
  ['b^2=a^2(1-e^2)', {variable: 'b'}, 'b=\\pma\\sqrt{1-e^2}'],
  ['z+2\\bar z=3', {variable: 'z'}, 'not-solved'],
  ["f'(x)=0", {variables: {f: 'x^2-4x'}}, 'x=2'],
])('%s with %j is solved as %s', (latex, options, answer) => {
  expect(answerOf('solve', latex, options)).toBe(answer);
});

test.each([
  ['10^{20}+1', true],
  ['1+10^{-20}', true],
  ['10^{30}', false],
  ['-0.1-0.2', false],
])('whether %s is shown rounded is %s', (latex, isRounded) => {
  expect(runTask('evaluate', latex).isRounded).toBe(isRounded);
});

test.each(rows`
  f\cdot g(x)
  (f+g)\cdot(-2)
  (2.10)^2
  2\cdot e-3
  10\cdot e+27
  \sin(2)\cdot x
  \log(2)\cdot10^3
  \prod_{k=1}^2(k\prod_{k=1}^3k)
`)('%s is printed so that it reads the same', (latex) => {
  const {ast} = parseFormula(latex);
  expect(sameExpression(parseFormula(printExpression(ast)).ast, ast)).toBe(
    true,
  );
});

test.each(rows`
  r\theta → 1.0472
  \frac12r^2\theta → 1.0472
  \frac{r^2\theta}{2} → 1.0472
  2r+r\theta → 5.0472
  2s → 2.0944
  n\theta → 90°
  \sin(r\theta) → 0.866
`)('with a radius and an angle in degrees, %s is %s', (latex, value) => {
  const variables = {r: '2', n: '3', s: 'r\\theta', theta: '30^\\circ'};
  expect(valueOf(latex, variables)).toBe(value);
});

test('the y of an integral is written out from the table', () => {
  const {value} = runTask('integral', '\\int_0^3y\\,dx', {
    variables: {y: 'x^2'},
  });
  expect(value).toEqual([9, 0]);
});

test('the e key of the calculator is Euler’s number', () => {
  const {calculation} = finish(calculate('10e-3', {decimals: 2}));
  expect(calculation.result).toBe('24.18');
});
