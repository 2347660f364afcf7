// Writes the outlines and metrics that lib/typeset draws with. Runs at install.
const {mkdirSync, readdirSync, writeFileSync} = require('node:fs');
const path = require('node:path');
const fontkit = require('fontkit');
// eslint-disable-next-line import-x/extensions -- KaTeX's exports map adds no ending.
const {default: katexMetrics} = require('katex/src/fontMetricsData.js');
const {glyphsOf, kerningPairs, packGlyphs} = require('./pack');
const {scriptGlyphs} = require('./script-glyphs');
const {inlinedStylesheet} = require('./stylesheet');

const OUTPUT = path.join(__dirname, '../../lib/typeset/generated');

const PROSE_FILES = {
  'Serif-Regular': 'cmu-serif-500-roman.ttf',
  'Serif-Bold': 'cmu-serif-700-roman.ttf',
  'Serif-Italic': 'cmu-serif-500-italic.ttf',
  'Serif-BoldItalic': 'cmu-serif-700-italic.ttf',
  'Mono-Regular': 'cmu-typewriter-text-500-roman.ttf',
};

// Latin, Greek, Cyrillic, Vietnamese, punctuation and signs, ligatures.
const PROSE_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x4ff],
  [0x1e00, 0x1eff],
  [0x2000, 0x2bff],
  [0xfb00, 0xfb04],
];
const MATHS_RANGES = [[0x20, 0xfffd]];

// KaTeX's cut of Computer Modern is heavier than CMU's by this much on each side of a stroke.
const PROSE_WEIGHT = 5;

const folderIn = (name, folder) =>
  path.join(__dirname, '../../node_modules', name, folder);

function mathsFonts() {
  const folder = folderIn('katex', 'dist/fonts');
  return readdirSync(folder)
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => [
      path.basename(file, '.ttf').replace('KaTeX_', ''),
      packGlyphs(
        glyphsOf(fontkit.openSync(path.join(folder, file)), MATHS_RANGES),
      ),
    ]);
}

function proseFonts() {
  const folder = folderIn('computer-modern', 'fonts');
  return Object.entries(PROSE_FILES).map(([name, file]) => {
    const font = fontkit.openSync(path.join(folder, file));
    const own = glyphsOf(font, PROSE_RANGES);
    const glyphs = new Map([...own, ...scriptGlyphs(own)]);
    return [
      name,
      {
        ...packGlyphs(glyphs, PROSE_WEIGHT),
        kerning: kerningPairs(font),
      },
    ];
  });
}

const textMetrics = Object.entries(katexMetrics).filter(([name]) =>
  /^(Main-|Math-Italic|Typewriter-)/.test(name),
);

const fonts = [...mathsFonts(), ...proseFonts()];

// Each font is a module of its own, which loads when a glyph of it is first drawn.
const getterOf = ([name]) =>
  `get '${name}'() { return require('./faces/${name}.json'); }`;

mkdirSync(path.join(OUTPUT, 'faces'), {recursive: true});
for (const [name, font] of fonts) {
  writeFileSync(path.join(OUTPUT, `faces/${name}.json`), JSON.stringify(font));
}
writeFileSync(
  path.join(OUTPUT, 'fonts.js'),
  `export const FONTS = {${fonts.map(getterOf)}};
export const KATEX_METRICS = ${JSON.stringify(Object.fromEntries(textMetrics))};\n`,
);
writeFileSync(
  path.join(OUTPUT, 'stylesheet.js'),
  `export const KATEX_STYLESHEET = ${JSON.stringify(inlinedStylesheet(folderIn('katex', 'dist')))};\n`,
);
