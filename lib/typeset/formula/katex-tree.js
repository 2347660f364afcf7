/* eslint no-underscore-dangle: ["error", {"allow": ["__setFontMetrics", "__renderToHTMLTree"]}] */
// KaTeX's tree is private: the browser test holds our reading of it to Chromium's.
import katex from 'katex';
import {glyphOf, UNITS_PER_EM} from '../fonts/glyphs';
import {KATEX_METRICS} from '../generated/fonts';

const MAX_LENGTH_IN_EMS = 50;
const MAX_EXPANSIONS = 20000;
const MAX_EXPANDED_LENGTH = 100000;

export const DEFINES_MACRO =
  /\\(?:[gex]?def|(?:future)?let|(?:new|renew|provide)command)(?![a-zA-Z])/;
const ASKS_TOO_MANY_COLUMNS =
  /\\begin\s*\{align(?:ed)?at\*?\}\s*\{(?!\s*\d\d?\s*\})/;
const GROWS_UNBOUNDED = /#|\\[ex]def/;

/** KaTeX's depth, height, italic correction, skew and width, from the glyph that we draw. */
function fallbackMetrics(font, code) {
  const {box, advance} = glyphOf(font, String.fromCharCode(code));
  return [-box[1], box[3], 0, 0, advance].map(
    (length) => length / UNITS_PER_EM,
  );
}

// Without this, a character that KaTeX's fonts lack has no height.
for (const [font, metrics] of Object.entries(KATEX_METRICS)) {
  const others = new Proxy({}, {get: (_, code) => fallbackMetrics(font, code)});
  katex.__setFontMetrics(font, Object.setPrototypeOf(metrics, others));
}

/** KaTeX counts expansions and not their length, which a macro with a parameter can double each time. */
function expansionLimit(latex) {
  if (!DEFINES_MACRO.test(latex)) {
    return MAX_EXPANSIONS;
  }
  return GROWS_UNBOUNDED.test(latex)
    ? 0
    : Math.floor(MAX_EXPANDED_LENGTH / latex.length);
}

// Merely distrusted, \href or \includegraphics would lose its argument without a word.
function trustNothing({command}) {
  throw new Error(`${command} is not trusted`);
}

const trustBoxes = (use) => use.command === '\\htmlData' || trustNothing(use);

/** What one of KaTeX's renderers makes of the formula; null if it refuses it. */
function rendered(render, latex, {display, boxes}) {
  if (ASKS_TOO_MANY_COLUMNS.test(latex)) {
    return null;
  }
  try {
    return render(latex, {
      displayMode: display,
      strict: false,
      maxSize: MAX_LENGTH_IN_EMS,
      maxExpand: expansionLimit(latex),
      trust: boxes ? trustBoxes : trustNothing,
    });
  } catch {
    return null;
  }
}

/** The span that holds the formula's bases, line breaks and tag, or null. */
export function katexTree(latex, options) {
  const root = rendered(katex.__renderToHTMLTree, latex, options);
  return root && (options.display ? root.children[0] : root).children[0];
}

export const katexMarkup = (latex) =>
  rendered(katex.renderToString, latex, {display: true});
