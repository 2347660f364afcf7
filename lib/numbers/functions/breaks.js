// Each is zero at the places that it names.

export const atZero = (x) => x;
export const atPlusMinusOne = (x) => (x - 1) * (x + 1);
export const atZeroAndPlusMinusOne = (x) => x * atPlusMinusOne(x);

/** sin(πx), exactly zero at whole numbers. */
export function atWholeNumbers(x) {
  const nearest = Math.round(x);
  return (nearest % 2 === 0 ? 1 : -1) * Math.sin(Math.PI * (x - nearest));
}

export const atGammaPoles = (x) => (x > 0 ? x : atWholeNumbers(x));
