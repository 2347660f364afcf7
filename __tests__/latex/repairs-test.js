import katex from 'katex';
import {repairFormula} from '../../lib/latex';

const {raw} = String;
const namesOf = (messages) =>
  messages.map(({code}) => code.replace('repairs.', ''));

function expectSettled(latex) {
  const options = {displayMode: true, strict: false};
  expect(() => katex.renderToString(latex, options)).not.toThrow();
  expect(repairFormula(latex)).toMatchObject({latex, repairs: []});
}

test.each([
  'E = mc^2',
  raw`3\overline{)12}`,
  'w = [2, 5, 9]',
  raw`\bar{v}_{1} + x^{2} = 2*u + 2*{x} + z^*{}`,
  raw`x\in(0,1]\cup[2,3[`,
  raw`\left.\frac{x^2}{2}\right|_0^1`,
  raw`\left[\begin{array}{l}x=1\\x=2\end{array}\right.`,
  raw`\{x\mid|x|<1\}`,
  raw`\mathrm{max\_v}+file\_name=\_\_\_`,
  raw`V_{tank}+cost+using+5 sec`,
  raw`n(n-1)\cdots(1)`,
  raw`x=\quad(1)`,
  raw`\text{if $x_1>0$, 5\% of it}`,
  raw`\log_28+f'^2+0^-`,
  raw`\sum_{\substack{i<n\\j<m}}1`,
  raw`\begin{pmatrix}1\ \mathrm{m}&2\ \mathrm{m}\end{pmatrix}`,
  raw`\operatorname*{arg\,max}\limits_x`,
  `1${'0'.repeat(200)}`,
  'a) x=1',
  '|n>=2|m>',
  '<a,b>=n!=6',
])('%s is right, and comes through untouched', (latex) => {
  expect(repairFormula(latex)).toEqual({
    latex,
    repairs: [],
    doubts: [],
    label: null,
    keys: [],
  });
});

test.each([
  ['x ^ { 2 }', 'x^2'],
  ['x ^ { 2 } 3 + a _ { 1 0 }', 'x^2 3+a_{10}'],
  [raw`\frac { 1 4 4 } { \pi r } + 0 . 2 5`, raw`\frac{144}{\pi r}+0.25`],
  ['  a +\n\n b ', 'a + b'],
  [raw`\[x+1\]`, 'x+1'],
  ['$$x$$.', 'x.'],
  [
    '\\begin{array}[h!]{l}a\\\nb\\\\c\\end{array}',
    raw`\begin{array}{l}a\ b\\c\end{array}`,
  ],
  [raw`\raise1ex\hbox{$1$}\kern-\nulldelimiterspace/2`, raw`{1}\kern0pt/2`],
  [raw`a\hskip 1em plus 2pt\scalebox{2}{$b$}`, raw`a\hskip 1em{b}`],
  [raw`x=\rule{\linewidth}{1pt}`, raw`x=\rule{6em}{1pt}`],
  [
    raw`\textcolor[RGB]{0,0,255}x\color{red!50}y`,
    raw`\textcolor{#0000ff}x\color{red}y`,
  ],
  [
    raw`\begin{cases}x&=&1\end{cases}`,
    raw`\left\{\begin{array}{lll}x&=&1\end{array}\right.`,
  ],
  [raw`x=1\quad\quad\quad\quad\\`, 'x=1'],
  [`a${'\\quad'.repeat(300)} b`, raw`a\quad\quad\quad\quad b`],
  [raw`\nicefrac{1}{2}\mbox{ cup}`, raw`\frac{1}{2}\text{ cup}`],
  [raw`\bar\mathcal V+x_\max`, raw`\bar{\mathcal V}+x_{\max}`],
  ['y&=2x', raw`\begin{aligned}y&=2x\end{aligned}`],
  [raw`a=1\\b=2`, raw`\begin{gathered}a=1\\b=2\end{gathered}`],
  [raw`\left(1&2\right)`, raw`\left(\begin{matrix}1&2\end{matrix}\right)`],
  [
    raw`\begin{align*}a&=1\notag\end{align*}`,
    raw`\begin{aligned}a&=1\end{aligned}`,
  ],
  [
    raw`\begin{array}[t]{@{}*{2}{c}|p{2cm}}1\end{array}`,
    raw`\begin{array}{cc|l}1\end{array}`,
  ],
  [raw`\begin{array}{l}1&2\end{array}`, raw`\begin{array}{ll}1&2\end{array}`],
  [raw`\begin{array}1&2\end{array}`, raw`\begin{array}{cc}1&2\end{array}`],
  ["f ' ' ( x )", "f'' ( x )"],
  ["y^{''}+f'_1^2", "y''+f_1'^2"],
  [raw`a\hspace{2p t}b\hspace{\fill}c`, raw`a\hspace{2pt}b\hspace{1em}c`],
  [raw`\operatorname{t a n} x+\operatorname*{lim}_n`, raw`\tan x+\lim_n`],
  [raw`\big{[}x\big{]}`, raw`\big[x\big]`],
  [raw`\mathrm{E}\limits_x`, raw`\mathop{\mathrm{E}}\limits_x`],
  [raw`\text{5% of max_speed}`, raw`\text{5\% of max\_speed}`],
])('%s is tidied to %s without a word', (latex, expected) => {
  expect(repairFormula(latex)).toMatchObject({
    latex: expected,
    repairs: [],
    doubts: [],
  });
  expectSettled(expected);
});

test.each([
  ['unpairedFence', raw`\left(x+1`, raw`\left(x+1\right.`],
  [
    'unpairedFence',
    raw`\left(\frac{u}{2})^{2}`,
    raw`\left(\frac{u}{2}\right)^{2}`,
  ],
  ['unpairedFence', raw`2(x\right)`, raw`2\left(x\right)`],
  ['unpairedFence', raw`x^2\right|_0^1`, raw`\left.x^2\right|_0^1`],
  [
    'unpairedFence',
    raw`\begin{aligned}\left(a\\b\right)\end{aligned}`,
    raw`\begin{aligned}\left(a\right.\\\left.b\right)\end{aligned}`,
  ],
  ['missingDelimiter', raw`\big\frac{1}{2}`, raw`\frac{1}{2}`],
  ['lostBackslash', raw`\left{x+1\right}`, raw`\left\{x+1\right\}`],
  ['lostBackslash', '\frac{1}{2}\times3', raw`\frac{1}{2}\times3`],
  ['doubledBackslashes', raw`\\frac{\\pi}{2}`, raw`\frac{\pi}{2}`],
  ['textLetter', raw`\int\d x`, raw`\int d x`],
  ['textLetter', raw`\.{x}`, raw`\dot{x}`],
  ['gluedCommand', raw`a\equivb`, raw`a\equiv b`],
  [
    'unclosedEnvironment',
    raw`\begin{array}{cc}1&2`,
    raw`\begin{array}{cc}1&2\end{array}`,
  ],
  [
    'unclosedEnvironment',
    raw`\begin{cases}1\end{array}`,
    raw`\begin{cases}1\end{cases}`,
  ],
  [
    'unclosedEnvironment',
    raw`1&2\end{pmatrix}`,
    raw`\begin{pmatrix}1&2\end{pmatrix}`,
  ],
  [
    'unknownEnvironment',
    raw`\begin{amatrix}{1}a&b\end{amatrix}`,
    raw`\left(\begin{array}{c|c}a&b\end{array}\right)`,
  ],
  [
    'unclosedEnvironment',
    raw`\begin{cases 1&2`,
    raw`\begin{cases} 1&2\end{cases}`,
  ],
  ['unclosedBrace', raw`\frac{1}{x+2`, raw`\frac{1}{x+2}`],
  ['unclosedBrace', raw`\frac{a{b}`, raw`\frac{a}{b}`],
  ['unclosedBrace', raw`\left(\sqrt{x\right)`, raw`\left(\sqrt{x}\right)`],
  [
    'unclosedBrace',
    raw`\begin{matrix}{1&2\end{matrix}`,
    raw`\begin{matrix}{1}&2\end{matrix}`,
  ],
  ['strayBrace', raw`R=\frac{U}{I}}`, raw`R=\frac{U}{I}`],
  ['strayDelimiter', raw`x\]`, 'x'],
  ['strayDelimiter', raw`a\[i\]+1`, 'a[i]+1'],
  ['strayDelimiter', '$5+x', raw`\$5+x`],
  ['doubleScript', 'a^b^c^d', 'a^{b^{c^d}}'],
  ['doubleScript', raw`x^{\prime}^{2}`, raw`x^{\prime 2}`],
  ['missingArgument', raw`{\sqrt}`, raw`{\sqrt{\square}}`],
  ['mathsInText', raw`\rlap{\mathcal{A}}`, raw`\mathrlap{\mathcal{A}}`],
  ['mathsInText', raw`5\text{ k\Omega}`, raw`5\text{ k}\Omega`],
  ['mathsInText', raw`9\text{ m/s^2}`, raw`9\text{ m/s}^2`],
  ['markdownSubscript', raw`\int\_{0}^{2}a\_n`, raw`\int_{0}^{2}a_n`],
  [
    'markdownSubscript',
    raw`\bar{v}*{1} + \bar{v}*{2} = 2*u`,
    raw`\bar{v}_{1} + \bar{v}_{2} = 2*u`,
  ],
  ['markdownSubscript', raw`\vec{F}*1=\sum*{i}`, raw`\vec{F}_1=\sum_{i}`],
  ['escapedSign', raw`2\*x\^2`, '2*x^2'],
  ['htmlEntity', '0 &lt; q &amp;le; 1', raw`0 < q \le 1`],
  [
    'halvedRowBreak',
    '\\begin{pmatrix}7 & 0\\\n5 & 9\\end{pmatrix}',
    raw`\begin{pmatrix}7 & 0\\ 5 & 9\end{pmatrix}`,
  ],
  [
    'halvedRowBreak',
    raw`\begin{matrix}7&0\ 5&9\end{matrix}`,
    raw`\begin{matrix}7&0\\ 5&9\end{matrix}`,
  ],
  ['comment', 'x=1 % check this\n+y', 'x=1 +y'],
  ['strayPercent', 'a+%b', raw`a+\%b`],
  ['bareFunctionName', 'c o s x + i s i n x', raw`\cos x + i \sin x`],
  ['bareFunctionName', 'x sin(y)+sqrt(2)+lnx', raw`x \sin(y)+\sqrt{2}+\ln x`],
  ['strayDelimiter', 'a+$b$+c', 'a+b+c'],
  ['typedRelation', '0<=x <=> x>=0', raw`0\le x \Leftrightarrow x\ge0`],
  ['letterAsTimes', '3x10^{2}', raw`3\times10^{2}`],
  ['typedExponent', '10^-3+e^(x+1)', '10^{-3}+e^{x+1}'],
  ['typedExponent', '2^10+x^0.5+10^23', '2^{10}+x^{0.5}+10^{23}'],
  ['typedSubscript', raw`\sum_(k=0)^n a_(k+1)`, raw`\sum_{k=0}^n a_{k+1}`],
  ['midAsBar', raw`|a\mid=2`, '|a|=2'],
  ['runaway', `x=1${'\\cdots'.repeat(3000)}`, raw`x=1\cdots\cdots\cdots`],
  ['runaway', `x=1${'+0'.repeat(500)}`, raw`x=1+0+0\cdots`],
])('%s mends case %#, and says so', (name, latex, expected) => {
  const result = repairFormula(latex);
  expect(result.latex).toBe(expected);
  expect(namesOf(result.repairs)).toEqual([name]);
  expectSettled(expected);
});

test.each([
  ['unpairedBracket', '2(x+1=6', {bracket: '('}],
  ['unknownCommand', raw`\inv{A}`, {command: raw`\inv`}],
  ['longExponent', '2^32', {exponent: '32'}],
  ['longExponent', raw`\int_0^12x`, {exponent: '12'}],
  ['longExponent', '2^13^2', {exponent: '13'}],
  ['doubleFraction', raw`1\over2+1\over3`, {}],
  ['repeats', `x${'+a_{1}'.repeat(20)}`, {}],
  ['beyondRepair', '{'.repeat(1000), {}],
  ['beyondRepair', 'x+'.repeat(300000), {}],
])('%s is marked to check, and nothing is guessed', (name, latex, values) => {
  expect(repairFormula(latex)).toMatchObject({
    latex,
    repairs: [],
    doubts: [{code: `repairs.${name}`, values}],
  });
});

test.each([
  [raw`x=1\label{eq:a}`, 'x=1', null, ['eq:a']],
  [raw`x=1 \tag{2.3}`, 'x=1', '(2.3)', []],
  [raw`x=1\tag*{A}`, 'x=1', 'A', []],
  [raw`x=1\eqno(4)`, 'x=1', '(4)', []],
  [raw`x+y=5,\qquad( 1 )`, 'x+y=5,', '(1)', []],
  [raw`x=5\quad\text{(2a)}`, 'x=5', '(2a)', []],
  [
    raw`\begin{gather}a\tag{1}\\b\tag{2}\end{gather}`,
    raw`\begin{gathered}a\qquad\text{(1)}\\b\qquad\text{(2)}\end{gathered}`,
    null,
    [],
  ],
])('the number and keys of %s are kept', (source, latex, label, keys) => {
  expect(repairFormula(source)).toMatchObject({latex, label, keys});
});

test.each([
  ['1 1/2 + 12 3/4', raw`1\frac{1}{2} + 12\frac{3}{4}`, 'mixedNumber'],
  ['6 x 7 = 42', raw`6 \times 7 = 42`, 'letterAsTimes'],
  ['y=+-3', raw`y=\pm3`, 'typedRelation'],
  ['e^-t', 'e^{-t}', 'typedExponent'],
  ['9^1/2', '9^{1/2}', 'typedExponent'],
  [raw`\log2(8)`, raw`\log_{2}(8)`, 'typedSubscript'],
  ['sum_{k=1}^n k', raw`\sum_{k=1}^n k`, 'bareFunctionName'],
  [raw`\int t^2 , dt`, raw`\int t^2 \, dt`, 'lostBackslash'],
  [raw`y ;=; \ln!(2)`, raw`y \;=\; \ln\!(2)`, 'lostBackslash'],
  ['S = {2,4,6}', raw`S = \{2,4,6\}`, 'setBraces'],
  [raw`{1, 2} \cup {4}`, raw`\{1, 2\} \cup \{4\}`, 'setBraces'],
  ['{t | t>0}', raw`\{t | t>0\}`, 'setBraces'],
  ['2 . 3 = 6', '2.3=6', 'joinedDigits'],
  ['y=7 ... (1)', 'y=7', 'typedNumber'],
])('%s is read as it was meant, and says so', (written, latex, name) => {
  const repaired = repairFormula(written);
  expect([repaired.latex, namesOf(repaired.repairs)]).toEqual([latex, [name]]);
  expectSettled(latex);
});

test.each([
  [raw`4\longdiv{128}`, raw`4\overline{)128}`],
  [raw`\longdiv{128}{4}`, raw`128\div4`],
  [raw`\lim\below{n}\sin\funcapply n`, raw`\lim_{n}\sin n`],
  ['(n¦k)', raw`\binom{n}{k}`],
  ['1+³√8', raw`1+\sqrt[3]{8}`],
  ['2³√8', raw`2^{3}\sqrt{8}`],
  ['3 + _ = 7', raw`3 + \underline{\qquad} = 7`],
  [raw`1\vrule width 1pt 2`, raw`1\vert 2`],
  ['{x=1, y=2}', '{x=1, y=2}'],
  [raw`a\mspace{2mu}b`, raw`a\mkern2mu b`],
  ['a+-b', 'a+-b'],
  ['y={1,5}+{1,000,000}', 'y={1,5}+{1,000,000}'],
  ['n!=n(n-1)...(1)', 'n!=n(n-1)...(1)'],
])('%s needs no word to be %s', (written, latex) => {
  expect(repairFormula(written)).toMatchObject({
    latex,
    repairs: [],
    doubts: [],
  });
});

test.each([
  ['3x2+5x=0', 'lostScript'],
  ['34 + 27 ---- 61', 'ruledLine'],
  ['x-y=1 (2)', 'numberOrFactor'],
])('%s is ambiguous', (latex, name) => {
  const repaired = repairFormula(latex);
  expect([repaired.latex, namesOf(repaired.doubts)]).toEqual([latex, [name]]);
});
