import fc from 'fast-check';
import katex from 'katex';
import {geometryOf, runCommand, startEditing} from '../../lib/editor';
import {typesetFormula} from '../../lib/typeset';
import {press} from './press';

const {raw} = String;
const RUNS = {seed: 4, numRuns: 150};

// No key builds any of these.
const foreign = fc.constantFrom(
  raw`\overbrace{a+b}^{\text{two terms}}`,
  raw`\xrightarrow[t]{ \Delta }`,
  raw`{\color{red} z}`,
  raw`\mathfrak g`,
  raw`\tfrac12`,
  raw`{a \over b}`,
  raw`\bigl( q \bigr)`,
  raw`\oint\limits_C`,
  raw`\left\langle u \middle| v \right\rangle`,
  raw`\begin{array}{c|c} 1 & 2 \\[2pt] \hline 3 & 4 \end{array}`,
  raw`\operatorname*{arg\,max}_x`,
  raw`\unheardof`,
  'α²',
);
const formula = fc
  .array(foreign, {minLength: 1, maxLength: 4})
  .map((parts) => parts.join(' + '));

const move = fc.constantFrom(
  'ArrowLeft',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'Tab',
  'Shift+Tab',
  'Home',
);
const anyKey = fc.oneof(
  move,
  fc.constantFrom(
    ...'12xpi+-=<!/^_()[]{}| ',
    'Shift+ArrowLeft',
    'Shift+ArrowRight',
  ),
  fc.constantFrom(
    'Backspace',
    'Backspace',
    'Delete',
    ['raise', '2'],
    ['enter', "'"],
    ['insert', raw`\sqrt[3]{#}`],
    ['insert', raw`\int_{}^{}{#}\,dx`],
    ['insert', raw`\begin{pmatrix}&\\&\end{pmatrix}`],
    ['insert', raw`\begin{cases}\\\end{cases}`],
    ...['addRow', 'addColumn', 'removeRow', 'removeColumn'].map((name) => [
      name,
    ]),
  ),
);
const keysOf = (key) => fc.array(key, {maxLength: 30, size: 'max'});

const withoutGrouping = (latex) => latex.replace(/[{}]/g, '');

test('typing anywhere leaves the rest as it was written', () => {
  fc.assert(
    fc.property(formula, keysOf(move), (latex, moves) => {
      const typed = press([...moves, '7'], latex).latex;
      expect(typed).toContain('7');
      expect(withoutGrouping(typed.replace('7', ''))).toBe(
        withoutGrouping(latex),
      );
      expect(typesetFormula(typed).errors).toEqual(
        typesetFormula(latex).errors,
      );
    }),
    RUNS,
  );
});

test('undo leads back to the very text', () => {
  fc.assert(
    fc.property(formula, keysOf(anyKey), (latex, keys) => {
      const undos = keys.map(() => 'Control+z');
      expect(press([...keys, ...undos], latex).latex).toBe(latex);
    }),
    RUNS,
  );
});

test('the keys build only LaTeX that can be typeset', () => {
  fc.assert(
    fc.property(keysOf(anyKey), (keys) => {
      const {latex} = press(keys);
      expect(() => katex.renderToString(latex, {strict: false})).not.toThrow();
    }),
    {...RUNS, numRuns: 1000},
  );
});

test('Backspace and Delete empty any formula', () => {
  fc.assert(
    fc.property(
      formula,
      keysOf(anyKey),
      fc.boolean(),
      (latex, keys, isForward) => {
        const edited = press(keys, latex).latex;
        let history = runCommand(
          startEditing(edited),
          isForward ? 'home' : 'end',
        );
        for (let count = 0; count < 2 * edited.length; count++) {
          history = runCommand(
            history,
            isForward === count < edited.length ? 'delete' : 'backspace',
          );
        }
        expect(history.present.latex).toBe('');
      },
    ),
    RUNS,
  );
});

test('the caret is always in the picture', () => {
  fc.assert(
    fc.property(formula, keysOf(anyKey), (initial, keys) => {
      const {latex, root, caret} = press(keys, initial);
      const picture = typesetFormula(latex, {boxes: true, maxWidth: 300});
      const {x, y, height} = geometryOf(root, picture, 18).caretAt(caret);
      expect(x).toBeGreaterThan(-1);
      expect(x).toBeLessThan(picture.width + 1);
      expect(y + height).toBeGreaterThan(0);
      expect(y).toBeLessThan(picture.height);
    }),
    RUNS,
  );
});
