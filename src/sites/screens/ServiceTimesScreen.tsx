import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '../../components/form/SearchField';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { useAppSelector } from '../../store/hooks';
import type { MainScreenProps } from '../../types/navigation';
import SiteList from '../components/SiteList';
import { selectActiveSites } from '../siteSelectors';

const ServiceTimesScreen = ({
  navigation,
}: MainScreenProps<'ServiceTimes'>) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectActiveSites);
  const [searchText, setSearchText] = useState('');

  return (
    <Screen>
      <ScreenHeader
        title={t('sites.services.title')}
        subtitle={t('sites.picker.title')}
        onBack={navigation.goBack}
      >
        <SearchField
          label={t('sites.picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <SiteList
        sites={sites}
        searchText={searchText}
        onPress={site => navigation.navigate('ServiceTimesEditor', { site })}
      />
    </Screen>
  );
};

export default ServiceTimesScreen;
