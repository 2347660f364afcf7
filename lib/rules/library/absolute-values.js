const tex = String.raw;

export const absoluteValues = {
  first: {
    absOfPositive: tex`|a| → a; a\ge0`,
    absOfNegative: tex`|a| → -a; a\le0`,
    absOfOpposite: tex`|-a| → |a|`,
    evenPowerOfAbs: tex`|a|^{2N} → a^{2N}; a\in\mathbb{R}`,
    absOfProduct: tex`|ab| ⇄ |a|\cdot|b|`,
    absOfQuotient: tex`|a/b| ⇄ \frac{|a|}{|b|}`,
  },
  usual: {
    absOfPower: tex`|a^N| → |a|^N`,
    signAsQuotient: tex`\frac{a}{|a|} ⇄ \operatorname{sgn}(a); a\ne0`,
    signTimesAbs: tex`|a|\operatorname{sgn}(a) → a`,
    maxByAbs: tex`\max(a,b) → \frac{a+b+|a-b|}{2}`,
    minByAbs: tex`\min(a,b) → \frac{a+b-|a-b|}{2}`,
  },
  rare: {
    swapInAbs: tex`|a-b| → |b-a|`,
  },
};
