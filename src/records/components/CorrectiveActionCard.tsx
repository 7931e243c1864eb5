import {
  type CorrectiveAction,
  evaluateTemperature,
  formatTemperature,
  type TemperatureLimits,
} from '@trivet/domain';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { getBadge } from '../../checks/checkBadges';
import AppText from '../../components/AppText';
import Badge, { type BadgeProps } from '../../components/Badge';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { joinDetails } from '../../i18n/formatters';
import { colors, spacing } from '../../theme';

type Props = {
  action: CorrectiveAction;
  timeText: string;
  limits: TemperatureLimits | undefined;
};

function getRecheckBadge(
  valueC: number,
  limits: TemperatureLimits | undefined,
): BadgeProps {
  const label = t('records.rechecked', {
    temperature: formatTemperature(valueC),
  });
  if (!limits) {
    return { tone: 'neutral', label };
  }
  const badge = getBadge(evaluateTemperature(valueC, limits));
  return { ...badge, label: joinDetails(label, badge.label) };
}

const CorrectiveActionCard = ({ action, timeText, limits }: Props) => (
  <Card style={styles.card}>
    <IconTile icon="construct-outline" />
    <View accessible style={styles.content}>
      <AppText variant="caption" color={colors.secondaryText}>
        {joinDetails(t('correctiveAction.title'), timeText)}
      </AppText>
      <AppText variant="bodyStrong">{action.action}</AppText>
      <AppText variant="detail" color={colors.secondaryText}>
        {t('records.responsible', { name: action.responsible })}
      </AppText>
      {action.recheckValueC !== null && (
        <View style={styles.badge}>
          <Badge {...getRecheckBadge(action.recheckValueC, limits)} />
        </View>
      )}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});

export default CorrectiveActionCard;
