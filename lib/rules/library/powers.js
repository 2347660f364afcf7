const tex = String.raw;

export const powers = {
  first: {
    productOfPowers: tex`a^m a^n → a^{m+n}`,
    quotientOfPowers: tex`\frac{a^m}{a^n} → a^{m-n}; a\ne0`,
    powerOfPower: tex`(a^m)^n → a^{mn}; n\in\mathbb{Z} or a>0`,
    powerOfProduct: tex`(ab)^n → a^n b^n; n\in\mathbb{Z} or a>0; n\in\mathbb{Z} or b>0; each b`,
    powerOfQuotient: tex`(a/b)^n ⇄ \frac{a^n}{b^n}; n\in\mathbb{Z} or b>0`,
    zeroExponent: tex`a^0 → 1; a\ne0`,
    firstPower: tex`a^1 → a`,
    powerOfOne: tex`1^a → 1`,
    powerOfZero: tex`0^a → 0; a>0`,
    flipFraction: tex`(a/b)^{-n} → (b/a)^n; b\ne0`,
    negativeExponent: tex`a^{-n} → \frac{1}{a^n}`,
    negativeExponentBelow: tex`\frac{b}{qa^{-n}} → \frac{ba^n}{q}; a\ne0`,
    negativeExponentAbove: tex`\frac{qa^{-n}}{b} → \frac{q}{ba^n}`,
    evenPowerOfMinus: tex`(-a)^{2n} → a^{2n}; n\in\mathbb{Z}`,
    oddPowerOfMinus: tex`(-a)^N → -a^N; \frac{N+1}{2}\in\mathbb{Z}`,
  },
  usual: {
    sameExponent: tex`a^n b^n → (ab)^n; n\in\mathbb{Z} or a>0; reverses powerOfProduct`,
    splitExponent: tex`a^{m+n} → a^m a^n; a>0; each n; reverses productOfPowers`,
    splitExponentDifference: tex`a^{m-n} → \frac{a^m}{a^n}; a>0; reverses quotientOfPowers`,
    doublePowerOfTwo: tex`2^n+2^n → 2^{n+1}`,
    smallerPowerOut: tex`qa^{n+M}+ra^n → (qa^M+r)a^n`,
    alternatingSign: tex`\frac{a}{(-1)^n} → (-1)^n a; n\in\mathbb{Z}`,
  },
  rare: {
    reciprocalAsPower: tex`\frac{b}{a^n} → ba^{-n}; verbatim`,
    newBase: tex`M^{Nt} → (M^N)^t; reverses powerOfPower`,
    naturalBase: tex`M^a → e^{a\ln M}; M>1`,
    reciprocalBase: tex`(1/a)^n → a^{-n}`,
    signOutOfPower: tex`(-a)^n → (-1)^n a^n; n\in\mathbb{Z}`,
  },
};
