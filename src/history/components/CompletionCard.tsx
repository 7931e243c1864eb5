import type { HistoryFilter, HistoryResult } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectSiteClosures } from '../../sync/cache/cacheSelectors';
import { colors, commonStyles, spacing } from '../../theme';
import { buildCompletionBars } from '../completionBars';
import CompletionChart from './CompletionChart';

type Props = { result: HistoryResult; filter: HistoryFilter };

const CompletionCard = ({ result, filter }: Props) => {
  const { t } = useTranslation();
  const closures = useAppSelector(selectSiteClosures);
  const { completionPercent } = result.totals;
  if (completionPercent === null) {
    return null;
  }
  const { bars, isWeekly } = buildCompletionBars(
    result.dailyTotals,
    filter,
    closures,
  );

  return (
    <Card style={styles.card}>
      <View accessible style={[commonStyles.wrappingRow, styles.headline]}>
        <AppText variant="display">{completionPercent}%</AppText>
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
      {bars.length > 1 && <CompletionChart bars={bars} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  headline: { alignItems: 'baseline' },
});

export default CompletionCard;
