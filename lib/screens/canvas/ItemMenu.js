import BringToFront from 'lucide-react-native/icons/bring-to-front';
import Copy from 'lucide-react-native/icons/copy';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import SendToBack from 'lucide-react-native/icons/send-to-back';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Menu} from '../../ui';

/** The menu of a long press or a right click. It acts on the whole selection. */
export function ItemMenu({canvas, anchor, onExport, onClose}) {
  const {t} = useTranslation();
  const {commands, selection} = canvas;
  const items = [
    {icon: Copy, label: t('common.duplicate'), onPress: commands.duplicate},
    {
      icon: BringToFront,
      label: t('canvas.bringToFront'),
      onPress: commands.bringToFront,
    },
    {
      icon: SendToBack,
      label: t('canvas.sendToBack'),
      onPress: commands.sendToBack,
    },
    {
      icon: CopyCheck,
      label: t('canvas.selectMore'),
      onPress: selection.startPicking,
    },
    selection.only && {
      icon: Share,
      label: t('canvas.export'),
      onPress: onExport,
    },
    {
      icon: Trash,
      label: t('common.delete'),
      onPress: commands.remove,
      destructive: true,
    },
  ];
  return (
    <Menu
      label={t('canvas.itemMenu')}
      anchor={anchor}
      items={items.filter(Boolean)}
      onClose={onClose}
    />
  );
}
