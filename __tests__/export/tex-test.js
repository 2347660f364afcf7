import {addItems, createShape} from '../../lib/document';
import {writeTex} from '../../lib/export';
import {
  documentOf,
  formula,
  formulasAt,
  labelledTriangle,
  markedWorksheet,
  text,
} from './documents';

const texOf = async (...blocks) => (await writeTex(documentOf(...blocks))).text;

test.each([
  [text('## Part **A**'), '\\section*{Part \\textbf{A}}'],
  [text('15% of $x^2$ & more'), '15\\% of $x^2$ \\& more'],
  [formula('\\frac{a}{b}'), '\\[\n  \\frac{a}{b}\n\\]'],
  [formula('x=1', {number: '(3)'}), 'x=1 \\tag{3}'],
  [
    formula('x=1', {label: '(a)', depth: 1}),
    '\\item[(a)] $\\displaystyle x=1$',
  ],
  [text('So שלום, עולם it is'), 'So \\beginR{}שלום, עולם\\endR{} it is'],
  [text('```\nif x:\n\ty\n```'), '\\texttt{\\mbox{}\\ \\ \\  y}'],
  [formula('\\write18{ls}'), '\\texttt{\\textbackslash{}write18\\{ls\\}}'],
  [
    {kind: 'figure', name: '', caption: '', source: 'one\r\\two'},
    '% one\n% \\two',
  ],
])('%j is written as a person would', async (block, expected) => {
  expect(await texOf(block)).toContain(expected);
});

test('the preamble holds only what is used', async () => {
  const packagesOf = async (block) =>
    (await texOf(block)).match(/(?<=usepackage(\[.*\])?\{)\w+/g);
  expect(await packagesOf(text('Words'))).toEqual(['fontenc']);
  expect(await packagesOf(formula('\\cancel{x}'))).toEqual([
    'fontenc',
    'amsmath',
    'amssymb',
    'cancel',
  ]);
});

test('entries that are items of their own make one list, with their formulas and gaps', async () => {
  const entry = {depth: 1, opensItem: true};
  const tex = await texOf(
    text('1. Solve', entry),
    formula('x=1', {depth: 1, gap: 100}),
    text('2. Check', entry),
    text('The end'),
  );
  expect(tex.replace(/\s+/g, ' ')).toMatch(
    /\\begin\{enumerate\} \\item Solve \\\[ x=1 \\\] \\vspace\{3\.\d+cm\} \\item Check \\end\{enumerate\} The end/,
  );
});

test("a drawing's labels stay in its picture", async () => {
  const {text: tex} = await writeTex(labelledTriangle(100));
  const [picture] = tex.match(/begin\{tikzpicture[^]*?end\{tikzpicture/);
  expect(picture.match(/(?<=displaystyle )\w/g).sort()).toEqual([
    'A',
    'B',
    'C',
  ]);
});

test('a photo on its side is sized as stored, and then turned', async () => {
  const {document, readImage} = markedWorksheet();
  expect((await writeTex(document, {readImage})).text).toContain(
    '[width=2.54cm, height=1.27cm, angle=-90, origin=c]',
  );
});

test('a ring on a text of several pages does not shrink it into a picture', async () => {
  const ring = createShape({
    type: 'ellipse',
    points: [200, 60, 300, 90],
    strokeWidth: 2,
  });
  const document = addItems(documentOf(text('A lazy dog. '.repeat(900))), [
    ring,
  ]);
  const {text: tex} = await writeTex(document);
  expect(tex.match(/begin\{tikzpicture[^]*?end\{tikzpicture/)[0]).not.toContain(
    'dog',
  );
  expect(tex.match(/dog/g)).toHaveLength(900);
});

test('no gap is longer than a page, since TeX has a longest length', async () => {
  const {text: tex} = await writeTex(formulasAt([200, 0], [200, 90000]));
  expect(tex).toContain('\\vspace{20.11cm}');
});
