import { CACHED_DAY_COUNT } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../../api/apiFailure';
import Button from '../../components/Button';
import EmptyState from '../../components/states/EmptyState';
import ErrorState from '../../components/states/ErrorState';
import SkeletonList from '../../components/states/SkeletonList';
import type { HistoryState } from '../useHistory';
import type { HistoryFilters } from '../useHistoryFilters';

type Props = {
  history: HistoryState;
  filters: HistoryFilters;
  onRetry: () => void;
};

/** A placeholder for a result that neither the server nor the cache has supplied. */
const UnloadedHistory = ({
  history: { error, cacheGap },
  filters,
  onRetry,
}: Props) => {
  const { t } = useTranslation();

  if (!error) {
    return <SkeletonList rowCount={7} />;
  }
  if (cacheGap === 'dates' && toApiFailure(error).code === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('history.offline.olderDates', { count: CACHED_DAY_COUNT })}
        action={{
          label: t('history.offline.showCachedDates', {
            count: CACHED_DAY_COUNT,
          }),
          onPress: () => filters.changeChoices({ dates: 'last28Days' }),
        }}
      >
        <Button variant="link" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <ErrorState
      error={error}
      offlineMessage={t(
        filters.site
          ? 'history.offline.uncachedSite'
          : 'history.offline.uncachedSites',
      )}
      onRetry={onRetry}
    />
  );
};

export default UnloadedHistory;
