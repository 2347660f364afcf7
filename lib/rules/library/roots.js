const tex = String.raw;

export const roots = {
  first: {
    rootOfSquare: tex`\sqrt{a^2} → |a|`,
    rootOfPositiveSquare: tex`\sqrt{a^2} → a; a\ge0`,
    squareOfRoot: tex`(\sqrt{a})^2 → a; a\ge0`,
    rootTimesItself: tex`\sqrt{a}\sqrt{a} → a; a\ge0`,
    productOfRoots: tex`\sqrt{a}\sqrt{b} ⇄ \sqrt{ab}; a\ge0; b\ge0; back rootOfProduct`,
    quotientOfRoots: tex`\frac{\sqrt{a}}{\sqrt{b}} ⇄ \sqrt{\frac{a}{b}}; b>0; back rootOfQuotient`,
    rationalise: tex`\frac{a}{q\sqrt{b}} → \frac{a\sqrt{b}}{qb}`,
    rationaliseConjugate: tex`\frac{a}{b+q\sqrt{c}} → \frac{a(b-q\sqrt{c})}{b^2-q^2c}; b^2-q^2c\ne0`,
    overOwnRoot: tex`\frac{a}{\sqrt{a}} → \sqrt{a}; a>0`,
    likeRoots: tex`q\sqrt{a}+r\sqrt{a} → (q+r)\sqrt{a}`,
    fractionalExponent: tex`a^{M/N} → \sqrt[N]{a^M}; \frac{N+1}{2}\in\mathbb{Z} or a\ge0`,
    oddRootOfPower: tex`\sqrt[N]{a^N} → a; \frac{N+1}{2}\in\mathbb{Z}`,
    evenRootOfPower: tex`\sqrt[N]{a^N} → |a|; \frac{N}{2}\in\mathbb{Z}`,
    powerUndoesRoot: tex`(\sqrt[N]{a})^N → a; \frac{N+1}{2}\in\mathbb{Z} or a\ge0`,
    oddRootOfMinus: tex`\sqrt[N]{-a} → -\sqrt[N]{a}; \frac{N+1}{2}\in\mathbb{Z}`,
    rootOfRoot: tex`\sqrt[M]{\sqrt[N]{a}} → \sqrt[MN]{a}`,
    denest: tex`\sqrt{M+q\sqrt{N}} → \sqrt{\frac{M+\sqrt{M^2-q^2N}}{2}}+\frac{q}{|q|}\sqrt{\frac{M-\sqrt{M^2-q^2N}}{2}}; \sqrt{M^2-q^2N}\in\mathbb{Z}`,
  },
  usual: {
    rootOfNegativeSquare: tex`\sqrt{a^2} → -a; a\le0`,
    rootOfPower: tex`\sqrt[N]{a^m} → a^{m/N}; a\ge0; reverses fractionalExponent`,
    rootAsPower: tex`\sqrt[N]{a} → a^{1/N}`,
    powerIntoRoot: tex`(\sqrt[N]{a})^M → \sqrt[N]{a^M}; \frac{N+1}{2}\in\mathbb{Z} or a\ge0`,
    sameIndexProduct: tex`\sqrt[N]{a}\sqrt[N]{b} ⇄ \sqrt[N]{ab}; N>2; \frac{N+1}{2}\in\mathbb{Z} or a>0`,
    sameIndexQuotient: tex`\frac{\sqrt[N]{a}}{\sqrt[N]{b}} ⇄ \sqrt[N]{\frac{a}{b}}; N>2; \frac{N+1}{2}\in\mathbb{Z} or b>0`,
    commonIndex: tex`\sqrt[M]{a}\sqrt[N]{b} → \sqrt[MN]{a^N b^M}; M\ne N; a\ge0; b\ge0`,
    rationaliseHigherRoot: tex`\frac{a}{\sqrt[N]{b}} → \frac{a\sqrt[N]{b^{N-1}}}{b}; N>2`,
    powerTimesRoot: tex`\sqrt[N]{a}\cdot a^m → a^{m+1/N}`,
    rootOverPower: tex`\frac{\sqrt[N]{a}}{a^m} → a^{1/N-m}`,
  },
  rare: {
    intoRoot: tex`M\sqrt[N]{a} → \sqrt[N]{M^N a}`,
    rationaliseNumerator: tex`\frac{b+q\sqrt{c}}{a} → \frac{q^2c-b^2}{a(q\sqrt{c}-b)}; q\sqrt{c}-b\ne0`,
  },
};
