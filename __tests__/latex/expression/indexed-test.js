import {runTask} from '../../../lib/solver';

const variables = {a_1: '2', a_2: '3', a_3: '7'};

test.each([
  ['\\sum_{i=1}^3 a_i', '12'],
  ['\\prod_{k=0}^2 a_{k+1}', '42'],
])('%s uses the numbered variables', (latex, expected) => {
  expect(runTask('evaluate', latex, {variables}).latex).toBe(expected);
});
