// A run is a stretch of one paragraph: {type, text, style, href}, where type is
// 'text', 'math' or 'break'. Styles are flags, since TeX switches them on and
// off without nesting.

export const STYLE = {strong: 1, emphasis: 2, strike: 4, code: 8};

const WRAPPERS = ['strong', 'emphasis', 'strike'];

// Doubled blanks, and an answer line that a recogniser ran on for pages.
const SURPLUS = /( ) +|([_.]{60})[_.]+/g;
// Recognisers leave a blank between a formula and its full stop.
const LOOSE_STOP = /^ (?:[.,](?: |$)|[，。；])/;

export const textRun = (text, style = 0) => ({
  type: 'text',
  text,
  style,
  href: null,
});

export const withStyle = (runs, style) =>
  runs.map((run) => ({...run, style: run.style | style}));

const isBlank = (run) => run.type !== 'math' && !run.text.trim();

export function trimRuns(runs) {
  let start = 0;
  let end = runs.length;
  while (start < end && isBlank(runs[start])) start++;
  while (end > start && isBlank(runs[end - 1])) end--;
  const kept = runs.slice(start, end);
  if (kept.length > 0) {
    kept[0].text = kept[0].text.trimStart();
    kept.at(-1).text = kept.at(-1).text.trimEnd();
  }
  return kept;
}

/** Fills in references, and drops the blanks and empty lines that TeX ignores. */
export function tidyRuns(runs, references) {
  const tidy = [];
  let afterBlank = true;
  for (const run of runs) {
    const last = tidy[tidy.length - 1];
    if (run.type === 'text') {
      const words = references.resolve(run.text).replace(SURPLUS, '$1$2');
      const isLooseStop = last?.type === 'math' && LOOSE_STOP.test(words);
      const text = afterBlank || isLooseStop ? words.trimStart() : words;
      if (!text) continue;
      tidy.push({type: 'text', text, style: run.style, href: run.href});
      afterBlank = text.endsWith(' ');
    } else if (run.type === 'math') {
      tidy.push(run);
      afterBlank = false;
    } else if (last && last.type !== 'break') {
      last.text = last.text.trimEnd();
      tidy.push(run);
      afterBlank = true;
    }
  }
  return trimRuns(tidy);
}

export const runsOf = (piece) => piece.runs ?? piece.rows?.flat(2) ?? [];

export const plainTextOf = (runs) => runs.map((run) => run.text).join('');

export function firstLineOf(runs) {
  const end = runs.findIndex((run) => run.type === 'break');
  return end < 0 ? runs : runs.slice(0, end);
}

function leafOf(run, latexOf) {
  if (run.type === 'break') return {type: 'break'};
  if (run.type === 'math')
    return {type: 'math', latex: latexOf(run), display: false};
  return {type: run.style & STYLE.code ? 'code' : 'text', text: run.text};
}

/** Nests flat runs as the inlines of lib/markdown. */
export function inlinesOf(runs, latexOf, applied = 0, linked = false) {
  const inlines = [];
  let at = 0;
  const takeWhile = (belongs) => {
    const start = at;
    while (at < runs.length && belongs(runs[at])) at++;
    return runs.slice(start, at);
  };
  while (at < runs.length) {
    const {href, style} = runs[at];
    const wanted = style & ~applied;
    const type = wanted && WRAPPERS.find((name) => wanted & STYLE[name]);
    if (type) {
      const styled = takeWhile((run) => run.style & STYLE[type]);
      const children = inlinesOf(
        styled,
        latexOf,
        applied | STYLE[type],
        linked,
      );
      inlines.push({type, children});
    } else if (href && !linked) {
      const words = takeWhile((run) => run.href === href);
      inlines.push({
        type: 'link',
        href,
        children: inlinesOf(words, latexOf, applied, true),
      });
    } else {
      inlines.push(leafOf(runs[at++], latexOf));
    }
  }
  return inlines;
}

/** Raised ('^') or lowered ('_') words, which Markdown can only show as maths. */
export function scriptLatex(mark, words) {
  const [, maths, negative] = /^\$([^$]+)\$$|^([-−][\d.]+)$/.exec(words) ?? [];
  const text = words.replace(/[\\^~]/g, ' ').replace(/[#$%&_{}]/g, '\\$&');
  return `{}${mark}{${maths ?? negative ?? `\\text{${text}}`}}`;
}
