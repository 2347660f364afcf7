import {useTranslation} from 'react-i18next';
import {Message, Notice} from '../../ui';

const TONES = {
  correct: 'success',
  reducible: 'warning',
  unequal: 'error',
  unreadable: 'info',
};

export function Feedback({mark: {verdict, detail}}) {
  const {t} = useTranslation();
  return (
    <Notice tone={TONES[verdict]} title={t(`practice.verdicts.${verdict}`)}>
      <Message message={detail} />
    </Notice>
  );
}
