import {parseFormula} from '../../../lib/latex';
import {outline} from './outline';

const {raw} = String;

const READINGS = {
  numbers: [
    ['1 2 . 5 + 3', '(add 12.5 3)'],
    [raw`\frac { 1 4 4 } { 1 2 } + 0 . 2 5`, '(add (div 144 12) 0.25)'],
    ['.5+.25', '(add 0.5 0.25)'],
    [raw`1{,}5\cdot 4+0{,}25`, '(add (mul 1.5 4) 0.25)'],
    [raw`1,5\cdot 4+0,25`, '(add (mul 1.5 4) 0.25)'],
    ['2(1,5+x)', '(mul 2 (add 1.5 x))'],
    [raw`1,000,000+1\,000`, '(add 1000000 1000)'],
    [raw`12{,}500\times0.5`, '(mul 12500 0.5)'],
    [raw`3\frac{3}{4}`, '(add 3 (div 3 4))'],
    [raw`3\frac{x}{4}`, '(mul 3 (div x 4))'],
    [raw`0.1\overline{6}`, '(div 15 90)'],
    ['1.5e-3', '0.0015'],
    ['1e-3', '0.001'],
    ['12.5e-3', '0.0125'],
    ['2e-03', '0.002'],
    ['47e-6', '0.000047'],
    ['2e - 3', '(add (mul 2 e) (neg 3))'],
    [raw`20\%`, '(percent 20)'],
    [raw`30^\circ 15'`, '(degrees (add 30 (div 15 60)))'],
    [raw`5\angle-30^\circ`, '(polar 5 (neg (degrees 30)))'],
    ['{}^5C_2+C_6^3', '(add (binom 5 2) (binom 6 3))'],
  ],
  'calculator input': [
    ['2^10+10^-3', '(add (pow 2 10) (pow 10 (neg 3)))'],
    ['e^(2x)+9^0.5', '(add (pow e (mul 2 x)) (pow 9 0.5))'],
    ['e^-x+e^-x^2', '(add (pow e (neg x)) (pow e (neg (pow x 2))))'],
    ['e^-(x+1)', '(pow e (neg (add x 1)))'],
    [raw`\sqrt(9+16)^2`, '(pow (sqrt (add 9 16)) 2)'],
    ['-2**3**x', '(neg (pow 2 (pow 3 x)))'],
    ['5C2+5P2', '(add (binom 5 2) (perm 5 2))'],
    ['(a) 2+3', '(add 2 3)'],
    ['(2) x+1', '(add x 1)'],
    ['(a) x+(b) y', '(add (mul a x) (mul b y))'],
    [raw`\frac{2\cancel{x}}{\cancel{x}}`, '(div (mul 2 x) x)'],
    ['2 1/2', '(add 2 (div 1 2))'],
    ['2 1 / 2', '(div 21 2)'],
    ['log2(8)+SQRT(4)', '(add (log 8 2) (sqrt 4))'],
    ['1/2 x', '(mul (div 1 2) x)'],
    ['x=+-2', '(= x (plusMinus 2))'],
    ['2x=4 => x=2', '(list:then (= (mul 2 x) 4) (= x 2))'],
    ['x != 3', '(!= x 3)'],
    ['3!=6', '(= (factorial 3) 6)'],
    ['20% of 50', '(mul (percent 20) 50)'],
  ],
  'school working': [
    ['0.(3)', '(div 3 9)'],
    ['x=5①', '(= x 5)'],
    ["(x',y')", "(tuple x' y')"],
    [raw`m\angle A`, 'angle:A'],
    [raw`\cos x(1+x)`, '(mul (cos x) (add 1 x))'],
    [raw`7\div2=3\cdots1`, '(= (div 7 2) (add 3 (div 1 2)))'],
    ['7/2=3......1', '(= (div 7 2) (add 3 (div 1 2)))'],
    ['AB//CD', '(parallel vec:AB vec:CD)'],
    [raw`36(\mathrm{cm})`, raw`(unit:\mathrm{cm} 36)`],
    ['[x^2]_1^3', '(add (pow 3 2) (neg (pow 1 2)))'],
    [raw`x^2\Big|_1^3`, '(add (pow 3 2) (neg (pow 1 2)))'],
    [raw`\left.x+y\right|_{x=2}`, '(add 2 y)'],
    [raw`\Big\{\begin{array}{l}x=3\\y=1\end{array}`, '(list (= x 3) (= y 1))'],
    [raw`\{x=3,y=1`, '(list (= x 3) (= y 1))'],
    [raw`\Sigma_{k=1}^{3}k`, '(sum:k k 1 3)'],
    [raw`\underset{k=1}{\overset{3}{\sum}}k`, '(sum:k k 1 3)'],
  ],
  names: [
    [raw`M _ { \frac { y _ { 0 } } { 2 } }`, raw`M_\frac{y_0}{2}`],
    ['v_{out}=2v _ { 1 }', '(= v_out (mul 2 v_1))'],
    [raw`a\_{n}^2`, '(pow a_n 2)'],
    [raw`\bar{x}+\dot{x}+x^*`, '(add bar:x dot:x star:x)'],
    [raw`\mathbf{x}+\mathrm{x}+\mathbb{R}`, '(add x x mathbb:R)'],
    [raw`\frac{\Delta x}{\triangle t}`, '(div Delta:x Delta:t)'],
    [raw`\angle A B C=40^{\circ}`, '(= angle:ABC (degrees 40))'],
    ['|PF_1|=3', '(= length:PF1 3)'],
    ["A'+v_1'", "(add A' v'_1)"],
    [raw`\text{speed}=\frac{s}{t}`, '(= text:speed (div s t))'],
    [raw`dy=2x\,dx`, '(= d:y (mul 2 x d:x))'],
    ['cx^2+dx', '(add (mul c (pow x 2)) (mul d x))'],
  ],
  arithmetic: [
    ['2x(x+1)', '(mul 2 x (add x 1))'],
    ['k(m+4)', '(mul k (add m 4))'],
    ['mg(h_1-h_2)', '(mul m g (add h_1 (neg h_2)))'],
    ['-2^2', '(neg (pow 2 2))'],
    ['2^3^2', '(pow 2 (pow 3 2))'],
    ['{x^2}^3', '(pow (pow x 2) 3)'],
    [raw`3\!\times\!4`, '(mul 3 4)'],
    ['e^{-t/RC}', '(pow e (neg (div t (mul R C))))'],
    [raw`8\div2\times3`, '(mul (div 8 2) 3)'],
    [raw`2\left\lbrack x+3\right\rbrack^{2}`, '(mul 2 (pow (add x 3) 2))'],
    [raw`\Bigl(a+b\Bigr)\left(c\right)`, '(mul (add a b) c)'],
    [raw`||a|-|b\mid|`, '(abs (add (abs a) (neg (abs b))))'],
    [raw`{{\rm a}\over 2}`, '(div a 2)'],
    ['5 – 2·（1+1）', '(add 5 (neg (mul 2 (add 1 1))))'],
    [raw`1\pm2`, '(add 1 (plusMinus 2))'],
    [raw`\overline{4+3i}`, '(conj (add 4 (mul 3 i)))'],
  ],
  functions: [
    [raw`\sin 2 \mathrm{~A}`, '(sin (mul 2 A))'],
    [raw`\sin x\,dx`, '(mul (sin x) d:x)'],
    [raw`\sin 3t \cos t`, '(mul (sin (mul 3 t)) (cos t))'],
    [raw`c o s x+\operatorname { l n } x`, '(add (cos x) (ln x))'],
    [raw`\operatorname{t a n} x`, '(tan x)'],
    [raw`\mathrm{absinC}`, '(mul a b (sin C))'],
    [raw`\tan^{2}(x)+\sin^{-1}(x)`, '(add (pow (tan x) 2) (arcsin x))'],
    [raw`\log _{2} 8+\lg 100+\sen x`, '(add (log 8 2) (log 100) (sin x))'],
    [raw`\cos x(1-\sin x)`, '(mul (cos x) (add 1 (neg (sin x))))'],
    [raw`\cos x\,e^x`, '(mul (cos x) (pow e x))'],
    [raw`\cos\theta\,\hat{i}`, '(mul (cos theta) hat:i)'],
    [raw`\sin 2\sqrt{x}`, '(sin (mul 2 (sqrt x)))'],
    [raw`\sin\pi/6`, '(sin (div pi 6))'],
    [raw`\sin 30^{\circ}`, '(sin (degrees 30))'],
    ['f(x)=a(x+1)', '(= (apply:f x) (mul a (add x 1)))'],
    ['F(x)=x, F(x+1)', '(list (= (apply:F x) x) (apply:F (add x 1)))'],
    [raw`\gcd(12,18)`, '(gcd 12 18)'],
  ],
  calculus: [
    [
      raw`i_{1}R_{i}+\sum_{i=1}^{3} i^{2}`,
      '(add (mul i_1 R_i) (sum:i (pow i 2) 1 3))',
    ],
    [raw`\sum_{k=1}^n a_k+1`, '(add (sum:k (apply:a k) 1 n) 1)'],
    [raw`\int_0^2 d x\,x`, '(integral:x x 0 2)'],
    [raw`\int x+1 \mathrm{~d} x+2`, '(add (integral:x (add x 1)) 2)'],
    [raw`\int\frac{x\,dx}{1+x}`, '(integral:x (div x (add 1 x)))'],
    [raw`\int_0^1 t^2`, '(integral:t (pow t 2) 0 1)'],
    [
      raw`\int_0^1\int_0^x xy\,dy\,dx`,
      '(integral:x (integral:y (mul x y) 0 x) 0 1)',
    ],
    [raw`y^{\prime \prime}+y=0`, '(= (add (derivative:2 y) y) 0)'],
    [raw`\frac{d y}{d x}=dy/dx`, '(= (derivative:x:1 y) (derivative:x:1 y))'],
    [
      raw`\frac{\partial^2 f}{\partial x\partial y}`,
      '(derivative:x:1 (derivative:y:1 f))',
    ],
    [raw`\frac{d}{dx}\sin x+1`, '(add (derivative:x:1 (sin x)) 1)'],
    [raw`\frac{d_1}{d_2}`, '(div d_1 d_2)'],
    [raw`\lim\limits_{x\rightarrow0^+}x`, '(limit:x:+ x 0)'],
  ],
  units: [
    [raw`\cos 2t\,\mathrm{V}`, raw`(unit:\mathrm{V} (cos (mul 2 t)))`],
    [
      raw`v=5 \mathrm{~m} / \mathrm{s}`,
      raw`(= v (unit:\mathrm{m}/\mathrm{s} 5))`,
    ],
    [raw`-2\,\text{m}+3\,\text{m}`, raw`(unit:\mathrm{m} (add (neg 2) 3))`],
    [raw`25^{\circ}\mathrm{C}`, raw`(unit:{}^{\circ}\mathrm{C} 25)`],
    [raw`\mathrm{F}=2\mathrm{mg}`, '(= F (mul 2 m g))'],
    ['5V', '(mul 5 V)'],
  ],
  statements: [
    [raw`\therefore x=7\,.`, '(= x 7)'],
    [raw`x+y=5\qquad(1)`, '(= (add x y) 5)'],
    ['a) x=2', '(= x 2)'],
    ['C: y^2=4x(x>0)', '(list (= (pow y 2) (mul 4 x)) (> x 0))'],
    ['3:4=x:8', '(= (div 3 4) (div x 8))'],
    [raw`18\div 4+1=`, '(add (div 18 4) 1)'],
    [raw`6\div2=(\quad)`, '(div 6 2)'],
    ['=2+3=?', '(add 2 3)'],
    [raw`a{=}2\cdot3\approx6`, '(=,approx a (mul 2 3) 6)'],
    ['a>1,0<b<1', '(list (> a 1) (<,< 0 b 1))'],
    [raw`a=1\quad b=2`, '(list (= a 1) (= b 2))'],
    [raw`y=k\quad(x-1)`, '(= y (mul k (add x (neg 1))))'],
    [raw`x=1\text{ or }x=2`, '(list:or (= x 1) (= x 2))'],
    [raw`2x=4\Rightarrow x=2`, '(list:then (= (mul 2 x) 4) (= x 2))'],
    [raw`x\in(0,1]`, '(<,<= 0 x 1)'],
    [raw`x=k\pi, k\in\mathbb{Z}`, '(list (= x (mul k pi)) (in k mathbb:Z))'],
    [
      raw`A\cap[0,1]=\{x\mid x>0\}`,
      '(= (intersection A (interval 0 1)) (setBuilder x (> x 0)))',
    ],
  ],
  tables: [
    [raw`\begin{aligned}s&=1+2\\&=3\end{aligned}`, '(=,= s (add 1 2) 3)'],
    [
      raw`\left\{\begin{array}{l}x=3\\-y=1\end{array}\right.`,
      '(list (= x 3) (= (neg y) 1))',
    ],
    [
      raw`y=\begin{cases}x&\text{if }x>0\\0&\text{otherwise}\end{cases}`,
      '(= y (piecewise x (> x 0) 0))',
    ],
    [
      raw`\begin{cases}-x&x<0\\x&x>0\end{cases}`,
      '(piecewise (neg x) (< x 0) x (> x 0))',
    ],
    [
      raw`\left(\begin{array}{l}{{1}}&{{2}}\\3&4\end{array}\right)^T`,
      '(transpose (matrix:2 1 2 3 4))',
    ],
    [
      raw`\left|\begin{array}{cc}1&2\\3&4\end{array}\right|`,
      '(det (matrix:2 1 2 3 4))',
    ],
  ],
};

describe.each(Object.entries(READINGS))('%s', (_, readings) => {
  test.each(readings)('%s', (latex, expected) => {
    const {ast, error} = parseFormula(latex);
    expect(error).toBeNull();
    expect(outline(ast)).toBe(expected);
  });
});

test.each([
  ['g(x)=x', {variables: ['g']}, '(= (apply:g x) x)'],
  ['k(m)', {variables: ['k', 'm']}, '(mul k m)'],
  ['f(2)', {variables: ['f']}, '(mul f 2)'],
  ['p(x+1)', {functions: ['p']}, '(apply:p (add x 1))'],
  [
    "N'=N(1-N)",
    {functions: ['N']},
    '(= (derivative:1 N) (mul N (add 1 (neg N))))',
  ],
  [raw`2\mathrm{m}`, {variables: ['m']}, '(mul 2 m)'],
  [raw`\ddot{x}`, {timeDerivatives: true}, '(derivative:t:2 x)'],
])('%s with %j', (latex, options, expected) => {
  expect(outline(parseFormula(latex, options).ast)).toBe(expected);
});

test('each node knows its place in the source', () => {
  const latex = raw`2×\left(x+1\right)^2-\sin y`;
  const places = (node) => [
    latex.slice(node.start, node.end),
    ...(node.args ?? []).flatMap(places),
  ];
  expect(places(parseFormula(latex).ast)).toEqual([
    latex,
    raw`2×\left(x+1\right)^2`,
    '2',
    raw`\left(x+1\right)^2`,
    'x+1',
    'x',
    '1',
    '2',
    raw`-\sin y`,
    raw`\sin y`,
    'y',
  ]);
});
