import ExternalLink from 'lucide-react-native/icons/external-link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import SquareFunction from 'lucide-react-native/icons/square-function';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOnline, useOnlineService} from '../../services';
import {Formula, Label, ListRow, Notice, Sheet, toastError} from '../../ui';

const ICONS = {web: Search, chat: MessageCircle, solver: SquareFunction};

export function SearchSheet({formula: {latex}, onClose}) {
  const {t} = useTranslation();
  const online = useOnlineService();
  const isOnline = useOnline();
  return (
    <Sheet visible title={t('online.search')} onClose={onClose}>
      <Formula latex={latex} align="center" />
      {!isOnline && <Notice tone="warning" text={t('online.offline')} />}
      <View>
        {Object.entries(online.searchTargets).map(([target, template]) => (
          <ListRow
            key={target}
            icon={ICONS[target]}
            trailingIcon={ExternalLink}
            title={t(`online.targets.${target}`)}
            caption={new URL(template).hostname}
            disabled={!isOnline}
            onPress={() =>
              online.search(target, latex).then(onClose, toastError)
            }
          />
        ))}
      </View>
      <Label variant="caption" tone="soft">
        {t('online.onlyFormula')}
      </Label>
    </Sheet>
  );
}
