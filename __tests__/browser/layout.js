/** Runs in the page: enlarges all text, as a phone's setting for it does. */
export function enlargeText(scale) {
  const enlarged = new WeakSet();
  const enlarge = ({style}) => {
    if (!style?.fontSize && !style?.lineHeight) return;
    if (enlarged.has(style)) return;
    enlarged.add(style);
    for (const name of ['fontSize', 'lineHeight']) {
      if (style[name].endsWith('px'))
        style[name] = `${parseFloat(style[name]) * scale}px`;
    }
  };
  const enlargeAll = () => {
    for (const {cssRules} of document.styleSheets) {
      for (const rule of cssRules) enlarge(rule);
    }
    document.querySelectorAll('div[style*=font-size]').forEach(enlarge);
  };
  enlargeAll();
  new MutationObserver(enlargeAll).observe(document, {
    childList: true,
    subtree: true,
  });
}

/**
 * Runs in the page: the labels of the top screen or sheet that are cut or break
 * inside a word, and its main action, the blue button, if that is out of view.
 */
export function layoutFaults() {
  const BLUE = 'rgb(36, 123, 160)';
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility() &&
        !element.parentElement.closest('[aria-hidden=true]'),
    );
  const breaksAWord = (node) =>
    [...(node.data ?? '').matchAll(/\p{L}+/gu)].some(({0: word, index}) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getClientRects().length > 1;
    });
  const isCut = (label) =>
    label.scrollWidth > label.clientWidth ||
    [...label.childNodes].some(breaksAWord);
  const isOutOfView = (button) => {
    const {x, y, width, height} = button.getBoundingClientRect();
    return [y + 2, y + height - 2].some(
      (edge) =>
        !button.contains(document.elementFromPoint(x + width / 2, edge)),
    );
  };
  return [
    ...shown('[dir=auto]:not(input, textarea)').filter(isCut),
    ...shown('button:enabled')
      .filter((button) => getComputedStyle(button).backgroundColor === BLUE)
      .filter(isOutOfView),
  ].map(({textContent}) => textContent);
}
