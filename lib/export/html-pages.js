import {glyphOutline} from '../typeset';
import {partOf} from '../work';
import {drawPage, paginate, POINTS_PER_UNIT} from './pages';
import {escapeXml, onPaper, writeElement, writeMarks} from './svg';
import {writerOf} from './writer';

// Glyphs further apart than this, in ems, start a new run.
const WIDEST_STEP = 1.2;

// A phone holds several copies of the text while it prints.
const MOST_CHARACTERS = 40e6;

/**
 * The phone prints without waiting for fonts, so glyphs are paths. Unseen
 * system text over them keeps the PDF searchable.
 */
function searchableText(marks) {
  const runs = [];
  for (const mark of marks) {
    if (mark.type !== 'glyph') continue;
    const last = runs.at(-1)?.at(-1);
    const follows =
      last?.y === mark.y &&
      mark.x > last.x &&
      mark.x - last.x < WIDEST_STEP * last.size;
    if (follows) runs.at(-1).push(mark);
    else if (mark.char !== ' ') runs.push([mark]);
  }
  return runs.map(unseenRun);
}

function unseenRun(run) {
  const [{x, y, size}] = run;
  const last = run.findLast(({char}) => char !== ' ');
  const end =
    last.x + (glyphOutline(last.font, last.char).advance * last.size) / 1000;
  return {
    element: 'text',
    text: run
      .map(({char}) => char)
      .join('')
      .trimEnd(),
    attributes: {
      class: 'unseen',
      x: x.toFixed(1),
      y: y.toFixed(1),
      fontSize: size.toFixed(1),
      textLength: (end - x).toFixed(1),
      lengthAdjust: 'spacingAndGlyphs',
    },
  };
}

// A page that fills the paper to the last point spills onto a blank one, and
// text that is fully transparent is left out of the file.
const styleFor = ({width, height}) => `
@page { size: ${width * POINTS_PER_UNIT}pt ${height * POINTS_PER_UNIT}pt; margin: 0 }
body { margin: 0 }
svg { display: block; width: 99.6%; height: auto; margin: 0 auto; page-break-inside: avoid }
svg + svg { page-break-before: always }
.unseen { font-family: serif; font-variant-ligatures: none; fill: #ffffff; fill-opacity: 0.01 }
`;

function* writePage(page, images) {
  const picture = yield* drawPage(page);
  const drawn = yield* writeMarks(picture.marks, images);
  const unseen = searchableText(picture.marks).map((run) => writeElement(run));
  return onPaper(picture, drawn + unseen.join(''));
}

function* htmlPages(document, {page, images}) {
  const pages = yield* paginate(document, {page});
  let body = '';
  for (const each of pages) {
    const progress = (each.number - 1) / each.count;
    body += yield* partOf(writePage(each, images), progress, progress);
    if (body.length > MOST_CHARACTERS) return null;
  }
  return `<!DOCTYPE html>
<html><head><meta charset="utf-8"><title>${escapeXml(document.title)}</title>
<style>${styleFor(pages[0])}</style></head>
<body>${body}</body></html>`;
}

/** The pages as script-free HTML, which the phone prints to PDF, or null if that is too large. */
export const writeHtmlPages = writerOf(htmlPages);
