import {readSource} from '../../lib/import';
import {outline, texFile} from './outline';

const tex = String.raw;

test.each([
  [
    tex`a \[x=1\] b $$y=2$$ c \(z\) $w$`,
    ['a', '⟦x=1⟧', 'b', '⟦y=2⟧', 'c $z$ $w$'],
  ],
  ['one % $x=1$\ntwo%\nthree\n\nfour', ['one twothree', 'four']],
  ['Add $5%$ more', [tex`Add $5\%$ more`]],
  ['$$a\n\n+b$$ so $c$', ['⟦a +b⟧', 'so $c$']],
  [tex`\begin{equation*}y=1\end{align} Then`, ['⟦y=1⟧', 'Then']],
  [
    tex`\begin{tabbing}wide\=\kill Name\>Caf\a'e\\ $x$\>2\end{tabbing}\=a`,
    ['|  |  |\n| --- | --- |\n| Name | Café |\n| $x$ | 2 |', 'ā'],
  ],
  [
    tex`F"ur \[h_{\mathrm{gr"un}}\textsc{ H"ohe}\]`,
    ['Für', tex`⟦h_{\mathrm{gr\text{ü}n}}\text{ Höhe}⟧`],
  ],
  [
    tex`$$\cases{1&if $x$\cr}$$ So`,
    [tex`⟦\begin{cases}1&\text{if $x$}\\\end{cases}⟧`, 'So'],
  ],
  [
    tex`\begin{numcases}{y=}1&else\end{numcases}`,
    [tex`⟦y=\begin{cases}1&\text{else}\end{cases}⟧ (1)`],
  ],
  [tex`\[\lím_n\máx x\]`, [tex`⟦\lim_n\max x⟧`]],
  [
    '\\font\\large=cmbx12\n\\beginsection One\n\n\\item{a)}{\\large Two}',
    ['## One', 'a) Two'],
  ],
  [
    tex`\[\begin{bmatrix}[c|c]1&2\end{bmatrix}\]`,
    [tex`⟦\left[\begin{array}{c|c}1&2\end{array}\right]⟧`],
  ],
  ['Say "x"or"y"and stop', ['Say "x"or"y"and stop']],
  ['About 50% of them', ['About 50% of them']],
  ['It costs $5 now.\n\nLet $x$ be.', [tex`It costs \$5 now.`, 'Let $x$ be.']],
  [tex`\textbf{a} {\em b} \texttt{c--d}`, ['**a** *b* `c--d`']],
  [tex`caf\'e na\"{\i}ve Stra\ss e 1--2`, ['café naïve Straße 1–2']],
  [tex`one\\[2mm]two`, ['one\\\ntwo']],
  [tex`\section{A}\subsection{B}\section*{C}`, ['## 1 A', '### 1.1 B', '## C']],
  [tex`So \frac{a}{b} + 1 grows.`, [tex`So $\frac{a}{b} + 1$ grows.`]],
  [
    tex`By \eqref{e}, \ref{gone}.\begin{equation}a=b\label{e}\end{equation}`,
    ['By (1), gone.', '⟦a=b⟧ (1)'],
  ],
  [
    tex`\begin{gather}a\\b\nonumber\\c\end{gather}`,
    [tex`⟦\begin{gathered}a\\b\\c\end{gathered}⟧ (1–2)`],
  ],
  [tex`Yes\footnote{Or no.} \cite{k}`, ['Yes¹ [k]', '***', '¹ Or no.']],
  [
    tex`\begin{enumerate}\setcounter{enumi}{2}\item A\begin{enumerate}\item $x=1$\end{enumerate}\end{enumerate}`,
    ['> 3. A', '>> (a) ⟦x=1⟧'],
  ],
  [
    tex`\begin{enumerate}\item\begin{enumerate}\item A\item B\end{enumerate}\end{enumerate}`,
    ['> 1. (a) A', '>> (b) B'],
  ],
  [
    tex`\begin{enumerate}[label=\roman*)]\item A\item B\item[(z)] C\end{enumerate}`,
    ['> i) A', '> ii) B', '> (z) C'],
  ],
  [
    tex`Solve:\\ (a) $x=1$ \quad (b) $x=2$`,
    ['Solve:', '> (a) ⟦x=1⟧', '> (b) ⟦x=2⟧'],
  ],
  [
    tex`\numpoints\ marks\begin{questions}\question Do\begin{parts}\part[2] $1+1$\begin{solution}$2$\end{solution}\end{parts}\end{questions}`,
    ['2 marks', '> 1. Do', '>> (a) ⟦1+1⟧ [2]', '>> **Solution.**', '>> ⟦2⟧'],
  ],
  [
    tex`\begin{tabular}{|l|r|}\hline\multicolumn{2}{c}{A}\\ & \\$x$&1\end{tabular}`,
    ['|  |  |\n| :-- | --: |\n| A |  |\n| $x$ | 1 |'],
  ],
  [
    tex`\begin{multicols}{2}\begin{minipage}[t]{3cm}A\end{minipage}\end{multicols}`,
    ['A'],
  ],
  [
    tex`\begin{satz}[Rolle] Wahr. \end{satz} \mystery{kept}`,
    ['**Satz (Rolle).** Wahr.', 'kept'],
  ],
  [tex`\begin{frame}[t]{Aim}\pause\only<2>{Go}\end{frame}`, ['### Aim', 'Go']],
  [
    tex`\begin{figure}[h]\includegraphics[width=3cm]{a.png}\caption{Of $f$}\end{figure}`,
    ['▣a.png|Of $f$'],
  ],
  [
    tex`\begin{tikzpicture}\node{$A$};\node[item] at (0,0) {$x=1$};\end{tikzpicture}`,
    ['⟦x=1⟧', '▣|'],
  ],
  [
    tex`\verb|$a%| \begin{comment}no\end{comment}\iffalse no\else yes\fi`,
    ['`$a%` yes'],
  ],
])('the body %s', (body, expected) => {
  expect(outline(texFile(body))).toEqual(expected);
});

test.each([
  [tex`\newcommand{\p}[2][2]{#2^#1}`, tex`\[\p{x}+\p[3]y\]`, '⟦x^2+y^3⟧'],
  [tex`\def\half#1{\pi#1}`, tex`\[\half r\]`, tex`⟦\pi r⟧`],
  [
    tex`\def\be{\begin{equation}}\def\ee{\end{equation}}`,
    tex`\be a=b\ee`,
    '⟦a=b⟧ (1)',
  ],
  [tex`\newenvironment{eq}{\[}{\]}`, tex`\begin{eq}a=b\end{eq}`, '⟦a=b⟧'],
  [
    tex`\DeclareMathOperator{\rk}{rk}`,
    tex`\[\rk A\]`,
    tex`⟦\operatorname{rk} A⟧`,
  ],
  [
    tex`\let\old\vec\renewcommand{\vec}[1]{\old{#1}_0}`,
    tex`\[\vec v\]`,
    tex`⟦\vec{v}_0⟧`,
  ],
  [tex`\providecommand{\frac}{no}`, tex`\[\frac{a}{b}\]`, tex`⟦\frac{a}{b}⟧`],
  [tex`\newif\ifkey\keytrue`, tex`\ifkey yes\else no\fi`, 'yes'],
  [
    tex`\newtheorem{lem}{Lemma}`,
    tex`\begin{lem}So.\end{lem}`,
    '**Lemma 1.** So.',
  ],
  [
    '\\usepackage[ngerman]{babel}',
    tex`\begin{proof}f"ur $\text{gr"o"ser}$\end{proof}`,
    tex`**Beweis.** für $\text{größer}$`,
  ],
  [tex`\title{Sums}\odd{setting}`, tex`\maketitle`, '# Sums'],
])('the preamble %s', (preamble, body, expected) => {
  expect(outline(texFile(body, preamble))).toEqual([expected]);
});

test('keeps the title, room for an answer, and what was missing', () => {
  const {title, blocks, notes} = readSource(
    texFile(tex`Why?\vspace{1in}\input{more}`, tex`\title{Sums\\Week 1}`),
  );
  expect(title).toBe('Sums');
  expect(blocks).toMatchObject([{markdown: 'Why?', gap: 72}]);
  expect(notes).toContainEqual({
    code: 'importing.missingFiles',
    values: {names: 'more'},
  });
});

test('a fragment keeps the words after a spaced per cent sign', () => {
  expect(outline('\\section*{A}\nIt is 5 % a year. % check')).toEqual([
    '## A',
    'It is 5 % a year.',
  ]);
});

test('reads both of two documents in one file', () => {
  expect(
    outline(`${texFile('One')}\n${texFile('Two', tex`\odd{setting}`)}`),
  ).toEqual(['One', 'Two']);
});

test.each([
  [
    tex`Run \lstinline[language=C]|a[0]| or \mintinline{c}{b}`,
    ['Run `a[0]` or `b`'],
  ],
  [
    tex`\[1+\underline{\makebox[1cm]{}}=3\]`,
    [tex`⟦1+\underline{\hspace{1cm}}=3⟧`],
  ],
  [
    tex`\begin{multicols}{2}[Part one]Sums\end{multicols}`,
    ['Part one', 'Sums'],
  ],
  [tex`\zihao{5}\ding{172} or \ding{51}`, ['> ① or ✓']],
  [tex`\[\ds\int f\ds\]`, [tex`⟦\displaystyle\int f\,\mathrm{d}s⟧`]],
  [tex`\[a=1\qc b=2\]`, [tex`⟦a=1,\quad b=2⟧`]],
  [
    tex`\[\begin{gmatrix}[b]1&2\end{gmatrix}\]`,
    [tex`⟦\begin{bmatrix}1&2\end{bmatrix}⟧`],
  ],
])('a package’s %s leaves no settings behind', (body, expected) => {
  expect(outline(texFile(body))).toEqual(expected);
});

test.each([
  [
    tex`\begin{tabular}{r@{.}l}3&14\\2&5\end{tabular}`,
    '|  |  |\n| --: | :-- |\n| 3. | 14 |\n| 2. | 5 |',
  ],
  [
    tex`\[\begin{array}{@{}r@{\;=\;}l@{\quad}l}x&1&a\\y&2\end{array}\]`,
    tex`⟦\begin{array}{rll}x&\;=\;1&a\\y&\;=\;2\end{array}⟧`,
  ],
  [
    tex`\[\begin{array}{*{2}{r@{+}}r}1&2&3\end{array}\]`,
    tex`⟦\begin{array}{rrr}1&+2&+3\end{array}⟧`,
  ],
])('keeps the signs between the columns of %s', (body, expected) => {
  expect(outline(texFile(body))).toEqual([expected]);
});

test.each([
  [tex`Take 5\% \times 80 in all`, [tex`Take $5\% \times 80$ in all`]],
  [tex`\[\sqrt25+\log_10 x+\log_28\]`, [tex`⟦\sqrt{25}+\log_{10} x+\log_28⟧`]],
  [tex`Then x_1 = 50\% of the rest`, [tex`Then $x_1 = 50\%$ of the rest`]],
  [
    tex`$$\begin{tabular}{cc}a word&$x^2$\end{tabular}$$`,
    ['|  |  |\n| :-: | :-: |\n| a word | $x^2$ |'],
  ],
  [
    tex`\newcolumntype{E}{r@{=}}\begin{tabular}{QEl}a&b&c\end{tabular}`,
    ['|  |  |  |\n| --- | --: | :-- |\n| a | b= | c |'],
  ],
  [
    tex`\begin{longtable}{ll}a&b\\\endfirsthead a&b\\\endhead more&\\\endfoot c&d\end{longtable}`,
    ['|  |  |\n| :-- | :-- |\n| a | b |\n| c | d |'],
  ],
  [
    tex`\setlist[enumerate,1]{label=(\alph*)}\begin{enumerate}\item One\end{enumerate}`,
    ['> (a) One'],
  ],
  [tex`\NewDocumentCommand\f{d()m}{f_{#1}(#2)}\[\f(1){x}\]`, ['⟦f_{1}(x)⟧']],
  [
    tex`\DeclarePairedDelimiterX\inner[2]{\langle}{\rangle}{#1,#2}\[\inner*{a}{b}\]`,
    [tex`⟦\left\langle a,b\right\rangle⟧`],
  ],
])('shows what LaTeX would for %s', (body, expected) => {
  expect(outline(texFile(body))).toEqual(expected);
});

test('a file whose \\begin{document} is commented out keeps its text', () => {
  expect(
    outline('\\documentclass{article}\n% \\begin{document}\nSums'),
  ).toEqual(['Sums']);
});
