// A line is `{marks, width, ascent, descent, gap}`: its baseline is y = 0, and gap is
// the room above it. Until the picture is finished, marks of type 'box' locate its formulas.
import {UNITS_PER_EM} from '../fonts/glyphs';
import {addGlyph, placeMarks, ruleMark, shiftMarks} from '../picture/marks';
import {widthOf, wrapAtoms} from './wrap';

// In ems.
const ASCENT = 0.98;
const DESCENT = 0.42;
const MATH_CLEARANCE = 0.12;
const STRIKE_HEIGHT = 0.28;
const ANSWER_LINE_DEPTH = 0.12;
const RULE_THICKNESS = 0.05;

const ALIGNMENT_SHARES = {left: 0, center: 0.5, right: 1};

const isSystemText = (atom) => atom?.glyph?.font === null;

const isUnderscore = (atom) => atom?.glyph?.char === '_';

/** A row of underscores is a line to write on, and is drawn unbroken. */
const isInAnswerLine = (atoms, at) =>
  isUnderscore(atoms[at - 1]) || isUnderscore(atoms[at + 1]);

function drawMath(line, atom, x) {
  const {marks, formula, width, style} = atom;
  const ascent = Math.max(
    ASCENT * style.size,
    atom.ascent + MATH_CLEARANCE * style.size,
  );
  const descent = Math.max(
    DESCENT * style.size,
    atom.descent + MATH_CLEARANCE * style.size,
  );
  shiftMarks(marks, x - atom.left, -atom.baseline);
  marks.forEach((mark) => line.marks.push(mark));
  line.marks.push({
    type: 'box',
    formula,
    x,
    y: -ascent,
    width,
    height: ascent + descent,
  });
  line.ascent = Math.max(line.ascent, ascent);
  line.descent = Math.max(line.descent, descent);
}

export function drawRow(atoms, fontSize, left = 0) {
  const line = {
    marks: [],
    width: 0,
    ascent: ASCENT * fontSize,
    descent: DESCENT * fontSize,
    gap: 0,
  };
  const rules = [];
  let x = left;
  for (let at = 0; at < atoms.length; at++) {
    const atom = atoms[at];
    const {kind, glyph, width} = atom;
    const {size, color, isStruck} = atom.style;
    if (kind === 'math') {
      drawMath(line, atom, x);
    } else if (glyph?.char === '_' && isInAnswerLine(atoms, at)) {
      rules.push(
        ruleMark(
          x,
          ANSWER_LINE_DEPTH * size,
          width,
          RULE_THICKNESS * size,
          color,
        ),
      );
    } else if (kind === 'word') {
      const {glyphs, offsets} = atom.shape;
      const unit = size / UNITS_PER_EM;
      for (let each = 0; each < glyphs.length; each++) {
        addGlyph(
          line.marks,
          glyphs[each],
          x + offsets[each] * unit,
          0,
          size,
          color,
        );
      }
    } else if (glyph) {
      // Words written from right to left keep their order only within one run.
      const isInRun =
        isSystemText(atoms[at - 1]) && isSystemText(atoms[at + 1]);
      addGlyph(
        line.marks,
        isInRun ? {...glyph, font: null} : glyph,
        x,
        0,
        size,
        color,
      );
    }
    if (isStruck) {
      rules.push(
        ruleMark(x, -STRIKE_HEIGHT * size, width, RULE_THICKNESS * size, color),
      );
    }
    x += width;
  }
  line.marks.push(...rules);
  line.width = x;
  return line;
}

export function shrinkLine(line, width) {
  if (line.width <= width) {
    return line;
  }
  const scale = width / line.width;
  const marks = placeMarks(line.marks, {scale});
  return {
    ...line,
    marks,
    width,
    ascent: line.ascent * scale,
    descent: line.descent * scale,
  };
}

/** At least one line, and none wider than the context's width. */
export const linesOfAtoms = (atoms, {width, style, align}) =>
  wrapAtoms(atoms, width).map((row) => {
    const share = ALIGNMENT_SHARES[row[0]?.formula?.display ? 'center' : align];
    const left = share && Math.max(0, width - widthOf(row)) * share;
    return shrinkLine(drawRow(row, style.size, left), width);
  });

/** Sets lines under one another from y = 0. */
export function stackLines(lines) {
  let bottom = 0;
  const extents = lines.map(({marks, ascent, descent, gap}) => {
    const top = bottom + gap;
    shiftMarks(marks, 0, top + ascent);
    bottom = top + ascent + descent;
    return {top, bottom};
  });
  return {
    height: bottom,
    baseline: lines[0].ascent,
    marks: [].concat(...lines.map(({marks}) => marks)),
    lines: extents,
  };
}
