import {fireEvent, screen} from '@testing-library/react-native';
import {languages} from '../../lib/app/languages';
import {documentFromBlocks} from '../../lib/document';
import {SearchSheet} from '../../lib/screens/online/SearchSheet';
import {activate, openOnPhone, settle, tap} from './helpers';

jest.mock('../../lib/screens/online/SearchSheet');
jest.useFakeTimers();

const formulaNames = () =>
  screen
    .getAllByTestId('item-formula')
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);

async function editOnPhone(title, latex) {
  await openOnPhone(
    documentFromBlocks({title, blocks: [{kind: 'formula', latex}]}),
  );
  await activate(screen.getByTestId('item-formula'));
}

test('Evaluate asks for a value, and its result reaches the canvas', async () => {
  await editOnPhone('Weight', '2g');
  await tap('Evaluate');
  fireEvent.changeText(screen.getByDisplayValue(''), '9.81');
  await tap('Done');
  await tap('Save');
  expect(formulaNames()).toEqual([expect.stringMatching(/19\D+62$/)]);
});

test('Solve places the answer to the chosen operation', async () => {
  await editOnPhone('Matrices', 'A=\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}');
  await tap('Solve');
  await tap('Matrix operation');
  await tap('Trace');
  await tap('Place on canvas');
  expect(formulaNames()[1]).toMatch(/equals,? 5$/);
});

test('Transform rewrites the part that was touched', async () => {
  await editOnPhone('Angles', '\\cos2x+\\ln(ab)');
  await tap('Transform');
  fireEvent(screen.getByTestId('part-picker'), 'layout', {
    nativeEvent: {layout: {width: 340, height: 88}},
  });
  fireEvent(screen.getByLabelText(/^Selected/), 'responderRelease', {
    nativeEvent: {locationX: 0, locationY: 44},
  });
  await settle();
  expect(screen.queryByText('Logarithm of a product')).toBeNull();
  await tap('Double angle, sine only');
  expect(formulaNames()[1]).toMatch(/^Formula: 1,? minus,? 2,? sine/);
});

test('a sheet that fails closes, and the draft is kept', async () => {
  await editOnPhone('Faults', 'x');
  fireEvent.changeText(screen.getByDisplayValue('x'), 'x+1');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  SearchSheet.mockImplementation(() => {
    throw new Error('A fault of our own');
  });
  await tap('Search');
  logError.mockRestore();
  expect(screen.getByText(languages.en.common.failed)).toBeOnTheScreen();
  await tap('Save');
  expect(formulaNames()).toEqual(['Formula: x, plus, 1']);
});
