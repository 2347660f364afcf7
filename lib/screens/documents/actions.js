import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createDocument} from '../../document';
import {useStore} from '../../services';
import {confirm, toastError} from '../../ui';
import {unusedTitle} from './titles';

/** What can be done to the list. It is stable, so that cards needn't redraw. */
export function useDocumentActions({askForTitle}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useStore();

  return useMemo(() => {
    const open = ({id}) => navigation.navigate('Canvas', {documentId: id});
    const listed = () => store.list.get().documents;
    return {
      open,
      askForTitle,

      create() {
        // The second tap of a double tap arrives while the canvas slides in.
        if (!navigation.isFocused()) return;
        const document = createDocument({
          title: unusedTitle(listed(), t('documents.untitled')),
        });
        store.create(document).catch(toastError);
        open(document);
      },

      rename: ({id}, title) => store.rename(id, title).catch(toastError),

      duplicate({id, title}) {
        const asCopy = (original) =>
          t('documents.copyTitle', {title: original});
        store
          .duplicate(id, unusedTitle(listed(), title, asCopy))
          .catch(toastError);
      },

      async remove({id, title}) {
        const isConfirmed = await confirm({
          title: t('documents.deleteTitle', {title}),
          body: t('documents.deleteText'),
          action: t('common.delete'),
          destructive: true,
        });
        if (isConfirmed) store.remove(id).catch(toastError);
      },
    };
  }, [askForTitle, navigation, store, t]);
}
