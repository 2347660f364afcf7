import tinycolor from 'tinycolor2';

import {stepsOf} from '../path-data';
import {writeImage} from './image';
import {centimetres, environment, scaleToPage} from './layout';

const short = (value) => Number(value.toFixed(3));

/** A TikZ picture of a box on the canvas, shrunk to the page if it has to be. */
export class TikzPicture {
  lines = [];

  constructor(box, context) {
    this.box = box;
    this.context = context;
    this.scale = scaleToPage(box);
    context.preamble.packages.add('tikz');
  }

  point(x, y) {
    return `(${centimetres((x - this.box.x) * this.scale)},${centimetres((this.box.y - y) * this.scale)})`;
  }

  colour(color) {
    const code = tinycolor(color).toHex().toUpperCase();
    this.context.preamble.definitions.add(
      `\\definecolor{ink${code}}{HTML}{${code}}`,
    );
    return `ink${code}`;
  }

  paint({fill, stroke, strokeWidth, opacity}, outline) {
    const options = [
      stroke &&
        `draw=${this.colour(stroke)}, line width=${short(centimetres(100 * strokeWidth * this.scale) / 10)}mm`,
      fill && `fill=${this.colour(fill)}`,
      opacity < 1 && `opacity=${opacity}`,
    ];
    this.lines.push(
      `\\path[${options.filter(Boolean).join(', ')}] ${outline};`,
    );
  }

  rule({x, y, width, height, color}) {
    this.paint(
      {fill: color},
      `${this.point(x, y)} rectangle ${this.point(x + width, y + height)}`,
    );
  }

  path({d, x = 0, y = 0, scale = 1, ...paint}) {
    const steps = stepsOf(d).map(({command, numbers}) => {
      const at = (index) =>
        this.point(
          x + numbers[2 * index] * scale,
          y + numbers[2 * index + 1] * scale,
        );
      if (command === 'Z') return '-- cycle';
      if (command === 'C')
        return `.. controls ${at(0)} and ${at(1)} .. ${at(2)}`;
      return command === 'L' ? `-- ${at(0)}` : at(0);
    });
    this.paint(
      {...paint, strokeWidth: paint.strokeWidth * scale},
      steps.join(steps.length > 5 ? '\n  ' : ' '),
    );
  }

  image(mark) {
    const content = writeImage(mark, this.context, this.scale);
    this.node(content, {...mark, scale: 1 / this.scale}, 'anchor=north west');
  }

  node(content, {x, y, scale}, options) {
    this.lines.push(
      `\\node[${options}, scale=${short(scale * this.scale)}] at ${this.point(x, y)} {${content}};`,
    );
  }

  toString() {
    return environment(
      'tikzpicture',
      this.lines.join('\n'),
      '[line cap=round, line join=round, inner sep=0]',
    );
  }
}
