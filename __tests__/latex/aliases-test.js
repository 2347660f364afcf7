import katex from 'katex';
import {parseStandard, standardLatex} from '../../lib/latex';
import {COMMAND_ALIASES} from '../../lib/latex/aliases';

const {raw} = String;

test.each([
  ['5 – 2·（1+1）', raw`5 - 2\cdot(1+1)`],
  ['2πr≤αx', raw`2\pi r\le\alpha x`],
  ['x²³+10⁻³+a₁₀', 'x^{23}+10^{-3}+a_{10}'],
  ['√25+√(x+1)+∛y', raw`\sqrt{25}+\sqrt{x+1}+\sqrt[3]{y}`],
  ['√π', raw`\sqrt{\pi}`],
  ['2½+x^½', raw`2\frac{1}{2}+x^{\frac{1}{2}}`],
  ['30°+30^°+30^{°}', raw`30^{\circ}+30^\circ+30^{\circ}`],
  ['f′(x)+f’(x)', "f'(x)+f'(x)"],
  ['𝑥∈ℝ', raw`x\in\mathbb{R}`],
  ['x\u0304+\u00a0y\u200b', raw`\bar{x}+ y`],
  ['ｘ＝１２％', raw`x=12\%`],
  ['v_{ср}=1①', 'v_{\\text{ср}}=1\\text{①}'],
  [raw`\root n+1\of{27}`, raw`\sqrt[n+1]{27}`],
  [raw`a\buildrel f\over\to b`, raw`a\stackrel{f}\to b`],
  [raw`{n\atopwithdelims()k}`, raw`{n\choose k}`],
  [
    raw`\cases{1&if $x\in\R$\cr0&x<0}`,
    raw`\begin{cases}1&\text{if $x\in\mathbb{R}$}\\0&x<0\end{cases}`,
  ],
  [raw`\sideset{}{'}\sum_n`, raw`\mathop{{\sum}'}\limits_n`],
  [raw`\systeme{x=1{,}5,y=2}`, raw`\begin{cases}x=1{,}5\\ y=2\end{cases}`],
  [raw`\polylongdiv{x^2-1}{x-1}`, raw`(x^2-1)\div(x-1)`],
  [raw`\opmul[voperator=bottom]{12}{3}`, raw`12\times3`],
  [raw`3+\fillin[4]`, raw`3+\underline{\qquad}`],
  [raw`\vv*{u}{1}+\vv{v}`, raw`\overrightarrow{u}_{1}+\overrightarrow{v}`],
  ['20%', raw`20\%`],
  [raw`x\in\RR^n`, raw`x\in\mathbb{R}^n`],
  [raw`\int_\R\sen x`, raw`\int_{\mathbb{R}}\operatorname{sen} x`],
  [raw`\nicefrac{1}{2}\mbox{ cup}`, raw`\frac{1}{2}\text{ cup}`],
  [raw`\mbox{if $x\in\R$}`, raw`\text{if $x\in\mathbb{R}$}`],
  [raw`\abs*{x-\abs{y}}^2`, raw`\left|x-\left|y\right|\right|^2`],
  [raw`\abs(x-1)`, raw`\left|x-1\right|`],
  [raw`\floor x`, raw`\left\lfloor x\right\rfloor`],
  [raw`\dv[2]{y}{x}`, raw`\frac{\mathrm{d}^{2} y}{\mathrm{d}x^{2}}`],
  [raw`\dv{x+1}{x}`, raw`\frac{\mathrm{d}}{\mathrm{d}x}\left(x+1\right)`],
  [raw`\pdv{x}f`, raw`\frac{\partial}{\partial x}f`],
  [raw`\pdv{f}{x}{y}`, raw`\frac{\partial^{2}f}{\partial x\partial y}`],
  [raw`\qty(a+(b))`, raw`\left(a+(b)\right)`],
  [raw`\mqty[1&2]`, raw`\begin{bmatrix}1&2\end{bmatrix}`],
  [raw`\qtyproduct{2 x 3}{m}`, raw`2\,\mathrm{m}\times 3\,\mathrm{m}`],
  [raw`\qty{240}{dm^2}`, raw`240\,\mathrm{dm^2}`],
  [raw`\SI{9,8}{\metre\per\second\squared}`, raw`9{,}8\,\mathrm{m\,s^{-2}}`],
  [raw`\SI{4.7}{\micro\farad}`, raw`4.7\,\mathrm{\mu F}`],
  [raw`\num{1.5e-3}+\ang{30}`, raw`{1.5\times10^{-3}}+30^{\circ}`],
  [raw`\ce{2H2 + SO4^2-}`, raw`\mathrm{2H_{2}} + \mathrm{SO_{4}^{2-}}`],
  [raw`\exponentialE^{\placeholder{}}`, raw`\mathrm{e}^{\square}`],
  [raw`\mleft(x\mright)`, raw`\left(x\right)`],
  [raw`\pmatrix{1\cr2}`, raw`\begin{pmatrix}1\\2\end{pmatrix}`],
  [raw`a\vspace{2mm}\nonumber b`, 'a b'],
  [raw`\begin{equation*}x\end{equation*}`, 'x'],
  [
    raw`\begin{eqnarray}a&=&b\\&=&c\end{eqnarray}`,
    raw`\begin{aligned}a&=b\\&=c\end{aligned}`,
  ],
])('%s is %s', (latex, expected) => {
  expect(standardLatex(latex)).toBe(expected);
  expect(standardLatex(expected)).toBe(expected);
});

test.each([raw`\frac{a}{b} \leq 20\%`, '\\text{Größe – 5 °C}', raw`a\\RR`])(
  '%s is standard already',
  (latex) => expect(standardLatex(latex)).toBe(latex),
);

test('every alias stands for something that KaTeX typesets', () => {
  const unpaired = raw`\mleft \mright \root \buildrel \atopwithdelims`.split(
    ' ',
  );
  const failing = [...COMMAND_ALIASES.keys()].filter((name) => {
    const latex = standardLatex(`\\begin{matrix}${name}{1}{2}{3}\\end{matrix}`);
    const options = {throwOnError: false, strict: false, output: 'mathml'};
    return /katex-error|#cc0000/.test(katex.renderToString(latex, options));
  });
  expect(failing).toEqual(unpaired);
});

test('the standard tree points into the text as it was written', () => {
  const latex = 'π+\\abs{x−1}';
  const written = (node) => latex.slice(node.start, node.end);
  const {body} = parseStandard(latex);
  expect(body.map(written)).toEqual(['π', '+', '\\abs{x−1}']);
  expect(body[2].body.map(written)).toEqual(['x', '−', '1']);
});
