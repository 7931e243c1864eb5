import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/states/EmptyState';
import { useLayout } from '../../theme';
import { DEFAULT_CHOICES, type HistoryFilters } from '../useHistoryFilters';

type Props = { filters: HistoryFilters };

const EmptyHistory = ({ filters: { choices, changeChoices } }: Props) => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const { status, templateId } = DEFAULT_CHOICES;

  return choices.status === status && choices.templateId === templateId ? (
    <EmptyState
      icon="time-outline"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
    />
  ) : (
    <EmptyState
      // On a phone the totals leave no room for an illustration.
      icon={isTablet ? 'search-outline' : undefined}
      tone="neutral"
      title={t('history.noMatches.title')}
      message={t('history.noMatches.message')}
      action={{
        label: t('history.noMatches.action'),
        onPress: () => changeChoices({ status, templateId }),
      }}
    />
  );
};

export default EmptyHistory;
