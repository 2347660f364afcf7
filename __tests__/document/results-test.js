import {
  answerItems,
  documentFromBlocks,
  evaluateFormula,
  hasStaleResults,
  itemPicture,
  removeVariable,
  reviseItem,
  setVariable,
  updateResults,
} from '../../lib/document';
import {writeTex} from '../../lib/export';
import {finish, message} from '../../lib/work';

const translate = (code) => code.split('.')[1];
const SETTINGS = {angleUnit: 'rad', decimals: 6, translate};

function evaluated(latex, variables = {}, options = {}) {
  const blocks = [{kind: 'formula', latex}];
  const document = documentFromBlocks({title: 'Sums', blocks, variables});
  const {result} = finish(
    evaluateFormula(latex, {...SETTINGS, angle: 'rad', variables, ...options}),
  );
  return reviseItem(document, document.items[0].id, {lastResult: result});
}

const shown = ({items}) => items[0].payload.lastResult?.latex;
const updated = (document, settings) =>
  finish(updateResults(document, {...SETTINGS, ...settings}));
const DEGREES = '\\;{\\scriptstyle\\mathrm{(deg)}}';

test.each([
  ['1+2', '=3'],
  ['\\int_0^1 x^2\\,dx', '\\approx 0.333333'],
  ['\\left(1+2\\right)', '=3'],
  ['6\\div2=', '3'],
  ['x=2\\cdot3.', '\\quad\\left(=6\\right)'],
  ['2+2=?', '\\quad\\left(=4\\right)'],
  ['W=pV=2\\cdot3=6', '\\quad\\left(2\\cdot3=6\\right)'],
  ['\\begin{vmatrix}1&2\\\\3&4\\end{vmatrix}', '=-2'],
  ['\\frac10', '\\quad\\left(\\text{undefined}\\right)'],
  ['10^{400}', '\\quad\\left(\\text{overflow}\\right)'],
  ['\\sin30', `=0.5${DEGREES}`],
  ['\\tan90', `\\quad\\left(\\text{undefined}\\right)${DEGREES}`],
])('beside %s stands %s', (latex, expected) => {
  const document = evaluated(latex, {}, {angle: 'deg'});
  expect(shown(document)).toBe(expected);
  expect(itemPicture(document.items[0]).errors).toEqual([]);
  expect(hasStaleResults(document, SETTINGS)).toBe(false);
});

test.each([
  ['2a', {a: '1'}, ['a', '4'], '=8'],
  ['2a', {a: 'b+1', b: '1'}, ['b', '9'], '=20'],
  ['f(2)', {f: 'x^2'}, ['f', 'x^3'], '=8'],
  ['i^2', {}, ['i', '3'], '=9'],
  ['\\frac1a', {a: '0'}, ['a', '2'], '=0.5'],
  ['2a', {a: 'b', b: '1'}, ['b', 'a'], '={?}'],
])('%s with %j follows %j', (latex, variables, change, expected) => {
  const changed = setVariable(evaluated(latex, variables), ...change);
  expect(hasStaleResults(changed, SETTINGS)).toBe(true);
  const document = updated(changed);
  expect(shown(document)).toBe(expected);
  expect(hasStaleResults(document, SETTINGS)).toBe(false);
});

test('a variable that a result does not read leaves it alone', () => {
  const document = setVariable(evaluated('\\sum_{k=1}^3k'), 'k', '7');
  expect(updated(document)).toBe(document);
});

test('a result keeps its angle unit, even while it waits for a value', () => {
  const document = evaluated('\\sin a', {a: '30'}, {angle: 'deg'});
  const waiting = updated(removeVariable(document, 'a'));
  expect(shown(waiting)).toBe('={?}');
  expect(shown(updated(setVariable(waiting, 'a', '90')))).toBe(`=1${DEGREES}`);
});

test('a result keeps its statement, and follows the decimal places', async () => {
  const document = evaluated('\\frac13,\\ \\frac23', {}, {statement: 1});
  const {text} = await writeTex(updated(document, {decimals: 2}));
  expect(text).toMatch(/\\approx 0\.67\b/);
});

test('editing a formula removes its result', () => {
  const document = evaluated('1+2');
  const edited = reviseItem(document, document.items[0].id, {latex: '1+3'});
  expect(shown(edited)).toBeUndefined();
});

test('an answer stands between its method and its notes', () => {
  const answer = {
    latex: 'y=Cx',
    typeName: message('calculus.separable'),
    formula: 'F=G',
    notes: [message('solving.maybeMore')],
  };
  expect(
    answerItems(answer, translate).map(
      ({payload}) => payload.latex ?? payload.markdown,
    ),
  ).toEqual(['separable:\n\n$$F=G$$', 'y=Cx', 'maybeMore.']);
});

test.each([
  ['-17\\bmod5', '=-2', '=3'],
  ['1+2', '=3', '=3'],
])(
  'a result of the first edition beside %s is worked out again',
  (latex, stored, expected) => {
    const fresh = evaluated(latex);
    const {edition, ...result} = fresh.items[0].payload.lastResult;
    const document = reviseItem(fresh, fresh.items[0].id, {
      lastResult: {...result, latex: stored},
    });
    expect(hasStaleResults(document, SETTINGS)).toBe(true);
    expect(shown(updated(document))).toBe(expected);
    expect(hasStaleResults(updated(document), SETTINGS)).toBe(false);
  },
);
