import {documentFromBlocks} from '../../../lib/document';
import {writeHtmlPages, writeMatlab, writeTex} from '../../../lib/export';
import {readSource} from '../../../lib/import';
import {runTask} from '../../../lib/solver';

const SOURCES = [
  String.raw`\documentclass{exam}\newcommand{\sq}[1]{#1^2}\title{Gr\"o{\ss}en}\begin{document}\maketitle
  \begin{questions}\question Solve $\sq{x}=4$ in \textbf{two} ways. % not shown
  \begin{align}a&=\frac12\label{half}\\b&=\sqrt[3]{8}\end{align}\question See \eqref{half}.\end{questions}
  \begin{tabular}{cc}$x$&1\\$y$&2\end{tabular}\end{document}`,
  String.raw`# Задача 解

(a) $\operatorname { s i n } 3 0 ^ { \circ } + 1 2 . 5$

It costs $5, or 45% ≤ $n$. <table><tr><td>V</td><td>$\pi r^3$</td></tr></table>

$$y=\left(\frac{u+1}{u-1})^{2}$$`,
];

const TASKS = [
  [
    'evaluate',
    '\\int_0^1 x^2 dx+\\sum_{n=1}^{\\infty}\\frac{1}{n^2}+(1+2i)(3-i)',
  ],
  ['evaluate', '\\frac{30!}{2^{70}+1}'],
  ['evaluate', '-2^{200}+\\sqrt{10^{122}}+6.02\\times10^{60}'],
  ['solve', '6x^3-7x^2-16x+12=0'],
  ['solve', 'x^5-x-1=0'],
  ['factor', 'x^6-y^6'],
  ['divide', '\\frac{x^3-1}{2x+1}'],
  ['system', 'x+y=3,2x+2y=6'],
  [
    'matrix',
    '\\begin{pmatrix}2&1\\\\1&3\\end{pmatrix}',
    {operation: 'eigenvalues'},
  ],
  ['derivative', 'x^x\\sin x'],
  ['integral', '\\int\\frac{x}{x^3+1}dx'],
  ['ode', "y''+2y'+5y=0"],
];

/** Imports, typesets, solves and exports, and gives all the results as lines. */
export async function runJobs() {
  const lines = TASKS.map((task) => runTask(...task)).map(
    ({status, latex}) => `${status} ${latex}`,
  );
  for (const text of SOURCES) {
    const source = readSource(text);
    const document = documentFromBlocks(source);
    lines.push(
      JSON.stringify(source),
      (await writeTex(document)).text,
      await writeMatlab(document),
      await writeHtmlPages(document),
    );
  }
  return lines;
}
