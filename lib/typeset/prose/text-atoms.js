// An atom is the least thing on a line: `{kind, width, canBreak, style}`, where
// canBreak says that a line may start with it. Text comes as words and single
// signs, each with its `shape` and its last `glyph`.
import {createMemory} from '../../work';
import {faceOf, glyphOf, UNITS_PER_EM} from '../fonts/glyphs';

const CLUSTERS = /ff?[il]|ff|[^]/gu;
const WORDS = /[a-zA-ZÀ-ÖØ-öø-ɏА-я]+|[^]/gu;
const WORDS_IN_MEMORY = 3000;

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

/** Whether a line may break between the atoms so far and this word or sign ('' for maths). */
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

const memories = new Map();

/** A word's glyphs, each with its offset, and its whole advance. */
function shapeOf(word, {font, family}) {
  const glyphs = (family === 'Mono' ? [...word] : word.match(CLUSTERS)).map(
    (char) => glyphOf(font, char),
  );
  let advance = 0;
  const offsets = glyphs.map((glyph, at) => {
    const offset = advance;
    advance += glyph.advance + (glyph.kerning?.[glyphs[at + 1]?.char] ?? 0);
    return offset;
  });
  return {glyphs, offsets, advance, glyph: glyphs.at(-1)};
}

export function addTextAtoms(atoms, text, style) {
  if (!memories.has(style.font))
    memories.set(style.font, createMemory(WORDS_IN_MEMORY));
  const rememberShape = memories.get(style.font);
  const newShape = (word) => shapeOf(word, style);
  const unit = style.size / UNITS_PER_EM;
  const words =
    text
      .normalize('NFC')
      .replace(/[ \t\r\n]+/g, ' ')
      .replaceAll('\u00ad', '')
      .match(WORDS) ?? [];
  let last = atoms[atoms.length - 1];
  for (let at = 0; at < words.length; at++) {
    const word = words[at];
    const shape = rememberShape(word, newShape);
    const {glyph} = shape;
    const width = shape.advance * unit;
    if (word !== ' ') {
      const kerning =
        last?.style === style && last.glyph?.kerning?.[shape.glyphs[0].char];
      if (kerning) {
        last.width += kerning * unit;
      }
      const canBreak = canBreakBefore(atoms, word);
      last = {kind: 'word', width, canBreak, style, glyph, shape};
      atoms.push(last);
    } else if (last?.kind !== 'space') {
      last = {kind: 'space', width, canBreak: false, style, glyph};
      atoms.push(last);
    }
  }
}

export const hasSeveralGlyphs = ({shape}) => shape?.glyphs.length > 1;

/** A word as one atom for each glyph, so that it can be cut. */
export function spelledOut(atom) {
  if (!hasSeveralGlyphs(atom)) return atom;
  const unit = atom.style.size / UNITS_PER_EM;
  const edges = [
    ...atom.shape.offsets.map((offset) => offset * unit),
    atom.width,
  ];
  return atom.shape.glyphs.map((glyph, at) => ({
    ...atom,
    width: edges[at + 1] - edges[at],
    canBreak: atom.canBreak && at === 0,
    glyph,
    shape: {glyphs: [glyph], offsets: [0]},
  }));
}
