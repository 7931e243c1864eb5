import { useTranslation } from 'react-i18next';
import { useGetOrganisationQuery } from '../../api/organisationApi';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import PendingState from '../../components/states/PendingState';
import type { MainScreenProps } from '../../types/navigation';
import OrganisationRows from '../components/OrganisationRows';

const OrganisationScreen = ({
  navigation,
}: MainScreenProps<'Organisation'>) => {
  const { t } = useTranslation();
  const { data: organisation, error, refetch } = useGetOrganisationQuery();

  return (
    <Screen>
      <ScreenHeader
        title={t('more.Organisation.title')}
        onBack={navigation.goBack}
      />
      <ScreenScrollView>
        {organisation ? (
          <OrganisationRows organisation={organisation} />
        ) : (
          <PendingState
            rowCount={2}
            error={error}
            offlineMessage={t('organisation.needsConnection')}
            onRetry={refetch}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
};

export default OrganisationScreen;
