import { USER_STATUSES } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import type { UserFilters } from '../../api/usersApi';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import FilterChip from '../../components/FilterChip';
import { toSiteOption } from '../../sites/siteOptions';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';

type Props = {
  filters: UserFilters;
  onChange: (filters: UserFilters) => void;
};

const UserFilterChips = ({ filters, onChange }: Props) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectSites);

  return (
    <ChipScroller>
      <FilterChip
        title={t('users.list.chooseSite')}
        options={[
          { value: null, label: t('users.list.allSites') },
          ...sites.map(toSiteOption),
        ]}
        value={filters.siteId ?? null}
        onChange={siteId =>
          onChange({ ...filters, siteId: siteId ?? undefined })
        }
      />
      {USER_STATUSES.map(status => {
        const isSelected = status === filters.status;
        return (
          <Chip
            key={status}
            role="checkbox"
            label={t(`users.statuses.${status}`)}
            isSelected={isSelected}
            onPress={() =>
              onChange({ ...filters, status: isSelected ? undefined : status })
            }
          />
        );
      })}
    </ChipScroller>
  );
};

export default UserFilterChips;
