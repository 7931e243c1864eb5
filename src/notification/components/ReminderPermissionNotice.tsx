import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../store/hooks';

/** Describes why reminders will not arrive on time, and opens the system setting that fixes it. */
const ReminderPermissionNotice = () => {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { isGranted, canScheduleExactAlarms } = useAppSelector(
    state => state.notificationPermission,
  );

  if (!isGranted) {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
        onPress={notifications.openNotificationSettings}
      />
    );
  }
  return canScheduleExactAlarms ? null : (
    <Notice
      tone="warning"
      icon="alarm-outline"
      title={t('reminders.inexactTitle')}
      message={t('reminders.inexactMessage')}
      onPress={notifications.openExactAlarmSettings}
    />
  );
};

export default ReminderPermissionNotice;
