import {getI18n} from 'react-i18next';
import {Refusal, isCancelled} from '../../work';
import {toast} from '../overlays/prompts';

export const errorText = (t, error) =>
  error instanceof Refusal ? t(error.code, error.values) : t('common.failed');

export function toastError(error) {
  if (!isCancelled(error)) toast(errorText(getI18n().t, error));
}
