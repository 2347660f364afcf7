import {
  geometryOf,
  runCommand,
  spanOfRow,
  startEditing,
} from '../../lib/editor';
import {placesIn} from '../../lib/editor/places';
import {typesetFormula} from '../../lib/typeset';

const {raw} = String;
const SIZE = 24;

function laidOut(latex, maxWidth) {
  const history = startEditing(latex);
  const {root} = history.present;
  const picture = typesetFormula(latex, {
    fontSize: SIZE,
    boxes: true,
    maxWidth,
  });
  return {history, root, picture, geometry: geometryOf(root, picture, SIZE)};
}

test.each([
  raw`x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`,
  raw`\int_{}^{}{}\,dx`,
  raw`\sum\limits_{k=1}^n k`,
  raw`\begin{pmatrix}&2\\3&\end{pmatrix}`,
  raw`\begin{cases}\\\end{cases}`,
  raw`\sin\left(\right)+\sqrt[]{}`,
  'a+b+c+d+e+f+g+h+i+j+k+l+m',
])('a tap on any caret of %s puts the caret there', (latex) => {
  const {root, geometry} = laidOut(latex, 300);
  for (const place of placesIn(root)) {
    const caret = geometry.caretAt(place);
    const tapped = geometry.placeNear({
      x: caret.x,
      y: caret.y + caret.height / 2,
    });
    const found = geometry.caretAt(tapped);
    expect(Math.hypot(found.x - caret.x, found.y - caret.y)).toBeLessThan(
      SIZE / 4,
    );
  }
});

test.each([
  ['a', raw`\frac{a7}{b}+x^2`],
  ['b', raw`\frac{a}{b7}+x^2`],
  ['x', raw`\frac{a}{b}+x7^2`],
  ['2', raw`\frac{a}{b}+x^{27}`],
])('a tap on the right of %s types after it', (char, expected) => {
  const {history, picture, geometry} = laidOut(raw`\frac{a}{b}+x^2`);
  const {x, y, size} = picture.marks.find((mark) => mark.char === char);
  const place = geometry.placeNear({x: x + 0.4 * size, y: y - 0.25 * size});
  const moved = runCommand(history, 'moveTo', place);
  expect(runCommand(moved, 'type', '7').present.latex).toBe(expected);
});

test('a selection has one box on each line', () => {
  const {root, geometry} = laidOut('a+b+c=d+e+f', 160);
  expect(geometry.boxesOfSpan(spanOfRow(root))).toHaveLength(2);
});
