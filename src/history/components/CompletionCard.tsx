import {
  buildCompletionBars,
  formatPercent,
  type HistoryFilter,
  type HistoryResult,
  listDates,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectSiteClosures } from '../../sync/cache/cacheSelectors';
import { colors, commonStyles, spacing } from '../../theme';
import CompletionChart from './CompletionChart';

const MAX_DAILY_BAR_COUNT = 14;

type Props = { result: HistoryResult; filter: HistoryFilter };

const CompletionCard = ({ result, filter }: Props) => {
  const { t } = useTranslation();
  const closures = useAppSelector(selectSiteClosures);
  const { completionPercent } = result.totals;
  if (completionPercent === null) {
    return null;
  }
  const isWeekly = listDates(filter).length > MAX_DAILY_BAR_COUNT;
  const bars = buildCompletionBars(
    result.dailyTotals,
    filter,
    isWeekly ? 'week' : 'day',
    closures,
  );

  return (
    <Card style={styles.card}>
      <View accessible style={[commonStyles.wrappingRow, styles.headline]}>
        <AppText variant="display">{formatPercent(completionPercent)}</AppText>
        <AppText
          variant="detail"
          color={colors.secondaryText}
          style={commonStyles.shrink}
        >
          {joinDetails(
            t('history.completedOnTime'),
            isWeekly && t('history.chart.byWeek'),
          )}
        </AppText>
      </View>
      {bars.length > 1 && <CompletionChart bars={bars} isWeekly={isWeekly} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  headline: { alignItems: 'baseline' },
});

export default CompletionCard;
