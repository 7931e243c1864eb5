import { USER_STATUSES } from '@trivet/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserFilters } from '../../api/usersApi';
import Chip from '../../components/Chip';
import ChipScroller from '../../components/ChipScroller';
import OptionSheet from '../../components/sheets/OptionSheet';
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
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const selectedSite = sites.find(({ id }) => id === filters.siteId);

  return (
    <>
      <ChipScroller>
        <Chip
          label={selectedSite?.name ?? t('users.list.allSites')}
          trailingIcon="chevron-down"
          isSelected={selectedSite !== undefined}
          onPress={() => setIsChoosingSite(true)}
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
                onChange({
                  ...filters,
                  status: isSelected ? undefined : status,
                })
              }
            />
          );
        })}
      </ChipScroller>
      {isChoosingSite && (
        <OptionSheet
          title={t('users.list.chooseSite')}
          options={[
            { value: undefined, label: t('users.list.allSites') },
            ...sites.map(toSiteOption),
          ]}
          value={filters.siteId}
          onChange={siteId => onChange({ ...filters, siteId })}
          onClose={() => setIsChoosingSite(false)}
        />
      )}
    </>
  );
};

export default UserFilterChips;
