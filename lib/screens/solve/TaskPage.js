import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {symbolLatex} from '../../latex';
import {offerFor} from '../../solver';
import {AnswerPage} from './AnswerPage';
import {ChoiceChips} from './ChoiceChips';
import {EquationPicker} from './EquationPicker';
import {DivisorField, LimitFields, OrderField} from './fields';
import {OPERATIONS} from './tasks';
import {useAnswer} from './use-answer';

const FIELDS = {
  divisor: DivisorField,
  others: EquationPicker,
  order: OrderField,
  limits: LimitFields,
};

/** One task's choices, above the answer that they give. */
export function TaskPage({opened, question, formula, onPlace}) {
  const {t} = useTranslation();
  const [choices, setChoices] = useState({statement: opened.statement});
  const choose = (changes) => setChoices({...choices, ...changes});
  const offer = useMemo(
    () => offerFor(opened.task, question, choices.statement),
    [opened.task, question, choices.statement],
  );
  const work = useAnswer(question, offer, choices);
  const Field = FIELDS[offer.asks];

  return (
    <AnswerPage work={work} formula={formula} onPlace={onPlace}>
      {!offer.takesWhole && (
        <ChoiceChips
          label={t('solveSheet.part')}
          options={question.statements.map((latex, value) => ({
            value,
            latex,
          }))}
          value={choices.statement}
          onChange={(statement) => setChoices({statement})}
        />
      )}
      <ChoiceChips
        label={t('solveSheet.variable')}
        options={offer.variables.map((value) => ({
          value,
          latex: symbolLatex(value),
        }))}
        value={choices.variable}
        onChange={(variable) => choose({variable})}
      />
      <ChoiceChips
        label={t('solveSheet.operation')}
        options={offer.operations.map((value) => ({
          value,
          label: t(OPERATIONS[value]),
        }))}
        value={choices.operation}
        onChange={(operation) => choose({operation})}
      />
      {Field && (
        <Field
          choices={choices}
          question={question}
          formula={formula}
          onChange={choose}
        />
      )}
    </AnswerPage>
  );
}
