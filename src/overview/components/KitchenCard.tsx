import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { commonStyles, spacing } from '../../theme';
import { describeKitchen } from '../describeKitchen';
import type { Kitchen } from '../rankKitchens';
import CompletionMeter from './CompletionMeter';
import IconLabel from './IconLabel';
import LastContact from './LastContact';
import RecentDays from './RecentDays';
import StatusBadges from './StatusBadges';

export type KitchenRowProps = {
  kitchen: Kitchen;
  now: string;
  onPress: (kitchen: Kitchen) => void;
};

/** A kitchen in a window too narrow for the table. */
const KitchenCard = ({ kitchen, now, onPress }: KitchenRowProps) => {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={describeKitchen(kitchen, now)}
      onPress={() => onPress(kitchen)}
      style={[commonStyles.card, styles.card]}
    >
      <View style={[commonStyles.wrappingRow, styles.line]}>
        <AppText variant="bodyStrong" style={commonStyles.shrink}>
          {kitchen.site.name}
        </AppText>
        <StatusBadges overview={kitchen} />
      </View>
      <CompletionMeter percent={kitchen.totals.completionPercent} />
      <View style={[commonStyles.wrappingRow, styles.line]}>
        <RecentDays days={kitchen.recentDays} />
        <View style={styles.facts}>
          <LastContact kitchen={kitchen} now={now} />
          <IconLabel
            icon="notifications-outline"
            label={t('alerts.openCount', { count: kitchen.openAlertCount })}
          />
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  line: { justifyContent: 'space-between' },
  facts: { minWidth: 100 },
});

export default memo(KitchenCard);
