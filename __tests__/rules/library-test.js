import {groups} from 'd3-array';
import {languages} from '../../lib/app/languages';
import {ruleSteps} from '../../lib/rules/apply';
import {GENERAL_METHODS, METHODS} from '../../lib/rules/methods';
import {shapeOf} from '../../lib/rules/nodes';
import {READINGS, RULES} from '../../lib/rules/notation';
import {finish} from '../../lib/work';
import {isSound} from '../../lib/rules/steps';
import {instancesOf, renamingsOf} from './instances';

const byId = (rules) => rules.map((rule) => [rule.id, rule]);

const repeats = (keyOf) =>
  groups(RULES, keyOf)
    .map(([, rules]) => rules.map(({id}) => id))
    .filter((ids) => ids.length > 1);

test('the library holds at least 400 rules', () => {
  expect(RULES.length).toBeGreaterThanOrEqual(400);
});

test('no rule is another read backwards, or with other letters', () => {
  const identityOf = (rule) =>
    renamingsOf(rule)
      .map((sides) => sides.map(shapeOf).sort().join('='))
      .sort()[0];
  expect(repeats(identityOf)).toEqual([]);
});

describe.each(Object.entries(languages))('in %s', (_, {rules: names}) => {
  test('every rule has a name, and every name a rule', () => {
    const ids = [...READINGS, ...METHODS, ...GENERAL_METHODS].map(({id}) => id);
    expect(Object.keys(names).sort()).toEqual([...new Set(ids)].sort());
  });

  test('no two rules share a name', () => {
    expect(repeats(({id}) => names[id])).toEqual([]);
  });
});

test.each(byId(RULES))('%s holds under its conditions', (_, rule) => {
  const verdicts = instancesOf(rule).map(isSound);
  expect(new Set(verdicts)).toEqual(new Set([true]));
});

test.each(byId(READINGS))('%s rewrites an instance of itself', (_, rule) => {
  const verdicts = instancesOf(rule)
    .flatMap(({before}) => finish(ruleSteps(before)))
    .filter((step) => step.rule === rule)
    .map(isSound);
  expect(new Set(verdicts)).toEqual(new Set([true]));
});
