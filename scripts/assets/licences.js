// Gathers the licences of the packages that the app is made of, for Settings.
const fs = require('node:fs');
const path = require('node:path');
const app = require('../../package.json');

const OUTPUT = 'lib/screens/settings/generated/licences.json';

// Its outlines are built into the app.
const FONTS = ['computer-modern'];

// The frameworks depend on these tools, of which nothing is bundled.
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@expo\/|@next\/|@types\/|@react-native\/(codegen|community-cli|gradle)|babel-|metro|hermes-|expo-modules-autolinking|(commander|postcss|caniuse-lite|baseline-browser-mapping|tinyglobby|ws|yargs|react-devtools-core)$)/;

const reflow = (text) =>
  text
    .trim()
    .replace(/\r/g, '')
    .replace(/(?<=\S)[ \t]*\n[ \t]*(?=\S)/g, ' ');

const names = new Set([...Object.keys(app.dependencies), ...FONTS]);
const licences = [];
for (const name of names) {
  const folder = path.join('node_modules', name);
  if (BUILD_TOOLS.test(name) || !fs.existsSync(folder)) continue;
  const read = (file) => fs.readFileSync(path.join(folder, file), 'utf8');
  const {license, dependencies = {}} = JSON.parse(read('package.json'));
  const file = fs
    .readdirSync(folder)
    .find((each) => /^(licen[cs]e|ofl)/i.test(each));
  licences.push({
    name,
    licence: license,
    text: file ? reflow(read(file)) : license,
  });
  Object.keys(dependencies).forEach((dependency) => names.add(dependency));
}

fs.mkdirSync(path.dirname(OUTPUT), {recursive: true});
fs.writeFileSync(
  OUTPUT,
  JSON.stringify(licences.sort((a, b) => a.name.localeCompare(b.name))),
);
