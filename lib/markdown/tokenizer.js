import MarkdownIt from 'markdown-it';
import {listItem} from './rules/list-items';
import {blockMath, inlineMath} from './rules/maths';
import {deepLine} from './rules/nesting';
import {styleTag} from './rules/tags';

const INTERRUPTS = {alt: ['paragraph', 'blockquote']};

// Indented prose is not code, and "[1]: …" is a footnote to show.
export const tokenizer = new MarkdownIt().disable(['code', 'reference']);

tokenizer.block.ruler.at('list', listItem, INTERRUPTS);
tokenizer.block.ruler.before('table', 'math_block', blockMath, INTERRUPTS);
tokenizer.block.ruler.before('math_block', 'deep_line', deepLine);
tokenizer.inline.ruler.after('text', 'math', inlineMath);
tokenizer.inline.ruler.before('autolink', 'style_tag', styleTag);

// CommonMark leaves the stars of "**解：**因为" and "**Note:**text" showing.
tokenizer.inline.State = class extends tokenizer.inline.State {
  scanDelims(start, canSplitWord) {
    const run = super.scanDelims(start, canSplitWord);
    if (canSplitWord && run.length === 2) {
      run.can_close ||= /[.:!?)\u3001-\u303f\uff01-\uff1f”]/.test(
        this.src.charAt(start - 1),
      );
      run.can_open ||= /[“（《「【]/.test(this.src.charAt(start + 2));
    }
    return run;
  }
};
