import {checkVariables, entryIn} from '../../lib/solver';
import {finish} from '../../lib/work';

test.each([
  ['g=9.81', {name: 'g', latex: '9.81'}],
  ['v_0=2a', {name: 'v_0', latex: '2a'}],
  ['r=\\sqrt{2}\\approx1.41', {name: 'r', latex: '\\sqrt{2}'}],
  ['f(t)=t^2', {name: 'f', latex: 'x^2'}],
  ['f(t)=xt', null],
  ['p(x)=x^2', null],
  ['a=a+1', null],
  ['x+y=3', null],
  ['9.81', null],
  ['', null],
])('%s makes the entry %j', (latex, entry) => {
  expect(entryIn(latex, {})).toEqual(entry);
});

test('the table shows worked-out values, and names what is wrong', () => {
  const table = {a: '2', b: '3a', c: 'd', d: 'c', k: 'm', f: 'x^2'};
  const checks = finish(checkVariables(table, {decimals: 6}));
  expect([checks.a, checks.b, checks.f]).toEqual([{}, {value: '=6'}, {}]);
  expect(checks.c.problem.values.cycle).toBe('c → d → c');
  expect(checks.k.problem).toMatchObject({values: {name: 'm'}});
});
