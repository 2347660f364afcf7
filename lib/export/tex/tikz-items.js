import {itemPicture, readingOrder, withResult} from '../../document';
import {parseMarkdown} from '../../markdown';
import {placeMarks, typesetFormula} from '../../typeset';
import {writeBlocks} from './blocks';
import {escapeText} from './characters';
import {writeInlineFormula} from './formula';
import {centimetres} from './layout';
import {TikzPicture} from './tikz';

// In units: LaTeX's 12 pt, and the size of a formula on the canvas.
const TEX_SIZE = 16;
const FORMULA_SIZE = 18;

function drawFormula(tikz, item) {
  const {preamble} = tikz.context;
  const {label, number, scale, wrapWidth} = item.payload;
  const parts = [
    label && escapeText(label, preamble),
    writeInlineFormula(
      {latex: withResult(item.payload), display: true},
      preamble,
    ),
    number && escapeText(number, preamble),
  ];
  const place = {
    x: item.x,
    y: item.y + itemPicture(item).baseline,
    scale: (scale * FORMULA_SIZE) / TEX_SIZE,
  };
  const wraps = typesetFormula(withResult(item.payload)).width > wrapWidth;
  const options = wraps
    ? `, align=flush left, text width=${centimetres(item.width / place.scale)}cm`
    : '';
  tikz.node(
    parts.filter(Boolean).join(' '),
    place,
    `item, anchor=base west${options}`,
  );
}

function drawProse(tikz, markdown, {width, ...place}, options) {
  const prose = writeBlocks(parseMarkdown(markdown), tikz.context);
  if (prose)
    tikz.node(
      prose,
      place,
      `item, ${options}, text width=${centimetres(width / place.scale)}cm`,
    );
}

function drawText(tikz, {x, y, width, payload}) {
  drawProse(
    tikz,
    payload.markdown,
    {x, y, width, scale: payload.fontSize / TEX_SIZE},
    'anchor=north west',
  );
}

/** Shapes, images and graphs. Their lettering is set by LaTeX, in the document's font. */
function drawPicture(tikz, item) {
  const {x, y, width, height, payload} = item;
  const {marks, drawing = marks, labels = []} = itemPicture(item);
  placeMarks(drawing, {x, y}).forEach((mark) => tikz[mark.type]?.(mark));
  for (const label of labels) {
    const place = {
      x: x + label.x,
      y: y + label.y,
      scale: label.size / TEX_SIZE,
    };
    const options = `anchor=base west, text=${tikz.colour(label.color)}`;
    tikz.node(writeInlineFormula(label, tikz.context.preamble), place, options);
  }
  drawProse(
    tikz,
    payload.caption ?? '',
    {x, y: y + height, width, scale: 1},
    'anchor=south west, align=center',
  );
}

const DRAWERS_BY_KIND = {formula: drawFormula, text: drawText};

/** Work that gives items as they lie in their box, as one TikZ picture. */
export function* writeTikz({items, ...box}, context) {
  const tikz = new TikzPicture(box, context);
  // Words come last, in reading order, so that no fill hides them.
  const pictures = items
    .filter(({kind}) => !DRAWERS_BY_KIND[kind])
    .sort((a, b) => a.z - b.z);
  const words = readingOrder(items.filter(({kind}) => DRAWERS_BY_KIND[kind]));
  for (const item of [...pictures, ...words]) {
    (DRAWERS_BY_KIND[item.kind] ?? drawPicture)(tikz, item);
    yield 0;
  }
  // Import takes the contents of `item` nodes for items of their own.
  if (items.length > 1)
    context.preamble.definitions.add('\\tikzset{item/.style={}}');
  return String(tikz);
}
