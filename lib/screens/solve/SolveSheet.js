import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {answerItems} from '../../document';
import {offersFor, readQuestion} from '../../solver';
import {Message, Notice, Sheet, toastError} from '../../ui';
import {TaskPage} from './TaskPage';
import {TaskRow} from './TaskRow';
import {TASKS} from './tasks';

/** Lists the tasks with their answers. One that needs a choice opens a page of its own. */
export function SolveSheet({formula, onClose}) {
  const {t} = useTranslation();
  const [opened, setOpened] = useState(null);
  const {latex} = formula;
  const {variables} = formula.document;
  const question = useMemo(
    () => readQuestion(latex, variables),
    [latex, variables],
  );
  const offers = useMemo(
    () => (question.error ? [] : offersFor(question)),
    [question],
  );

  function place(answer) {
    try {
      formula.save(answerItems(answer, t));
    } catch (error) {
      toastError(error);
    }
  }

  return (
    <Sheet
      visible
      title={t(opened ? TASKS[opened.task].title : 'solveSheet.title')}
      scroll={!opened}
      onBack={opened && (() => setOpened(null))}
      onClose={onClose}>
      {opened ? (
        <TaskPage
          opened={opened}
          question={question}
          formula={formula}
          onPlace={(answer) => place(answer)}
        />
      ) : (
        <View>
          {question.error && (
            <Notice tone="error">
              <Message message={question.error} />
            </Notice>
          )}
          {offers.map((offer, at) => (
            <TaskRow
              key={offer.task}
              offer={offer}
              question={question}
              isFirst={at === 0}
              onOpen={() => setOpened(offer)}
              onPlace={(answer) => place(answer)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
