import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {usePlatform, useSettings, useStore} from '../../services';
import {
  Header,
  MenuButton,
  Segmented,
  confirm,
  toast,
  toastError,
} from '../../ui';

const ANGLE_UNITS = [
  {value: 'deg', label: 'DEG'},
  {value: 'rad', label: 'RAD'},
];

export function CalculatorHeader({hasHistory, result}) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const {calculator} = useStore();
  const [settings, changeSettings] = useSettings();

  const copy = () =>
    clipboard
      .write(result)
      .then(() => toast(t('calculator.copied')), toastError);

  async function clearHistory() {
    const isConfirmed = await confirm({
      title: t('calculator.clearTitle'),
      body: t('calculator.clearText'),
      action: t('calculator.clearHistory'),
      destructive: true,
    });
    if (isConfirmed) calculator.clearHistory().catch(toastError);
  }

  return (
    <Header large title={t('calculator.title')}>
      <Segmented
        snug
        label={t('calculator.angleUnit')}
        options={ANGLE_UNITS}
        value={settings.angleUnit}
        onChange={(angleUnit) => changeSettings({angleUnit}).catch(toastError)}
      />
      <MenuButton
        label={t('common.more')}
        items={[
          {
            icon: Copy,
            label: t('calculator.copy'),
            disabled: !result,
            onPress: copy,
          },
          {
            icon: Trash,
            label: t('calculator.clearHistory'),
            disabled: !hasHistory,
            destructive: true,
            onPress: clearHistory,
          },
        ]}
      />
    </Header>
  );
}
