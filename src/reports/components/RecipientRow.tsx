import type { ListedReportSubscription } from '@trivet/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge, { type BadgeProps } from '../../components/Badge';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import { colors, commonStyles, spacing } from '../../theme';
import { useSiteNames } from '../useSiteNames';

type Props = {
  subscription: ListedReportSubscription;
  onPress: () => void;
};

function listBadges({
  frequency,
  active,
  unsubscribedAt,
  omittedSiteIds,
}: ListedReportSubscription): BadgeProps[] {
  const badges: BadgeProps[] = [
    {
      tone: active ? 'info' : 'neutral',
      icon: 'calendar',
      label: t(`reports.frequencies.${frequency}.title`),
    },
  ];
  if (!active) {
    const label = t(
      unsubscribedAt
        ? 'reports.recipients.unsubscribed'
        : 'reports.recipients.paused',
    );
    badges.push({ tone: 'neutral', icon: 'pause', label });
  }
  if (omittedSiteIds.length > 0) {
    const label = t('reports.recipients.omittedSites', {
      count: omittedSiteIds.length,
    });
    badges.push({ tone: 'warning', icon: 'warning', label });
  }
  return badges;
}

const RecipientRow = ({ subscription, onPress }: Props) => {
  const siteNames = useSiteNames(subscription.siteIds);
  const badges = listBadges(subscription);

  return (
    <Touchable
      aria-label={joinLabels(
        subscription.email,
        siteNames,
        ...badges.map(({ label }) => label),
      )}
      onPress={onPress}
      style={[commonStyles.card, commonStyles.row, styles.row]}
    >
      <IconTile
        icon="mail-outline"
        tone={subscription.active ? 'brand' : 'neutral'}
      />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {subscription.email}
        </AppText>
        <AppText variant="detail" color={colors.secondaryText}>
          {siteNames}
        </AppText>
        <View style={[commonStyles.wrappingRow, styles.badges]}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
      <Icon name="chevron-forward" color={colors.controlBorder} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { padding: spacing.md },
  badges: { marginTop: spacing.xs },
});

export default RecipientRow;
