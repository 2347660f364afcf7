import {BULLET, mayBeInitial} from './rules/list-items';
import {hideBars, showBars} from './rules/maths';
import {backticksAround, writeInlines, writeOneLine} from './write-inlines';

const ALIGNMENT_RULES = {left: ':--', center: ':-:', right: '--:'};

const writeCell = (inlines) =>
  showBars(hideBars(writeOneLine(inlines)).replaceAll('|', '\\|'));

const writeTableRow = (cells) => `| ${cells.join(' | ')} |`;

function writeItem({label, blocks}) {
  const marker = label === BULLET ? '-' : label;
  const indent = ' '.repeat(marker.length + 1);
  const content = writeMarkdown(blocks).replace(/\n(?=.)/g, `\n${indent}`);
  const gap = mayBeInitial(`${marker} ${content}`) ? '  ' : ' ';
  const item = content ? marker + gap + content : marker;
  // Three bullets in a row would be a rule.
  return /^- - -(?:\n|$)/.test(item) ? item.replace('-', '+') : item;
}

const BLOCKS = {
  paragraph: ({children}) => writeInlines(children),
  heading: ({level, children}) =>
    `${'#'.repeat(level)} ${writeOneLine(children).replace(/#$/, '\\#')}`,
  list: ({items}) => items.map(writeItem).join('\n'),
  quote: ({blocks}) => writeMarkdown(blocks).replace(/^/gm, '> '),
  codeBlock({language, text}) {
    const fence = backticksAround(text, 3);
    return `${fence}${language?.replaceAll('`', '') ?? ''}\n${text}\n${fence}`;
  },
  mathBlock: ({latex}) => `$$\n${latex}\n$$`,
  rule: () => '***',
  table: ({align, header, rows}) =>
    [
      header.map(writeCell),
      header.map((_, column) => ALIGNMENT_RULES[align[column]] ?? '---'),
      ...rows.map((cells) => cells.map(writeCell)),
    ]
      .map(writeTableRow)
      .join('\n'),
};

/** Markdown that reads back as these blocks. */
export function writeMarkdown(blocks) {
  return blocks.map((block) => BLOCKS[block.type](block)).join('\n\n');
}
