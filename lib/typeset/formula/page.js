import {parseStandard, standardLatex} from '../../latex';
import {INK} from '../colors';
import {asFault, excerpt} from './faults';
import {katexMarkup} from './katex-tree';
import {mendFormula} from './mend';
import {limitPassed} from './read';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";
const LAYOUT = `html{height:100%}
body{display:flex;width:max-content;min-width:100%;min-height:100%;margin:0;font-size:28px;color:${INK}}
body>.katex-display{margin:auto;padding:16px}
.katex-display>.katex>.katex-html>.katex-tag{position:static;margin-left:2em}`;

function markupOf(latex) {
  const typeset =
    !limitPassed(latex) &&
    (katexMarkup(standardLatex(latex)) ??
      katexMarkup(mendFormula(parseStandard(latex), {}).latex));
  return typeset || katexMarkup(asFault(excerpt(latex)));
}

/** A web page of one formula, as KaTeX's HTML and MathML. It holds its own fonts, and no script. */
export function formulaPage(latex, {language}) {
  const {KATEX_STYLESHEET} = require('../generated/stylesheet');
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<style>${KATEX_STYLESHEET}${LAYOUT}</style>
<body>${markupOf(latex)}</body>
</html>`;
}
