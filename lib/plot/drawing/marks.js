import {INK, SOFT_INK, placeMarks, typesetFormula} from '../../typeset';

export const INKS = {
  paper: '#ffffff',
  grid: '#e6ebed',
  edge: '#c5ced1',
  axis: '#6f777a',
  number: SOFT_INK,
  text: INK,
};

const NUMBER_SIZE = 11.5;
// Digits are centred this many ems above their baseline.
const MIDDLE = 0.33;

const short = (value) => Math.round(value * 100) / 100;

/** One path through lines of the picture's points, each [x, y, x, y…]; or none. */
export function paths(lines, {fill = null, stroke = null, strokeWidth = 1}) {
  let d = '';
  for (const line of lines) {
    for (let at = 0; at < line.length; at += 2)
      d += `${at ? 'L' : 'M'}${short(line[at])} ${short(line[at + 1])}`;
    if (fill) d += 'Z';
  }
  return d
    ? [{type: 'path', d, x: 0, y: 0, scale: 1, fill, stroke, strokeWidth}]
    : [];
}

export function outline({x, y, width, height}, stroke) {
  const [left, top, right, bottom] = [
    x + 0.5,
    y + 0.5,
    x + width - 0.5,
    y + height - 0.5,
  ];
  return paths(
    [[left, top, right, top, right, bottom, left, bottom, left, top]],
    {stroke},
  );
}

/** A line of the graph's points as one of the picture's. */
export const framed = (line, {across, down}) =>
  line.map((value, at) => (at % 2 ? down(value) : across(value)));

/** Maths centred on `y`, with the share `anchor` of its width to the left of `x`. */
export function label(
  latex,
  {
    x = 0,
    y = 0,
    anchor = 0,
    size = NUMBER_SIZE,
    color = INKS.number,
    room = Infinity,
  },
) {
  const whole = typesetFormula(latex, {fontSize: size, color, display: false});
  const fontSize = size * Math.min(room / whole.width, 1);
  const picture =
    fontSize < size
      ? typesetFormula(latex, {fontSize, color, display: false})
      : whole;
  return {
    type: 'label',
    latex,
    x: x - anchor * picture.width,
    y: y + MIDDLE * fontSize,
    size: fontSize,
    color,
    picture,
  };
}

export function boxOfLabel({x, y, picture: {width, height, baseline}}, margin) {
  return {
    x: x - margin,
    y: y - baseline - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export function numberLatex(value) {
  const size = Math.abs(value);
  const exact = Number(value.toPrecision(14));
  if (size === 0 || (size >= 1e-4 && size < 1e6)) return String(exact);
  const [digits, power] = exact.toExponential().split('e');
  return `${digits}{\\cdot}10^{${Number(power)}}`.replace(
    /^(-?)1{\\cdot}/,
    '$1',
  );
}

/** A picture of marks and labels. It also keeps the two apart, for writers that set text themselves. */
export function pictureOf(parts, {width, height}) {
  const labels = parts.filter(({type}) => type === 'label');
  const drawing = parts.filter(({type}) => type !== 'label');
  const lettering = labels.flatMap(({picture, x, y}) =>
    placeMarks(picture.marks, {x, y: y - picture.baseline}),
  );
  return {
    width,
    height,
    baseline: height,
    marks: [...drawing, ...lettering],
    errors: [],
    drawing,
    labels,
  };
}
