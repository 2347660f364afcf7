import {readSource} from '../../lib/import';

const CONTENTS = {
  text: ({markdown}) => markdown,
  formula: ({latex}) => `⟦${latex.replace(/\s+/g, ' ')}⟧`,
  figure: ({name, caption}) => `▣${name}|${caption}`,
};

/** One line for each block: a > for each list level, its label, contents and number. */
export const outline = (source, options = {liftInline: false}) =>
  readSource(source, options).blocks.map((block) =>
    [
      '>'.repeat(block.depth),
      block.label,
      CONTENTS[block.kind](block),
      block.number,
    ]
      .filter(Boolean)
      .join(' '),
  );

export const texFile = (body, preamble = '') =>
  `\\documentclass{article}\n${preamble}\n\\begin{document}\n${body}\n\\end{document}`;
