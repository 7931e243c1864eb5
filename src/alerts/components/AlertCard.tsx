import {
  type AlertDetail,
  formatTemperature,
  isAlertOpen,
  type Site,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildCheck } from '../../checks/Check';
import { getBadge } from '../../checks/checkBadges';
import { getCheckIcon } from '../../checks/checkIcons';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import WorkCard from '../../components/WorkCard';
import { formatRecentTime } from '../../i18n/formatters';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectTemplateVersions } from '../../sync/cache/cacheSelectors';
import { colors, commonStyles, spacing } from '../../theme';
import { selectUnsyncedAlerts } from '../alertSelectors';
import { describeAlertOrigin, describeAlertProgress } from '../describeAlert';
import AcknowledgeButton from './AcknowledgeButton';

type Props = {
  alert: AlertDetail;
  site: Site;
  now: string;
  showsSiteName: boolean;
  canAcknowledge: boolean;
};

const AlertCard = ({
  alert,
  site,
  now,
  showsSiteName,
  canAcknowledge,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { instance, record } = alert;
  const check = buildCheck(instance, useAppSelector(selectTemplateVersions));
  const isUnsynced = useAppSelector(selectUnsyncedAlerts).includes(alert);
  const failedValueC = alert.kind === 'fail' ? (record?.valueC ?? null) : null;
  const formatTime = (instant: string) =>
    formatRecentTime(instant, now, site.timezone);
  const origin = describeAlertOrigin(alert, formatTime);

  const openAlert = () =>
    record
      ? navigation.navigate('RecordDetail', { recordId: record.id })
      : navigation.navigate('RecordCheck', { instance, site });

  return (
    <WorkCard
      icon={getCheckIcon(check.template)}
      title={check.name}
      reading={failedValueC !== null && formatTemperature(failedValueC)}
      subtitle={showsSiteName ? `${site.name}\n${origin}` : origin}
      badge={getBadge(alert.kind)}
      onPress={record || instance.cancelledAt === null ? openAlert : undefined}
      footer={
        <>
          <AppText
            variant="detail"
            color={colors.secondaryText}
            numberOfLines={3}
            style={commonStyles.shrink}
          >
            {describeAlertProgress(alert, formatTime)}
          </AppText>
          {isUnsynced && <Badge {...getBadge('unsynced')} />}
          {canAcknowledge && isAlertOpen(alert) && !isUnsynced && (
            <AcknowledgeButton
              alertId={alert.id}
              variant="link"
              label={t('alerts.acknowledge')}
              style={styles.button}
            />
          )}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  button: { margin: -spacing.sm, marginLeft: 'auto' },
});

export default AlertCard;
