import {documentFromBlocks} from '../../lib/document';
import {writeTex} from '../../lib/export';
import {readSource} from '../../lib/import';
import {outline} from './outline';

test.each([
  '## Sums\n\nAdd **5%** of $x_1$ & pay \\$3 -- or *not*.',
  '1. Solve\n   a) $x^2=4$\n   b) $|x|=1$\n2. Why?',
  'A. Paris\nB. Rome\n\nJ. Thomson knew.',
  '$$\\begin{aligned}a&=1\\\\b&=2\\end{aligned}\\tag{3}$$',
  '| Side | $x$ |\n| :-- | --: |\n| left | $\\frac{1}{6}$ |',
])('our own .tex of %j imports as the same blocks', async (source) => {
  const {blocks} = readSource(source, {liftInline: false});
  const {text} = await writeTex(documentFromBlocks({title: 'Sheet', blocks}));
  expect(outline(text)).toEqual(outline(source));
});
