import {finish} from '../../work';
import {STYLE, Table, scriptLatex} from '../draft';
import {normalise} from '../normalise';
import {each, rowsFrom} from '../rows';
import {stepThrough} from '../steps';
import {NUMERALS} from '../tex';
import {latexOfMathMl, textOf} from './mathml';
import {TAG, elementName, parseHtml} from './parse-html';

const CELLS = ['td', 'th'];

function* writeChildren({children}, reader) {
  for (const child of children) {
    if (typeof child === 'string') {
      reader.inlineMarkdown(child.replace(/\s+/g, ' '));
    } else {
      yield* stepThrough(writeElement(child, reader));
      yield;
    }
  }
}

function* writeBlock(element, reader) {
  reader.draft.endParagraph();
  yield* writeChildren(element, reader);
  reader.draft.endParagraph();
}

const elementsIn = ({children}, names) =>
  children
    .flatMap((child) =>
      !child.name || names.includes(child.name)
        ? [child]
        : elementsIn(child, names),
    )
    .filter(({name}) => name);

/** What an element holds outside these parts: words that lack their cell or item. */
const without = (element, names) => ({
  ...element,
  children: element.children
    .filter(({name}) => !names.includes(name))
    .flatMap((child) => (child.name ? without(child, names).children : child)),
});

function* writeTable(element, reader) {
  for (const caption of elementsIn(element, ['caption']))
    yield* writeBlock(caption, reader);
  yield* writeBlock(without(element, ['caption', ...CELLS]), reader);
  const table = new Table(reader.draft);
  for (const row of elementsIn(element, ['tr', ...CELLS])) {
    for (const cell of row.name === 'tr' ? elementsIn(row, CELLS) : [row]) {
      reader.styled(cell.name === 'th' ? STYLE.strong : 0, () =>
        finish(writeChildren(cell, reader)),
      );
      table.columnSpan = Number(cell.attributes.colspan) || 1;
      table.rowSpan = Number(cell.attributes.rowspan) || 1;
      table.endCell();
    }
    table.endRow();
    yield;
  }
  table.close();
}

function* writeList(element, reader) {
  const {start, type} = element.attributes;
  const first = Number(start) || 1;
  const numeral = NUMERALS[/^[aAiI]$/.test(type) ? type : 1];
  yield* writeBlock(without(element, ['li']), reader);
  for (const [at, item] of elementsIn(element, ['li']).entries()) {
    reader.listItem(
      element.name === 'ol' ? `${numeral(first + at)}.` : '•',
      1,
      () => finish(writeChildren(item, reader)),
    );
    yield;
  }
}

function writeMath(element, {draft}) {
  const latex = latexOfMathMl(element);
  if (element.attributes.display === 'block' || element.name === 'formula')
    draft.formula(latex);
  else draft.math(latex);
}

const STYLES = {
  ...each('b strong', STYLE.strong),
  ...each('i em var cite', STYLE.emphasis),
  ...each('s del', STYLE.strike),
  ...each('code tt kbd', STYLE.code),
};

// Elements that are read whole.
const WHOLE = {
  ...rowsFrom(
    STYLES,
    (style) => (element, reader) =>
      reader.styled(style, () => finish(writeChildren(element, reader))),
  ),
  ...each('h1 h2 h3 h4 h5 h6', (element, reader) =>
    reader.draft.heading(
      Number(element.name[1]),
      reader.draft.capture(() => finish(writeChildren(element, reader))),
    ),
  ),
  ...rowsFrom(
    {sup: '^', sub: '_'},
    (mark) =>
      (element, {draft}) =>
        draft.math(scriptLatex(mark, textOf(element))),
  ),
  ...each('math eq formula latex', writeMath),
  ...each('ul ol', writeList),
  ...each('head script style page_number watermark', () => {}),
  html: writeChildren,
  table: writeTable,
  svg: ({source}, {draft}) => draft.figure({source}),
  pre: (element, {draft}) =>
    draft.add({type: 'codeBlock', text: textOf(element).trim()}),
};

// Tags that mean something alone, and so may have Markdown between them.
const LONE = {
  ...each(
    'p div center body section article blockquote figure figcaption details summary text doctag think',
    writeBlock,
  ),
  ...each(
    'span font a u ins mark small big ref li tr td th thead tbody tfoot caption col colgroup',
    writeChildren,
  ),
  br: (element, {draft}) => draft.lineBreak(),
  hr: (element, {draft}) => draft.add({type: 'rule'}),
  img({attributes: {src, alt = ''}}, reader) {
    if (src) reader.image(src, normalise(alt));
  },
};

const ELEMENTS = {__proto__: null, ...WHOLE, ...LONE};

function writeElement(element, reader) {
  return (ELEMENTS[element.name] ?? writeChildren)(element, reader);
}

const htmlIsland = (html) => ({
  *write(reader) {
    yield* writeChildren(yield* parseHtml(html), reader);
  },
  isBlock: true,
});

function tag(page, {0: written, 1: slash, 2: tagName, index}) {
  const name = elementName(tagName);
  if (!ELEMENTS[name]) return null;
  const start = index + written.length;
  const isPartnered = slash || page.findNearby(`</${tagName}>`, start) >= 0;
  // As in a<b>c.
  if (
    name.length === 1 &&
    (written.startsWith('< ') || (!isPartnered && name !== 'p'))
  )
    return null;
  // KaTeX's pages have each formula a second time, as glyphs.
  if (written.includes('aria-hidden="true"') && isPartnered) {
    return {end: page.pairEnd(`<${tagName}`, `</${tagName}>`, start), text: ''};
  }
  if (LONE[name])
    return htmlIsland(slash || written[1] === ' ' ? `<${name}>` : written);
  if (slash) return {text: ''};
  const end = page.pairEnd(
    name.length > 1 ? `<${tagName}` : `<${tagName}>`,
    `</${tagName}>`,
    start,
  );
  return {end, ...htmlIsland(page.source.slice(index, end))};
}

function comment(page, {index}) {
  const close = page.find('-->', index);
  return close >= 0 && {end: close + '-->'.length, text: ''};
}

export const HTML_ISLANDS = [
  {starts: '<', opening: TAG, find: tag},
  {starts: '<', opening: /<!--/y, find: comment},
  {
    starts: '<',
    opening: /<(?:!doctype|\?xml)[^<>]*>/iy,
    find: () => ({text: ''}),
  },
];
