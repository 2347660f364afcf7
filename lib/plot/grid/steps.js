/** `count` evenly spaced values, both ends included. */
export const evenSteps = (min, max, count) =>
  Float64Array.from({length: count}, (_, step) => {
    const share = step / (count - 1);
    return min * (1 - share) + max * share;
  });
