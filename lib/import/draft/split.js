import {LIMITS} from '../../document';
import {runsOf} from './runs';

// Repair may cut a long formula down, as when a recogniser has looped.
const LONGEST_SURE_FORMULA = 1000;
// The least that a row's bars and line end take.
const ROW_MARKS = 8;

const lengthOf = (runs) =>
  runs.reduce(
    (sum, {type, text}) =>
      sum +
      (type === 'math'
        ? Math.min(text.length, LONGEST_SURE_FORMULA) + 2
        : text.length),
    0,
  );

function halveText(text, separator) {
  const middle = text.length >> 1;
  const boundary = text.lastIndexOf(separator, middle);
  const insidePair = text.codePointAt(middle - 1) > 0xffff;
  const at = boundary > middle / 2 ? boundary + 1 : middle + Number(insidePair);
  return [text.slice(0, at), text.slice(at)];
}

function halveList(list) {
  const middle = list.length >> 1;
  return middle > 0 ? [list.slice(0, middle), list.slice(middle)] : [];
}

function halveRuns(runs) {
  const isLongText =
    runs.length === 1 &&
    runs[0].type === 'text' &&
    lengthOf(runs) > LIMITS.markdown / 8;
  return isLongText
    ? halveText(runs[0].text, ' ').map((text) => [{...runs[0], text}])
    : halveList(runs);
}

const prose = (piece) => halveRuns(piece.runs).map((runs) => ({runs}));

const HALVES = {
  paragraph: prose,
  heading: prose,
  table: (piece) =>
    piece.rows.length > 1
      ? halveList(piece.rows).map((rows) => ({rows}))
      : [...piece.header, ...piece.rows.flat()].map((runs) => ({
          type: 'paragraph',
          runs,
        })),
  codeBlock: (piece) => halveText(piece.text, '\n').map((text) => ({text})),
};

/** Whether a text is too long for one item, as far as that shows before it is written. */
export const isOverlong = (piece) =>
  piece.type in HALVES &&
  ((piece.rows?.length ?? 0) * ROW_MARKS > LIMITS.markdown ||
    (piece.text?.length ?? lengthOf(runsOf(piece))) > LIMITS.markdown);

/** Smaller pieces for one that is too long for a text item; none if it can't be cut. */
export const splitPiece = (piece) =>
  HALVES[piece.type](piece).map((part, at, parts) => ({
    ...piece,
    ...part,
    label: at === 0 ? piece.label : null,
    gap: at === parts.length - 1 ? piece.gap : 0,
  }));

/** Cuts a formula that is too long for one item, before an outermost sign if it can. */
export function splitLatex(latex) {
  const parts = [];
  let start = 0;
  let lastSign = 0;
  let depth = 0;
  for (let at = 0; at < latex.length; at++) {
    if (latex[at] === '{') depth++;
    else if (latex[at] === '}') depth--;
    else if (depth === 0 && '+-=,'.includes(latex[at])) lastSign = at;
    if (at - start === LIMITS.latex) {
      const end = lastSign > start ? lastSign : at;
      parts.push(latex.slice(start, end));
      start = end;
    }
  }
  return [...parts, latex.slice(start)];
}
