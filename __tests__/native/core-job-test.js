import {fireEvent, screen} from '@testing-library/react-native';
import {imageSize} from 'image-size';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {
  BOARD,
  launch,
  launchAndOpen,
  layOut,
  press,
  settle,
  wait,
} from './helpers';
import {choices, disk, layOutBackstage, moveApp, outputs} from './phone';

jest.useFakeTimers();

const SOURCE = String.raw`\section*{Motor térmico}
An engine works between \(T_{h}\) and \(T_{c}\).
\[
\eta=1-\frac{T_{c}}{T_{h}}
\]`;

async function reopen() {
  await moveApp('background');
  screen.unmount();
  await launchAndOpen('Motor térmico');
}

async function importFile() {
  choices.file = {name: 'exam.md', bytes: Buffer.from(SOURCE)};
  await launch();
  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  await press('Import LaTeX');
  await press('Pick file');
  await press('Import');
  await layOut('board', BOARD);
}

async function addFormula(latex) {
  await press('Add formula');
  fireEvent.changeText(screen.getByLabelText('LaTeX'), latex);
  await press('Save');
}

async function drag(from, shift) {
  const {handlers} = getByGestureTestId('board-pan');
  const still = {
    translationX: 0,
    translationY: 0,
    changeX: 0,
    changeY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  const to = {...still, x: from.x + shift.x, y: from.y + shift.y};
  handlers.onBegin(from);
  await wait(50);
  handlers.onStart(to);
  handlers.onChange(to);
  await wait(50);
  handlers.onEnd(to, true);
  handlers.onFinalize();
  await wait(1000);
  await wait(1000);
}

const stored = (name) =>
  JSON.parse([...disk.files].find(([path]) => path.endsWith(name))[1]);

const storedFormula = (latex) =>
  stored('summary.json').line.items.find(
    ({payload}) => payload.latex === latex,
  );

async function exportAs(...options) {
  await press('Export');
  for (const option of options) await press(option, 'radio');
  await press('Share');
  if (options.includes('PNG')) await layOutBackstage();
  await settle();
  return outputs.shared.pop();
}

test('a file is imported, added to, arranged, found again and exported', async () => {
  await importFile();
  expect(screen.getAllByTestId('item-formula')).toHaveLength(1);
  await addFormula('W=Q_h-Q_c');

  await drag({x: 5, y: 700}, {x: 0, y: 10});
  const {canvasZoom, canvasOffsetX, canvasOffsetY} = stored('viewport.json');
  const added = storedFormula('W=Q_h-Q_c');
  await drag(
    {
      x: (added.x + added.width / 2) * canvasZoom + canvasOffsetX,
      y: (added.y + added.height / 2) * canvasZoom + canvasOffsetY,
    },
    {x: 0, y: 200 * canvasZoom},
  );
  await reopen();
  expect(screen.getAllByTestId('item-formula')).toHaveLength(2);
  expect(storedFormula('W=Q_h-Q_c').y).toBeCloseTo(added.y + 200, 0);

  const tex = await exportAs('LaTeX');
  expect(tex.name).toBe('Motor térmico.tex');
  ['An engine works between', '\\frac{T_{c}}{T_{h}}', 'W=Q_h-Q_c'].forEach(
    (text) => expect(tex.bytes.toString()).toContain(text),
  );

  const pdf = await exportAs('PDF', 'Letter');
  expect(pdf).toMatchObject({
    name: 'Motor térmico.pdf',
    mime: 'application/pdf',
  });
  expect(outputs.printed).toMatchObject([
    {width: 612, height: 792, html: expect.stringContaining('<svg')},
  ]);

  const {width, height} = imageSize((await exportAs('PNG', '1×')).bytes);
  expect(imageSize((await exportAs('PNG', '2×')).bytes)).toMatchObject({
    width: width * 2,
    height: height * 2,
  });
}, 180000);

test('with storage full a notice stays, and export works once there is room', async () => {
  await importFile();
  disk.isFull = true;
  await addFormula('W=Q_h-Q_c');
  await wait(10000);
  expect(
    screen.getByText(/Your latest changes are not saved/),
  ).toBeOnTheScreen();

  disk.isFull = false;
  expect((await exportAs('LaTeX')).bytes.toString()).toContain('W=Q_h-Q_c');
  expect(screen.queryByText(/Your latest changes are not saved/)).toBeNull();
});
