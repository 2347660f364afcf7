import {readingOrder} from '../../document';
import {plainText} from '../../markdown';
import {writerOf} from '../writer';
import {writeBlock} from './blocks';
import {escapeText} from './characters';
import {writeInlines} from './inlines';
import {blocksOf, partsOf} from './items';
import {outlineOf} from './outline';
import {Preamble} from './preamble';
import {typefaceFor} from './typefaces';

function* tex({title, items}, {images}) {
  const preamble = new Preamble(typefaceFor(JSON.stringify([title, items])));
  const context = {preamble, images, figures: new Map(), depth: 0};

  const parts = [];
  for (const whole of readingOrder(partsOf(items))) {
    parts.push({...whole, blocks: yield* blocksOf(whole, context)});
    yield 0;
  }
  const blocks = outlineOf(parts);

  // A first heading that says the title is the title.
  const showsTitle =
    blocks[0]?.type === 'heading' &&
    blocks[0].level === 1 &&
    plainText(blocks[0].children) === title;
  const writtenTitle = showsTitle
    ? writeInlines(blocks.shift().children, preamble)
    : escapeText(title, preamble);

  let body = showsTitle ? '\n\\maketitle' : '';
  for (let index = 0; index < blocks.length; index++) {
    body += writeBlock(blocks[index], blocks[index - 1], context);
    yield index / blocks.length;
  }

  const text = `${preamble}

\\title{${writtenTitle}}
\\author{}
\\date{}

\\begin{document}${body}

\\end{document}
`;
  return {text, files: [...context.figures.values()]};
}

/** Gives `{text, files}`: the .tex, and the figures that it names, as `{name, bytes}`. */
export const writeTex = writerOf(tex);
