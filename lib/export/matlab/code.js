// A piece of code is `{text, binding, size}`: how tightly it holds together,
// and `[rows, columns]` if its value is a matrix.

export const BINDING = {
  logic: 0,
  comparison: 1,
  sum: 2,
  product: 3,
  power: 4,
  atom: 5,
};

export const atom = (text, size) => ({text, binding: BINDING.atom, size});

export const bracketed = ({text, binding}, least) =>
  binding < least ? `(${text})` : text;

export const called = (name, args, size) =>
  atom(`${name}(${args.map(({text}) => text).join(', ')})`, size);

/** Every operator of MATLAB groups to the left, powers too. */
export const joined = (left, operator, right, binding, size) => ({
  text: bracketed(left, binding) + operator + bracketed(right, binding + 1),
  binding,
  size,
});

export const isVector = ({size}) => size?.includes(1) ?? false;
