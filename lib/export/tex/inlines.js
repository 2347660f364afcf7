import {escapeText} from './characters';
import {writeInlineFormula} from './formula';

const styled = (command) => (inline, preamble) =>
  `\\${command}{${writeInlines(inline.children, preamble)}}`;

const INLINES = {
  text: ({text}, preamble) =>
    escapeText(text.replace(/(?<!\s)\s*\n\s*/g, '\n'), preamble),
  math: writeInlineFormula,
  code: ({text}, preamble) => `\\texttt{${escapeText(text, preamble)}}`,
  strong: styled('textbf'),
  emphasis: styled('emph'),
  strike: (inline, preamble) => {
    preamble.packages.add('ulem');
    return styled('sout')(inline, preamble);
  },
  link: ({children}, preamble) => writeInlines(children, preamble),
  image: ({alt}, preamble) => escapeText(alt, preamble),
  break: () => '\\newline\n',
};

export function writeInlines(inlines, preamble) {
  const text = inlines
    .map((inline) => INLINES[inline.type](inline, preamble))
    .join('');
  // A line can't end before it has begun.
  return inlines[0]?.type === 'break' ? `\\mbox{}${text}` : text;
}
