// Instances of a rule, made by plain substitution and with no help from the matcher.
import {functionOf} from '../../lib/algebra';
import {
  build,
  findNode,
  freeSymbols,
  isConstantName,
  mapArgs,
  parseFormula,
  substitute,
} from '../../lib/latex';

export const parsed = (latex) => parseFormula(latex).ast;

const lettersIn = (node) =>
  freeSymbols(node).filter(
    (name) => !isConstantName(name) && !name.includes(':'),
  );

/** True or false for a condition on numbers, and undefined for one on letters. */
function holds(condition) {
  if (lettersIn(condition).length > 0) return undefined;
  if (condition.type !== 'in') return functionOf(condition, []).realAt() === 1;
  const [member, set] = condition.args;
  return (
    set.name === 'mathbb:R' || Number.isInteger(functionOf(member, []).realAt())
  );
}

const NUMBERS = [
  {M: '2', N: '3'},
  {M: '3', N: '2'},
  {M: '1', N: '5'},
  {M: '5', N: '4'},
  {M: '0', N: '7'},
];

// These rules ask for more of their letters than the usual values give.
const OWN_VALUES = {
  denest: [
    {M: '3', N: '2', q: '2'},
    {M: '7', N: '3', q: '-4'},
  ],
  geometricSeries: [
    {M: '0', a: '1/3'},
    {M: '2', a: '-3/4'},
  ],
  derivativeOfConstant: [{c: '3a'}],
  fractionalExponent: NUMBERS.slice(0, -1),
  rootOfRoot: NUMBERS.slice(0, -1),
  commonIndex: NUMBERS.slice(0, -1),
};

function standInsFor(pattern) {
  const {variable} = findNode(pattern, (node) => node.variable) ?? {};
  return variable
    ? {
        u: `\\frac{${variable}^3}{5}`,
        v: `\\cos ${variable}`,
        w: `2^${variable}`,
      }
    : {z: 'a+bi', w: 'c+mi'};
}

// Unlike `substitute`, this lets a value hold the letter that a sum or an integral binds.
const withValues = (node, values) =>
  (node.type === 'symbol' && values[node.name]) ||
  mapArgs(node, (arg) => withValues(arg, values));

/** Each `{before, after, conditions}`. */
export function instancesOf(rule) {
  const standIns = standInsFor(parsed(rule.pattern));
  const hasNumbers = lettersIn(parsed(rule.pattern)).some(
    (name) => name in NUMBERS[0],
  );
  return (OWN_VALUES[rule.id] ?? (hasNumbers ? NUMBERS : [{}])).flatMap(
    (numbers) => {
      const values = Object.fromEntries(
        Object.entries({...standIns, ...numbers}).map(([name, latex]) => [
          name,
          parsed(latex),
        ]),
      );
      const filled = (latex) => withValues(parsed(latex), values);
      // Every one of a condition's alternatives must be enough.
      return [0, -1]
        .map((at) =>
          rule.conditions.map((condition) =>
            filled(condition.split(' or ').at(at)),
          ),
        )
        .slice(0, rule.conditions.join().includes(' or ') ? 2 : 1)
        .filter((conditions) => conditions.every((one) => holds(one) !== false))
        .map((conditions) => ({
          before: filled(rule.pattern),
          after: filled(rule.replacement),
          conditions: conditions.filter((one) => !holds(one)),
        }));
    },
  );
}

const orderingsOf = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) =>
        orderingsOf(items.filter((other) => other !== item)).map((rest) => [
          item,
          ...rest,
        ]),
      );

/** A rule's two sides, under every naming of its letters. */
export function renamingsOf({pattern, replacement}) {
  const sides = build.list([pattern, replacement].map(parsed));
  return orderingsOf(lettersIn(sides)).map(
    (letters) =>
      substitute(
        sides,
        Object.fromEntries(
          letters.map((name, at) => [name, build.symbol(`p_${at}`)]),
        ),
      ).args,
  );
}
