import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/states/EmptyState';
import SiteHeader from '../../sites/components/SiteHeader';
import { useChosenSite } from '../../sites/useChosenSite';
import TeamList from '../components/TeamList';

const KitchenTeamScreen = () => {
  const { t } = useTranslation();
  const { site, setSiteId } = useChosenSite();

  return (
    <Screen>
      <SiteHeader
        title={t('more.KitchenTeam.title')}
        site={site}
        onSiteChange={setSiteId}
      />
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
