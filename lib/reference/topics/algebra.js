export const algebra = [
  {
    id: 'products',
    meanings: {a: 'anyNumber', b: 'anyNumber', c: 'anyNumber', x: 'anyNumber'},
    formulas: {
      squareOfSum: {latex: '(a+b)^2=a^2+2ab+b^2'},
      squareOfDifference: {latex: '(a-b)^2=a^2-2ab+b^2'},
      differenceOfSquares: {latex: 'a^2-b^2=(a-b)(a+b)'},
      cubeOfSum: {latex: '(a+b)^3=a^3+3a^2b+3ab^2+b^3'},
      cubeOfDifference: {latex: '(a-b)^3=a^3-3a^2b+3ab^2-b^3'},
      sumOfCubes: {latex: 'a^3+b^3=(a+b)(a^2-ab+b^2)'},
      differenceOfCubes: {latex: 'a^3-b^3=(a-b)(a^2+ab+b^2)'},
      squareOfTrinomial: {latex: '(a+b+c)^2=a^2+b^2+c^2+2(ab+bc+ca)'},
      commonTerm: {latex: '(x+a)(x+b)=x^2+(a+b)x+ab'},
    },
  },
  {
    id: 'quadratics',
    meanings: {
      a: 'squareCoefficient',
      b: 'linearCoefficient',
      c: 'constantTerm',
      x: 'root',
      x_1: 'root',
      x_2: 'root',
      D: 'discriminant',
      x_v: 'vertex',
    },
    formulas: {
      quadraticFormula: {
        latex: 'x=\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}',
        when: 'ax^2+bx+c=0,\\ a\\ne0',
      },
      discriminant: {latex: 'D=b^2-4ac'},
      sumOfRoots: {latex: 'x_1+x_2=-\\frac{b}{a}'},
      productOfRoots: {latex: 'x_1x_2=\\frac{c}{a}'},
      vertex: {latex: 'x_v=-\\frac{b}{2a}'},
    },
  },
  {
    id: 'powers',
    meanings: {a: 'base', b: 'base', m: 'exponent', n: 'exponent'},
    formulas: {
      productOfPowers: {latex: 'a^ma^n=a^{m+n}', when: 'a>0'},
      quotientOfPowers: {latex: '\\frac{a^m}{a^n}=a^{m-n}', when: 'a>0'},
      powerOfPower: {latex: '(a^m)^n=a^{mn}', when: 'a>0'},
      powerOfProduct: {latex: '(ab)^n=a^nb^n', when: 'a>0,\\ b>0'},
      negativeExponent: {latex: 'a^{-n}=\\frac{1}{a^n}', when: 'a\\ne0'},
      fractionalExponent: {
        latex: 'a^{\\frac{m}{n}}=\\sqrt[n]{a^m}',
        when: 'a>0',
        meanings: {n: 'rootIndex'},
      },
      rootOfProduct: {
        latex: '\\sqrt{ab}=\\sqrt{a}\\sqrt{b}',
        when: 'a\\ge0,\\ b\\ge0',
        meanings: {a: 'radicand', b: 'radicand'},
      },
      rootOfQuotient: {
        latex: '\\sqrt{\\frac{a}{b}}=\\frac{\\sqrt{a}}{\\sqrt{b}}',
        when: 'a\\ge0,\\ b>0',
        meanings: {a: 'radicand', b: 'radicand'},
      },
      rootOfSquare: {latex: '\\sqrt{a^2}=|a|', meanings: {a: 'realNumber'}},
    },
  },
  {
    id: 'logarithms',
    meanings: {
      b: 'logBase',
      x: 'positiveNumber',
      y: 'positiveNumber',
      n: 'exponent',
      e: 'euler',
    },
    formulas: {
      logOfProduct: {
        latex: '\\log_b(xy)=\\log_b x+\\log_b y',
        when: 'x>0,\\ y>0',
      },
      logOfQuotient: {
        latex: '\\log_b\\frac{x}{y}=\\log_b x-\\log_b y',
        when: 'x>0,\\ y>0',
      },
      logOfPower: {latex: '\\log_b(x^n)=n\\log_b x', when: 'x>0'},
      changeOfBase: {latex: '\\log_b x=\\frac{\\ln x}{\\ln b}', when: 'x>0'},
      powerOfLog: {latex: 'b^{\\log_b x}=x', when: 'x>0'},
      powerAsExponential: {latex: 'x^n=e^{n\\ln x}', when: 'x>0'},
    },
  },
  {
    id: 'sequences',
    meanings: {
      a_1: 'firstTerm',
      a_n: 'lastTerm',
      n: 'termCount',
      d: 'commonDifference',
      r: 'commonRatio',
      S_n: 'sumOfTerms',
      k: 'index',
    },
    formulas: {
      arithmeticTerm: {latex: 'a_n=a_1+(n-1)d'},
      arithmeticSum: {latex: 'S_n=\\frac{n(a_1+a_n)}{2}'},
      geometricTerm: {latex: 'a_n=a_1r^{n-1}'},
      geometricSum: {latex: 'S_n=a_1\\frac{1-r^n}{1-r}', when: 'r\\ne1'},
      sumOfIntegers: {latex: '\\sum_{k=1}^{n}k=\\frac{n(n+1)}{2}'},
      sumOfSquares: {latex: '\\sum_{k=1}^{n}k^2=\\frac{n(n+1)(2n+1)}{6}'},
      compoundInterest: {
        latex: 'A=P\\cdot(1+r)^n',
        meanings: {
          A: 'finalAmount',
          P: 'principal',
          r: 'interestRate',
          n: 'periodCount',
        },
      },
    },
  },
  {
    id: 'counting',
    meanings: {
      n: 'itemCount',
      k: 'chosenCount',
      a: 'anyNumber',
      b: 'anyNumber',
    },
    formulas: {
      combinations: {
        latex: '\\binom{n}{k}=\\frac{n!}{k!\\,(n-k)!}',
        when: '0\\le k\\le n',
      },
      permutations: {
        latex: 'P=\\frac{n!}{(n-k)!}',
        when: '0\\le k\\le n',
        meanings: {P: 'orderedChoices'},
      },
      binomialTheorem: {
        latex: '(a+b)^n=\\sum_{k=0}^{n}\\binom{n}{k}a^{n-k}b^k',
        meanings: {n: 'naturalExponent', k: 'index'},
      },
    },
  },
  {
    id: 'complex',
    meanings: {
      a: 'realPart',
      b: 'imaginaryPart',
      i: 'imaginaryUnit',
      e: 'euler',
      theta: 'radians',
      n: 'wholeExponent',
    },
    formulas: {
      modulus: {latex: '|a+bi|=\\sqrt{a^2+b^2}'},
      conjugates: {latex: '(a+bi)(a-bi)=a^2+b^2'},
      eulerFormula: {latex: 'e^{i\\theta}=\\cos\\theta+i\\sin\\theta'},
      deMoivre: {
        latex:
          '(\\cos\\theta+i\\sin\\theta)^n=\\cos(n\\theta)+i\\sin(n\\theta)',
      },
    },
  },
];
