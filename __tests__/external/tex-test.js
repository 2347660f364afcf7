import {readJsonLines} from '../../scripts/cases';
import {documentFromBlocks} from '../../lib/document';
import {writeTex} from '../../lib/export';
import {repairFormula} from '../../lib/latex';
import {readSource} from '../../lib/import';
import {
  formula,
  graphsDocument,
  markedWorksheet,
  text,
} from '../export/documents';
import {casesDir, compileTex, hasCases} from './programs';

const compile = async (blocks) =>
  compileTex(
    await writeTex(documentFromBlocks({title: '50% of R&D_1', blocks})),
  );

test.each([
  [
    'commands of web renderers',
    formula('17 \\lt x \\lt 42,\\ x\\in\\R'),
    ['17', '42'],
  ],
  [
    'a command from a package',
    formula('\\frac{\\cancel{13}\\cdot 29}{\\cancel{13}}'),
    ['29'],
  ],
  ['raw Greek and signs', formula('ω=2π·50'), ['50']],
  [
    "an editor's own commands",
    formula('\\int_0^{19}\\exponentialE^{x}\\differentialD x'),
    ['19'],
  ],
  ['Cyrillic', text('Задача 27: найти скорость'), ['27', 'скорость']],
  ['Cyrillic in a formula', formula('v_{ср}=5\\text{ метров}'), ['метров']],
  ['Greek', text('Λύση 12'), ['12']],
  [
    'Chinese and Korean',
    text('解方程 **풀이** Größe č ≤ 😀 $x_甲$'),
    ['解方程', '풀이', 'Größe'],
  ],
  ['emoji', text('Well done 👍🏽 👨‍👩‍👧 ❤️ 🫨 $x=🍎$'), ['[U+1FAE8]']],
  [
    'Hebrew, Hindi and Thai',
    text('**שלום** में `ไทย` Задача 😀'),
    ['Задача', 'ไทย'],
  ],
  [
    'a per cent sign',
    text('Allow 15% extra for waste'),
    ['15%', 'extra for waste'],
  ],
  [
    'commands as text',
    text('Type \\\\input{a} ^^41 ~ # & a_b -- <<'),
    ['\\input{a}', '41', '--', '<<'],
  ],
  ['signs and rare letters', text('a ≤ b → c² ½ ① ǎ ✓ 😀 end'), ['end']],
  [
    'a formula that reads a file',
    formula('x+\\input{notes}'),
    ['\\input{notes}'],
  ],
  [
    'a formula that redefines',
    formula('\\gdef\\par{\\input{notes}}1'),
    ['\\gdef'],
  ],
  ['double scripts', formula("f' '+a_1^2_3+58"), ['58']],
  ['a broken formula', formula('\\frac{1}{x+\\vO'), ['\\vO']],
  [
    'a display environment',
    formula('\\begin{align*}a&=31\\\\\n\n[b]&=2\\end{align*}'),
    ['31'],
  ],
  [
    'too few columns',
    formula('\\begin{array}{c}1&23\\end{array}\\begin{cases}1&2&3\\end{cases}'),
    ['23'],
  ],
  [
    'a wide matrix',
    formula(`\\begin{pmatrix}${'1&'.repeat(11)}77\\end{pmatrix}`),
    ['77'],
  ],
  [
    'bare arguments',
    formula('x^\\frac12+\\sqrt\\frac34+y_\\mathrm a+64'),
    ['64'],
  ],
  ['colours', formula('\\color{#f00}{81}+\\textcolor{teal}{2}'), ['81']],
  [
    'deep lists',
    text('- a\n  - b\n    - c\n      - d\n        - [deepest]'),
    ['[deepest]'],
  ],
  [
    'a table, code and a quote',
    text(
      '|a|$|x|$|\n|-|-|\n|[1]|~~two~~|\n\n```\n\\end{document}\n\n  %\n```\n\n> last',
    ),
    ['\\end{document}', 'last'],
  ],
])('the .tex compiles with %s', async (_, block, expected) => {
  const compiled = await compile([block]);
  expect(compiled.faults).toEqual([]);
  expected.forEach((words) => expect(compiled.text).toContain(words));
});

test.each([
  ['a long sum', formula(`y=${'123x^2+'.repeat(60)}1`, {number: '(3)'})],
  ['a long sum in brackets', formula(`\\left(${'123x+'.repeat(30)}1\\right)`)],
  [
    'a wide matrix',
    formula(`\\begin{pmatrix}${'1000.5&'.repeat(14)}7\\end{pmatrix}`, {
      label: '(a)',
      depth: 1,
    }),
  ],
  [
    'a tall matrix',
    formula(`\\begin{pmatrix}${'1\\\\'.repeat(70)}7\\end{pmatrix}`),
  ],
  [
    'a wide root in a sentence',
    text(`So $\\sqrt{${'123x+'.repeat(30)}1}$ holds.`),
  ],
  [
    'a long sum with its own tag',
    formula(`${'123x+'.repeat(30)}1\\tag{2}`, {label: '(a)', depth: 1}),
  ],
  [
    'a table of many columns',
    text(
      ['heading|', '-|', '1234.56|']
        .map((cell) => `|${cell.repeat(16)}`)
        .join('\n'),
    ),
  ],
  ['an address', text(`See https://example.org/${'long_name/'.repeat(20)}`)],
])('%s stays on the page', async (_, block) => {
  const {faults, overflow} = await compile([block]);
  expect(faults).toEqual([]);
  expect(overflow).toBeLessThan(20);
});

test('Arabic prints as itself, and its words import again', async () => {
  const blocks = [text('أوجد قيمة $x$ می‌خواهم')];
  const tex = await writeTex(documentFromBlocks({title: 'Test', blocks}));
  const compiled = compileTex(tex);
  expect(compiled.faults).toEqual([]);
  expect(compiled.text).toMatch(/\p{sc=Arabic}/u);
  expect(compiled.text).not.toContain('U+');
  expect(readSource(tex.text, {liftInline: false}).blocks).toMatchObject(
    blocks,
  );
});

test('a drawing compiles with what it marks, and that imports again', async () => {
  const {document, readImage} = markedWorksheet();
  const tex = await writeTex(document, {readImage});
  const compiled = compileTex(tex);
  expect(tex.text.match(/begin\{tikzpicture/g)).toHaveLength(1);
  expect(tex.files.map(({name}) => name)).toEqual(['figure-1.png']);
  expect(compiled.faults).toEqual([]);
  expect(compiled.text).toContain('42');
  expect(readSource(tex.text).blocks).toEqual(
    expect.arrayContaining(
      [formula('x=42'), text('Check this **root**.')].map((block) =>
        expect.objectContaining(block),
      ),
    ),
  );
});

test('graphs compile, with their labels as text', async () => {
  const compiled = compileTex(await writeTex(graphsDocument()));
  expect(compiled.faults).toEqual([]);
  expect(compiled.text).toContain('tan');
});

(hasCases ? test : test.skip).each([
  ['as they came', formula],
  ['repaired', (latex) => formula(repairFormula(latex).latex)],
])('all the sample formulas compile, %s', async (_, blockOf) => {
  const cases = readJsonLines(`${casesDir}/latex/formulas.jsonl`);
  // With the few that hold Chinese the engine is XeLaTeX; without, pdflatex.
  for (const chosen of [
    cases,
    cases.filter(({latex}) => !/\p{sc=Han}/u.test(latex)),
  ]) {
    expect(
      (await compile(chosen.map(({latex}) => blockOf(latex)))).faults,
    ).toEqual([]);
  }
});
