import { useTranslation } from 'react-i18next';
import {
  type UserFilters,
  useListUsersInfiniteQuery,
} from '../../api/usersApi';
import FloatingButton from '../../components/FloatingButton';
import { useDebouncedValue } from '../../components/form/useDebouncedValue';
import ListSeparator from '../../components/layout/ListSeparator';
import ScreenList from '../../components/layout/ScreenList';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import EmptyState from '../../components/states/EmptyState';
import NoSearchResults from '../../components/states/NoSearchResults';
import PendingState from '../../components/states/PendingState';
import SkeletonList from '../../components/states/SkeletonList';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import UserRow from './UserRow';

type Props = {
  searchText: string;
  filters: UserFilters;
};

/** The server searches and pages the list, so its size does not matter. */
const UserList = ({ searchText, filters }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const search = useDebouncedValue(searchText.trim());
  const query = useListUsersInfiniteQuery({ ...filters, search });
  const refreshControl = useRefreshControl(query.refetch);
  const users = query.isError
    ? undefined
    : query.currentData?.pages.flatMap(page => page.items);

  const loadNextPage = () => {
    if (users && query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  const renderEmptyList = () => {
    if (!users) {
      return (
        <PendingState
          error={query.error}
          offlineMessage={t('users.list.needsConnection')}
          onRetry={query.refetch}
        />
      );
    }
    return search ? (
      <NoSearchResults searchText={search} />
    ) : (
      <EmptyState
        icon="people-outline"
        tone="neutral"
        title={t('users.list.emptyTitle')}
        message={t('users.list.emptyMessage')}
      />
    );
  };

  return (
    <>
      <ScreenList
        data={users}
        hasFloatingButton
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <>
              <ListSeparator />
              <SkeletonList rowCount={2} />
            </>
          ) : null
        }
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            onPress={() => navigation.navigate('UserEditor', { user })}
          />
        )}
      />
      {!query.isError && (
        <FloatingButton
          label={t('users.editor.inviteTitle')}
          icon="person-add-outline"
          onPress={() => navigation.navigate('UserEditor')}
        />
      )}
    </>
  );
};

export default UserList;
