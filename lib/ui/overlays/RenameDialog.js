import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '../../document';
import {TextField} from '../controls/TextField';
import {Dialog} from './Dialog';

export function RenameDialog({title, onRename, onClose}) {
  const {t} = useTranslation();
  const field = useRef(null);
  const [typed, setTyped] = useState(title);
  const newTitle = typed.trim();

  const submit = () => {
    if (!newTitle) return;
    if (newTitle !== title) onRename(newTitle);
    onClose();
  };

  return (
    <Dialog
      visible
      title={t('common.renameTitle')}
      onClose={onClose}
      onShow={() => field.current?.focus()}
      actions={[
        {label: t('common.cancel'), onPress: onClose},
        {
          label: t('common.rename'),
          variant: 'primary',
          disabled: !newTitle,
          onPress: submit,
        },
      ]}>
      <TextField
        ref={field}
        label={t('common.title')}
        value={typed}
        error={newTitle ? null : t('common.titleMissing')}
        maxLength={LIMITS.title}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
