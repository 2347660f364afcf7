import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {lettersOf, substituted} from '../../rules';
import {MathInput, Notice} from '../../ui';
import {AnswerPage, ChoiceChips} from '../solve';

export function Substitute({subject, formula, onPlace}) {
  const {t} = useTranslation();
  const letters = useMemo(() => lettersOf(subject), [subject]);
  const [chosen, setChosen] = useState(0);
  const [value, setValue] = useState('');
  const letter = letters[chosen];
  const answer = useMemo(
    () => (value === '' ? null : substituted(subject, letter.name, value)),
    [subject, letter, value],
  );
  if (!letter) return <Notice tone="info" text={t('transform.noLetters')} />;

  function faultIn(latex) {
    const {error} = subject.read(latex);
    return error ? t(error.code, error.values) : undefined;
  }

  return (
    <AnswerPage
      work={{latest: answer, value: answer}}
      formula={formula}
      onPlace={onPlace}>
      <ChoiceChips
        label={t('transform.variable')}
        options={letters.map(({latex}, at) => ({value: at, latex}))}
        value={chosen}
        onChange={setChosen}
      />
      <MathInput
        label={t('transform.value')}
        prefix={`${letter.latex}=`}
        placeholder={t('transform.valueHint')}
        value={value}
        validate={(latex) => faultIn(latex)}
        onChange={setValue}
      />
    </AnswerPage>
  );
}
