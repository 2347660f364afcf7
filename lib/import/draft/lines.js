import {isLoneSymbol} from './lone-symbol';
import {trimRuns} from './runs';

const LABEL =
  /^(?:[(（](?:\d{1,3}|[a-zA-H]|[ivx]{2,4})[)）]|(?:\d{1,3}|[a-zA-H]|[ivx]{2,4})\)|\d{1,3}[.．、]|[•①-⑳])(?: +|$|(?=[\u3040-\u9fff]))/;
// What may follow a formula on its line: a full stop, a number, its marks.
const TAIL = /^[\s.,;。，；．]*(\(\d[\d.]*[a-z]?\)|\[\d+(?: [a-z]+\.?)?\])?$/;

function splitAtBreaks(runs) {
  const lines = [[]];
  for (const run of runs) {
    if (run.type === 'break') lines.push([]);
    else lines.at(-1).push(run);
  }
  return lines.map(trimRuns).filter((line) => line.length > 0);
}

function takeLabel(line) {
  const [first] = line;
  const found =
    first.type === 'text' && !first.isLead && LABEL.exec(first.text);
  if (!found || (line.length === 1 && found[0] === first.text)) return null;
  first.text = first.text.slice(found[0].length);
  return found[0].trim();
}

/** The maths of a line that holds nothing else, bar a lead such as "Solution." */
function soleMath(runs) {
  const at = runs.findIndex((run) => !run.isLead);
  if (runs[at]?.type !== 'math' || runs.length > at + 2) return null;
  const after = runs[at + 1];
  const tail = after?.type !== 'math' && TAIL.exec(after?.text ?? '');
  return tail
    ? {lead: runs.slice(0, at), math: runs[at], number: tail[1] ?? null}
    : null;
}

/**
 * Cuts a paragraph into pieces at each line that is only maths or that starts
 * with a label such as (a).
 */
export function piecesOfParagraph(paragraph) {
  const lines = splitAtBreaks(paragraph);
  const pieces = [];
  for (const line of lines) {
    const label = takeLabel(line);
    const runs = label ? trimRuns(line) : line;
    const sole = soleMath(runs);
    const previous = pieces.at(-1);
    if (
      sole &&
      (label || lines.length === 1 || !isLoneSymbol(sole.math.text))
    ) {
      if (sole.lead.length > 0)
        pieces.push({type: 'paragraph', runs: trimRuns(sole.lead)});
      pieces.push({
        type: 'formula',
        latex: sole.math.text,
        number: sole.number,
        label,
      });
    } else if (!label && previous?.type === 'paragraph') {
      previous.runs.push({...runs[0], type: 'break', text: ' ', style: 0});
      runs.forEach((run) => previous.runs.push(run));
    } else {
      pieces.push({type: 'paragraph', runs, label});
    }
  }
  return pieces;
}
