import {isLoneSymbol} from './lone-symbol';
import {plainTextOf, textRun, trimRuns} from './runs';

const LABEL =
  /^(?:[(（](?:\d{1,3}|[a-zA-H]|[ivx]{2,4})[)）]|(?:\d{1,3}|[a-zA-H]|[ivx]{2,4})\)|\d{1,3}[.．、]|(?:Q\d{1,3}[a-h]?|\d{1,3}[a-h])[.):]|[A-H]\.$|§(?= *$)|[•①-⑳])(?: +|$|(?=[\u3040-\u9fff]))/;
// What may follow a formula on its line: a full stop, a number, its marks.
export const FORMULA_TAIL =
  /^[\s.,;。，；．]*(\(\d[\d.]*[a-z]?\)|\[\d+(?: [a-z]+\.?)?\])?$/;

const SEPARATOR = /^\s*(?:[,;，；]\s*)?$/;
const CHOICE = /^[\s,;]*(\(?[a-hA-H1-9]\)|(?:[A-H]|\d\d?)\.)\s*$/;
// These reach to the ends of their group.
const FAR_REACHING = /\\(?:over|choose|atop|color|bf|rm|it|cal)(?![a-zA-Z])/;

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
  const at = runs.findIndex((run) => !run.isLead && run.text.trim());
  if (runs[at]?.type !== 'math') return null;
  const last = runs.findLastIndex((run) => run.type === 'math');
  const formulas = runs.slice(at, last + 1);
  const tail = FORMULA_TAIL.exec(plainTextOf(runs.slice(last + 1)));
  // Several formulas side by side are one statement.
  if (
    !tail ||
    formulas.some((run, index) =>
      index % 2 ? !SEPARATOR.test(run.text) : run.type !== 'math',
    )
  )
    return null;
  const separator = (run) => (run.text.trim() ? ',\\quad ' : '\\quad ');
  const enclosed = (text) =>
    formulas.length > 1 && FAR_REACHING.test(text) ? `{${text}}` : text;
  const latex = formulas
    .map((run) =>
      run.type === 'math' ? enclosed(run.text.trim()) : separator(run),
    )
    .join('');
  // marker sets whole paragraphs as $\text{…}$ $\text{…}$.
  if (formulas.length > 1 && latex.startsWith('\\text')) return null;
  return {
    lead: runs.slice(0, at),
    latex: latex.replace(/^\\displaystyle\b *(?=.)/, ''),
    number: tail[1] ?? null,
  };
}

/** "(a) $x+1$ (b) $x+2$" is two lines that were set side by side. */
function splitAtLabels(line) {
  // The first label may have gone to open the list item.
  const isMathAt = (at) => (line.length - at) % 2 === 1;
  const isChoices =
    line.length > 2 &&
    line.every((run, at) =>
      isMathAt(at)
        ? run.type === 'math'
        : run.type === 'text' && CHOICE.test(run.text),
    );
  if (!isChoices) return [line];
  const labelBefore = (at) =>
    at > 0 ? [textRun(CHOICE.exec(line[at - 1].text)[1])] : [];
  return line.flatMap((run, at) =>
    isMathAt(at) ? [[...labelBefore(at), {...run, isChoice: true}]] : [],
  );
}

/**
 * Cuts a paragraph into pieces at each line that is only maths or that starts
 * with a label such as (a).
 */
export function piecesOfParagraph(paragraph) {
  const lines = splitAtBreaks(paragraph).flatMap(splitAtLabels);
  const pieces = [];
  for (const line of lines) {
    const label = takeLabel(line);
    const runs = label ? trimRuns(line) : line;
    const sole = soleMath(runs);
    const isWholeItem = label || lines.length === 1 || line[0].isChoice;
    const previous = pieces.at(-1);
    if (sole && (isWholeItem || !isLoneSymbol(sole.latex))) {
      if (sole.lead.length > 0)
        pieces.push({type: 'paragraph', runs: trimRuns(sole.lead)});
      pieces.push({
        type: 'formula',
        latex: sole.latex,
        number: sole.number,
        label,
        continuesList: lines[0][0].isChoice,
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
