import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {symbolLatex} from '../../latex';
import {equationsOf} from '../../rules';
import {offerFor, readQuestion} from '../../solver';
import {Notice} from '../../ui';
import {AnswerPage, ChoiceChips, useAnswer} from '../solve';

const firstChoices = ({statement, unknowns}) => ({
  statement,
  variable: unknowns[0],
});

function Rearrangement({equations, formula, onPlace}) {
  const {t} = useTranslation();
  const [question] = useState(() =>
    readQuestion(formula.latex, formula.document.variables),
  );
  const [choices, setChoices] = useState(firstChoices(equations[0]));
  const offer = useMemo(
    () => offerFor('solve', question, choices.statement),
    [question, choices.statement],
  );
  const work = useAnswer(question, offer, choices);
  const equationAt = (at) => equations.find(({statement}) => statement === at);

  return (
    <AnswerPage work={work} formula={formula} onPlace={onPlace}>
      <ChoiceChips
        label={t('solveSheet.part')}
        options={equations.map(({statement}) => ({
          value: statement,
          latex: question.statements[statement],
        }))}
        value={choices.statement}
        onChange={(statement) =>
          setChoices(firstChoices(equationAt(statement)))
        }
      />
      <ChoiceChips
        label={t('transform.variable')}
        options={equationAt(choices.statement).unknowns.map((value) => ({
          value,
          latex: symbolLatex(value),
        }))}
        value={choices.variable}
        onChange={(variable) => setChoices({...choices, variable})}
      />
    </AnswerPage>
  );
}

export function SolveFor({subject, formula, onPlace}) {
  const {t} = useTranslation();
  const equations = useMemo(() => equationsOf(subject), [subject]);
  return equations.length > 0 ? (
    <Rearrangement equations={equations} formula={formula} onPlace={onPlace} />
  ) : (
    <Notice tone="info" text={t('transform.notEquation')} />
  );
}
