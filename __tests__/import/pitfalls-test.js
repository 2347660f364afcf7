import {failedChecks} from '../../scripts/score/import';
import pitfalls from './pitfalls.json';

test.each(pitfalls)('$kind', (pitfall) => {
  expect(failedChecks(pitfall)).toEqual([]);
});
