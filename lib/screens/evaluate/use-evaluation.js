import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {evaluateFormula} from '../../document';
import {useComputed} from '../../services';

export function useEvaluation(latex, variables, {angle, decimals, statement}) {
  const {t} = useTranslation();
  return useComputed(
    useCallback(
      () =>
        evaluateFormula(latex, {
          variables,
          angle,
          decimals,
          statement,
          translate: t,
        }),
      [latex, variables, angle, decimals, statement, t],
    ),
  );
}
