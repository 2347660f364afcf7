import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Label} from '../controls/Label';
import {Dialog} from './Dialog';
import {answerQuestion, useHostedPrompts} from './prompts';
import {Toast} from './Toast';

// On iOS a sheet that is closed while a dialog still stands over it stays on
// screen for good, so there an answer counts only once its dialog has gone.
function useAnswering(question) {
  const [given, setGiven] = useState(null);
  const isAnswered = given?.question === question;
  return {
    isAnswered,
    answer: (isConfirmed) =>
      Platform.OS === 'ios'
        ? setGiven({question, isConfirmed})
        : answerQuestion(isConfirmed),
    onClosed: () => isAnswered && answerQuestion(given.isConfirmed),
  };
}

function Question({question}) {
  const {t} = useTranslation();
  const {title, body, action, dismissal, destructive} = question;
  const {isAnswered, answer, onClosed} = useAnswering(question);
  const decline = () => answer(false);
  return (
    <Dialog
      visible={!isAnswered}
      title={title}
      onClose={decline}
      onClosed={onClosed}
      actions={[
        {label: dismissal ?? t('common.cancel'), onPress: decline},
        {
          label: action,
          variant: destructive ? 'danger' : 'primary',
          onPress: () => answer(true),
        },
      ]}>
      {Boolean(body) && <Label tone="soft">{body}</Label>}
    </Dialog>
  );
}

/** Draws what `confirm` and `toast` ask for. */
export function PromptHost() {
  const {question, notice} = useHostedPrompts();
  return (
    <>
      {notice && <Toast notice={notice} />}
      {question && <Question question={question} />}
    </>
  );
}
