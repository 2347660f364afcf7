// Runs a script that imports from lib/, whose imports have no file endings and
// so need a bundler: node scripts/run.js [node flags] SCRIPT [arguments]
const {spawnSync} = require('node:child_process');
const {rmSync} = require('node:fs');
const path = require('node:path');
const {buildSync} = require('esbuild');

const words = process.argv.slice(2);
const scriptAt = words.findIndex((word) => !word.startsWith('--'));
const script = words[scriptAt];

// Beside the script, so that it finds the same packages.
const outfile = path.join(
  path.dirname(script),
  'generated',
  `${process.pid}.mjs`,
);

buildSync({
  entryPoints: [script],
  outfile,
  bundle: true,
  format: 'esm',
  platform: 'node',
  packages: 'external',
});

const {status} = spawnSync(process.execPath, words.with(scriptAt, outfile), {
  stdio: 'inherit',
});
rmSync(outfile);
process.exit(status ?? 1);
