import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, radii, sizes } from '../../theme';
import { describeKitchen } from '../describeKitchen';
import CompletionMeter from './CompletionMeter';
import IconLabel from './IconLabel';
import type { KitchenRowProps } from './KitchenCard';
import LastContact from './LastContact';
import RecentDays from './RecentDays';
import StatusBadges from './StatusBadges';
import { tableStyles } from './tableStyles';

type Props = KitchenRowProps & { isLast: boolean };

const KitchenTableRow = ({ kitchen, now, isLast, onPress }: Props) => (
  <Touchable
    aria-label={describeKitchen(kitchen, now)}
    onPress={() => onPress(kitchen)}
    style={[tableStyles.row, styles.row, isLast && styles.lastRow]}
  >
    <AppText variant="bodyStrong" style={tableStyles.kitchen}>
      {kitchen.site.name}
    </AppText>
    <View style={tableStyles.completion}>
      <CompletionMeter percent={kitchen.totals.completionPercent} />
    </View>
    <View style={tableStyles.recentDays}>
      <RecentDays days={kitchen.recentDays} />
    </View>
    <View style={tableStyles.status}>
      <StatusBadges overview={kitchen} />
    </View>
    <View style={tableStyles.alerts}>
      <IconLabel
        icon="notifications-outline"
        label={String(kitchen.openAlertCount)}
        emphasisColor={kitchen.openAlertCount > 0 ? colors.text : undefined}
      />
    </View>
    <View style={tableStyles.lastSync}>
      <LastContact kitchen={kitchen} now={now} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    borderTopWidth: 0,
    backgroundColor: colors.surface,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});

export default memo(KitchenTableRow);
