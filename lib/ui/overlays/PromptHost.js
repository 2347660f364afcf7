import {useTranslation} from 'react-i18next';
import {Label} from '../controls/Label';
import {Dialog} from './Dialog';
import {answerQuestion, useHostedPrompts} from './prompts';
import {Toast} from './Toast';

function Question({question: {title, body, action, dismissal, destructive}}) {
  const {t} = useTranslation();
  const decline = () => answerQuestion(false);
  return (
    <Dialog
      visible
      title={title}
      onClose={decline}
      actions={[
        {label: dismissal ?? t('common.cancel'), onPress: decline},
        {
          label: action,
          variant: destructive ? 'danger' : 'primary',
          onPress: () => answerQuestion(true),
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
