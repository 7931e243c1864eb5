import { needsAttention, type SiteOverview } from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceChips from '../../components/form/ChoiceChips';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { joinDetails } from '../../i18n/formatters';
import { commonStyles, useLayout } from '../../theme';
import ReportsChip from './ReportsChip';

const DAY_COUNTS = [1, 7, 28];

type Props = {
  overviews: SiteOverview[] | undefined;
  dayCount: number;
  onChangeDayCount: (dayCount: number) => void;
};

const OverviewHeader = ({
  overviews = [],
  dayCount,
  onChangeDayCount,
}: Props) => {
  const { t } = useTranslation();
  const { isSplitView } = useLayout();
  const subtitle = joinDetails(
    t('overview.kitchenCount', { count: overviews.length }),
    t('overview.attentionCount', {
      count: overviews.filter(needsAttention).length,
    }),
  );
  const periodChips = (
    <ChoiceChips
      options={DAY_COUNTS.map(count => ({
        value: count,
        label: t('overview.period', { count }),
      }))}
      value={dayCount}
      onChange={onChangeDayCount}
    />
  );

  return (
    <ScreenHeader
      title={t('tabs.Overview')}
      subtitle={overviews.length > 0 ? subtitle : undefined}
      isFullWidth={isSplitView}
      trailing={
        <View style={commonStyles.wrappingRow}>
          {isSplitView && periodChips}
          <ReportsChip dayCount={dayCount} />
        </View>
      }
    >
      {!isSplitView && periodChips}
    </ScreenHeader>
  );
};

export default OverviewHeader;
