const SCALE = 0.7;
const RISES = {'⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁱⁿˣᵀ': 370, '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑᵢⱼₖₘₙₜₓ': -150};

/** Raised and lowered copies for 10⁻⁴ and H₂O: CMU has only a few of these, and they differ in weight. */
const scriptGlyphs = (glyphs) =>
  Object.entries(RISES).flatMap(([chars, rise]) =>
    [...chars].map((char) => {
      const {advanceWidth, path} = glyphs.get(char.normalize('NFKC'));
      return [
        char,
        {
          advanceWidth: advanceWidth * SCALE,
          path: path.scale(SCALE).translate(0, rise),
        },
      ];
    }),
  );

module.exports = {scriptGlyphs};
