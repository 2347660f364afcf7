import fc from 'fast-check';
import {LIMITS} from '../../lib/document';
import {
  IMPORT_LIMITS,
  blockSource,
  readSource,
  readSourceInSteps,
} from '../../lib/import';
import {COMMANDS} from '../../lib/import/tex/constructs';
import {Refusal} from '../../lib/work';
import {texFile} from './outline';

test.each([
  ['importing.tooLarge', 'a'.repeat(IMPORT_LIMITS.bytes + 1)],
  [
    'importing.tooManyBlocks',
    texFile('a\n\n'.repeat(IMPORT_LIMITS.blocks + 1)),
  ],
  ['importing.tooDeep', texFile('{'.repeat(1000))],
  ['importing.tooDeep', `Deep ${'<ul><li>'.repeat(1000)}`],
  [
    'importing.endlessMacro',
    texFile('\\ping', '\\def\\ping{\\pong\\pong}\\def\\pong{\\ping}'),
  ],
])('refuses with %s', (code, source) => {
  expect(() => readSource(source)).toThrow(code);
});

test.each([
  ['text', 'many words '.repeat(5000), ''],
  ['formula', Array.from({length: 5000}, (_, term) => term).join('+'), '$$'],
])('an overlong %s is split, and the rest follows', (_, content, fence) => {
  const sources = readSource(
    `${fence}${content}${fence}\n\nThe end`,
  ).blocks.map(blockSource);
  expect(sources.pop()).toBe('The end');
  expect(Math.max(...sources.map(({length}) => length))).toBeLessThanOrEqual(
    fence ? LIMITS.latex : LIMITS.markdown,
  );
  expect(sources.join('').replaceAll(' ', '')).toBe(
    content.replaceAll(' ', ''),
  );
});

// Each of these would take minutes if every piece searched all the others.
test.each([
  ['<', '<'.repeat(200000)],
  ['<b>', '<b>'.repeat(60000)],
  ['blanks in maths', `$a${' '.repeat(300000)}b$`],
])('a long run of %s comes through whole', (_, run) => {
  const {blocks} = readSource(`Some words ${run}`);
  expect(blocks.map(blockSource).join('').replace(/[\\ ]/g, '')).toBe(
    `Somewords${run.replaceAll(' ', '')}`,
  );
});

test.each([texFile, String])('progress rises to 1 in small steps', (wrap) => {
  const steps = [
    ...readSourceInSteps(wrap('Some words.\n\n$$x=1$$\n\n'.repeat(2500))),
  ];
  const rises = steps.map((step, at) => step - (steps[at - 1] ?? 0));
  expect(Math.min(...rises)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...rises)).toBeLessThan(0.05);
  expect(steps.at(-1)).toBe(1);
});

const ENVIRONMENTS =
  'enumerate tabular align* pmatrix figure parts proof verbatim tikzpicture algorithmic document odd constructor'.split(
    ' ',
  );
const MARKUP =
  '$$ \\[ \\] \\( \\) \\\\ ``` ** #1 {a} [1] x=1 word constructor 1. (a) <table> <td> </table> <math> <sup> <b> ![](a) [^a] --- |-|-| 解 😀'.split(
    ' ',
  );

const fragment = fc.oneof(
  fc.constantFrom(...'{}[]$&%#^_~\\|<>-*` \n', '\n\n'),
  fc.constantFrom(...MARKUP),
  fc.constantFrom(...COMMANDS.keys()),
  fc.constantFrom(
    ...ENVIRONMENTS.flatMap((name) => [`\\begin{${name}}`, `\\end{${name}}`]),
  ),
);

function blocksUnlessRefused(source) {
  try {
    return readSource(source).blocks;
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

test.each([texFile, String])(
  'any jumble gives sound blocks or a refusal',
  (wrap) => {
    const isSound = (block) =>
      block.depth >= 0 &&
      block.gap >= 0 &&
      !/[\ufdd0-\ufdef]|undefined|\[native/.test(
        blockSource(block) + block.label,
      );
    fc.assert(
      fc.property(fc.array(fragment, {maxLength: 40, size: 'max'}), (parts) => {
        expect(
          blocksUnlessRefused(wrap(parts.join(''))).filter(
            (block) => !isSound(block),
          ),
        ).toEqual([]);
      }),
      {seed: 3, numRuns: 2000},
    );
  },
);

const numbered = (count, write) =>
  Array.from({length: count}, (_, at) => write(at)).join('');

test.each([
  ['word', 'a'.repeat(400000)],
  ['paragraph', numbered(30000, (at) => `so $x+${at}$ `)],
  ['list', '- an item of a list\n'.repeat(20000)],
  ['formula', `$$${numbered(40000, (at) => `\\sqrt{${at}}+`)}1$$`],
  [
    'environment',
    `\\begin{center}${'\\emph{some} words\n\n'.repeat(20000)}\\end{center}`,
  ],
  [
    'HTML table',
    `<table>${'<tr><td>a</td><td>b</td></tr>'.repeat(5000)}</table>`,
  ],
])('one huge %s is read in many steps', (_, body) => {
  const steps = [...readSourceInSteps(`# Title\n\n- a\n\n${body}`)];
  expect(steps.length).toBeGreaterThan(body.length / 20000);
});

test('a table that is read in parts keeps its header and every row', () => {
  const rows = numbered(3000, (at) => `| row | ${at} |\n`);
  const head = '| a | b |\n| --- | --- |\n';
  const tables = readSource(head + rows).blocks.map(blockSource);
  expect(tables.length).toBeGreaterThan(1);
  expect(tables.map((table) => `${table.slice(head.length)}\n`).join('')).toBe(
    rows,
  );
});

test('a long embedded picture is one placeholder', () => {
  const source = `See ![](data:image/png;base64,${'AbCd'.repeat(20000)}) here`;
  expect(readSource(source).blocks.map(({kind}) => kind)).toEqual([
    'text',
    'figure',
    'text',
  ]);
});

test('a \\def with no body leaves the words after it', () => {
  const {blocks} = readSource(texFile('\\def\\a Some words\n\n\\textbf{More}'));
  expect(blocks.map(blockSource)).toEqual(['Some words', '**More**']);
});

test('hundreds of repeated columns are not written out', () => {
  const columns = '*{99}{c@{+}}'.repeat(700);
  const {blocks} = readSource(`$$\\begin{array}{${columns}}1&2\\end{array}$$`);
  expect(blocks).toHaveLength(1);
  expect(blocks[0].latex).toContain('1&2');
});
