import {useMemo, useState} from 'react';
import {markAnswer, statsAfter, taskAt} from '../../practice';
import {useStore} from '../../services';
import {toastError} from '../../ui';

// Answers count only while a task is 'open': not once it is 'solved' or 'revealed'.
const FIRST_PLACE = {number: 0, status: 'open'};

/** Until something else is typed, the field shows the task's last attempt. */
function storedDraft(task, attempts) {
  const attempt = attempts.find(({taskId}) => taskId === task.id);
  return {answer: attempt?.answerLatex ?? '', isChecked: Boolean(attempt)};
}

/** The current task, the answer to it and its mark, and what can be done next. */
export function useExercise({level, places, attempts}) {
  const {practice} = useStore();
  const {number, status} = places[level] ?? FIRST_PLACE;
  const task = useMemo(() => taskAt(level, number), [level, number]);
  const [drafts, setDrafts] = useState({});
  const {answer, isChecked} = drafts[task.id] ?? storedDraft(task, attempts);
  const mark = useMemo(
    () => (isChecked ? markAnswer(task, answer) : null),
    [answer, isChecked, task],
  );

  const setDraft = (draft) =>
    setDrafts((last) => ({...last, [task.id]: draft}));
  const moveTo = (place) => practice.setPlace(level, place).catch(toastError);

  function check() {
    if (isChecked) return;
    const {verdict} = markAnswer(task, answer);
    if (verdict === 'unreadable') {
      setDraft({answer, isChecked: true});
      return;
    }
    const correct = verdict === 'correct';
    practice
      .addAttempt({
        taskId: task.id,
        taskLatex: task.latex,
        answerLatex: answer,
        correct,
      })
      .catch(toastError);
    setDraft(null);
    if (status !== 'open') return;
    if (correct) moveTo({number, status: 'solved'});
    practice
      .changeStats((stats) => statsAfter(stats, verdict, task))
      .catch(toastError);
  }

  return {
    task,
    status,
    answer,
    mark,
    check,
    setAnswer: (latex) => setDraft({answer: latex, isChecked: false}),
    reveal: () => status === 'open' && moveTo({number, status: 'revealed'}),
    next: () => moveTo({...FIRST_PLACE, number: number + 1}),
  };
}
