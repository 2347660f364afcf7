const angleAt = ([x, y], [x1, y1], [x2, y2]) =>
  Math.abs(Math.atan2(y1 - y, x1 - x) - Math.atan2(y2 - y, x2 - x));

// The 13-14-15 triangle, whose circumcentre is (7, 4.125).
const [A, B, C] = [
  [0, 0],
  [14, 0],
  [5, 12],
];

/** Values that satisfy the maths formulas that aren't identities. */
export const EXAMPLES = [
  {
    ids: [
      'quadraticFormula',
      'discriminant',
      'sumOfRoots',
      'productOfRoots',
      'vertex',
    ],
    values: {a: 2, b: -16, c: 30, x: 5, x_1: 5, x_2: 3, D: 16, x_v: 4},
  },
  {
    ids: ['arithmeticTerm', 'arithmeticSum'],
    values: {a_1: 3, d: 5, n: 4, a_n: 18, S_n: 3 + 8 + 13 + 18},
  },
  {
    ids: ['geometricTerm', 'geometricSum'],
    values: {a_1: 5, r: 3, n: 4, a_n: 135, S_n: 5 + 15 + 45 + 135},
  },
  {ids: ['compoundInterest'], values: {P: 1000, r: 0.1, n: 3, A: 1331}},
  {ids: ['permutations'], values: {n: 7, k: 3, P: 7 * 6 * 5}},
  {
    ids: ['pythagoras', 'sine', 'cosine', 'tangent'],
    values: {a: 5, b: 12, c: 13, alpha: Math.atan2(5, 12)},
  },
  {
    ids: [
      'lawOfSines',
      'lawOfCosines',
      'triangleArea',
      'heron',
      'circumradius',
    ],
    values: {
      a: 15,
      b: 13,
      c: 14,
      s: 21,
      A: (14 * 12) / 2,
      R: Math.hypot(7, 4.125),
      alpha: angleAt(A, B, C),
      beta: angleAt(B, A, C),
      gamma: angleAt(C, A, B),
    },
  },
  {
    ids: ['circularArc', 'sectorArea'],
    values: {r: 3, theta: 2 * Math.PI, l: 6 * Math.PI, A: 9 * Math.PI},
  },
  {
    // The line sweeps a cone of radius 3 and height 4.
    ids: ['meanValue', 'curveLength', 'revolutionVolume'],
    values: {f: '0.75x', a: 0, b: 4, M: 1.5, l: 5, V: 12 * Math.PI},
  },
];
