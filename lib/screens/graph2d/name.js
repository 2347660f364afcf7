import {spokenFormula} from '../../ui';

/** What a screen reader says for a 2D graph. */
export const graphName = (t, {functions}) =>
  functions.length > 0
    ? t('graph.name', {
        words: functions.map((latex) => spokenFormula(t, latex)).join('; '),
      })
    : t('graph.emptyName');
