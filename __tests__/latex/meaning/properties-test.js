import fc from 'fast-check';
import {build, parseFormula, printExpression} from '../../../lib/latex';
import {withDegreesMarked} from '../../../lib/latex/meaning/bare-degrees';
import {outline} from './outline';

const SETTINGS = {seed: 20, numRuns: 500};

const leaf = fc.oneof(
  fc.constantFrom('0', '1', '2', '10', '345', '0.5').map(build.number),
  fc
    .constantFrom(
      ...'a d e f g i l m n p s x y A B C T pi theta x_1 v_out bar:x'.split(
        ' ',
      ),
    )
    .map(build.symbol),
);
const unary = fc.constantFrom(
  ...'sin arctan ln log sqrt abs floor factorial conj gamma'.split(' '),
);
const wrapping = (type, fields) => (operand) => ({
  type,
  ...fields,
  args: [operand],
});

const {expression} = fc.letrec((tie) => {
  const inner = tie('expression');
  const several = fc.array(inner, {minLength: 2, maxLength: 3});
  const pair = fc.tuple(inner, inner);
  return {
    expression: fc.oneof(
      {maxDepth: 4, depthSize: 'large'},
      {arbitrary: leaf, weight: 6},
      several.map((terms) => build.add(...terms)),
      {arbitrary: several.map((factors) => build.mul(...factors)), weight: 3},
      pair.map((args) => build.div(...args)),
      pair.map((args) => build.pow(...args)),
      fc.tuple(unary, inner).map((args) => build.call(...args)),
      fc
        .tuple(fc.constantFrom('root', 'log', 'max', 'mod'), inner, inner)
        .map((args) => build.call(...args)),
      inner.map(build.neg),
      inner.map(wrapping('degrees')),
      inner.map(wrapping('integral', {variable: 'x'})),
      inner.map(wrapping('derivative', {variable: 'x', order: 2})),
      pair.map(([body, to]) => ({
        type: 'sum',
        variable: 'k',
        args: [body, build.number(1), to],
      })),
    ),
  };
});

function reading(latex) {
  const {ast, error} = parseFormula(latex);
  return ast ? outline(ast) : `${latex} refused near ${error.values.token}`;
}

// The generator can make 30° + 1, which means 30° + 1°.
const meaningOf = (ast) => outline(withDegreesMarked(ast));

test('a printed expression reads back the same', () => {
  fc.assert(
    fc.property(expression, (ast) => {
      expect(reading(printExpression(ast))).toBe(meaningOf(ast));
    }),
    SETTINGS,
  );
});

const RESPELLINGS = [
  (latex) =>
    latex
      .replace(/(\\left)?\(/g, '\\left(')
      .replace(/(\\right)?\)/g, '\\right)'),
  (latex) => latex.replace(/\\(sin|ln|log|max)/g, '\\operatorname{$1}'),
  (latex) => latex.replace(/(?<![a-z])[xy]/g, '{\\mathrm{$&}}'),
  (latex) => latex.replace(/[{}]/g, '$&$&'),
  (latex) => latex.match(/\\[a-z]+|\\.|\S/gi).join(' '),
  (latex) => `${latex}\\,.`,
];

test('a formula means the same as a recogniser spells it', () => {
  fc.assert(
    fc.property(expression, fc.subarray(RESPELLINGS), (ast, respellings) => {
      const latex = respellings.reduce(
        (text, respell) => respell(text),
        printExpression(ast),
      );
      expect(reading(latex)).toBe(meaningOf(ast));
    }),
    SETTINGS,
  );
});

const FRAGMENTS =
  String.raw`x d f e C 1 0 . , ; : + - = < / ! ' | ( ) [ ] { } ^ _ & \\ \{ \} \_ \, \quad
  \frac \sqrt \sin \log \int \sum \lim \to \in \cup \angle \triangle \circ \bar \over \prime \partial
  \left( \left. \right) \right. \mathrm \mathrm{m} \operatorname \text{or} \text{} \text{a} \text{(}
  \begin{cases} \end{cases} \begin{pmatrix} \end{pmatrix}`.split(/\s+/);

test('any input gives a meaning that prints, or an error', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...FRAGMENTS), {maxLength: 9}),
      (fragments) => {
        const {ast, error} = parseFormula(fragments.join(' '));
        expect(ast ? printExpression(ast) : error.code).toMatch(/\S/);
      },
    ),
    {...SETTINGS, numRuns: SETTINGS.numRuns * 10},
  );
});
