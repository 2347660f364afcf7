import speak from 'katex/contrib/render-a11y-string';

/** The formula in English words, for screen readers. */
export function spokenFormula(latex) {
  try {
    return speak(latex, {displayMode: true, strict: false});
  } catch {
    return latex;
  }
}
