import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSettings} from '../../../services';
import {Toolbar} from '../../../ui';
import {ACTIONS} from './actions';

export function ActionBar({formula, disabled, style}) {
  const {t} = useTranslation();
  const [settings] = useSettings();
  const [opened, setOpened] = useState(null);

  function start({run, getPanel}) {
    Keyboard.dismiss();
    run?.(formula);
    if (getPanel) setOpened({Panel: getPanel()});
  }

  const items = ACTIONS.filter(
    ({isOffered}) => isOffered?.(settings) ?? true,
  ).map((action) => ({
    icon: action.icon,
    label: t(action.label),
    name: t(action.name ?? action.label),
    disabled,
    onPress: () => start(action),
  }));

  return (
    <>
      <Toolbar items={items} style={style} />
      {opened && (
        <opened.Panel formula={formula} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
