/** The steps of a picture's path: `{command, numbers}`, with absolute M, L, C or Z. */
export const stepsOf = (d) =>
  (d.match(/[MLCZ][^MLCZ]*/g) ?? []).map((step) => ({
    command: step[0],
    numbers: step.slice(1).split(/[ ,]+/).filter(Boolean).map(Number),
  }));
