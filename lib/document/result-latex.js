import {parseFormula} from '../latex';

const CLOSING_SIGN = /(=|\\approx)\s*$/;
const SPACES_AND_FENCES = /\\[,;:]|\\right\s*\./g;
const INTERRUPTION = /[.,;:?=。，；]|\\(q?quad|tag|text|end)/;

/** What follows a formula's meaning: closing brackets, or perhaps a full stop or a blank. */
function tailOf(latex) {
  const {ast} = parseFormula(latex);
  const last = ['relation', 'list'].includes(ast?.type) ? ast.args.at(-1) : ast;
  return latex.slice(last?.end ?? latex.length).replace(SPACES_AND_FENCES, '');
}

/**
 * A result written `alone`, and as it stands `beside` its formula: in brackets
 * wherever it can't simply carry the formula on.
 */
export function writeResult(latex, {subject, sign, value, angle}) {
  const unit = angle ? `\\;{\\scriptstyle\\mathrm{(${angle})}}` : '';
  const alone = `${subject ?? ''}${sign}${value}`;
  const written = (beside) => ({alone: alone + unit, beside: beside + unit});
  const aside = written(`\\quad\\left(${alone}\\right)`);
  if (subject || !sign) return aside;
  const tail = tailOf(latex);
  if (CLOSING_SIGN.test(tail)) return written(value);
  return INTERRUPTION.test(tail) ? aside : written(alone);
}
