import {
  blockSource,
  editBlock,
  keepOriginal,
  readSource,
} from '../../lib/import';
import {outline} from './outline';

test.each([
  '\\frac{a}{b}\nThis is a ratio.',
  'This is a ratio.\n$\\frac{a}{b}$',
  'The ratio \\frac{a}{b} is small.',
  'The ratio $\\frac{a}{b}$ is small.',
])('%j gives one formula and one text', (source) => {
  const {blocks} = readSource(source);
  expect(blocks.map(({kind}) => kind).sort()).toEqual(['formula', 'text']);
  expect(blocks.find(({latex}) => latex).latex).toBe('\\frac{a}{b}');
});

test('lifting copies inline formulas, but not lone symbols', () => {
  const source = 'If $x_1$ and $\\alpha$ give $x=2$ then $$y=1$$';
  expect(readSource(source).liftInline).toBe(false);
  expect(outline(source, {liftInline: true})).toEqual([
    'If $x_1$ and $\\alpha$ give $x=2$ then',
    '⟦x=2⟧',
    '⟦y=1⟧',
  ]);
});

test.each([
  ['$$\\frac{1}{x$$', '\\frac{1}{x}', '\\frac{1}{x'],
  ['Take $a\\_{n}$ now.', 'Take $a_{n}$ now.', 'Take $a\\_{n}$ now.'],
])('the repair of %j can be undone', (source, repaired, original) => {
  const [block] = readSource(source).blocks;
  expect(blockSource(block)).toBe(repaired);
  expect(block.repairs).toHaveLength(1);
  expect(blockSource(keepOriginal(block))).toBe(original);
  expect(editBlock(block, 'x').repairs).toEqual([]);
});
