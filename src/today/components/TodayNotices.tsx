import type { Site } from '@trivet/domain';
import ClosedNotice from '../../closures/components/ClosedNotice';
import Stack from '../../components/layout/Stack';
import ReminderPermissionNotice from '../../notification/components/ReminderPermissionNotice';
import ClockNotice from '../../sync/components/ClockNotice';
import SyncBanner from '../../sync/components/SyncBanner';

type Props = { site: Site; hasChecks: boolean };

const TodayNotices = ({ site, hasChecks }: Props) => (
  <Stack>
    <SyncBanner />
    {hasChecks && <ClosedNotice site={site} />}
    <ClockNotice />
    <ReminderPermissionNotice />
  </Stack>
);

export default TodayNotices;
