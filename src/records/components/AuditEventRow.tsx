import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, commonStyles, radii, spacing, tones } from '../../theme';
import type { AuditEvent } from '../describeAuditEntry';

type Props = AuditEvent & {
  /** Who made the change, and when. */
  attribution: string;
  isLast: boolean;
};

const AuditEventRow = ({
  title,
  detail,
  change,
  attribution,
  isLast,
}: Props) => {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.row}>
      <View style={styles.timeline}>
        <View style={styles.marker} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={commonStyles.fill}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {attribution}
        </AppText>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
        {change && (
          <View style={styles.change}>
            <AppText
              variant="detail"
              color={tones.neutral.text}
              style={[styles.value, styles.before]}
            >
              {t('records.audit.before', { value: change.before })}
            </AppText>
            <AppText
              variant="detail"
              color={tones.pass.text}
              style={[styles.value, styles.after]}
            >
              {t('records.audit.after', { value: change.after })}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  timeline: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  marker: {
    width: 12,
    height: 12,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  connector: {
    flex: 1,
    width: 2,
    marginBottom: -spacing.md,
    backgroundColor: colors.border,
  },
  change: {
    marginTop: spacing.xs,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  value: { paddingHorizontal: 10, paddingVertical: 6 },
  before: { backgroundColor: tones.neutral.tint },
  after: { backgroundColor: tones.pass.tint },
});

export default AuditEventRow;
