import {
  getUserStatus,
  hasPermission,
  type Site,
  type User,
} from '@trivet/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../auth/useCurrentUser';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Badge, { type BadgeProps } from '../../components/Badge';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { joinDetails, joinLabels } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { colors, commonStyles, spacing } from '../../theme';

type Props = {
  user: User;
  onPress: () => void;
};

function describeSites(user: User, sitesById: Record<string, Site>): string {
  if (hasPermission(user, 'accessAllSites')) {
    return t('users.list.allSites');
  }
  const names = user.siteIds.flatMap(id => sitesById[id]?.name ?? []);
  return names.length > 1
    ? t('users.list.siteCount', { count: names.length })
    : (names[0] ?? t('users.list.noSites'));
}

function getBadge(user: User, currentUser: User): BadgeProps | undefined {
  const status = getUserStatus(user);
  const label = t(`users.statuses.${status}`);
  switch (status) {
    case 'invited':
      return { tone: 'info', icon: 'mail', label };
    case 'deactivated':
      return { tone: 'neutral', icon: 'power', label };
    case 'active':
      return user.id === currentUser.id
        ? { tone: 'brand', label: t('users.list.you') }
        : undefined;
  }
}

const UserRow = ({ user, onPress }: Props) => {
  const sitesById = useAppSelector(state => state.cache.sites);
  const badge = getBadge(user, useCurrentUser());
  const access = joinDetails(
    t(`more.roles.${user.role}`),
    describeSites(user, sitesById),
  );

  return (
    <Touchable
      aria-label={joinLabels(
        user.displayName,
        access,
        user.email,
        badge?.label,
      )}
      onPress={onPress}
      style={[commonStyles.card, commonStyles.row, styles.row]}
    >
      <Avatar name={user.displayName} />
      <View style={commonStyles.fill}>
        <View style={commonStyles.wrappingRow}>
          <AppText variant="bodyStrong" style={commonStyles.shrink}>
            {user.displayName}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="detail" numberOfLines={2}>
          {access}
        </AppText>
        <AppText
          variant="detail"
          color={colors.secondaryText}
          numberOfLines={1}
        >
          {user.email}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.controlBorder} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});

export default UserRow;
