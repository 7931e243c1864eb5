import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../auth/useCurrentUser';
import FilterChip from '../../components/FilterChip';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import SegmentedTabs from '../../components/SegmentedTabs';
import { toSiteOption } from '../../sites/siteOptions';
import { selectSites } from '../../sites/siteSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../sync/syncSlice';
import type { MainTabParamList } from '../../types/navigation';
import AcknowledgeSiteButton from '../components/AcknowledgeSiteButton';
import AlertList from '../components/AlertList';
import {
  sumAlertCounts,
  sumDeadlineCounts,
  useOpenAlertCounts,
} from '../useOpenAlertCounts';

const STATUSES = ['open', 'closed'] as const;
/** Applies to the list of all sites, so that one site's backlog does not fill the viewport. */
const DEADLINE_LIMIT = 2;

const AlertsScreen = ({
  navigation,
  route,
}: BottomTabScreenProps<MainTabParamList, 'Alerts'>) => {
  const { t } = useTranslation();
  const sites = useAppSelector(selectSites);
  const isOffline = useAppSelector(selectIsOffline);
  const canAcknowledge = usePermission('acknowledgeAlerts') && !isOffline;
  const status = route.params?.status ?? 'open';
  const site =
    sites.length === 1
      ? sites[0]
      : sites.find(({ id }) => id === route.params?.siteId);
  const counts = useOpenAlertCounts().filter(
    ({ siteId }) => !site || siteId === site.id,
  );
  const count = sumAlertCounts(counts);
  const deadlineCount = sumDeadlineCounts(counts);
  const showSite = (siteId: string | null) => navigation.setParams({ siteId });

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.Alerts')}
        subtitle={count > 0 ? t('alerts.openCount', { count }) : undefined}
        trailing={
          sites.length > 1 && (
            <View style={styles.siteFilter}>
              <FilterChip
                title={t('sites.chooser.kitchen')}
                options={[
                  { value: null, label: t('sites.chooser.all') },
                  ...sites.map(toSiteOption),
                ]}
                value={site?.id ?? null}
                onChange={showSite}
              />
            </View>
          )
        }
      >
        <SegmentedTabs
          options={STATUSES.map(value => ({
            value,
            label: t(`alerts.statuses.${value}`),
          }))}
          value={status}
          onChange={value => navigation.setParams({ status: value })}
        />
      </ScreenHeader>
      <AlertList
        key={`${status}-${site?.id}`}
        filter={
          site
            ? { status, siteId: site.id }
            : { status, deadlineLimit: DEADLINE_LIMIT }
        }
        counts={counts}
        canAcknowledge={canAcknowledge}
        onShowSite={showSite}
      />
      {site && status === 'open' && canAcknowledge && deadlineCount > 1 && (
        <ActionBar>
          <AcknowledgeSiteButton
            site={site}
            count={deadlineCount}
            variant="primary"
          />
        </ActionBar>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  siteFilter: { maxWidth: '60%' },
});

export default AlertsScreen;
