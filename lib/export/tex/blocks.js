import {escapeText} from './characters';
import {writeDisplayFormula, writeInlineFormula} from './formula';
import {writeInlines} from './inlines';
import {centimetres, environment, TEXT_BLOCK} from './layout';
import {writeTable} from './table';

// The first level is the title's, and a section where it comes again.
const HEADINGS = ['section', 'section', 'subsection', 'subsubsection'];

// LaTeX nests lists and quotes no deeper.
const DEEPEST_LIST = 4;

const deeper = (context) => ({...context, depth: context.depth + 1});

function writeItemBody([first, ...rest], context) {
  if (!first) return '';
  if (
    first.type !== 'mathBlock' ||
    first.number ||
    first.latex.includes('\\tag')
  )
    return writeBlocks([first, ...rest], context);
  // A formula stays on its label's line.
  const formula = writeInlineFormula(
    {latex: first.latex, display: true},
    context.preamble,
  );
  return [formula, writeBlocks(rest, context)].filter(Boolean).join('\n\n');
}

function writeList({items}, context) {
  const labels = items.map(({label}) => label);
  const bodies = items.map(({blocks}) =>
    writeItemBody(blocks, deeper(context)),
  );
  const written = (label) => escapeText(label, context.preamble);
  if (context.depth >= DEEPEST_LIST) {
    return labels
      .map((label, index) => `${written(label)} ${bodies[index]}`)
      .join('\n\n');
  }

  const isBulleted = labels.every((label) => label === '•');
  const isCounted =
    context.depth === 0 &&
    labels.every((label, index) => label === `${index + 1}.`);
  const lines = labels.map((label, index) => {
    const body = bodies[index].replace(/^\[/, '{[}');
    if (isBulleted || isCounted) return `\\item ${body}`;
    return `\\item[${written(label).replaceAll(']', '{]}')}] ${body}`;
  });
  return environment(isBulleted ? 'itemize' : 'enumerate', lines.join('\n'));
}

function writeCode({text}, {preamble}) {
  const lines = text
    .trimEnd()
    .replaceAll('\t', '    ')
    .split('\n')
    .map((line) => {
      const spaced = escapeText(line, preamble).replace(/^ | (?= )/g, '\\ ');
      // Space at the start of a line is dropped unless a box comes first.
      return `\\texttt{${line.startsWith(' ') ? '\\mbox{}' : ''}${spaced}}`;
    });
  return lines.join('\\newline\n');
}

const BLOCKS = {
  paragraph: ({children}, {preamble}) => writeInlines(children, preamble),
  heading: ({level, children}, {preamble}) =>
    `\\${HEADINGS[level - 1] ?? HEADINGS.at(-1)}*{${writeInlines(children, preamble)}}`,
  list: writeList,
  quote: ({blocks}, context) => {
    const body = writeBlocks(blocks, deeper(context));
    return context.depth >= DEEPEST_LIST ? body : environment('quote', body);
  },
  codeBlock: writeCode,
  mathBlock: (block, {preamble}) => writeDisplayFormula(block, preamble),
  rule: () => '\\rule{\\linewidth}{0.4pt}',
  table: (table, {preamble}) => writeTable(table, preamble),
  gap: ({height}) =>
    `\\vspace{${centimetres(Math.min(height, TEXT_BLOCK.height))}cm}`,
  written: ({text}) => text,
};

/**
 * One of Markdown's blocks, a `gap`, or what is already `written`, with the
 * line ends that part it from the one before.
 */
export function writeBlock(block, before, context) {
  // A blank line before a display would open an empty paragraph.
  const runsOn = block.type === 'mathBlock' && before?.type === 'paragraph';
  return (runsOn ? '\n' : '\n\n') + BLOCKS[block.type](block, context);
}

export function writeBlocks(blocks, context) {
  return blocks
    .map((block, index) => writeBlock(block, blocks[index - 1], context))
    .join('')
    .trimStart();
}
