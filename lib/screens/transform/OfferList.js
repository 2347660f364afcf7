import Shuffle from 'lucide-react-native/icons/shuffle';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {applyOffer, offersWork} from '../../rules';
import {useComputed} from '../../services';
import {EmptyState, Notice, Progress, useLayoutSize} from '../../ui';
import {OfferRow} from './OfferRow';

function NoOffers({isWhole}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={Shuffle}
      title={t(isWhole ? 'transform.noRulesAtAll' : 'transform.noRules')}
      text={t(isWhole ? 'transform.noRulesAtAllHint' : 'transform.noRulesHint')}
    />
  );
}

export function OfferList({subject, part, onPlace}) {
  const {t} = useTranslation();
  const [frame, onLayout] = useLayoutSize();
  const work = useComputed(
    useCallback(() => offersWork(subject, part), [subject, part]),
  );
  const offers = work.value;
  return (
    <ScrollView
      role="group"
      aria-label={t('transform.rules')}
      aria-busy={work.busy}
      onLayout={onLayout}>
      {work.busy && (
        <Progress label={t('transform.searching')} onCancel={work.cancel} />
      )}
      {work.isStopped && (
        <Notice
          tone={work.error ? 'error' : 'info'}
          text={t(work.error ? 'common.failed' : 'common.cancelled')}
          action={{label: t('common.retry'), onPress: work.retry}}
        />
      )}
      {offers?.length === 0 && <NoOffers isWhole={part === subject.ast} />}
      {offers?.map((offer) => (
        <OfferRow
          key={offer.key}
          offer={offer}
          width={frame?.width}
          onPress={() => onPlace({latex: applyOffer(subject, offer)})}
        />
      ))}
    </ScrollView>
  );
}
