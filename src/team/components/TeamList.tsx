import type { Site, TeamMember } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListTeamMembersQuery } from '../../api/teamMembersApi';
import AppText from '../../components/AppText';
import FloatingButton from '../../components/FloatingButton';
import ScreenList from '../../components/layout/ScreenList';
import Stack from '../../components/layout/Stack';
import EmptyState from '../../components/states/EmptyState';
import PendingState from '../../components/states/PendingState';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppSelector } from '../../store/hooks';
import ConnectionNotice from '../../sync/components/ConnectionNotice';
import { colors, spacing } from '../../theme';
import { selectTeamMembers } from '../teamSelectors';
import PersonRow from './PersonRow';

type Props = { site: Site };

/** Reads from the server, because the device caches only some sites, and from the cache until it responds. */
const TeamList = ({ site }: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { data, error, refetch } = useListTeamMembersQuery(site.id);
  const cachedMembers = useAppSelector(state =>
    selectTeamMembers(state, site.id),
  );
  const members = data ?? cachedMembers;

  const openEditor = (member?: TeamMember) =>
    navigation.navigate('TeamMemberEditor', { site, member });
  const addAction = { label: t('team.add'), onPress: () => openEditor() };

  const emptyList = data ? (
    <EmptyState
      icon="people-outline"
      title={t('team.emptyTitle')}
      message={t('team.explanation')}
      action={{ ...addAction, icon: 'add' }}
    />
  ) : (
    <PendingState error={error} onRetry={refetch} />
  );

  return (
    <>
      <ScreenList
        hasFloatingButton
        data={[
          ...members.filter(member => member.active),
          ...members.filter(member => !member.active),
        ]}
        ListEmptyComponent={emptyList}
        ListHeaderComponent={
          members.length > 0 ? (
            <Stack gap="md" style={styles.header}>
              <ConnectionNotice />
              <AppText variant="detail" color={colors.secondaryText}>
                {t('team.explanation')}
              </AppText>
            </Stack>
          ) : null
        }
        renderItem={({ item: member }) => (
          <PersonRow
            name={member.displayName}
            subtitle={member.active ? undefined : t('team.inactive')}
            onPress={() => openEditor(member)}
          />
        )}
      />
      {members.length > 0 && <FloatingButton {...addAction} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});

export default TeamList;
