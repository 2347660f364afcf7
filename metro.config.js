const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

// With inline requires a module loads when it is first used, so the app starts
// without its solvers, editors and exporters. The price is a look-up at each
// use, which these folders' inner loops can't afford: each loads as a whole.
const LOADED_WHOLE = [
  'algebra',
  'export',
  'import',
  'latex',
  'markdown',
  'numbers',
  'plot/curves',
  'plot/fields',
  'plot/grid',
  'plot/surfaces',
  'plot/textures',
  'rules',
  'typeset',
  'work',
];

const filesIn = (folder) =>
  readdirSync(folder, {recursive: true}).map((file) => path.join(folder, file));

const blockList = Object.fromEntries(
  LOADED_WHOLE.flatMap((name) =>
    filesIn(path.join(__dirname, 'lib', name)),
  ).map((file) => [file, true]),
);

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: {blockList}},
});

module.exports = config;
