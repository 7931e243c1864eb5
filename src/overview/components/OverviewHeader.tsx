import {
  DEFAULT_TIMEZONE,
  getLocalDate,
  getTrailingRange,
  needsAttention,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChoiceChips from '../../components/form/ChoiceChips';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { joinDetails } from '../../i18n/formatters';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useNow } from '../../sync/useNow';
import { commonStyles, useLayout } from '../../theme';
import type { Kitchen } from '../rankKitchens';

const DAY_COUNTS = [1, 7, 28];

type Props = {
  kitchens: Kitchen[] | undefined;
  dayCount: number;
  onChangeDayCount: (dayCount: number) => void;
};

const OverviewHeader = ({
  kitchens = [],
  dayCount,
  onChangeDayCount,
}: Props) => {
  const { t } = useTranslation();
  const { isSplitView } = useLayout();
  const navigation = useMainNavigation();
  const timezone = kitchens[0]?.site.timezone ?? DEFAULT_TIMEZONE;
  const range = getTrailingRange(getLocalDate(useNow(), timezone), dayCount);

  const reportsAction = {
    icon: 'document-text-outline',
    label: t('more.Reports.title'),
    onPress: () => navigation.navigate('Reports', { range }),
  } as const;
  const subtitle = joinDetails(
    t('overview.kitchenCount', { count: kitchens.length }),
    t('overview.attentionCount', {
      count: kitchens.filter(needsAttention).length,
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
      subtitle={kitchens.length > 0 ? subtitle : undefined}
      isFullWidth={isSplitView}
      trailing={
        isSplitView ? (
          <View style={commonStyles.wrappingRow}>
            {periodChips}
            <Chip {...reportsAction} />
          </View>
        ) : (
          <IconButton {...reportsAction} />
        )
      }
    >
      {!isSplitView && periodChips}
    </ScreenHeader>
  );
};

export default OverviewHeader;
