export const trigonometry = [
  {
    id: 'rightTriangles',
    meanings: {
      a: 'oppositeLeg',
      b: 'adjacentLeg',
      c: 'hypotenuse',
      alpha: 'acuteAngle',
    },
    formulas: {
      pythagoras: {latex: 'c=\\sqrt{a^2+b^2}', meanings: {a: 'leg', b: 'leg'}},
      sine: {latex: '\\sin\\alpha=\\frac{a}{c}'},
      cosine: {latex: '\\cos\\alpha=\\frac{b}{c}'},
      tangent: {latex: '\\tan\\alpha=\\frac{a}{b}'},
    },
  },
  {
    id: 'basicIdentities',
    meanings: {x: 'anyAngle', pi: 'pi'},
    formulas: {
      pythagoreanIdentity: {latex: '\\sin^2x+\\cos^2x=1'},
      tangentQuotient: {latex: '\\tan x=\\frac{\\sin x}{\\cos x}'},
      cotangent: {latex: '\\cot x=\\frac{\\cos x}{\\sin x}'},
      secant: {latex: '\\sec x=\\frac{1}{\\cos x}'},
      cosecant: {latex: '\\csc x=\\frac{1}{\\sin x}'},
      secantSquared: {latex: '\\sec^2x=1+\\tan^2x'},
      cosecantSquared: {latex: '\\csc^2x=1+\\cot^2x'},
      oddSine: {latex: '\\sin(-x)=-\\sin x'},
      evenCosine: {latex: '\\cos(-x)=\\cos x'},
      complement: {
        latex: '\\sin\\left(\\frac{\\pi}{2}-x\\right)=\\cos x',
        meanings: {x: 'radians'},
      },
      supplement: {latex: '\\sin(\\pi-x)=\\sin x', meanings: {x: 'radians'}},
    },
  },
  {
    id: 'angleSums',
    meanings: {alpha: 'anyAngle', beta: 'anyAngle'},
    formulas: {
      sineOfSum: {
        latex:
          '\\sin(\\alpha+\\beta)=\\sin\\alpha\\cos\\beta+\\cos\\alpha\\sin\\beta',
      },
      sineOfDifference: {
        latex:
          '\\sin(\\alpha-\\beta)=\\sin\\alpha\\cos\\beta-\\cos\\alpha\\sin\\beta',
      },
      cosineOfSum: {
        latex:
          '\\cos(\\alpha+\\beta)=\\cos\\alpha\\cos\\beta-\\sin\\alpha\\sin\\beta',
      },
      cosineOfDifference: {
        latex:
          '\\cos(\\alpha-\\beta)=\\cos\\alpha\\cos\\beta+\\sin\\alpha\\sin\\beta',
      },
      tangentOfSum: {
        latex:
          '\\tan(\\alpha+\\beta)=\\frac{\\tan\\alpha+\\tan\\beta}{1-\\tan\\alpha\\tan\\beta}',
      },
      tangentOfDifference: {
        latex:
          '\\tan(\\alpha-\\beta)=\\frac{\\tan\\alpha-\\tan\\beta}{1+\\tan\\alpha\\tan\\beta}',
      },
    },
  },
  {
    id: 'multipleAngles',
    meanings: {x: 'anyAngle'},
    formulas: {
      doubleSine: {latex: '\\sin2x=2\\sin x\\cos x'},
      doubleCosine: {latex: '\\cos2x=\\cos^2x-\\sin^2x'},
      doubleTangent: {latex: '\\tan2x=\\frac{2\\tan x}{1-\\tan^2x}'},
      tripleSine: {latex: '\\sin3x=3\\sin x-4\\sin^3x'},
      tripleCosine: {latex: '\\cos3x=4\\cos^3x-3\\cos x'},
      halfSine: {latex: '\\sin^2\\frac{x}{2}=\\frac{1-\\cos x}{2}'},
      halfCosine: {latex: '\\cos^2\\frac{x}{2}=\\frac{1+\\cos x}{2}'},
      halfTangent: {latex: '\\tan\\frac{x}{2}=\\frac{\\sin x}{1+\\cos x}'},
    },
  },
  {
    id: 'sumsAndProducts',
    meanings: {alpha: 'anyAngle', beta: 'anyAngle'},
    formulas: {
      sumOfSines: {
        latex:
          '\\sin\\alpha+\\sin\\beta=2\\sin\\frac{\\alpha+\\beta}{2}\\cos\\frac{\\alpha-\\beta}{2}',
      },
      differenceOfSines: {
        latex:
          '\\sin\\alpha-\\sin\\beta=2\\cos\\frac{\\alpha+\\beta}{2}\\sin\\frac{\\alpha-\\beta}{2}',
      },
      sumOfCosines: {
        latex:
          '\\cos\\alpha+\\cos\\beta=2\\cos\\frac{\\alpha+\\beta}{2}\\cos\\frac{\\alpha-\\beta}{2}',
      },
      differenceOfCosines: {
        latex:
          '\\cos\\alpha-\\cos\\beta=-2\\sin\\frac{\\alpha+\\beta}{2}\\sin\\frac{\\alpha-\\beta}{2}',
      },
      productOfSines: {
        latex:
          '\\sin\\alpha\\sin\\beta=\\frac{\\cos(\\alpha-\\beta)-\\cos(\\alpha+\\beta)}{2}',
      },
      productOfCosines: {
        latex:
          '\\cos\\alpha\\cos\\beta=\\frac{\\cos(\\alpha-\\beta)+\\cos(\\alpha+\\beta)}{2}',
      },
      sineTimesCosine: {
        latex:
          '\\sin\\alpha\\cos\\beta=\\frac{\\sin(\\alpha+\\beta)+\\sin(\\alpha-\\beta)}{2}',
      },
    },
  },
  {
    id: 'triangles',
    meanings: {
      a: 'side',
      b: 'side',
      c: 'side',
      alpha: 'angleFacingA',
      beta: 'angleFacingB',
      gamma: 'angleFacingC',
      A: 'figureArea',
      s: 'semiperimeter',
      R: 'circumradius',
      r: 'circleRadius',
      theta: 'radians',
      l: 'arcLength',
    },
    formulas: {
      lawOfSines: {latex: '\\frac{a}{\\sin\\alpha}=\\frac{b}{\\sin\\beta}'},
      lawOfCosines: {latex: 'c^2=a^2+b^2-2ab\\cos\\gamma'},
      triangleArea: {latex: 'A=\\frac{ab\\sin\\gamma}{2}'},
      heron: {latex: 'A=\\sqrt{s(s-a)(s-b)(s-c)}'},
      circumradius: {latex: 'R=\\frac{a}{2\\sin\\alpha}'},
      circularArc: {latex: 'l=r\\theta'},
      sectorArea: {latex: 'A=\\frac{r^2\\theta}{2}'},
    },
  },
];
