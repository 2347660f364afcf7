import fc from 'fast-check';
import {
  escapeMarkdown,
  parseInlines,
  parseMarkdown,
  plainText,
  writeInlines,
  writeMarkdown,
} from '../../lib/markdown';

const text = (value) => ({type: 'text', text: value});
const math = (latex, display = false) => ({type: 'math', latex, display});
const span = (type, ...children) => ({type, children});
const paragraph = (value) => span('paragraph', text(value));
const item = (label, ...blocks) => ({label, blocks});
const list = (...items) => ({type: 'list', items});

test.each([
  ['$a_1*b_2*c$', [math('a_1*b_2*c')]],
  ['$ x $', [math('x')]],
  ['$x$2', [math('x'), text('2')]],
  ['$a$$b$', [math('a'), math('b')]],
  ['a $$x$$', [text('a '), math('x', true)]],
  ['$\\text{if $x$}\\$$', [math('\\text{if $x$}\\$')]],
  ['$5 for $x$', [text('$5 for '), math('x')]],
  ['\\$x\\$ &lt;', [text('$x$ <')]],
  ['**解：**因为', [span('strong', text('解：')), text('因为')]],
  ['a<br>b', [text('a'), {type: 'break'}, text('b')]],
  ['`$x$`', [{type: 'code', text: '$x$'}]],
])('reads and rewrites the inlines of %s', (source, inlines) => {
  expect(parseInlines(source)).toEqual(inlines);
  expect(parseInlines(writeInlines(inlines))).toEqual(inlines);
});

test.each([
  ['A. Einstein', 'paragraph'],
  ['E. coli\n\nJ. J. Thomson', 'paragraph'],
  ['A.  Paris', 'list'],
  ['A. 12', 'list'],
  ['A. Paris\nB. Rome', 'list'],
  ['I. Sums\n\nII. Products', 'list'],
])('%j starts with a %s, also when written back', (source, type) => {
  const blocks = parseMarkdown(source);
  expect(blocks[0].type).toBe(type);
  expect(parseMarkdown(writeMarkdown(blocks))).toEqual(blocks);
});

test('a formula may end in any number of blanks', () => {
  expect(parseInlines(`$$x${'\\ '.repeat(50000)}$$`)).toEqual([
    math('x', true),
  ]);
});

test.each([
  '$14 and $3.50',
  '$5-$6',
  '5 $ and 6 $',
  'Price ($) and cost ($)',
  'a<b>c',
  '<script>x</script>',
  '[1]: note',
])('%s is only text', (source) => {
  expect(parseMarkdown(source)).toEqual([paragraph(source)]);
});

test.each([
  [
    '(a) x\nb) y\niv. z\n7. w',
    [
      list(
        item('(a)', paragraph('x')),
        item('b)', paragraph('y')),
        item('iv.', paragraph('z')),
        item('7.', paragraph('w')),
      ),
    ],
  ],
  [
    '1. x\n  * y\n\n   z',
    [
      list(
        item(
          '1.',
          paragraph('x'),
          list(item('•', paragraph('y'))),
          paragraph('z'),
        ),
      ),
    ],
  ],
  [
    '1. (a) x\n   (b) y',
    [
      list(
        item(
          '1.',
          list(item('(a)', paragraph('x')), item('(b)', paragraph('y'))),
        ),
      ),
    ],
  ],
  ['(a)\n(b)\n\nx', [list(item('(a)'), item('(b)')), paragraph('x')]],
  ['it is\n5.', [paragraph('it is\n5.')]],
  ['      indented', [paragraph('indented')]],
  ['## C#', [{type: 'heading', level: 2, children: [text('C#')]}]],
  ['x\n$$\na\n- b\n$$', [paragraph('x'), {type: 'mathBlock', latex: 'a\n- b'}]],
  [
    '> - x\n\n---',
    [
      {type: 'quote', blocks: [list(item('•', paragraph('x')))]},
      {type: 'rule'},
    ],
  ],
  [
    '- ```js\n  $|a|$\n  ```',
    [list(item('•', {type: 'codeBlock', language: 'js', text: '$|a|$'}))],
  ],
  [
    '| $|x|$ | a\\|b |\n|:-:|--|\n| $\\|v\\|$ | |',
    [
      {
        type: 'table',
        align: ['center', null],
        header: [[math('|x|')], [text('a|b')]],
        rows: [[[math('\\|v\\|')], []]],
      },
    ],
  ],
])('reads and rewrites the blocks of %j', (source, blocks) => {
  expect(parseMarkdown(source)).toEqual(blocks);
  expect(parseMarkdown(writeMarkdown(blocks))).toEqual(blocks);
});

test.each(['> ', '- '])(
  'no words vanish under %j nested 500 deep',
  (opening) => {
    expect(plainText(parseMarkdown(`${opening.repeat(500)}word`))).toContain(
      'word',
    );
  },
);

test('emphasis nested thousands deep is read as one span', () => {
  const stars = '**'.repeat(4000);
  expect(parseInlines(`${stars}a${stars}`)).toEqual([
    span('strong', text('a')),
  ]);
});

const words = fc
  .array(
    fc.constantFrom(...'ab1 .()[]<>*_~`$\\#-+=|&!•中', '&lt;', '<br>', '1.'),
    {minLength: 1, maxLength: 8},
  )
  .map((parts) => parts.join('').trim())
  .filter(Boolean);

test('escaped text reads back as itself', () => {
  fc.assert(
    fc.property(fc.array(words, {minLength: 1, maxLength: 3}), (lines) => {
      const source = lines.join('\n');
      expect(parseMarkdown(escapeMarkdown(source))).toEqual([
        paragraph(source),
      ]);
    }),
    {seed: 1, numRuns: 2000},
  );
});

/** Each character and formula with the styles that it has, however the spans nest. */
const styled = (inlines, styles = []) =>
  inlines.flatMap((node) =>
    node.children
      ? styled(node.children, [...new Set([...styles, node.type])].sort())
      : [...(node.text ?? [node.latex])].map(
          (part) => `${styles} ${node.type} ${part}`,
        ),
  );

test('any inlines read back with the same styles, in a paragraph and in a cell', () => {
  const leaf = fc.oneof(
    words.map(text),
    fc.constantFrom(
      text('a b'),
      math('|x|'),
      math('5-'),
      {type: 'break'},
      {type: 'code', text: 'a`|'},
    ),
  );
  const spanOf = (child) =>
    fc.record({
      type: fc.constantFrom('strong', 'emphasis', 'strike'),
      children: fc.array(child, {minLength: 1, maxLength: 3}),
    });
  const inlines = fc.array(
    fc.oneof(leaf, spanOf(fc.oneof(leaf, spanOf(leaf)))),
    {minLength: 1, maxLength: 4},
  );
  fc.assert(
    fc.property(inlines, (children) => {
      const blocks = [
        {type: 'paragraph', children},
        {type: 'table', align: [null], header: [children], rows: []},
      ];
      const [first, table] = parseMarkdown(writeMarkdown(blocks));
      expect(styled(first.children)).toEqual(styled(children));
      expect(styled(table.header[0])).toEqual(styled(children));
    }),
    {seed: 1, numRuns: 2000},
  );
});

test.each(['+ - -', '<br>$$>$$', '~~~a`\nb\n~~~'])(
  'the words of %j survive being written',
  (source) => {
    const blocks = parseMarkdown(source);
    expect(plainText(parseMarkdown(writeMarkdown(blocks)))).toBe(
      plainText(blocks),
    );
  },
);
