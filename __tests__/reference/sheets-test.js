import {checkEquivalence, functionOf} from '../../lib/algebra';
import {languages} from '../../lib/app/languages';
import {
  build,
  findNode,
  parseFormula,
  printExpression,
  substitute,
} from '../../lib/latex';
import {SHEETS, SUBJECTS, constantsFor, symbolsOf} from '../../lib/reference';
import {runTask} from '../../lib/solver';
import {typesetFormula} from '../../lib/typeset';
import {EXAMPLES} from './examples';
import {sizeOfUnit} from './units';

const entriesOf = (topics) =>
  SHEETS.filter(({topic}) => topics.includes(topic)).flatMap(
    ({entries}) => entries,
  );
const [maths, physics] = SUBJECTS.map(({topics}) => entriesOf(topics));
const all = [...maths, ...physics];

const read = (latex) => parseFormula(latex).ast;
const isLimit = ({type}) => type === 'limit';
const hasLimit = ({latex}) => findNode(read(latex), isLimit);
const exampleOf = ({id}) => EXAMPLES.find(({ids}) => ids.includes(id));

function valueOf(latex, values) {
  const variables = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, String(value)]),
  );
  const result = runTask('evaluate', latex, {variables, angle: 'rad'});
  expect(result.status).toBe('ok');
  return result.value[0];
}

const lettersWhere = (entry, test) =>
  symbolsOf(entry)
    .filter(test)
    .flatMap(({names}) => names);

test.each(SUBJECTS.flatMap(({topics}) => topics))(
  '%s has 40 formulas or more',
  (topic) => {
    const distinct = new Set(entriesOf([topic]).map(({latex}) => latex));
    expect(distinct.size).toBeGreaterThanOrEqual(40);
  },
);

test.each(all)(
  '$id typesets and is read as an equation',
  ({latex, when = 'x'}) => {
    expect(typesetFormula(latex).errors).toEqual([]);
    expect(typesetFormula(when).errors).toEqual([]);
    expect(read(latex)).toMatchObject({type: 'relation', operators: ['=']});
  },
);

test.each(Object.keys(languages))(
  '%s names every sheet, formula and symbol, and no more',
  (language) => {
    const used = [
      ...SHEETS.map(({title}) => title),
      ...all.map(({label}) => label),
      ...new Set(all.flatMap(symbolsOf).map(({meaning}) => meaning)),
    ];
    const written = Object.entries(languages[language].sheets).flatMap(
      ([group, texts]) =>
        Object.keys(texts).map((key) => `sheets.${group}.${key}`),
    );
    expect(used.sort()).toEqual(written.sort());
  },
);

describe('maths', () => {
  test.each(maths.filter((entry) => !exampleOf(entry) && !hasLimit(entry)))(
    '$id is an identity',
    (entry) => {
      const conditions = entry.when?.split(',\\ ').map(read);
      const integers = lettersWhere(entry, ({meaning}) =>
        /whole|natural|Count|rootIndex/.test(meaning),
      );
      expect(
        checkEquivalence(...read(entry.latex).args, {conditions, integers}),
      ).toEqual({equivalent: true, witness: null});
    },
  );

  test.each(maths.filter(exampleOf))('$id fits a worked example', (entry) => {
    const [left, right] = read(entry.latex).args.map((side) =>
      valueOf(printExpression(side), exampleOf(entry).values),
    );
    expect(left).toBeCloseTo(right, 9);
  });

  test.each(maths.filter(hasLimit))('$id is approached', ({latex}) => {
    const near = ({variable, args: [body, target]}) =>
      substitute(body, {
        [variable]: build.number(target.name === 'infty' ? 100000 : '0.00001'),
      });
    const [left, right] = read(latex).args.map((side) =>
      valueOf(printExpression(isLimit(side) ? near(side) : side), {
        f: 'x^3',
        x: 0.7,
        a: 3,
      }),
    );
    expect(left).toBeCloseTo(right, 3);
  });
});

describe.each(physics)('$id', (entry) => {
  const quantities = symbolsOf(entry)
    .filter(({meaning}) => !/\.(pi|euler)$/.test(meaning))
    .flatMap(({names, unit}) => names.map((name) => ({name, unit})))
    .sort((one, other) => one.name.localeCompare(other.name));
  const names = quantities.map(({name}) => name);
  const values = names.map((_, at) => 1.4 - at / 7);

  test('is computed from just the letters that are explained', () => {
    const given = Object.fromEntries(
      names.map((name, at) => [name, values[at]]),
    );
    const [, right] = read(entry.latex).args;
    expect(valueOf(entry.latex, given)).toBeCloseTo(
      functionOf(right, names).realAt(...values),
      9,
    );
  });

  test('has the same unit on both sides', () => {
    const [left, right] = read(entry.latex).args.map((side) =>
      functionOf(side, names),
    );
    const ratioAt = (point) => left.realAt(...point) / right.realAt(...point);
    const rescaled = quantities.map(
      ({unit}, at) => values[at] * sizeOfUnit(unit),
    );
    expect(ratioAt(rescaled) / ratioAt(values)).toBeCloseTo(1, 9);
  });
});

test.each([
  ['an empty document', {}, [], ['h', 'c']],
  ['a letter that has a value', {c: '3'}, [], ['h']],
  ['a letter in another formula', {}, ['E_p=mgh', '\\frac{'], ['c']],
])('constants for %s', (_, variables, formulas, expected) => {
  const entry = all.find(({id}) => id === 'photonWavelength');
  const items = formulas.map((latex) => ({kind: 'formula', payload: {latex}}));
  expect(Object.keys(constantsFor(entry, {variables, items}))).toEqual(
    expected,
  );
});

test.each(['\\varepsilon_0\\mu_0c^2', '4\\pi\\varepsilon_0k_e'])(
  'the constants agree that %s is 1',
  (latex) => {
    const constants = physics.map((entry) =>
      constantsFor(entry, {variables: {}, items: []}),
    );
    expect(valueOf(latex, Object.assign({}, ...constants))).toBeCloseTo(1, 6);
  },
);
