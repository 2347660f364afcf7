import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {getI18n} from 'react-i18next';
import {useLeaveWarning} from '../services';
import {confirm} from './overlays/prompts';

/** Goes back, or to the tabs when nothing lies beneath this screen. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.canGoBack() ? navigation.goBack() : navigation.popTo('Tabs'),
    [navigation],
  );
}

export function confirmDiscard() {
  const {t} = getI18n();
  return confirm({
    title: t('common.discardTitle'),
    body: t('common.discardText'),
    action: t('common.discard'),
    dismissal: t('common.keepEditing'),
    destructive: true,
  });
}

/**
 * Asks before a screen with unsaved edits is left. Returns `leave(navigate)`,
 * which goes without asking, for when the edits have just been saved.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useLeaveWarning(isDirty);
  usePreventRemove(isDirty, async ({data}) => {
    if (isSaved.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });
  return useCallback((navigate) => {
    isSaved.current = true;
    navigate();
  }, []);
}
