import { waitFor } from '@testing-library/react-native';
import type { CheckRecord } from '@trivet/domain';
import type { ServerControls } from './serverControls';

/** Waits until PostgreSQL holds exactly one record for the site, and returns it. */
export function waitForStoredRecord(server: ServerControls, siteId: string) {
  return waitFor(async () => {
    const records = await server.queryRows<CheckRecord>(
      'select * from records where site_id = $1',
      [siteId],
    );
    expect(records).toHaveLength(1);
    return records[0];
  });
}
