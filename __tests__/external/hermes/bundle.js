// node bundle.js OUTPUT. A script of its own, since Babel crawls inside Jest.
const {writeFileSync} = require('node:fs');
const {transformSync} = require('@babel/core');
const {buildSync} = require('esbuild');

const {outputFiles} = buildSync({
  entryPoints: [require.resolve('./entry')],
  bundle: true,
  write: false,
});
const {code} = transformSync(outputFiles[0].text, {
  filename: 'jobs.js',
  configFile: false,
  compact: true,
  presets: [
    [
      'babel-preset-expo',
      {
        unstable_transformProfile: 'hermes-v0',
        enableBabelRuntime: false,
        worklets: false,
        reanimated: false,
      },
    ],
  ],
});
writeFileSync(process.argv[2], code);
