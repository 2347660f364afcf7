import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Quadrille} from '../../lib/app';
import {documentFromBlocks} from '../../lib/document';
import {phonePlatform} from '../../lib/platform/phone';
import {createStore} from '../../lib/store';
import './phone';

jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));

async function press(text) {
  fireEvent.press(screen.getByText(text));
  await settle();
}

const formulaNames = () =>
  screen
    .getAllByTestId('item-formula')
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);

async function editOnPhone(title, latex) {
  const store = createStore(phonePlatform);
  await store.load();
  await store.create(
    documentFromBlocks({title, blocks: [{kind: 'formula', latex}]}),
  );
  render(<Quadrille platform={phonePlatform} />);
  await settle();
  await settle();
  await press(title);
  fireEvent(screen.getByTestId('item-formula'), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
  await settle();
}

test('Evaluate asks for a value, and its result reaches the canvas', async () => {
  await editOnPhone('Weight', '2g');
  await press('Evaluate');
  fireEvent.changeText(screen.getByDisplayValue(''), '9.81');
  await press('Done');
  await press('Save');
  expect(formulaNames()).toEqual([expect.stringMatching(/19\D+62$/)]);
});

test('Solve places the answer to the chosen operation', async () => {
  await editOnPhone('Matrices', 'A=\\begin{pmatrix}1&2\\\\3&4\\end{pmatrix}');
  await press('Solve');
  await press('Matrix operation');
  await press('Trace');
  await press('Place on canvas');
  expect(formulaNames()[1]).toMatch(/equals,? 5$/);
});

test('Transform rewrites the part that was touched', async () => {
  await editOnPhone('Angles', '\\cos2x+\\ln(ab)');
  await press('Transform');
  fireEvent(screen.getByTestId('part-picker'), 'layout', {
    nativeEvent: {layout: {width: 340, height: 88}},
  });
  fireEvent(screen.getByLabelText(/^Selected/), 'responderRelease', {
    nativeEvent: {locationX: 0, locationY: 44},
  });
  await settle();
  expect(screen.queryByText('Logarithm of a product')).toBeNull();
  await press('Double angle, sine only');
  expect(formulaNames()[1]).toMatch(/^Formula: 1,? minus,? 2,? sine/);
});
