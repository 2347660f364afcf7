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
  new MutationObserver(() => {
    for (const {cssRules} of document.styleSheets) {
      for (const rule of cssRules) enlarge(rule);
    }
    document.querySelectorAll('div[style*=font-size]').forEach(enlarge);
  }).observe(document, {childList: true, subtree: true});
}

/** Runs in the page: the labels of the top screen or sheet that lack room. */
export function cutLabels() {
  const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const breaksAWord = (label) =>
    [...label.childNodes].some((node) =>
      [...(node.data ?? '').matchAll(/\p{L}+/gu)].some(({0: word, index}) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range.getClientRects().length > 1;
      }),
    );
  return [...top.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((label) => label.checkVisibility())
    .filter(
      (label) =>
        label.scrollWidth > label.clientWidth + 1 || breaksAWord(label),
    )
    .map((label) => label.textContent);
}
