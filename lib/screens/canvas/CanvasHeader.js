import FileInput from 'lucide-react-native/icons/file-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Variable from 'lucide-react-native/icons/variable';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {renameDocument} from '../../document';
import {Header, IconButton, MenuButton, RenameDialog} from '../../ui';
import {VariablesSheet} from '../variables';
import {HistoryButtons} from './HistoryButtons';

export function CanvasHeader({canvas, onBack, onImport, onExport}) {
  const {t} = useTranslation();
  const {document, edit} = canvas.session;
  const [isRenaming, setIsRenaming] = useState(false);
  const [showsVariables, setShowsVariables] = useState(false);
  const isEmpty = document.items.length === 0;
  const menu = [
    {
      icon: Pencil,
      label: t('common.rename'),
      onPress: () => setIsRenaming(true),
    },
    {
      icon: Variable,
      label: t('variables.title'),
      onPress: () => setShowsVariables(true),
    },
    {icon: FileInput, label: t('canvas.importLatex'), onPress: onImport},
    {
      icon: SquareDashed,
      label: t('canvas.selectAll'),
      onPress: canvas.commands.selectAll,
      disabled: isEmpty,
    },
  ];
  return (
    <>
      <Header title={document.title} onBack={onBack}>
        <HistoryButtons session={canvas.session} />
        <IconButton
          icon={Share}
          label={t('canvas.export')}
          tone="blue"
          onPress={onExport}
          disabled={isEmpty}
        />
        <MenuButton label={t('common.more')} items={menu} />
      </Header>
      {showsVariables && (
        <VariablesSheet
          document={document}
          edit={edit}
          onClose={() => setShowsVariables(false)}
        />
      )}
      {isRenaming && (
        <RenameDialog
          title={document.title}
          onRename={(title) =>
            edit((current) => renameDocument(current, title))
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
