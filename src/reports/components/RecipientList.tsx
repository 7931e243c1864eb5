import { useTranslation } from 'react-i18next';
import { useListSubscriptionsInfiniteQuery } from '../../api/reportSubscriptionsApi';
import FloatingButton from '../../components/FloatingButton';
import ScreenList from '../../components/layout/ScreenList';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import EmptyState from '../../components/states/EmptyState';
import PendingState from '../../components/states/PendingState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import RecipientRow from './RecipientRow';

const RecipientList = () => {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { data, error, refetch, hasNextPage, fetchNextPage } =
    useListSubscriptionsInfiniteQuery();
  const refreshControl = useRefreshControl(refetch);
  const isLoaded = data !== undefined && !error;
  const subscriptions = isLoaded ? data.pages.flatMap(page => page.items) : [];
  const addAction = {
    label: t('reports.recipients.add'),
    onPress: () => navigate('RecipientEditor'),
  };

  const emptyList = isLoaded ? (
    <EmptyState
      icon="mail-outline"
      title={t('reports.recipients.emptyTitle')}
      message={t('reports.recipients.emptyMessage')}
      action={{ ...addAction, icon: 'add' }}
    />
  ) : (
    <PendingState
      error={error}
      offlineMessage={t('reports.recipients.needsConnection')}
      onRetry={refetch}
    />
  );

  return (
    <>
      <ScreenList
        hasFloatingButton
        data={subscriptions}
        refreshControl={refreshControl}
        onEndReached={() => hasNextPage && fetchNextPage()}
        ListEmptyComponent={emptyList}
        renderItem={({ item: subscription }) => (
          <RecipientRow
            subscription={subscription}
            onPress={() => navigate('RecipientEditor', { subscription })}
          />
        )}
      />
      {subscriptions.length > 0 && <FloatingButton {...addAction} />}
    </>
  );
};

export default RecipientList;
