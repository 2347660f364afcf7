import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import {useTranslation} from 'react-i18next';
import {Stepper} from '../../../ui';

const SIZES = [10, 12, 14, 16, 18, 20, 24, 28, 32, 40, 48];

export function FontSizeStepper({value, onChange}) {
  const {t} = useTranslation();
  return (
    <Stepper
      label={t('formula.fontSize')}
      less={{icon: AArrowDown, label: t('formula.smaller')}}
      more={{icon: AArrowUp, label: t('formula.larger')}}
      steps={SIZES}
      value={value}
      onChange={onChange}
    />
  );
}
