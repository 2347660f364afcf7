export const calculus = [
  {
    id: 'limits',
    meanings: {
      x: 'variable',
      n: 'variable',
      e: 'euler',
      f: 'function',
      h: 'step',
    },
    formulas: {
      derivativeDefinition: {
        latex: "f'(x)=\\lim_{h\\to0}\\frac{f(x+h)-f(x)}{h}",
      },
      sineLimit: {
        latex: '\\lim_{x\\to0}\\frac{\\sin(ax)}{x}=a',
        meanings: {a: 'constant', x: 'radians'},
      },
      eulerLimit: {
        latex: '\\lim_{n\\to\\infty}\\left(1+\\frac{x}{n}\\right)^n=e^x',
      },
      logarithmLimit: {
        latex: '\\lim_{x\\to0}\\frac{a^x-1}{x}=\\ln a',
        when: 'a>0',
        meanings: {a: 'base'},
      },
    },
  },
  {
    id: 'differentiation',
    meanings: {
      x: 'variable',
      f: 'function',
      g: 'function',
      c: 'constant',
      n: 'exponent',
    },
    formulas: {
      constantMultiple: {latex: "\\frac{d}{dx}\\left(cf(x)\\right)=cf'(x)"},
      sumRule: {latex: "\\frac{d}{dx}\\left(f(x)+g(x)\\right)=f'(x)+g'(x)"},
      productRule: {
        latex: "\\frac{d}{dx}\\left(f(x)g(x)\\right)=f'(x)g(x)+f(x)g'(x)",
      },
      quotientRule: {
        latex:
          "\\frac{d}{dx}\\frac{f(x)}{g(x)}=\\frac{f'(x)g(x)-f(x)g'(x)}{g(x)^2}",
        when: 'g(x)\\ne0',
      },
      chainRule: {latex: "\\frac{d}{dx}f(g(x))=f'(g(x))\\,g'(x)"},
      powerRule: {latex: '\\frac{d}{dx}x^n=nx^{n-1}'},
    },
  },
  {
    id: 'derivatives',
    meanings: {x: 'variable', e: 'euler', a: 'base', b: 'logBase'},
    formulas: {
      rootDerivative: {
        latex: '\\frac{d}{dx}\\sqrt{x}=\\frac{1}{2\\sqrt{x}}',
        when: 'x>0',
      },
      exponentialDerivative: {latex: '\\frac{d}{dx}e^x=e^x'},
      anyBaseDerivative: {latex: '\\frac{d}{dx}a^x=a^x\\ln a', when: 'a>0'},
      lnDerivative: {latex: '\\frac{d}{dx}\\ln x=\\frac{1}{x}', when: 'x>0'},
      logDerivative: {
        latex: '\\frac{d}{dx}\\log_b x=\\frac{1}{x\\ln b}',
        when: 'x>0',
      },
      sineDerivative: {
        latex: '\\frac{d}{dx}\\sin x=\\cos x',
        meanings: {x: 'radians'},
      },
      cosineDerivative: {
        latex: '\\frac{d}{dx}\\cos x=-\\sin x',
        meanings: {x: 'radians'},
      },
      tangentDerivative: {
        latex: '\\frac{d}{dx}\\tan x=\\frac{1}{\\cos^2x}',
        meanings: {x: 'radians'},
      },
      arcsineDerivative: {
        latex: '\\frac{d}{dx}\\arcsin x=\\frac{1}{\\sqrt{1-x^2}}',
        when: '|x|<1',
      },
      arccosineDerivative: {
        latex: '\\frac{d}{dx}\\arccos x=-\\frac{1}{\\sqrt{1-x^2}}',
        when: '|x|<1',
      },
      arctangentDerivative: {latex: '\\frac{d}{dx}\\arctan x=\\frac{1}{1+x^2}'},
      sinhDerivative: {latex: '\\frac{d}{dx}\\sinh x=\\cosh x'},
      coshDerivative: {latex: '\\frac{d}{dx}\\cosh x=\\sinh x'},
    },
  },
  {
    id: 'integrals',
    meanings: {
      x: 'variable',
      C: 'integrationConstant',
      n: 'exponent',
      e: 'euler',
      a: 'constant',
      f: 'function',
      g: 'function',
    },
    formulas: {
      powerIntegral: {
        latex: '\\int x^n\\,dx=\\frac{x^{n+1}}{n+1}+C',
        when: 'n\\ne-1',
      },
      reciprocalIntegral: {latex: '\\int\\frac{1}{x}\\,dx=\\ln|x|+C'},
      exponentialIntegral: {
        latex: '\\int e^{ax}\\,dx=\\frac{e^{ax}}{a}+C',
        when: 'a\\ne0',
      },
      anyBaseIntegral: {
        latex: '\\int a^x\\,dx=\\frac{a^x}{\\ln a}+C',
        when: 'a>0,\\ a\\ne1',
        meanings: {a: 'base'},
      },
      lnIntegral: {latex: '\\int\\ln x\\,dx=x\\ln x-x+C', when: 'x>0'},
      sineIntegral: {
        latex: '\\int\\sin x\\,dx=-\\cos x+C',
        meanings: {x: 'radians'},
      },
      cosineIntegral: {
        latex: '\\int\\cos x\\,dx=\\sin x+C',
        meanings: {x: 'radians'},
      },
      tangentIntegral: {
        latex: '\\int\\tan x\\,dx=-\\ln\\left|\\cos x\\right|+C',
        meanings: {x: 'radians'},
      },
      arctangentIntegral: {
        latex:
          '\\int\\frac{1}{a^2+x^2}\\,dx=\\frac{1}{a}\\arctan\\frac{x}{a}+C',
        when: 'a\\ne0',
      },
      arcsineIntegral: {
        latex: '\\int\\frac{1}{\\sqrt{a^2-x^2}}\\,dx=\\arcsin\\frac{x}{a}+C',
        when: '|x|<a',
      },
      byParts: {latex: "\\int f(x)g'(x)\\,dx=f(x)g(x)-\\int f'(x)g(x)\\,dx"},
    },
  },
  {
    id: 'definiteIntegrals',
    meanings: {
      x: 'variable',
      f: 'function',
      a: 'lowerLimit',
      b: 'upperLimit',
      pi: 'pi',
      e: 'euler',
      M: 'meanValue',
      l: 'arcLength',
      V: 'solidVolume',
    },
    formulas: {
      fundamentalTheorem: {latex: "\\int_a^b f'(x)\\,dx=f(b)-f(a)"},
      meanValue: {latex: 'M=\\frac{1}{b-a}\\int_a^b f(x)\\,dx', when: 'a<b'},
      curveLength: {latex: "l=\\int_a^b\\sqrt{1+f'(x)^2}\\,dx", when: 'a<b'},
      revolutionVolume: {latex: 'V=\\pi\\int_a^b f(x)^2\\,dx', when: 'a<b'},
      gaussianIntegral: {
        latex: '\\int_{-\\infty}^{\\infty}e^{-x^2}\\,dx=\\sqrt{\\pi}',
      },
    },
  },
  {
    id: 'series',
    meanings: {x: 'variable', n: 'index', e: 'euler'},
    formulas: {
      geometricSeries: {
        latex: '\\frac{1}{1-x}=\\sum_{n=0}^{\\infty}x^n',
        when: '|x|<1',
      },
      exponentialSeries: {latex: 'e^x=\\sum_{n=0}^{\\infty}\\frac{x^n}{n!}'},
      sineSeries: {
        latex: '\\sin x=\\sum_{n=0}^{\\infty}\\frac{(-1)^nx^{2n+1}}{(2n+1)!}',
        meanings: {x: 'radians'},
      },
      cosineSeries: {
        latex: '\\cos x=\\sum_{n=0}^{\\infty}\\frac{(-1)^nx^{2n}}{(2n)!}',
        meanings: {x: 'radians'},
      },
      logarithmSeries: {
        latex: '\\ln(1+x)=\\sum_{n=1}^{\\infty}\\frac{(-1)^{n+1}x^n}{n}',
        when: '-1<x\\le1',
      },
    },
  },
];
