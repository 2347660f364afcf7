import {createMemory} from '../../work';
import {typesetFormula} from '../formula';
import {
  breakCost,
  cutAtGaps,
  EASY_BREAK_COST,
  isWritten,
} from '../formula/gaps';
import {readFormula} from '../formula/read';
import {walkTree} from '../formula/walk';
import {inkEdges} from '../picture/marks';
import {canBreakBefore} from './text-atoms';

// A formula up to this share of the line stays whole.
const SHORT_SHARE = 0.4;
// In ems, above and below a display.
const DISPLAY_MARGIN = 0.35;

// Prose names the same few symbols again and again.
const LONGEST_SYMBOL = 40;
const rememberSymbol = createMemory(500);

function readInline(latex) {
  const read = () => readFormula(latex, {display: false});
  return latex.length > LONGEST_SYMBOL ? read() : rememberSymbol(latex, read);
}

/** Ends a line; unless it is `hard`, only one that has something on it. */
export const lineEnd = (isHard) => ({
  kind: 'end',
  width: 0,
  canBreak: true,
  isHard,
});

function partsOf(run, fontSize, lineWidth) {
  const choices = [
    isWritten,
    (gap) =>
      isWritten(gap) || breakCost(gap, 'before', fontSize) <= EASY_BREAK_COST,
    (gap) => isWritten(gap) || !['relation', 'operator'].includes(gap.after),
  ];
  let parts;
  for (const isChosen of choices.slice(
    run.width > lineWidth * SHORT_SHARE ? 1 : 0,
  )) {
    parts = cutAtGaps(run, run.gaps.filter(isChosen));
    if (parts.every(({left, right}) => right - left <= lineWidth)) {
      break;
    }
  }
  return parts;
}

/** `left` and `baseline` say where the atom's origin is among its marks. */
function addInlineMath(atoms, formula, style, {width: lineWidth, errors}) {
  const {size: fontSize, color} = style;
  const {tree, errors: found} = readInline(formula.latex);
  const run = walkTree(tree, {fontSize, color, display: false});
  errors.push(...found);
  for (const {gap, marks, left, right} of partsOf(run, fontSize, lineWidth)) {
    if (gap) {
      const space = {
        kind: 'space',
        width: gap.to - gap.from,
        canBreak: false,
        style,
      };
      atoms.push(isWritten(gap) ? lineEnd(false) : space);
    }
    const ink = inkEdges(marks, {
      left,
      right: Math.max(left, right),
      top: 0,
      bottom: 0,
    });
    atoms.push({
      kind: 'math',
      width: ink.right - ink.left,
      canBreak: canBreakBefore(atoms, ''),
      style,
      formula,
      marks,
      left: ink.left,
      baseline: 0,
      ascent: -ink.top,
      descent: ink.bottom,
    });
  }
}

function addDisplayMath(atoms, formula, style, {width: maxWidth, errors}) {
  const picture = typesetFormula(formula.latex, {
    fontSize: style.size,
    color: style.color,
    maxWidth,
  });
  const {width, height, baseline, marks} = picture;
  const margin = DISPLAY_MARGIN * style.size;
  errors.push(...picture.errors);
  atoms.push(
    lineEnd(false),
    {
      kind: 'math',
      width,
      canBreak: true,
      style,
      formula,
      marks,
      left: 0,
      baseline,
      ascent: baseline + margin,
      descent: height - baseline + margin,
    },
    lineEnd(false),
  );
}

export function addMathAtoms(atoms, formula, style, context) {
  (formula.display ? addDisplayMath : addInlineMath)(
    atoms,
    formula,
    style,
    context,
  );
}
