import {
  formatDate,
  rateDay,
  type Rating,
  type RecentDay,
} from '@trivet/domain';
import { StyleSheet, View } from 'react-native';
import { RATING_TONES } from '../../checks/completionTone';
import AppText from '../../components/AppText';
import Icon, { type IconName } from '../../components/Icon';
import { colors, LIMITED_FONT_SCALE, spacing, tones } from '../../theme';

const CELL_SIZE = 24;

const RATING_ICONS: Record<Rating, IconName> = {
  good: 'checkmark',
  fair: 'alert',
  poor: 'close',
  none: 'remove',
};

type Props = { days: RecentDay[] };

const RecentDays = ({ days }: Props) => (
  <View style={styles.row}>
    {days.map(day => {
      const rating = rateDay(day);
      const { tint, text } = tones[RATING_TONES[rating]];
      return (
        <View key={day.date} style={styles.day}>
          <View style={[styles.cell, { backgroundColor: tint }]}>
            <Icon name={RATING_ICONS[rating]} size={16} color={text} />
          </View>
          <AppText
            variant="caption"
            color={colors.secondaryText}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {formatDate(day.date, 'weekday').charAt(0)}
          </AppText>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  day: { alignItems: 'center' },
  cell: {
    width: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
  },
});

export default RecentDays;
