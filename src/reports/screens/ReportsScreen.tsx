import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import EmptyState from '../../components/states/EmptyState';
import { selectCurrentSite, selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { commonStyles } from '../../theme';
import type { MainScreenProps } from '../../types/navigation';
import RecipientList from '../components/RecipientList';
import ReportForm from '../components/ReportForm';

type Tab = 'form' | 'recipients';

const ReportsScreen = ({ navigation, route }: MainScreenProps<'Reports'>) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('form');
  const sites = useAppSelector(selectSites);
  const currentSite = useAppSelector(selectCurrentSite);
  const initialSite =
    sites.find(({ id }) => id === route.params?.siteId) ??
    currentSite ??
    sites[0];

  return (
    <Screen>
      <ScreenHeader title={t('more.Reports.title')} onBack={navigation.goBack}>
        {initialSite && (
          <SegmentedTabs<Tab>
            options={[
              {
                value: 'form',
                label: t('reports.tabs.form'),
                icon: 'document-text-outline',
              },
              {
                value: 'recipients',
                label: t('reports.tabs.recipients'),
                icon: 'mail-outline',
              },
            ]}
            value={tab}
            onChange={setTab}
          />
        )}
      </ScreenHeader>
      {initialSite ? (
        <>
          {/* Stays mounted, so that changing tab keeps the choices and the download. */}
          <View style={tab === 'form' ? commonStyles.fill : styles.hidden}>
            <ReportForm
              sites={sites}
              initialSite={initialSite}
              initialRange={route.params?.range}
            />
          </View>
          {tab === 'recipients' && <RecipientList />}
        </>
      ) : (
        <EmptyState
          icon="school-outline"
          title={t('reports.noSiteTitle')}
          message={t('reports.noSiteMessage')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

export default ReportsScreen;
