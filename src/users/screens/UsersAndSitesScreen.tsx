import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserFilters } from '../../api/usersApi';
import Chip from '../../components/Chip';
import FloatingButton from '../../components/FloatingButton';
import SearchField from '../../components/form/SearchField';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import SiteList from '../../sites/components/SiteList';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import type { MainScreenProps } from '../../types/navigation';
import UserFilterChips from '../components/UserFilterChips';
import UserList from '../components/UserList';

type Tab = 'users' | 'sites';

const UsersAndSitesScreen = ({
  navigation,
}: MainScreenProps<'UsersAndSites'>) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectSites);
  const [tab, setTab] = useState<Tab>('users');
  const [searchText, setSearchText] = useState('');
  const [userFilters, setUserFilters] = useState<UserFilters>({});

  const selectTab = (nextTab: Tab) => {
    setTab(nextTab);
    setSearchText('');
  };

  return (
    <Screen>
      <ScreenHeader
        title={t('more.UsersAndSites.title')}
        onBack={navigation.goBack}
        trailing={
          <Chip
            icon="download-outline"
            label={t('imports.open')}
            accessibilityLabel={t(`imports.${tab}.title`)}
            onPress={() => navigation.navigate('CsvImport', { kind: tab })}
          />
        }
      >
        <SegmentedTabs
          options={[
            {
              value: 'users',
              label: t('users.list.title'),
              icon: 'people-outline',
            },
            {
              value: 'sites',
              label: t('sites.list.title'),
              icon: 'school-outline',
            },
          ]}
          value={tab}
          onChange={selectTab}
        />
        <SearchField
          label={t(`${tab}.list.search`)}
          value={searchText}
          onChangeText={setSearchText}
        />
        {tab === 'users' && (
          <UserFilterChips filters={userFilters} onChange={setUserFilters} />
        )}
      </ScreenHeader>
      {tab === 'users' ? (
        <UserList searchText={searchText} filters={userFilters} />
      ) : (
        <>
          <SiteList
            sites={sites}
            searchText={searchText}
            hasFloatingButton
            onPress={site => navigation.navigate('SiteEditor', { site })}
          />
          <FloatingButton
            label={t('sites.editor.addTitle')}
            onPress={() => navigation.navigate('SiteEditor')}
          />
        </>
      )}
    </Screen>
  );
};

export default UsersAndSitesScreen;
