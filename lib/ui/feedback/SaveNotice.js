import {useTranslation} from 'react-i18next';
import {useSaveState} from '../../services';
import {Notice} from './Notice';

/** Stays for as long as there is work that couldn't be saved. */
export function SaveNotice() {
  const {t} = useTranslation();
  const {problem, retry} = useSaveState();
  if (!problem) return null;
  return (
    <Notice
      tone="error"
      title={t('common.notSaved')}
      text={t(problem.code, problem.values)}
      action={{label: t('common.retry'), onPress: () => retry()}}
    />
  );
}
