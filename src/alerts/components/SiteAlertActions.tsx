import type { OpenAlertCount, Site } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Stack from '../../components/layout/Stack';
import { spacing } from '../../theme';
import { sumAlertCounts, sumDeadlineCounts } from '../useOpenAlertCounts';
import AcknowledgeSiteButton from './AcknowledgeSiteButton';

type Props = {
  site: Site;
  counts: OpenAlertCount[];
  listedCount: number;
  canAcknowledge: boolean;
  onShowAll: () => void;
};

/** Follows a site's alerts in the list of all sites. */
const SiteAlertActions = ({
  site,
  counts,
  listedCount,
  canAcknowledge,
  onShowAll,
}: Props) => {
  const { t } = useTranslation();
  const count = sumAlertCounts(counts);
  const deadlineCount = sumDeadlineCounts(counts);

  return (
    <Stack gap="xs" style={styles.actions}>
      {count > listedCount && (
        <Button
          variant="link"
          label={t('alerts.showAll', { count })}
          trailingIcon="chevron-forward"
          onPress={onShowAll}
        />
      )}
      {canAcknowledge && deadlineCount > 1 && (
        <AcknowledgeSiteButton
          site={site}
          count={deadlineCount}
          variant="secondary"
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm },
});

export default SiteAlertActions;
