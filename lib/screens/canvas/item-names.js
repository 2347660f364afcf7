import {colorName, spokenFormula, spokenProse} from '../../ui';
import {graphName} from '../graph2d';

const NAMES = {
  formula: (t, {label, latex, lastResult, number}) => {
    const result = lastResult && spokenFormula(t, lastResult.latex);
    const parts = [label, spokenFormula(t, latex), result, number];
    return t('canvas.formulaName', {words: parts.filter(Boolean).join(' ')});
  },
  graph2d: graphName,
  text: (t, {markdown}) =>
    t('canvas.textName', {words: spokenProse(t, markdown)}),
  graph3d: (t, {title, surfaces}) =>
    t('graph3d.itemName', {
      words:
        title ||
        surfaces
          .flatMap(({exprs}) => exprs.map((latex) => spokenFormula(t, latex)))
          .join(', '),
    }),
  image: (t, {caption}) =>
    caption
      ? t('drawing.imageName', {words: spokenProse(t, caption)})
      : t('drawing.image'),
  shape: (t, {type, stroke}) =>
    t('drawing.shapeName', {
      type: t(`drawing.${type}`),
      color: colorName(t, stroke),
    }),
  figure: (t, {caption, name}) =>
    t('canvas.figureName', {words: spokenProse(t, caption) || name}),
};

/** What a screen reader says for an item. */
export function itemName(t, {kind, payload}) {
  try {
    return NAMES[kind](t, payload);
  } catch {
    // A damaged item must stay within reach, to be deleted.
    return t('canvas.undrawable');
  }
}
