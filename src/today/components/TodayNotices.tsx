import Stack from '../../components/layout/Stack';
import ClockNotice from '../../sync/components/ClockNotice';
import SyncBanner from '../../sync/components/SyncBanner';

const TodayNotices = () => (
  <Stack>
    <SyncBanner />
    <ClockNotice />
  </Stack>
);

export default TodayNotices;
