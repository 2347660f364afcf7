import {parseMarkdown} from '../../markdown';
import {INK} from '../colors';
import {linesOfBlocks, plainLine} from './blocks';
import {stackLines} from './lines';
import {styleOf} from './text-atoms';

const contextOf = ({
  width = 480,
  fontSize = 16,
  color = INK,
  align = 'left',
  bold = false,
}) => ({
  width,
  align,
  style: styleOf({family: 'Serif', bold, italic: false, size: fontSize, color}),
  errors: [],
});

/** One box for each formula on the line, however many parts it was cut into. */
function formulaBoxes({marks}) {
  const boxes = new Map();
  for (const part of marks.filter(({type}) => type === 'box')) {
    const box = boxes.get(part.formula) ?? part;
    const x = Math.min(box.x, part.x);
    const y = Math.min(box.y, part.y);
    boxes.set(part.formula, {
      latex: part.formula.latex,
      x,
      y,
      width: Math.max(box.x + box.width, part.x + part.width) - x,
      height: Math.max(box.y + box.height, part.y + part.height) - y,
    });
  }
  return [...boxes.values()];
}

/** A picture of Markdown prose, with the extent of its `lines` and the boxes of its `formulas`. */
export function typesetText(markdown, options = {}) {
  const context = contextOf(options);
  const lines = linesOfBlocks(parseMarkdown(markdown), context);
  const stack = stackLines(lines);
  const hasMaths = markdown.includes('$');
  return {
    ...stack,
    width: context.width,
    marks: hasMaths
      ? stack.marks.filter(({type}) => type !== 'box')
      : stack.marks,
    formulas: hasMaths ? lines.flatMap(formulaBoxes) : [],
    errors: context.errors,
  };
}

/** A picture of one line of plain text, as wide as it needs. */
export function typesetLabel(text, options = {}) {
  const line = plainLine(text, contextOf(options));
  return {...stackLines([line]), width: line.width, errors: []};
}
