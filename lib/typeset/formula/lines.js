// Breaks a displayed formula into lines and stacks them.
import {inkEdges, shiftMarks} from '../picture/marks';
import {breakCost, cutAtGaps, isWritten} from './gaps';

// In ems.
const RUN_ON_INDENT = 1;
const LINE_ASCENT = 0.85;
const LINE_DESCENT = 0.3;
const LINE_GAP = 0.3;

// In the units of breakCost.
const COST_OF_LINE = 3;
const COST_OF_EMPTY_LINE = 4;
const COST_OF_DOUBLE_WIDTH = 80;

/** A line a little too long costs less than a poor break: the formula then shrinks. */
const fitCost = (share) =>
  share > 1
    ? (share - 1) * COST_OF_DOUBLE_WIDTH
    : (1 - share) ** 2 * COST_OF_EMPTY_LINE;

/** The gaps that give the cheapest set of lines, written breaks among them. */
function chooseBreaks(run, maxWidth, fontSize) {
  const end = {from: run.width, skip: 0};
  let starts = [{gap: null, x: 0, cost: 0, previous: null}];
  for (const gap of [...run.gaps, end]) {
    const indent = isWritten(gap) ? 0 : RUN_ON_INDENT * fontSize;
    const next = {gap, x: gap.to - indent, cost: Infinity, previous: null};
    for (let at = starts.length - 1; at >= 0; at--) {
      const share = (gap.from - starts[at].x) / maxWidth;
      const cost = starts[at].cost + fitCost(share);
      if (cost < next.cost) {
        next.cost = cost;
        next.previous = starts[at];
      }
      if (share > 2) {
        break;
      }
    }
    if (isWritten(gap)) {
      starts = [next];
    } else {
      next.cost += COST_OF_LINE + breakCost(gap, 'after', fontSize);
      starts.push(next);
    }
  }
  const breaks = [];
  for (let line = starts[0].previous; line?.gap; line = line.previous) {
    breaks.push(line.gap);
  }
  return breaks.reverse();
}

const runsOn = (gap) =>
  !isWritten(gap) || gap.after === 'relation' || gap.after === 'operator';

function singleLine({marks, width, ascent, descent}) {
  const ink = inkEdges(marks, {
    left: 0,
    top: -ascent,
    right: width,
    bottom: descent,
  });
  shiftMarks(marks, -ink.left, -ink.top);
  return {
    width: ink.right - ink.left,
    height: ink.bottom - ink.top,
    baseline: 0 - ink.top,
    marks,
  };
}

/** A picture of the run, sized by its ink. Only what can't break is wider than maxWidth. */
export function pictureOfRun(run, {maxWidth, fontSize}) {
  const breaks =
    run.width > maxWidth
      ? chooseBreaks(run, maxWidth, fontSize)
      : run.gaps.filter(isWritten);
  if (breaks.length === 0) {
    return singleLine(run);
  }
  const picture = {width: 0, height: 0, baseline: null, marks: run.marks};
  for (const {gap, marks, left, right} of cutAtGaps(run, breaks)) {
    const ink = inkEdges(marks, {
      left,
      right,
      top: -LINE_ASCENT * fontSize,
      bottom: LINE_DESCENT * fontSize,
    });
    const indent = gap && runsOn(gap) ? RUN_ON_INDENT * fontSize : 0;
    const top = gap
      ? picture.height + Math.max(0, LINE_GAP * fontSize + gap.skip)
      : 0;
    shiftMarks(marks, indent - ink.left, top - ink.top);
    picture.baseline ??= -ink.top;
    picture.width = Math.max(picture.width, indent + ink.right - ink.left);
    picture.height = top + ink.bottom - ink.top;
  }
  return picture;
}
