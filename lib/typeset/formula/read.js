import {
  MAX_DEPTH,
  parseStandard,
  parseSyntax,
  standardLatex,
} from '../../latex';
import {message} from '../../work';
import {asFault, excerpt, unsupported} from './faults';
import {katexTree} from './katex-tree';
import {mendFormula} from './mend';

const MAX_LENGTH = 20000;

const OPENINGS = /[{\\]/g;
const MAY_HAVE_SLOT = /(?:frac|binom|sqrt|[\]}])\s*\{\s*\}/;

/** Why the formula is past a limit, or null. */
export function limitPassed(latex) {
  if (latex.length > MAX_LENGTH) {
    return message('typeset.tooLong', {limit: MAX_LENGTH});
  }
  const mayBeDeep =
    latex.length > MAX_DEPTH && latex.match(OPENINGS)?.length > MAX_DEPTH;
  return mayBeDeep && parseSyntax(latex).tooDeep
    ? message('typeset.tooDeep')
    : null;
}

const asSource = (source, error) => ({
  tree:
    katexTree(asFault(source), {display: true}) ??
    katexTree(asFault(excerpt(source)), {display: true}),
  errors: [error],
});

/** KaTeX's layout of as much of the formula as can be typeset, and what is wrong with the rest. */
export function readFormula(latex, options) {
  const refusal = limitPassed(latex);
  if (refusal) {
    return asSource(excerpt(latex), refusal);
  }
  const {lead = ''} = options;
  const asWritten = () =>
    katexTree(lead + standardLatex(latex), {display: options.display});
  const needsSyntax = options.boxes || MAY_HAVE_SLOT.test(latex);
  const sound = !needsSyntax && asWritten();
  if (sound) {
    return {tree: sound, errors: []};
  }

  const mended = mendFormula(parseStandard(latex), options);
  // A part may fail alone and be right in its place, as a macro is after its \def.
  const whole = needsSyntax && mended.errors.length > 0 && asWritten();
  if (whole) {
    return {tree: whole, errors: []};
  }
  // KaTeX keeps \tag and align for displays.
  const tree =
    katexTree(lead + mended.latex, options) ??
    katexTree(`\\textstyle ${mended.latex}`, {...options, display: true});
  return tree
    ? {tree, errors: mended.errors}
    : asSource(latex, mended.errors[0] ?? unsupported(latex));
}
