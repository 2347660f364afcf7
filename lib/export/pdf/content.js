import tinycolor from 'tinycolor2';

import {imageMatrix} from '../../typeset';
import {POINTS_PER_UNIT} from '../pages';
import {decimal} from './file';
import {outlineShape, systemShape} from './glyphs';
import {writePath} from './path';

// Characters of these scripts never join, so each is stored once.
const UNJOINED = /^[\u2e80-\u9fff\uac00-\ud7af\uff01-\uff60]+$/;

const decimals = (...values) => values.map(decimal).join(' ');

function rgb(color) {
  const {r, g, b} = tinycolor(color).toRgb();
  return decimals(r / 255, g / 255, b / 255);
}

/** Writes a page's drawing operators, with one method for each type of mark. */
class Painter {
  output = '';

  color = null;

  // The open run of glyphs, which share a font, a size and a baseline.
  run = null;

  constructor(resources) {
    this.resources = resources;
  }

  write(operators) {
    this.output += `${this.run ? '>]TJ ET' : ''}\n${operators}`;
    this.run = null;
  }

  fillWith(color) {
    if (color !== this.color) this.write(`${rgb(color)} rg`);
    this.color = color;
  }

  show({font, code, advance}, x, {y, size, color}) {
    this.fillWith(color);
    if (this.run?.font !== font || this.run.size !== size || this.run.y !== y) {
      this.write(
        `BT ${font} ${decimal(size)} Tf 1 0 0 -1 ${decimals(x, y)} Tm[<`,
      );
      this.run = {font, size, y, pen: x};
    }
    const back = Math.round(((this.run.pen - x) * 1000) / size);
    this.output += back ? `>${back}<${code}` : code;
    this.run.pen += ((advance - back) * size) / 1000;
  }

  glyph(mark) {
    this.show(
      this.resources.fonts.glyph(mark.font, mark.char, outlineShape),
      mark.x,
      mark,
    );
  }

  text(mark) {
    const {fonts, drawCharacter} = this.resources;
    const parts = UNJOINED.test(mark.text) ? [...mark.text] : [mark.text];
    const step = mark.width / parts.length;
    const advance = Math.round((step * 1000) / mark.size);
    parts.forEach((part, index) => {
      const glyph = fonts.glyph('system', part, () =>
        systemShape(part, advance, drawCharacter),
      );
      this.show(glyph, mark.x + index * step, mark);
    });
  }

  rule({x, y, width, height, color}) {
    this.fillWith(color);
    this.write(`${decimals(x, y, width, height)} re f`);
  }

  path({d, x = 0, y = 0, scale = 1, fill, stroke, strokeWidth, opacity = 1}) {
    const size = scale.toFixed(7);
    const operators = [
      `q ${size} 0 0 ${size} ${decimals(x, y)} cm`,
      opacity < 1 && `${this.resources.opacity(opacity)} gs`,
      fill && `${rgb(fill)} rg`,
      stroke && `${rgb(stroke)} RG ${decimal(strokeWidth)} w`,
      writePath(d),
      (fill && stroke && 'B') || (fill && 'f') || (stroke && 'S') || 'n',
      'Q',
    ];
    this.write(operators.filter(Boolean).join(' '));
  }

  image(mark) {
    const matrix = imageMatrix(mark, {width: 1, height: 1});
    // A PDF draws an image in the unit square, with y up.
    this.write(
      `q ${decimals(...matrix)} cm 1 0 0 -1 0 1 cm ${this.resources.image(mark.name)} Do Q`,
    );
  }
}

/** Work that gives the content stream that draws a page's picture, in canvas units with y down. */
export function* writeContent({height, marks}, resources) {
  const painter = new Painter(resources);
  const unit = POINTS_PER_UNIT;
  painter.write(
    `q ${decimals(unit, 0, 0, -unit, 0, height * unit)} cm 1 J 1 j`,
  );
  for (const mark of marks) {
    painter[mark.type](mark);
    if (mark.type !== 'glyph') yield;
  }
  painter.write('Q');
  return painter.output;
}
