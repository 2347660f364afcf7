// One formula for each construct that KaTeX lays out in a way of its own.
export const FORMULAS = String.raw`
x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}
1234.5+V_1^2-f'(x)\cdot T_{ij}^{k^2}
\cfrac{1}{1+\cfrac{1}{2+\tfrac{1}{x}}}+\binom{n}{k}+{a\over b}
\sqrt[3]{x+1}+\sqrt[n+1]{\frac{\frac{a}{b}}{\frac{c}{d}}}y
\int_0^\infty e^{-x^2}\,dx\neq\oint_C F\iint_D g\oiint_S h
\sum_{i=1}^{n}i^2\prod\nolimits_k a_k\lim_{x\to0^+}\frac{\sin x}{x}
\sum_{\substack{0<i<m\\0<j<n}}P(i,j)\operatorname*{argmax}_{\theta}L
\hat{a}\bar{x}\vec{v}\dot{y}\ddot{z}\tilde{N}\hat{f}_1^2
\widehat{ABC}\widetilde{W}\overrightarrow{AB}\overleftrightarrow{CD}x
\overline{z+w}\underline{ab}\overbrace{a+b}^{n}\underbrace{c+d+e}_{m}x
A\xrightarrow[b]{f\circ g}B\xleftrightarrow{h}C\overset{?}{=}D\underset{x}{\min}E
\left(\frac{a}{b}\middle|c\right)\big[\Big\{\bigg\langle\Bigg\|x
\begin{pmatrix}1&-2\\30&4\end{pmatrix}\begin{vmatrix}a&b\\c&d\\e&f\end{vmatrix}x
\begin{Bmatrix}1\\2\\3\\4\\5\end{Bmatrix}\begin{bmatrix}1\\2\\3\\4\end{bmatrix}x
f(x)=\begin{cases}x^2&\text{if }x\ge0\\-x&\text{otherwise}\end{cases}
\begin{aligned}2x+y&=11\\x&=1+y\end{aligned}
\begin{array}{l|c:r}a&bb&c\\\hline dd&e&ff\\\hdashline1&2&3\end{array}x
\mathbb{R}\mathcal{L}\mathfrak{g}\mathscr{F}\mathsf{T}\mathtt{a}\mathbf{v}\boldsymbol{\alpha+1}\mathit{ab}
\text{plain \textbf{bold \textit{both}} \textsf{sans}}\;x\quad y\!z
\boxed{E=mc^2}\cancel{x}\bcancel{yz}\colorbox{yellow}{a}\fcolorbox{red}{white}{b}c
a\phantom{bc}d\mathllap{e}\mathrlap{f}\sum_{\mathclap{1\le i\le n}}g\smash{h}
{\small a}{\Large b^2}{\scriptstyle c}\textstyle\frac{d}{e}\rule{1em}{0.1em}f
a\notin B\not\subset C\implies a\equiv b\pmod{n}\ldots\vdots\raisebox{0.5em}{x}
`
  .trim()
  .split('\n');
