import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';

const ClockNotice = () => {
  const { t } = useTranslation();
  const isClockWrong = useAppSelector(
    state => state.preferences.clockOffsetMs !== 0,
  );

  return isClockWrong ? (
    <Notice
      tone="warning"
      icon="time-outline"
      title={t('sync.clockTitle')}
      message={t('sync.clockMessage')}
    />
  ) : null;
};

export default ClockNotice;
