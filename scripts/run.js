// Runs a script that imports from lib/, whose imports have no file endings and
// so need a bundler: node scripts/run.js [node flags] SCRIPT [arguments]
const {spawnSync} = require('node:child_process');
const {rmSync} = require('node:fs');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const {build} = require('esbuild');

const words = process.argv.slice(2);
const scriptAt = words.findIndex((word) => !word.startsWith('--'));
const script = words[scriptAt];
const outfile = path.join(
  path.dirname(script),
  'generated',
  `${process.pid}.mjs`,
);

// Packages stay out of the bundle, and each file gets its own copy of one: the
// benchmarks' peers bring other versions of some that lib/ uses.
const installedPackages = {
  name: 'installed-packages',
  setup({onResolve, resolve}) {
    onResolve(
      {filter: /^[@\w]/},
      async ({path: name, kind, resolveDir, pluginData}) => {
        if (pluginData || kind === 'entry-point') return undefined;
        const found = await resolve(name, {kind, resolveDir, pluginData: true});
        if (found.external || !found.path) return found;
        return {path: pathToFileURL(found.path).href, external: true};
      },
    );
  },
};

build({
  entryPoints: [script],
  outfile,
  bundle: true,
  format: 'esm',
  platform: 'node',
  conditions: [],
  plugins: [installedPackages],
}).then(() => {
  const {status} = spawnSync(process.execPath, words.with(scriptAt, outfile), {
    stdio: 'inherit',
  });
  rmSync(outfile);
  process.exit(status ?? 1);
});
