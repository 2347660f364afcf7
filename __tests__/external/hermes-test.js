import {execFileSync} from 'node:child_process';
import {transformSync} from '@babel/core';
import {buildSync} from 'esbuild';

import {runJobs} from './hermes/jobs';
import {folderWith} from './programs';

const HERMES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

function bundleForHermes() {
  const {outputFiles} = buildSync({
    entryPoints: [require.resolve('./hermes/entry')],
    bundle: true,
    write: false,
  });
  return transformSync(outputFiles[0].text, {
    filename: 'jobs.js',
    configFile: false,
    compact: true,
    presets: [
      [
        'babel-preset-expo',
        {unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false},
      ],
    ],
  }).code;
}

// The VM is built for x64 alone.
(process.arch === 'x64' ? test : test.skip)(
  "the phone's engine gives the same results as Node",
  async () => {
    const cwd = folderWith([{name: 'jobs.js', bytes: bundleForHermes()}]);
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
