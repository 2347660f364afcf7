import {withResult} from '../../lib/document';

const {raw} = String;

test.each([
  ['1+1', '1+1 =r'],
  [raw`1\over2`, raw`{1\over2 }=r`],
  [raw`{1\over2}+1`, raw`{1\over2}+1 =r`],
  [raw`a\\5\choose2`, raw`a\\{5\choose2 }=r`],
])('a result stands after the whole of %s', (latex, joined) => {
  expect(withResult({latex, lastResult: {latex: '=r'}})).toBe(joined);
});
