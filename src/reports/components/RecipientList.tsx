import { useTranslation } from 'react-i18next';
import { useListSubscriptionsInfiniteQuery } from '../../api/reportSubscriptionsApi';
import FloatingButton from '../../components/FloatingButton';
import ScreenList from '../../components/layout/ScreenList';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import EmptyState from '../../components/states/EmptyState';
import ErrorState from '../../components/states/ErrorState';
import SkeletonList from '../../components/states/SkeletonList';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import RecipientRow from './RecipientRow';

const RecipientList = () => {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { data, error, refetch, hasNextPage, fetchNextPage } =
    useListSubscriptionsInfiniteQuery();
  const refreshControl = useRefreshControl(refetch);
  const subscriptions =
    data && !error ? data.pages.flatMap(page => page.items) : [];
  const addAction = {
    label: t('reports.recipients.add'),
    onPress: () => navigate('RecipientEditor'),
  };

  const renderEmptyList = () => {
    if (error) {
      return (
        <ErrorState
          error={error}
          offlineMessage={t('reports.recipients.needsConnection')}
          onRetry={refetch}
        />
      );
    }
    return data ? (
      <EmptyState
        icon="mail-outline"
        title={t('reports.recipients.emptyTitle')}
        message={t('reports.recipients.emptyMessage')}
        action={{ ...addAction, icon: 'add' }}
      />
    ) : (
      <SkeletonList />
    );
  };

  return (
    <>
      <ScreenList
        hasFloatingButton
        data={subscriptions}
        refreshControl={refreshControl}
        onEndReached={() => hasNextPage && fetchNextPage()}
        ListEmptyComponent={renderEmptyList()}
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
