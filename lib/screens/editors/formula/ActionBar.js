import {memo, startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  ErrorBoundary,
  Toolbar,
  toastError,
  useStableCallback,
} from '../../../ui';
import {ACTIONS} from './actions';

const ActionTools = memo(({disabled, onStart, style}) => {
  const {t} = useTranslation();
  const items = ACTIONS.map((action) => ({
    icon: action.icon,
    label: t(action.label),
    name: t(action.name ?? action.label),
    disabled,
    onPress: () => onStart(action),
  }));
  return <Toolbar items={items} style={style} />;
});
ActionTools.displayName = 'ActionTools';

export function ActionBar({formula, disabled, style}) {
  const [opened, setOpened] = useState(null);
  const start = useStableCallback(({run, getPanel}) => {
    Keyboard.dismiss();
    run?.(formula);
    if (getPanel) startTransition(() => setOpened({Panel: getPanel()}));
  });
  const close = () => setOpened(null);
  const abandon = (error) => {
    close();
    toastError(error);
  };

  return (
    <>
      <ActionTools disabled={disabled} onStart={start} style={style} />
      {opened && (
        <ErrorBoundary fallback={null} onError={abandon}>
          <opened.Panel formula={formula} onClose={close} />
        </ErrorBoundary>
      )}
    </>
  );
}
