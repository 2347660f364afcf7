import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../ui';

export function HistoryButtons({session: {undo, redo, canUndo, canRedo}}) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon={Undo}
        label={t('common.undo')}
        onPress={undo}
        disabled={!canUndo}
      />
      <IconButton
        icon={Redo}
        label={t('canvas.redo')}
        onPress={redo}
        disabled={!canRedo}
      />
    </>
  );
}
