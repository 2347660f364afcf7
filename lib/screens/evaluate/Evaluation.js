import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../services';
import {FloatingProgress, Message, Notice, Sheet, toastError} from '../../ui';
import {ValuePrompt, VariablesSheet} from '../variables';
import {StatementList} from './StatementList';
import {useEvaluation} from './use-evaluation';

const FAULTS_OF_TABLE = ['cycle', 'bad-variable', 'needs-function'];

const stayOpen = () => {};

/** The Evaluate action: asks for whatever is missing, then gives the formula its result. */
export function Evaluation({formula, onClose}) {
  const {t} = useTranslation();
  const {document, edit} = formula;
  const [{angleUnit: angle, decimals}] = useSettings();
  const [latex] = useState(formula.latex);
  const [statement, setStatement] = useState();
  const [showsTable, setShowsTable] = useState(false);
  const {value, error, progress} = useEvaluation(latex, document.variables, {
    angle,
    decimals,
    statement,
  });

  const isOutdated = latex !== formula.latex;
  const isOver =
    isOutdated || Boolean(error) || (value?.isFinal && !showsTable);
  const conclude = useEffectEvent(() => {
    if (error) toastError(error);
    else if (!isOutdated) formula.change({lastResult: value.result});
    onClose();
  });
  useEffect(() => {
    if (isOver) conclude();
  }, [isOver]);

  if (isOver) return null;
  if (showsTable) {
    return (
      <VariablesSheet
        document={document}
        edit={edit}
        onClose={value?.isFinal ? () => setShowsTable(false) : onClose}
      />
    );
  }
  if (!value) {
    return (
      <FloatingProgress
        label={t('evaluating.working')}
        value={progress}
        onCancel={onClose}
      />
    );
  }

  const {status, name, statements, message} = value.answer;
  if (status === 'needs-variable') {
    return (
      <ValuePrompt
        name={name}
        document={document}
        edit={edit}
        onDone={stayOpen}
        onClose={onClose}
      />
    );
  }
  const openTable = {
    label: t('variables.title'),
    onPress: () => setShowsTable(true),
  };
  return (
    <Sheet visible title={t('evaluating.title')} onClose={onClose}>
      {status === 'needs-statement' ? (
        <StatementList statements={statements} onChoose={setStatement} />
      ) : (
        <Notice
          tone="error"
          action={FAULTS_OF_TABLE.includes(status) && openTable}>
          <Message message={message} />
        </Notice>
      )}
    </Sheet>
  );
}
