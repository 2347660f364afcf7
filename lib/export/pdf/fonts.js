import {max, min} from 'd3-array';

import {hex, hexText} from './file';

const GLYPHS_PER_FONT = 256;

// Readers guess the size of a Type 3 font by taking its first glyph for half an em.
const YARDSTICK = {
  text: ' ',
  code: '00',
  advance: 500,
  box: [0, 0, 0, 0],
  paint: '',
};

const unicodeMap = (
  glyphs,
) => `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CMapName /Quadrille def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${glyphs.map(({code, text}) => `1 beginbfchar <${code}> <${hexText(text)}> endbfchar`).join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;

function* writeFont(file, glyphs) {
  const union = [min, min, max, max].map((extreme, side) =>
    extreme(glyphs, ({box}) => box[side]),
  );
  const procedures = [];
  for (const {code, advance, box, paint} of glyphs) {
    const procedure = `${advance} 0 ${box.join(' ')} d1\n${paint}`;
    procedures.push(`/q${code} ${file.addText(procedure)}`);
    yield;
  }
  return file.add(
    [
      '/Type/Font/Subtype/Type3/FontMatrix[.001 0 0 .001 0 0]',
      `/FontBBox[${union.join(' ')}]`,
      `/CharProcs<<${procedures.join('')}>>`,
      `/Encoding<</Differences[0${glyphs.map(({code}) => `/q${code}`).join('')}]>>`,
      `/FirstChar 0/LastChar ${glyphs.length - 1}`,
      `/Widths[${glyphs.map(({advance}) => advance).join(' ')}]`,
      `/ToUnicode ${file.addText(unicodeMap(glyphs))}`,
    ].join(''),
  );
}

/** Gathers the glyphs that a file uses into Type 3 fonts. */
export class FontSet {
  faces = new Map();

  fonts = [[YARDSTICK]];

  /** Gives `{font, code, advance}`, calling `shapeOf(face, text)` for a new glyph. */
  glyph(face, text, shapeOf) {
    if (!this.faces.has(face)) this.faces.set(face, new Map());
    const known = this.faces.get(face);
    if (!known.has(text)) {
      if (this.fonts.at(-1).length === GLYPHS_PER_FONT)
        this.fonts.push([YARDSTICK]);
      const glyphs = this.fonts.at(-1);
      const font = `/F${this.fonts.length - 1}`;
      glyphs.push({
        ...shapeOf(face, text),
        text,
        font,
        code: hex(glyphs.length, 2),
      });
      known.set(text, glyphs.at(-1));
    }
    return known.get(text);
  }

  /** Writes the fonts, and gives their entries for a resource dictionary. */
  *write(file) {
    let entries = '';
    for (const [index, glyphs] of this.fonts.entries())
      entries += `/F${index} ${yield* writeFont(file, glyphs)}`;
    return entries;
  }
}
