import {readSource} from '../../lib/import';
import {outline, texFile} from './outline';

const tex = String.raw;

test.each([
  [
    tex`\def\n{10}\[\sqrt\n+\frac\n3+\frac{x}\n+\sqrt[3]\n+\frac12\n\]`,
    [tex`⟦\sqrt{10}+\frac{10}3+\frac{x}{10}+\sqrt[3]{10}+\frac1210⟧`],
  ],
  [tex`\def\n{1}{\renewcommand\n{2}\[\n\]}\[\n\]`, ['⟦2⟧', '⟦1⟧']],
  [tex`\def\n{1}{\global\def\n{2}}\[\n\]{\gdef\n{3}}\[\n\]`, ['⟦2⟧', '⟦3⟧']],
  [tex`\def\n{1}\edef\m{\n}\edef\n{\n+2}\[\m,\n\]`, ['⟦1,1+2⟧']],
  [tex`\expandafter\def\csname ten\endcsname{10}\[\ten\]`, ['⟦10⟧']],
  [
    tex`\def\each#1{\ifx.#1\else(#1)\expandafter\each\fi}Take \each ab.`,
    ['Take (a)(b)'],
  ],
])('a macro means what TeX makes of it: %s', (body, expected) => {
  expect(outline(texFile(body))).toEqual(expected);
});

test.each([
  [tex`\ifcase1 zero\or one\or two\else many\fi`, 'one'],
  [tex`\ifcase5 zero\or one\else many\fi`, 'many'],
  [tex`\ifodd3 odd\else even\fi`, 'odd'],
  [tex`\ifdim1cm<2pt less\else more\fi`, 'more'],
  [
    tex`\newcounter{q}\setcounter{q}{4}\ifnum\theq>3 over\else under\fi`,
    'over',
  ],
  [tex`\printanswers\ifprintanswers shown\else hidden\fi`, 'shown'],
  [tex`\iflanguage{french}{oui}{yes}, kept \iftrue too\fi`, 'yes, kept too'],
  [tex`So $a\or b$ holds\iftrue.\fi`, tex`So $a\lor b$ holds.`],
])('takes the right branch of %s', (body, expected) => {
  expect(outline(texFile(body))).toEqual([expected]);
});

test('a switch that the source never declares is named in a note', () => {
  const {notes} = readSource(texFile(tex`$x$ \ifsolutions 42\fi`));
  expect(notes).toEqual([
    {code: 'importing.unknownCommands', values: {names: '\\ifsolutions'}},
  ]);
});

test.each([
  [
    tex`\renewcommand\thesection{\Roman{section}}\section{A}\subsection{B}`,
    ['## I A', '### I.1 B'],
  ],
  [
    tex`\section{A}\appendix\section{B}\subsection{C}`,
    ['## 1 A', '## A B', '### A.1 C'],
  ],
  [
    tex`\begin{subequations}\begin{gather}a\label{a}\\b\end{gather}\end{subequations}\begin{equation}c\end{equation}See \eqref{a}`,
    [tex`⟦\begin{gathered}a\\b\end{gathered}⟧ (1a–1b)`, '⟦c⟧ (2)', 'See (1a)'],
  ],
  [
    tex`\begin{eqnarray}a&=&1\cr b&=&2\end{eqnarray}`,
    [tex`⟦\begin{aligned}a&=1\\ b&=2\end{aligned}⟧ (1–2)`],
  ],
])('numbers %s as LaTeX does', (body, expected) => {
  expect(outline(texFile(body))).toEqual(expected);
});

test.each([
  [
    tex`\newtcolorbox{tip}[1]{colback=red!5,title=#1}`,
    tex`\begin{tip}{Hint}Add.\end{tip}`,
    ['**Hint.** Add.'],
  ],
  [
    tex`\newtcbtheorem{law}{Law}{colback=red}{l}`,
    tex`\begin{law}{Ohm}{o}See \ref{l:o}.\end{law}`,
    ['**Law 1 (Ohm).** See 1.'],
  ],
  [
    tex`\NewEnviron{key}{Answer: \BODY!}`,
    tex`\begin{key}two\end{key}`,
    ['Answer: two!'],
  ],
  [
    tex`\newmdenv[linecolor=red]{aside}`,
    tex`\begin{aside}Note\end{aside}`,
    ['Note'],
  ],
])('reads what %s defines', (preamble, body, expected) => {
  expect(outline(texFile(body, preamble))).toEqual(expected);
});

test('a title that stands before the class shows once', () => {
  expect(outline(tex`\title{Sums}${texFile('\\maketitle')}`)).toEqual([
    '# Sums',
  ]);
});

test.each([
  [tex`\isempty{}`, 'yes'],
  [tex`\equal{a}{b}`, 'no'],
  [tex`\NOT\equal{a}{b}`, 'yes'],
  [tex`\isodd{3}`, 'yes'],
  [tex`\value{section}<1`, 'yes'],
  ['2>3', 'no'],
])('\\ifthenelse{%s} says %s', (condition, expected) => {
  expect(outline(texFile(tex`\ifthenelse{${condition}}{yes}{no}`))).toEqual([
    expected,
  ]);
});
