// npm run score -- CASES [suite…] [--failures]
import {parseArgs} from 'node:util';

import {suites} from './suites';

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {failures: {type: 'boolean'}},
});
const [casesDir = '../shared/cases', ...chosen] = positionals;

for (const [suite, score] of Object.entries(suites)) {
  if (chosen.length > 0 && !chosen.includes(suite)) continue;
  for (const {name, figure, target, met, failures = []} of await score(
    casesDir,
  )) {
    console.log(
      `${met ? 'met   ' : 'MISSED'} ${name}: ${figure} (target: ${target})`,
    );
    if (values.failures) failures.forEach((line) => console.log(`    ${line}`));
    if (!met) process.exitCode = 1;
  }
}
