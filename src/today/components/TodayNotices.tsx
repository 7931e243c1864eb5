import Stack from '../../components/layout/Stack';
import ReminderPermissionNotice from '../../notification/components/ReminderPermissionNotice';
import ClockNotice from '../../sync/components/ClockNotice';
import SyncBanner from '../../sync/components/SyncBanner';

const TodayNotices = () => (
  <Stack>
    <SyncBanner />
    <ClockNotice />
    <ReminderPermissionNotice />
  </Stack>
);

export default TodayNotices;
