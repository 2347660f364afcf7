const LONE_SYMBOL =
  /^(?:\\[a-z]+ ?)?[{\s]*(?:\\[a-zA-Z]+|-?[\d.,]+|[^\\{}])?[}\s]*(?:[_^] ?(?:\{[^{}]{0,12}\}|\\?\w+)|')?[.,]?$/;

/** A letter, a number or a name such as x_1: not worth an item of its own. */
export function isLoneSymbol(latex) {
  const text = latex.trim();
  const isPower = text.indexOf('^') > 0 && !text.startsWith('{}');
  return (
    text.length < 40 &&
    !isPower &&
    !/^\\(?:sqrt|frac|sin|cos|tan|l[no])/.test(text) &&
    LONE_SYMBOL.test(text)
  );
}
