import {decode} from 'vlq';
import {FONTS} from '../generated/fonts';

export const UNITS_PER_EM = 1000;

// A ligature goes by its letters, so that exported text can be searched.
const LIGATURES = {ff: 'ﬀ', fi: 'ﬁ', fl: 'ﬂ', ffi: 'ﬃ', ffl: 'ﬄ'};

const LAST_RESORTS = [
  'Serif-Regular',
  'Main-Regular',
  'AMS-Regular',
  'Math-Italic',
  'Size1-Regular',
];

// System text is never measured, so lines break alike on every device.
const SYSTEM_ADVANCES = [
  [/[\p{Mn}\p{Me}\p{Cf}\p{Cc}\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[\u{1f000}-\u{1faff}\u2705\u274c\u2b50]/u, 1250],
  [
    /[\u1100-\u11ff\u2150-\u2bff\u2e80-\ud7ff\uf900-\ufaff\ufe30-\ufe4f\uff00-\uff60\u{20000}-\u{3ffff}]/u,
    1000,
  ],
  [/[\u0600-\u06ff\u2070-\u209f]/u, 430],
  [/[^]/u, 600],
];
export const SYSTEM_ASCENT = 880;
export const SYSTEM_DESCENT = 220;

const found = new Map(Object.keys(FONTS).map((font) => [font, new Map()]));

/** The bundled face nearest to the one asked for. */
export function faceOf(family, bold, italic) {
  const styles = [
    bold && italic && 'BoldItalic',
    bold && 'Bold',
    italic && 'Italic',
    'Regular',
    'Italic',
  ];
  return styles
    .map((style) => `${family}-${style}`)
    .find((font) => found.has(font));
}

function bundledGlyph(font, char) {
  const {chars, glyphs, kerning} = FONTS[font];
  const at = chars.indexOf(LIGATURES[char] ?? char);
  if (at < 0) {
    return null;
  }
  const [metrics, packedOutline] = glyphs[at].split(' ');
  const [advance, ...box] = decode(metrics);
  return {font, char, advance, box, kerning: kerning?.[char], packedOutline};
}

function systemGlyph(char) {
  const [, advance] = SYSTEM_ADVANCES.find(([script]) => script.test(char));
  return {
    font: null,
    char,
    advance,
    box: [0, -SYSTEM_DESCENT, advance, SYSTEM_ASCENT],
  };
}

function searchGlyph(font, char) {
  const serifTwin = `Serif-${font.split('-')[1]}`;
  for (const candidate of [font, serifTwin, ...LAST_RESORTS]) {
    const glyph = bundledGlyph(candidate, char);
    if (glyph) {
      return glyph;
    }
  }
  return systemGlyph(char);
}

/**
 * The character's glyph in this font or the nearest that has one. Its `font`
 * is null when only the system can draw it.
 */
export function glyphOf(font, char) {
  const glyphs = found.get(font);
  let glyph = glyphs.get(char);
  if (!glyph) {
    glyph = searchGlyph(font, char === '\u00a0' ? ' ' : char);
    glyphs.set(char, glyph);
  }
  return glyph;
}
