import fc from 'fast-check';
import {parseFormula, printExpression, repairFormula} from '../../lib/latex';

const {raw} = String;

/** Each part is `[as a person writes it, as a recogniser might]`. */
const spelled = (plain, ...others) =>
  fc.constantFrom(plain, ...others).map((other) => [plain, other]);

/** Fills the same template with the plain and with the respelled parts. */
const joined = (strings, ...parts) =>
  fc
    .tuple(...parts)
    .map((chosen) =>
      [0, 1].map((side) => raw(strings, ...chosen.map((part) => part[side]))),
    );

const operand = fc.oneof(
  spelled('x', raw`\mathrm{x}`, '{x}', '𝑥'),
  spelled('v_1', 'v_{1}', raw`\mathrm{v}_{1}`, 'v₁'),
  spelled(raw`\pi `, 'π', raw`\uppi `),
  spelled('12.5', '{12.5}', '１２.５'),
  spelled('3', '{{3}}'),
);
const operator = fc.oneof(
  spelled('+', '{+}', raw`\,+\,`),
  spelled('-', '−', '–'),
  spelled(raw`\cdot `, '·'),
);
const functionName = fc.oneof(
  spelled(raw`\sin`, raw`\operatorname{sin}`, raw`\mathrm{sin}`, 'sin'),
  spelled(raw`\ln`, raw`\operatorname{ln}`, 'ln'),
);
const fraction = spelled(raw`\frac`, raw`\dfrac`, raw`\nicefrac`);
const open = spelled('(', raw`\left(`, raw`\bigl(`, '（');
const CLOSERS = {
  '(': ')',
  '\\left(': raw`\right)`,
  '\\bigl(': raw`\bigr)`,
  '（': '）',
};

const {formula} = fc.letrec((part) => ({
  bracketed: fc
    .tuple(open, part('formula'))
    .map(([opener, inner]) =>
      inner.map((latex, side) => opener[side] + latex + CLOSERS[opener[side]]),
    ),
  formula: fc.oneof(
    {maxDepth: 4},
    operand,
    joined`${part('formula')}${operator}${part('formula')}`,
    joined`${fraction}{${part('formula')}}{${part('formula')}}`,
    joined`\sqrt{${part('formula')}}`,
    joined`${functionName}${part('bracketed')}`,
    joined`${part('bracketed')}${spelled('^2', '^{2}', '²')}`,
    joined`2${part('bracketed')}`,
  ),
}));

const spaceOut = (latex) => latex.match(/\\[a-z]+|\\.|\S/giu).join(' ');

function meaningOf(latex) {
  const {ast, error} = parseFormula(latex);
  expect(error).toBeFalsy();
  return printExpression(ast);
}

test('a formula keeps its meaning however a recogniser spells it', () => {
  const ending = fc.constantFrom('', '.', raw`\,.`, ',', raw`\qquad(2)`);
  fc.assert(
    fc.property(
      formula,
      ending,
      fc.boolean(),
      ([plain, other], end, isSpaced) => {
        const respelled = isSpaced ? spaceOut(other + end) : other + end;
        expect(meaningOf(respelled)).toBe(meaningOf(plain));
        expect(meaningOf(repairFormula(respelled).latex)).toBe(
          meaningOf(plain),
        );
      },
    ),
    {seed: 1729, numRuns: 500},
  );
});

test('a right formula needs no repair and raises no doubt', () => {
  fc.assert(
    fc.property(formula, ([plain]) => {
      expect(repairFormula(plain)).toMatchObject({
        latex: plain.trim(),
        repairs: [],
        doubts: [],
      });
    }),
    {seed: 1729, numRuns: 300},
  );
});
