import type { ClosureGroup } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/MenuRow';
import { useAppSelector } from '../../store/hooks';
import { describePeriod } from '../describePeriod';

type Props = {
  group: ClosureGroup;
  today: string;
  onPress: () => void;
};

const ClosureRow = ({ group, today, onPress }: Props) => {
  const { t } = useTranslation();
  const { name, startDate, endDate, siteIds } = group;
  const firstSiteName = useAppSelector(
    state => state.cache.sites[siteIds[0] ?? '']?.name,
  );
  const sitesText =
    siteIds.length > 1
      ? t('closures.kitchenCount', { count: siteIds.length })
      : firstSiteName;
  const isCurrent = startDate <= today && today <= endDate;

  return (
    <MenuRow
      icon="moon-outline"
      title={name}
      subtitle={[describePeriod(group, today), sitesText].join('\n')}
      badge={
        isCurrent ? { tone: 'info', label: t('closures.closedNow') } : undefined
      }
      onPress={onPress}
    />
  );
};

export default ClosureRow;
