const tex = String.raw;

export const inverseTrigonometry = {
  first: {
    sinOfArcsin: tex`\sin(\arcsin a) → a; |a|\le1`,
    cosOfArccos: tex`\cos(\arccos a) → a; |a|\le1`,
    tanOfArctan: tex`\tan(\arctan a) → a`,
    arcsinOfSin: tex`\arcsin(\sin a) → a; |a|\le\pi/2`,
    arccosOfCos: tex`\arccos(\cos a) → a; a\ge0; a\le\pi`,
    arctanOfTan: tex`\arctan(\tan a) → a; |a|<\pi/2`,
    cosOfArcsin: tex`\cos(\arcsin a) → \sqrt{1-a^2}`,
    sinOfArccos: tex`\sin(\arccos a) → \sqrt{1-a^2}`,
    tanOfArcsin: tex`\tan(\arcsin a) → \frac{a}{\sqrt{1-a^2}}`,
    tanOfArccos: tex`\tan(\arccos a) → \frac{\sqrt{1-a^2}}{a}`,
    sinOfArctan: tex`\sin(\arctan a) → \frac{a}{\sqrt{1+a^2}}`,
    cosOfArctan: tex`\cos(\arctan a) → \frac{1}{\sqrt{1+a^2}}`,
    arcsinOdd: tex`\arcsin(-a) → -\arcsin a`,
    arccosOfMinus: tex`\arccos(-a) → \pi-\arccos a`,
    arctanOdd: tex`\arctan(-a) → -\arctan a`,
    arcsinPlusArccos: tex`\arcsin a+\arccos a → \pi/2; |a|\le1`,
  },
  usual: {
    arctanOfReciprocal: tex`\arctan(1/a) → \pi/2-\arctan a; a>0`,
    sumOfArctangents: tex`\arctan a+\arctan b → \arctan\frac{a+b}{1-ab}; ab<1`,
  },
  rare: {
    arcsinAsArctan: tex`\arcsin a → \arctan\frac{a}{\sqrt{1-a^2}}; |a|<1`,
    arccosAsArcsin: tex`\arccos a → \pi/2-\arcsin a`,
  },
};
