import fc from 'fast-check';
import {typesetFormula} from '../../lib/typeset';
import {FORMULAS} from './formulas';
import {markOf, overflowOf, RED, textOf} from './pictures';

const {raw} = String;

const rowsOf = ({marks}) =>
  [...new Set(marks.map(({y}) => y))].map((row) =>
    textOf(marks.filter(({y}) => y === row)),
  );

describe('a sound formula', () => {
  test.each(FORMULAS)('keeps its ink inside its picture: %s', (latex) => {
    const picture = typesetFormula(latex);
    expect(picture.errors).toEqual([]);
    expect(overflowOf(picture)).toBeCloseTo(0);
  });

  test.each([
    ['', ''],
    ['50% × 2', '50%×2'],
    [raw`x=1\tag{3}`, 'x=1(3)'],
    [raw`x=1\label{eq:one}`, 'x=1'],
    [raw`\begin{align}a&=b\end{align}`, 'a=b'],
    [raw`\def\arraystretch{1.5}\begin{matrix}a\end{matrix}`, 'a'],
    [raw`\text{путь λ 面积}`, 'путь λ 面积'],
  ])('%s shows %s, in a display and in a sentence', (latex, shown) => {
    for (const display of [true, false]) {
      const {marks, errors} = typesetFormula(latex, {display});
      expect([textOf(marks), errors]).toEqual([shown, []]);
    }
  });

  test('gives height to letters that KaTeX has no metrics for', () => {
    const picture = typesetFormula(raw`\overline{\text{λ}}`, {fontSize: 10});
    const rule = picture.marks.find(({type}) => type === 'rule');
    expect(picture.baseline - rule.y).toBeGreaterThan(7);
  });

  test('takes colours as hex, and a phantom leaves no mark', () => {
    const {marks} = typesetFormula(
      raw`a\textcolor{blue}{b}\phantom{\frac cd}`,
      {color: '#123456'},
    );
    expect(marks.map(({color}) => color)).toEqual(['#123456', '#0000ff']);
  });

  test('shows an empty slot without calling it an error', () => {
    const picture = typesetFormula(raw`\frac{1}{}`);
    expect(markOf(picture, '□').color).toBe('#70c1b3');
    expect(picture.errors).toEqual([]);
  });
});

describe('a bad part', () => {
  test.each([
    [raw`v=\sqrt{2gh}+\vO`, 'v=2gh+', raw`\vO`, 'unsupported'],
    [raw`\frac{\foo{a}}{b}`, 'ba', raw`\foo`, 'unsupported'],
    ['a}+b', 'a+b', '}', 'unpaired'],
    [raw`\sqrt{a+b`, 'a+b', '{', 'unpaired'],
    [raw`\left(a+b`, 'a+b', raw`\left(`, 'unpaired'],
    [raw`a\right)`, 'a', raw`\right)`, 'unpaired'],
    [raw`\begin{matrix}a&b`, 'ab', raw`\begin{matrix}`, 'unpaired'],
    [
      raw`\begin{odd}a&b\end{odd}`,
      'ab',
      raw`\begin{odd}\end{odd}`,
      'unsupported',
    ],
    ['a&=b', 'a=b', '&', 'unsupported'],
    [raw`a\limits_b`, 'ab', raw`\limits`, 'unsupported'],
    [raw`a\hline b`, 'ab', raw`\hline`, 'unsupported'],
    [raw`1+\text{a_b}`, '1+', raw`\text{a_b}`, 'unsupported'],
    [raw`\href{u}{x}`, 'ux', raw`\href`, 'unsupported'],
    ['x^', 'x', '□', 'incomplete'],
    [raw`\frac{a}`, 'a', '□', 'incomplete'],
  ])('of %s leaves %s typeset', (latex, sound, red, code) => {
    const {marks, errors} = typesetFormula(latex);
    expect(textOf(marks.filter(({color}) => color !== RED))).toBe(sound);
    expect(textOf(marks.filter(({color}) => color === RED))).toBe(red);
    expect(errors.map((error) => error.code)).toEqual([`typeset.${code}`]);
  });

  test.each([
    ['unsupported', raw`\begin{alignedat}{999999999}a\end{alignedat}`],
    ['tooLong', 'x+'.repeat(20000)],
    ['tooDeep', raw`\sqrt{`.repeat(1000)],
    ['unsupported', raw`\def\a#1{\a{#1#1}}\a x`],
    ['unsupported', raw`\def\a{\a\a}\a`],
  ])('past a limit is %s', (code, latex) => {
    const {errors, marks} = typesetFormula(latex);
    expect(errors[0].code).toBe(`typeset.${code}`);
    expect(marks.length).toBeLessThan(100);
  });

  test('never makes a picture that throws, overflows or hides its error', () => {
    const pieces =
      raw`x 1 + = { } ^ _ ' & \\ $ # % [ ] ( é 中 😀 \frac \sqrt \left( \right) \middle| \over \sum \limits \text{ \hat \color{red} \tag{1} \foo \begin{cases} \end{cases} \begin{array} \hline \kern-9em \verb`.split(
        ' ',
      );
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...pieces), {maxLength: 12}),
        fc.boolean(),
        (parts, boxes) => {
          const picture = typesetFormula(parts.join(' '), {
            maxWidth: 120,
            boxes,
          });
          expect(picture.width).toBeLessThanOrEqual(120);
          expect(overflowOf(picture)).toBeCloseTo(0);
          expect(picture.marks.some(({color}) => color === RED)).toBe(
            picture.errors.length > 0,
          );
        },
      ),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('a formula wider than maxWidth', () => {
  test.each([
    ['a+b+c=d+e+f', 120, ['a+b+c', '=d+e+f']],
    ['(a+b+c)(d+e+f)', 130, ['(a+b+c)', '(d+e+f)']],
    [raw`a=b+c,\quad d=e+f`, 140, ['a=b+c,', 'd=e+f']],
    [raw`\text{one two three four}`, 100, ['one two ', 'three four']],
    [raw`a\\b`, 500, ['a', 'b']],
    [
      raw`\begin{aligned}a+b+c&=d+e+f\\&=g\end{aligned}`,
      115,
      ['a+b+c', '=d+e+f', '=g'],
    ],
  ])('%s breaks at %d', (latex, maxWidth, rows) => {
    expect(rowsOf(typesetFormula(latex, {maxWidth}))).toEqual(rows);
  });

  test('shrinks when it cannot break', () => {
    const latex = raw`\frac{a+b+c+d+e}{2}`;
    const natural = typesetFormula(latex);
    const fitted = typesetFormula(latex, {maxWidth: natural.width / 2});
    expect(fitted.height).toBeCloseTo(natural.height / 2);
    expect(overflowOf(fitted)).toBeCloseTo(0);
  });
});

describe('boxes', () => {
  test('tie each atom of the source to its place', () => {
    const latex = raw`\frac{a}{b}×\sum\limits_k c`;
    const picture = typesetFormula(latex, {boxes: true});
    const boxes = new Map(
      picture.boxes.map((box) => [latex.slice(box.start, box.end), box]),
    );
    expect([...boxes.keys()].sort()).toEqual([
      raw`\frac{a}{b}`,
      raw`\sum\limits_k`,
      ...'abck×',
    ]);
    for (const char of 'abck×') {
      expect(boxes.get(char).x).toBeCloseTo(markOf(picture, char).x);
      expect(boxes.get(char).y).toBeLessThan(markOf(picture, char).y);
    }
  });

  test('leave the lines of a broken formula where they are', () => {
    const placed = (boxes) =>
      typesetFormula('a_0+a_1x+a_2x^2+a_3x^3+a_4x^4', {
        maxWidth: 140,
        boxes,
      }).marks.map(({x}) => Math.round(x));
    expect(placed(true)).toEqual(placed(false));
  });

  test.each(FORMULAS)('move no glyph of %s', (latex) => {
    const plain = typesetFormula(latex);
    const {marks, boxes, baseline} = typesetFormula(latex, {boxes: true});
    expect(boxes.length).toBeGreaterThan(0);
    expect(
      marks.filter(
        ({x, y}, at) =>
          Math.hypot(
            x - plain.marks[at].x,
            y - baseline - (plain.marks[at].y - plain.baseline),
          ) > 0.5,
      ),
    ).toEqual([]);
  });
});
