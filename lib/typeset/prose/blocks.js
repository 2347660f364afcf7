// Each kind of Markdown block as lines. The context is `{width, align, style, errors}`.
import {RULING, SHADE} from '../colors';
import {ruleMark, shiftMarks} from '../picture/marks';
import {atomsOf, restyle} from './atoms';
import {drawRow, linesOfAtoms, shrinkLine} from './lines';
import {tableLines} from './table';

// In ems.
export const LIST_INDENT = 1.75;
const LABEL_GAP = 0.3;
const BLOCK_GAP = 0.55;
const ITEM_GAP = 0.25;
const GAP_ABOVE_HEADING = 0.9;
const GAP_BELOW_HEADING = 0.2;
const HEADING_SIZES = [1.5, 1.3, 1.125, 1, 1, 1];
const QUOTE_INDENT = 1;
const QUOTE_BAR = 0.15;
const CODE_SIZE = 0.9;
const CODE_PADDING = 0.5;
const RULE_THICKNESS = 0.05;

// However deep the nesting, some of the line is left to write on.
const MAX_INDENT_SHARE = 0.4;

const indentWithin = ({width}, wanted) =>
  Math.min(wanted, width * MAX_INDENT_SHARE);

const paragraphLines = (inlines, context) =>
  linesOfAtoms(atomsOf(inlines, context), context);

export const plainLine = (text, context) =>
  drawRow(atomsOf([{type: 'text', text}], context), context.style.size);

function indentedLines(blocks, indent, context) {
  const lines = linesOfBlocks(blocks, {
    ...context,
    width: context.width - indent,
  });
  lines.forEach(({marks}) => shiftMarks(marks, indent, 0));
  return lines;
}

function listLines({items}, context) {
  const {size} = context.style;
  const labels = items.map(({label}) => plainLine(label, context));
  const widest = Math.max(...labels.map(({width}) => width));
  const indent = indentWithin(
    context,
    Math.max(LIST_INDENT * size, widest + LABEL_GAP * size),
  );
  return items.flatMap(({blocks}, at) => {
    const lines = indentedLines(blocks, indent, context);
    lines[0].marks.unshift(...shrinkLine(labels[at], indent).marks);
    lines[0].gap = ITEM_GAP * size;
    return lines;
  });
}

function quoteLines({blocks}, context) {
  const indent = indentWithin(context, QUOTE_INDENT * context.style.size);
  const lines = indentedLines(blocks, indent, context);
  lines.forEach(({marks, ascent, descent, gap}) =>
    marks.push(
      ruleMark(
        0,
        -ascent - gap,
        QUOTE_BAR * indent,
        gap + ascent + descent,
        RULING,
      ),
    ),
  );
  return lines;
}

const keepBlanks = (row) =>
  row.replaceAll('\t', '    ').replace(/^ | (?= )/g, '\u00a0');

function codeLines({text}, context) {
  const {width, style} = context;
  const padding = indentWithin(context, CODE_PADDING * style.size);
  const inner = {
    ...restyle(context, {size: CODE_SIZE * style.size}),
    width: width - 2 * padding,
    align: 'left',
  };
  const lines = text
    .split('\n')
    .flatMap((row) =>
      paragraphLines([{type: 'code', text: keepBlanks(row)}], inner),
    );
  lines[0].ascent += padding;
  lines[lines.length - 1].descent += padding;
  lines.forEach(({marks, ascent, descent}) => {
    shiftMarks(marks, padding, 0);
    marks.unshift(ruleMark(0, -ascent, width, ascent + descent, SHADE));
  });
  return lines;
}

function ruleLines(_, {width, style: {size}}) {
  const marks = [ruleMark(0, 0, width, RULE_THICKNESS * size, RULING)];
  return [{marks, width, ascent: size / 2, descent: size / 2, gap: 0}];
}

const BLOCKS = {
  paragraph: ({children}, context) => paragraphLines(children, context),
  heading: ({level, children}, context) =>
    paragraphLines(
      children,
      restyle(context, {
        bold: true,
        size: context.style.size * HEADING_SIZES[level - 1],
      }),
    ),
  mathBlock: ({latex}, context) =>
    paragraphLines([{type: 'math', latex, display: true}], context),
  list: listLines,
  quote: quoteLines,
  codeBlock: codeLines,
  rule: ruleLines,
  table: tableLines,
};

function gapBetween(above, below) {
  if (above.type === 'heading') {
    return GAP_BELOW_HEADING;
  }
  return {heading: GAP_ABOVE_HEADING, list: ITEM_GAP}[below.type] ?? BLOCK_GAP;
}

/** At least one line, so that an empty text or item keeps its place. */
export function linesOfBlocks(blocks, context) {
  if (blocks.length === 0) {
    return paragraphLines([], context);
  }
  return blocks.flatMap((block, at) => {
    const lines = BLOCKS[block.type](block, context);
    lines[0].gap =
      at > 0 ? gapBetween(blocks[at - 1], block) * context.style.size : 0;
    return lines;
  });
}
