import {functionOf} from '../../lib/algebra';
import {parseFormula} from '../../lib/latex';
import {
  Complex,
  FUNCTIONS,
  functionNamed,
  functionSpelled,
} from '../../lib/numbers';

const rowsWith = (field) =>
  FUNCTIONS.filter((row) => row[field] && row.arity[0] === 1);
const domainOf = ({real}) =>
  [-2.3, -0.4, 0.3, 1.7].filter((x) => Number.isFinite(real(x)));

test('no two functions share a spelling', () => {
  FUNCTIONS.forEach((row) =>
    row.spellings.forEach((word) => expect(functionSpelled(word)).toBe(row)),
  );
});

test.each(rowsWith('complex'))('$name agrees with its real value', (row) => {
  domainOf(row).forEach((x) => {
    expect(
      Complex.abs(
        Complex.sub(row.complex(Complex.of(x)), Complex.of(row.real(x))),
      ),
    ).toBeLessThan(1e-12);
  });
});

test.each(rowsWith('inverse'))(
  '$name undoes its inverse',
  ({complex, inverse}) => {
    [
      Complex.of(0.3, 0.8),
      Complex.of(-2, -0.5),
      Complex.of(3),
      Complex.of(-0.5),
    ].forEach((z) => {
      expect(
        Complex.abs(Complex.sub(complex(functionNamed(inverse).complex(z)), z)),
      ).toBeLessThan(1e-12);
    });
  },
);

test.each(rowsWith('derivative'))(
  '$name has the slope that its row gives',
  (row) => {
    const {realAt} = functionOf(parseFormula(row.derivative).ast, ['x']);
    domainOf(row).forEach((x) => {
      expect(realAt(x)).toBeCloseTo(
        (row.real(x + 1e-6) - row.real(x - 1e-6)) / 2e-6,
        6,
      );
    });
  },
);
