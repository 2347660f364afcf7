import fc from 'fast-check';
import {
  childrenOf,
  parseStandard,
  parseSyntax,
  printSyntax,
  repairFormula,
  standardLatex,
  tokenize,
  walkSyntax,
} from '../../lib/latex';

const PIECES = [
  ...String.raw`{ } { } [ ] ( ) | ^ _ ' & \\ $ % # * ~ . , = + - x a s i n 1 0 7 7
    \frac \sqrt \left \right \left( \right) \middle \big \text \text{ \mbox{
    \mathrm \operatorname \bar \sum \limits \alpha \quad \, \_ \{ \} \[ \] \( \)
    \begin{array} \end{array} \begin{align} \end{align} \begin{cases} \end{cases}
    \hline \mid \abs \dv \qty \SI \RR \d \equivb \nonsense &lt; ² √ ° π 解 𝑥`.split(
    /\s+/,
  ),
  ' ',
  '\n',
  '\\',
];

const soupOf = (pieces) =>
  fc
    .array(fc.constantFrom(...pieces), {maxLength: 24, size: 'max'})
    .map((chosen) => chosen.join(''));
const anyText = fc.oneof(
  {arbitrary: soupOf(PIECES), weight: 5},
  {arbitrary: fc.string({unit: 'binary'}), weight: 1},
);
const holdsFor = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), {seed: 1729, numRuns: 1000});

test('tokens and the tree give the same text back', () => {
  holdsFor(anyText, (latex) => {
    expect(
      tokenize(latex)
        .map(({text}) => text)
        .join(''),
    ).toBe(latex);
    expect(printSyntax(parseSyntax(latex))).toBe(latex);
    expect(printSyntax(parseStandard(latex))).toBe(standardLatex(latex));
  });
});

test('each node knows its own range, inside that of its parent', () => {
  holdsFor(anyText, (latex) => {
    const misplaced = [];
    walkSyntax(parseSyntax(latex), (node) => {
      const isRight =
        node.lead + latex.slice(node.start, node.end) === printSyntax(node) &&
        childrenOf(node).every(
          ({start, end}) => start >= node.start && end <= node.end,
        );
      if (!isRight) misplaced.push(node);
    });
    expect(misplaced).toEqual([]);
  });
});

test('the repairs come to rest, and repairing twice changes nothing', () => {
  holdsFor(anyText, (source) => {
    const {latex, doubts} = repairFormula(source);
    expect(doubts.map(({code}) => code)).not.toContain('repairs.beyondRepair');
    expect(repairFormula(latex)).toMatchObject({latex, repairs: [], doubts});
  });
});

test('no repair drops a symbol', () => {
  const symbolsOf = (latex) => latex.match(/7|解|alpha/g)?.sort();
  holdsFor(soupOf(PIECES.filter((piece) => piece !== '%')), (source) => {
    const {latex, label} = repairFormula(source);
    expect(symbolsOf(`${latex} ${label}`)).toEqual(symbolsOf(source));
  });
});
