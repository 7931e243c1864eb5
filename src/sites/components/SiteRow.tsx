import {
  calculateTotals,
  getLocalDate,
  type Site,
  type Totals,
} from '@trivet/domain';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Stack from '../../components/layout/Stack';
import Touchable from '../../components/Touchable';
import { joinLabels } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { selectIsSiteCached } from '../../sync/cache/cacheSelectors';
import { selectSiteInstances } from '../../sync/localDataSelectors';
import { colors, commonStyles, spacing } from '../../theme';
import { listSiteBadges } from '../siteBadges';
import { describeSiteReference } from '../siteOptions';

type Props = {
  site: Site;
  now: string;
  /** Without them the row counts the device's own data. */
  serverTotals: Totals | undefined;
  isLoading: boolean;
  isSelected: boolean;
  onPress: () => void;
};

function selectCachedTotals(
  state: RootState,
  site: Site,
  now: string,
): Totals | undefined {
  if (!selectIsSiteCached(state, site.id)) {
    return undefined;
  }
  const today = getLocalDate(now, site.timezone);
  return calculateTotals(
    selectSiteInstances(state, site.id, today).filter(
      instance => instance.localDate === today,
    ),
    now,
  );
}

const SiteRow = ({
  site,
  now,
  serverTotals,
  isLoading,
  isSelected,
  onPress,
}: Props) => {
  const totals = useAppSelector(
    state => serverTotals ?? selectCachedTotals(state, site, now),
    shallowEqual,
  );
  const badges = listSiteBadges(totals, isLoading);
  const reference = describeSiteReference(site);

  return (
    <Touchable
      aria-label={joinLabels(
        site.name,
        reference,
        ...badges.map(badge => badge.label),
      )}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        commonStyles.card,
        commonStyles.row,
        styles.row,
        isSelected && commonStyles.selected,
      ]}
    >
      <IconTile icon="school-outline" />
      <Stack gap="xs" style={commonStyles.fill}>
        <AppText variant="bodyStrong">{site.name}</AppText>
        <View style={commonStyles.wrappingRow}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          {reference ? (
            <AppText variant="caption" color={colors.secondaryText}>
              {reference}
            </AppText>
          ) : null}
        </View>
      </Stack>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'chevron-forward'}
        color={isSelected ? colors.accent : colors.controlBorder}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { padding: spacing.md },
});

export default SiteRow;
