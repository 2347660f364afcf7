// Builds both phones' release bundles into build/, compiles them as a release
// does, and fails if they or the browser's out/ hold anything from dev/.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {parseSync, traverse} = require('@babel/core');

const SHORTEST_TELLTALE = 16;

const hermesc = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const run = (program, words) =>
  execFileSync(program, words, {
    stdio: 'inherit',
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });

const read = (file) => fs.readFileSync(file, 'utf8');

const scriptsIn = (folder) =>
  fs
    .readdirSync(folder, {recursive: true})
    .filter((name) => /\.js(on)?$/.test(name) && !name.startsWith('.'))
    .map((name) => path.join(folder, name));

/** Gives the files from dev/ that the bundle's source map lists. */
function bundle(system) {
  const folder = path.join('build', system);
  const output = path.join(folder, 'index.bundle');
  const options = {
    platform: system,
    dev: 'false',
    // Hermes does its own optimising.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': output,
    'sourcemap-output': `${output}.map`,
    'assets-dest': folder,
  };
  fs.mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${output}.hbc`, output]);

  const {sources} = JSON.parse(read(`${output}.map`));
  const megabytes = (fs.statSync(`${output}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${system}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
  return sources
    .filter((source) =>
      /^[\\/]?dev[\\/]/.test(source.replace(process.cwd(), '')),
    )
    .map((source) => `${output} holds ${source}`);
}

function stringsIn(file) {
  const strings = [];
  const tree = parseSync(read(file), {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(tree, {
    StringLiteral({node, parent}) {
      if (parent.source !== node) strings.push(node.value);
    },
  });
  return strings;
}

/** The site has no source maps, so it is searched for the texts that only dev/ has. */
function searchSite() {
  if (!fs.existsSync('out')) {
    console.log('out/ was not checked: run `npm run build` first.');
    return [];
  }
  const site = scriptsIn('out').map(read).join('\n');
  const app = ['lib', 'pages'].flatMap(scriptsIn).map(read).join('\n');
  const isTelltale = (text) =>
    text.length >= SHORTEST_TELLTALE && !app.includes(text);
  return scriptsIn('dev')
    .filter((file) => file.endsWith('.js'))
    .filter((file) =>
      stringsIn(file).some((text) => isTelltale(text) && site.includes(text)),
    )
    .map((file) => `out/ holds ${file}`);
}

const leaks = [...['android', 'ios'].flatMap(bundle), ...searchSite()];
leaks.forEach((leak) => console.error(leak));
process.exitCode = leaks.length > 0 ? 1 : 0;
