import fc from 'fast-check';
import {LIST_INDENT, typesetLabel, typesetText} from '../../lib/typeset';
import {markOf, overflowOf, textOf, textOfLines} from './pictures';

test.each([
  ['one two three four', 70, ['one two', 'three four']],
  ['one\ntwo\\\nthree', 400, ['one two', 'three']],
  ['a well-known fact', 60, ['a well-', 'known', 'fact']],
  ['about 10\u00a0km', 70, ['about', '10 km']],
  ['mmmmmm', 45, ['mmm', 'mmm']],
  ['一二三，四五', 50, ['一二', '三，四', '五']],
  ['一二（三）', 50, ['一二', '（三）']],
  ['so $a+b=c+d$.', 85, ['so a+b=', 'c+d.']],
  ['so $$x$$ then', 400, ['so', 'x', 'then']],
  ['# Title\n\n(a) one\n(b) two', 400, ['Title', '(a)one', '(b)two']],
  ['| a | b |\n|-|-|\n| $|x|$ | 2 |', 400, ['ab', '∣x∣2']],
  ['| | |\n|-|-|\n| 1 | 2 |', 400, ['12']],
  ['cafe\u0301', 400, ['café']],
  ['', 400, ['']],
])('%j at width %d has the lines %j', (markdown, width, lines) => {
  expect(textOfLines(typesetText(markdown, {width}))).toEqual(lines);
});

test.each([
  ['a', 'Serif-Regular'],
  ['**a**', 'Serif-Bold'],
  ['***a***', 'Serif-BoldItalic'],
  ['`a`', 'Mono-Regular'],
  ['$a$', 'Math-Italic'],
  ['*ж*', 'Serif-Italic'],
  ['⁴', 'Serif-Regular'],
  ['≤', 'Main-Regular'],
])('%s is set in %s', (markdown, font) => {
  expect(typesetText(markdown).marks[0].font).toBe(font);
});

test('what no font has is system text, in whole runs', () => {
  expect(typesetText('مرحبا بالعالم').marks).toMatchObject([
    {type: 'text', text: 'مرحبا بالعالم'},
  ]);
  expect(typesetText('面积').marks).toMatchObject([{type: 'text', width: 32}]);
});

test('a row of underscores is an unbroken line', () => {
  const [first, second] = typesetText('\\_\\_').marks;
  expect(second).toMatchObject({type: 'rule', x: first.x + first.width});
});

test('each level of a list is indented by one step', () => {
  const picture = typesetText('1. x\n   - y', {fontSize: 10});
  expect(
    [...'1x•y'].map((char) => markOf(picture, char).x / 10 / LIST_INDENT),
  ).toEqual([0, 1, 1, 2]);
});

test('a formula has a box on each of its lines, and its errors are listed', () => {
  const picture = typesetText('so $a+b=c+d$\n\n$\\foo$', {width: 85});
  expect(picture.formulas.map(({latex}) => latex)).toEqual([
    'a+b=c+d',
    'a+b=c+d',
    '\\foo',
  ]);
  expect(picture.formulas[0].x).toBeCloseTo(markOf(picture, 'a').x);
  expect(picture.errors).toEqual([
    {code: 'typeset.unsupported', values: {token: '\\foo'}},
  ]);
});

test('a label is plain text, kerned and as wide as it needs', () => {
  expect(textOf(typesetLabel('1. *a* $x$').marks)).toBe('1. *a* $x$');
  expect(typesetLabel('AV').width).toBeLessThan(
    typesetLabel('A').width + typesetLabel('V').width,
  );
});

test('no text overflows its width, and no lines overlap', () => {
  const pieces = [
    ' ',
    '\n',
    '\n\n',
    'word',
    'w'.repeat(30),
    '中文，',
    '**',
    '\n- ',
    '\n  (viii) ',
    '\n> ',
    '\n# ',
    '\n```\n',
    '$a+b=c$',
    '$\\dfrac{a+b+c+d+e+f+g}{2}$',
    '$$x\\\\y$$',
    '\n\n|a|b|c|d|\n|-|-|-|-|\n|',
    '|',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...pieces), {maxLength: 20}),
      fc.integer({min: 40, max: 480}),
      (parts, width) => {
        const picture = typesetText(parts.join(''), {width});
        expect(overflowOf(picture)).toBeLessThan(1);
        expect(
          picture.lines.filter(
            ({top}, at) => top < picture.lines[at - 1]?.bottom,
          ),
        ).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
