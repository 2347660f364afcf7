/* eslint no-underscore-dangle: ["error", {"allow": ["__setFontMetrics", "__renderToHTMLTree"]}] */
// KaTeX's tree is private: the browser test holds our reading of it to Chromium's.
import katex from 'katex';
import {glyphOf, UNITS_PER_EM} from '../fonts/glyphs';
import {KATEX_METRICS} from '../generated/fonts';

const MAX_LENGTH_IN_EMS = 50;
const MAX_EXPANSIONS = 10000;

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
  katex.__setFontMetrics(font, Object.setPrototypeOf({...metrics}, others));
}

const trustBoxes = ({command}) => command === '\\htmlData';

/** The span that holds the formula's bases, line breaks and tag. Throws on bad LaTeX. */
export function katexTree(latex, {display, boxes}) {
  const root = katex.__renderToHTMLTree(latex, {
    displayMode: display,
    strict: false,
    maxSize: MAX_LENGTH_IN_EMS,
    maxExpand: MAX_EXPANSIONS,
    trust: boxes ? trustBoxes : false,
  });
  return (display ? root.children[0] : root).children[0];
}
