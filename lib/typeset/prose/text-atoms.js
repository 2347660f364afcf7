// An atom is the least thing on a line: `{kind, width, canBreak, style}`, where
// canBreak says that a line may start with it.
import {faceOf, glyphOf, UNITS_PER_EM} from '../fonts/glyphs';

const CLUSTERS = /ff?[il]|ff|[^]/gu;
const CHARACTERS = /[^]/gu;

// Scripts written without spaces, and the signs that must stay with their neighbour.
const BREAKS_AROUND =
  /[\u2e80-\ua4cf\uf900-\ufaff\ufe30-\ufe4f\uff00-\uffef\u{20000}-\u{3ffff}]/u;
const NEVER_FIRST =
  /[,.;:!?%)\]}’”…、。〉》」』】〕ー々・ぁぃぅぇぉっゃゅょァィゥェォッャュョ！％），．：；？］｝]/;
const NEVER_LAST = /[([{‘“〈《「『【〔（［｛]/;
const BREAKS_AFTER = new Set('-–—/\u200b');

export const styleOf = (traits) => ({
  ...traits,
  font: faceOf(traits.family, traits.bold, traits.italic),
});

/** Whether a line may break between the atoms so far and this character ('' for maths). */
export function canBreakBefore(atoms, char) {
  const last = atoms[atoms.length - 1];
  if (!last || last.kind === 'space') {
    return true;
  }
  const previous = last.glyph?.char ?? '';
  if (BREAKS_AFTER.has(previous)) {
    return !last.canBreak && /\p{L}/u.test(char);
  }
  const isLatin = previous < '\u2e80' && char < '\u2e80';
  return (
    !isLatin &&
    BREAKS_AROUND.test(previous + char) &&
    !NEVER_FIRST.test(char) &&
    !NEVER_LAST.test(previous)
  );
}

export function addTextAtoms(atoms, text, style) {
  const unit = style.size / UNITS_PER_EM;
  const clean = text
    .normalize('NFC')
    .replace(/[ \t\r\n]+/g, ' ')
    .replaceAll('\u00ad', '');
  const chars =
    clean.match(style.family === 'Mono' ? CHARACTERS : CLUSTERS) ?? [];
  const {font} = style;
  let last = atoms[atoms.length - 1];
  let isInWord = false;
  for (let at = 0; at < chars.length; at++) {
    const char = chars[at];
    const glyph = glyphOf(font, char);
    const width = glyph.advance * unit;
    const isLetter = char >= 'a' && char <= 'z';
    if (char !== ' ') {
      const kerning = last?.style === style && last.glyph?.kerning?.[char];
      if (kerning) {
        last.width += kerning * unit;
      }
      const canBreak = !(isInWord && isLetter) && canBreakBefore(atoms, char);
      last = {kind: 'glyph', width, canBreak, style, glyph};
      atoms.push(last);
    } else if (last?.kind !== 'space') {
      last = {kind: 'space', width, canBreak: false, style, glyph};
      atoms.push(last);
    }
    isInWord = isLetter;
  }
}
