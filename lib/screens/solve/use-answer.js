import {useCallback} from 'react';
import {useComputed, useSettings} from '../../services';
import {answerWork} from '../../solver';

const noWork = async () => null;

/** An offer's answer with these choices. With no choices, nothing is worked out. */
export function useAnswer(question, offer, choices) {
  const [{angleUnit: angle, decimals}] = useSettings();
  return useComputed(
    useCallback(
      () =>
        choices
          ? answerWork(question, offer, {...choices, angle, decimals})
          : noWork,
      [question, offer, choices, angle, decimals],
    ),
  );
}
