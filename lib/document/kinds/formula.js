import {parseSyntax} from '../../latex';
import {placeMarks, typesetFormula, typesetLabel} from '../../typeset';
import {clamp} from '../../work';
import {INDENT, SHEET} from '../sheet';

const RESULT_COLOR = '#1b5e7b';
const LABEL_GAP = 6;
const NUMBER_GAP = 24;
const SMALLEST_SCALE = 0.25;
const LARGEST_SCALE = 8;

const INFIX = /\\(over|choose|atop|above|brace|brack)(?![a-zA-Z])/;

/** 1\over2 in braces, since it would take in whatever follows it. */
function closedOff(latex) {
  if (!INFIX.test(latex)) return latex;
  const {body} = parseSyntax(latex);
  const cell = body.slice(
    body.findLastIndex(({name}) => name === '&' || name === '\\\\') + 1,
  );
  if (!cell.some(({name}) => INFIX.test(name))) return latex;
  return `${latex.slice(0, cell[0].start)}{${latex.slice(cell[0].start)}}`;
}

/** A formula's LaTeX followed by that of its result, which `dress` may change. */
export function withResult({latex, lastResult}, dress = (result) => result) {
  if (!lastResult) return latex;
  // A line break ends any comment.
  const blank = latex.includes('%') ? '\n' : ' ';
  return closedOff(latex + blank) + dress(lastResult.latex);
}

const inResultColor = (latex) => `\\textcolor{${RESULT_COLOR}}{${latex}}`;

/** Joins pictures, each at its own x, on one baseline. */
function onOneBaseline(parts, scale) {
  const most = (measure) => Math.max(...parts.map(measure));
  const baseline = most(({picture}) => picture.baseline);
  const depth = most(({picture}) => picture.height - picture.baseline);
  return {
    width: scale * most(({picture, x}) => x + picture.width),
    height: scale * (baseline + depth),
    baseline: scale * baseline,
    marks: parts.flatMap(({picture, x}) =>
      placeMarks(picture.marks, {
        x: scale * x,
        y: scale * (baseline - picture.baseline),
        scale,
      }),
    ),
    errors: parts.flatMap(({picture}) => picture.errors),
  };
}

function draw(payload) {
  const {scale, wrapWidth} = payload;
  const label = payload.label && typesetLabel(payload.label);
  const number = payload.number && typesetLabel(payload.number);
  const before = label ? Math.max(label.width + LABEL_GAP, INDENT) : 0;
  const after = number ? NUMBER_GAP + number.width : 0;
  const maxWidth = Math.max(wrapWidth - before - after, wrapWidth / 2);

  const parts = [
    {picture: label, x: 0},
    {
      picture: typesetFormula(withResult(payload, inResultColor), {maxWidth}),
      x: before,
    },
    {picture: number, x: before + maxWidth + NUMBER_GAP},
  ];
  // A very long label or number makes the whole smaller rather than too wide.
  const fit = wrapWidth / (before + maxWidth + after);
  return onOneBaseline(
    parts.filter(({picture}) => picture),
    scale * fit,
  );
}

/** Maths, with its list label before it, and its result and number after it. */
export const formula = {
  defaults: {
    scale: 1,
    wrapWidth: SHEET.columnWidth - INDENT,
    label: null,
    number: null,
    lastResult: null,
  },
  sizing: 'scale',
  draw,

  resize: ({payload, width}, size) => ({
    ...payload,
    scale: clamp(
      (payload.scale * size.width) / width,
      Math.min(SMALLEST_SCALE, payload.scale),
      LARGEST_SCALE,
    ),
  }),

  revise(payload, changes) {
    const {latex = payload.latex} = changes;
    const lastResult = latex === payload.latex ? payload.lastResult : null;
    return {...payload, lastResult, ...changes};
  },
};
