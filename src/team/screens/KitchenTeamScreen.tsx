import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipScroller from '../../components/ChipScroller';
import FilterChip from '../../components/FilterChip';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import EmptyState from '../../components/states/EmptyState';
import { toSiteOption } from '../../sites/siteOptions';
import {
  selectActiveSites,
  selectCurrentSite,
} from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { MainScreenProps } from '../../types/navigation';
import TeamList from '../components/TeamList';

const KitchenTeamScreen = ({ navigation }: MainScreenProps<'KitchenTeam'>) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectActiveSites);
  const [siteId, setSiteId] = useState(useAppSelector(selectCurrentSite)?.id);
  const site = sites.find(({ id }) => id === siteId) ?? sites[0];

  return (
    <Screen>
      <ScreenHeader
        title={t('more.KitchenTeam.title')}
        subtitle={sites.length === 1 ? site?.name : undefined}
        onBack={navigation.goBack}
      >
        {site && sites.length > 1 && (
          <ChipScroller>
            <FilterChip
              title={t('team.site')}
              icon="school-outline"
              options={sites.map(toSiteOption)}
              value={site.id}
              onChange={setSiteId}
            />
          </ChipScroller>
        )}
      </ScreenHeader>
      {site ? (
        <TeamList key={site.id} site={site} />
      ) : (
        <EmptyState
          icon="school-outline"
          title={t('team.noSiteTitle')}
          message={t('team.noSiteMessage')}
        />
      )}
    </Screen>
  );
};

export default KitchenTeamScreen;
