import type { HistoryResult } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import { formatRecentTime } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import type { HistoryFilters } from '../useHistoryFilters';
import CompletionCard from './CompletionCard';
import TotalTiles from './TotalTiles';

type Props = {
  result: HistoryResult;
  filters: HistoryFilters;
  now: string;
  isServerUnavailable: boolean;
  onRetry: () => void;
};

const HistorySummary = ({
  result,
  filters,
  now,
  isServerUnavailable,
  onRetry,
}: Props) => {
  const { t } = useTranslation();
  const lastSyncAt = useAppSelector(state => state.preferences.lastSyncAt);
  const hasChecks = Object.values(result.totals).some(Boolean);

  return (
    <Stack gap="md">
      {isServerUnavailable && lastSyncAt !== null && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('history.offline.title')}
          message={t('history.offline.lastSync', {
            time: formatRecentTime(lastSyncAt, now, filters.timezone),
          })}
          onPress={onRetry}
        />
      )}
      <CompletionCard result={result} filter={filters.filter} />
      {hasChecks && (
        <TotalTiles
          totals={result.totals}
          selectedStatus={filters.choices.status}
          onChange={status => filters.changeChoices({ status })}
        />
      )}
    </Stack>
  );
};

export default HistorySummary;
