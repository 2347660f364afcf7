import {screen, within} from '@testing-library/react-native';
import {max, sum} from 'd3-array';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import {documentFromBlocks} from '../../lib/document';
import {BOARD, activate, openOnPhone, settle} from './helpers';

jest.useFakeTimers();

const section = [
  {kind: 'text', markdown: 'A long paragraph about $x^2$. '.repeat(150)},
  ...Array(10).fill({kind: 'formula', latex: '\\frac{a+b}{c}', number: '(1)'}),
];

async function pinch(factor) {
  const {handlers} = getByGestureTestId('board-pan');
  const fingers = (span) => ({
    allTouches: [-1, 1].map((side) => ({x: 195 + side * span, y: 400})),
  });
  handlers.onBegin({x: 195, y: 400});
  handlers.onTouchesDown(fingers(20));
  handlers.onTouchesMove(fingers(20 * factor));
  handlers.onFinalize();
  await settle();
}

test.each([
  ['25%', 0.1],
  ['400%', 9],
])(
  'at %s the Svgs are small, and together a few screens',
  async (zoom, factor) => {
    const blocks = Array(12).fill(section).flat();
    await openOnPhone(documentFromBlocks({title: 'Long notes', blocks}));
    await pinch(factor);
    expect(screen.getByText(zoom)).toBeOnTheScreen();

    const areas = within(screen.getByTestId('board'))
      .UNSAFE_getAllByType(Svg)
      .map(({props}) => props.width * props.height);
    const screens = sum(areas) / (BOARD.width * BOARD.height);
    expect(max(areas)).toBeLessThanOrEqual(512 * 256);
    expect(screens).toBeGreaterThan(0.1);
    expect(screens).toBeLessThan(6);
  },
);

test('an item that cannot be drawn leaves the others in reach', async () => {
  const document = documentFromBlocks({
    title: 'Damaged',
    blocks: section.slice(1, 3),
  });
  const [first, second] = document.items;
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const damaged = {...first, payload: {...first.payload, label: 7}};
  await openOnPhone({...document, items: [damaged, second]});
  logError.mockRestore();
  expect(
    screen.getByText('This item can’t be shown', {includeHiddenElements: true}),
  ).toBeOnTheScreen();

  await activate(screen.getAllByTestId('item-formula')[1]);
  expect(screen.getByDisplayValue('\\frac{a+b}{c}')).toBeOnTheScreen();
});
