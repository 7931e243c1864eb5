import type { Site } from '@trivet/domain';
import ClosedNotice from '../../closures/components/ClosedNotice';
import ListNotices from '../../components/layout/ListNotices';
import ReminderPermissionNotice from '../../notification/components/ReminderPermissionNotice';
import ClockNotice from '../../sync/components/ClockNotice';
import SyncBanner from '../../sync/components/SyncBanner';

type Props = { site: Site; hasChecks: boolean };

const TodayNotices = ({ site, hasChecks }: Props) => (
  <ListNotices>
    <SyncBanner />
    {hasChecks && <ClosedNotice site={site} />}
    <ClockNotice />
    <ReminderPermissionNotice />
  </ListNotices>
);

export default TodayNotices;
