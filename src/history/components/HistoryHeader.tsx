import { useTranslation } from 'react-i18next';
import ScreenHeader from '../../components/layout/ScreenHeader';
import type { HistoryFilters } from '../useHistoryFilters';
import HistoryFilterChips from './HistoryFilterChips';

type Props = { filters: HistoryFilters };

const HistoryHeader = ({ filters }: Props) => {
  const { t } = useTranslation();

  return (
    <ScreenHeader title={t('tabs.History')}>
      <HistoryFilterChips filters={filters} />
    </ScreenHeader>
  );
};

export default HistoryHeader;
