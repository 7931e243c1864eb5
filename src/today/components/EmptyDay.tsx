import type { Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';
import { useAppSelector } from '../../store/hooks';
import { selectIsSiteCached } from '../../sync/cache/cacheSelectors';
import AwaitingSync from '../../sync/components/AwaitingSync';

type Props = { site: Site };

/** Explains why a site has no checks today. */
const EmptyDay = ({ site }: Props) => {
  const { t } = useTranslation();
  const isCached = useAppSelector(state => selectIsSiteCached(state, site.id));

  if (!isCached) {
    return <AwaitingSync offlineMessage={t('today.needsConnection')} />;
  }
  return (
    <EmptyState
      icon="cafe-outline"
      title={t('today.nothingDueTitle')}
      message={t('today.nothingDueMessage')}
    />
  );
};

export default EmptyDay;
