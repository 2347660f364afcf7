import {execFileSync} from 'node:child_process';

import {runJobs} from './hermes/jobs';
import {folderWith} from './programs';

const HERMES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

// The VM is built for x64 alone.
(process.arch === 'x64' ? test : test.skip)(
  "the phone's engine gives the same results as Node",
  async () => {
    const cwd = folderWith([]);
    execFileSync(process.execPath, [
      require.resolve('./hermes/bundle'),
      `${cwd}/jobs.js`,
    ]);
    const hermes = require.resolve(
      `hermes-engine-cli/${HERMES[process.platform]}`,
    );
    const printed = execFileSync(hermes, ['-w', 'jobs.js'], {
      cwd,
      encoding: 'utf8',
      maxBuffer: 2 ** 26,
    });
    expect(JSON.parse(printed)).toEqual(await runJobs());
  },
);
