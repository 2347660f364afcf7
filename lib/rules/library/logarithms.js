const tex = String.raw;

export const logarithms = {
  first: {
    logOfOne: tex`\log_b 1 → 0`,
    logOfBase: tex`\log_b b → 1`,
    logUndoesPower: tex`\log_b(b^a) → a`,
    powerUndoesLog: tex`b^{\log_b a} → a; a>0`,
    multipleLogInExponent: tex`b^{n\log_b a} → a^n; a>0`,
    logOfProduct: tex`\log_b(ac) ⇄ \log_b a+\log_b c; a>0; c>0; each c; back sumOfLogs`,
    logOfReciprocal: tex`\log_b(1/a) → -\log_b a`,
    logOfQuotient: tex`\log_b(a/c) ⇄ \log_b a-\log_b c; a>0; c>0; back differenceOfLogs`,
    logOfPower: tex`\log_b(a^n) ⇄ n\log_b a; a>0; back factorIntoLog`,
    logOfEvenPower: tex`\log_b(a^{2N}) → 2N\log_b|a|`,
    logOfRoot: tex`\log_b\sqrt[N]{a} → \frac{\log_b a}{N}`,
    chainOfLogs: tex`\log_a(b)\log_b(c) → \log_a c; b>0; b\ne1`,
  },
  usual: {
    changeOfBase: tex`\log_b a → \frac{\ln a}{\ln b}`,
    quotientOfLogs: tex`\frac{\log_c a}{\log_c b} → \log_b a`,
    powerInBase: tex`\log_{b^n}a → \frac{\log_b a}{n}; b>0`,
    reciprocalInBase: tex`\log_{1/b}a → -\log_b a`,
    rootInBase: tex`\log_{\sqrt[N]{b}}a → N\log_b a`,
    overLog: tex`\frac{c}{\log_b a} → c\log_a b; b\ne1`,
    logTermInExponent: tex`b^{c+\log_b a} → ab^c; a>0`,
  },
  rare: {
    logOfProductAnySign: tex`\log_b(ac) → \log_b|a|+\log_b|c|; ac>0`,
    logOfQuotientAnySign: tex`\log_b(a/c) → \log_b|a|-\log_b|c|; ac>0`,
    commonLogs: tex`\log_N a → \frac{\log a}{\log N}`,
    swapBaseAndArgument: tex`a^{\log_b c} → c^{\log_b a}; a>0; c>0`,
    numberIntoLog: tex`N+\log_b a → \log_b(b^N a)`,
  },
};
