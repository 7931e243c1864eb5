import { useTranslation } from 'react-i18next';
import { usePermission } from '../../auth/useCurrentUser';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import type { HistoryFilters } from '../useHistoryFilters';
import HistoryFilterChips from './HistoryFilterChips';

type Props = { filters: HistoryFilters };

const HistoryHeader = ({ filters }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canManageReports = usePermission('manageReports');
  const { siteId, from, to } = filters.filter;

  return (
    <ScreenHeader
      title={t('tabs.History')}
      trailing={
        canManageReports && (
          <IconButton
            icon="share-outline"
            label={t('history.createReport')}
            onPress={() =>
              navigation.navigate('Reports', { siteId, range: { from, to } })
            }
          />
        )
      }
    >
      <HistoryFilterChips filters={filters} />
    </ScreenHeader>
  );
};

export default HistoryHeader;
