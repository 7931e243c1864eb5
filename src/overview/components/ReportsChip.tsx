import {
  DEFAULT_TIMEZONE,
  getLocalDate,
  getTrailingRange,
} from '@trivet/domain';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { selectActiveSites } from '../../sites/siteSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getAppTime } from '../../sync/correctedTime';

type Props = { dayCount: number };

const ReportsChip = ({ dayCount }: Props) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const [site] = useAppSelector(selectActiveSites);

  const openReports = () => {
    const timezone = site?.timezone ?? DEFAULT_TIMEZONE;
    const today = getLocalDate(dispatch(getAppTime()), timezone);
    navigation.navigate('Reports', {
      range: getTrailingRange(today, dayCount),
    });
  };

  return (
    <Chip
      icon="document-text-outline"
      label={t('more.Reports.title')}
      onPress={openReports}
    />
  );
};

export default ReportsChip;
