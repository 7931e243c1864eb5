import { addDays, addMinutes } from '@trivet/domain';
import { editRecord } from '../../server/src/records/detail/editRecord';
import { voidRecord } from '../../server/src/records/detail/voidRecord';
import { freezeClock } from './freezeClock';
import { PRIMARY_KITCHEN } from './kitchens';
import type { Caterer } from './loadCaterer';
import { getDeviceId } from './recordKitchenDay';

const REVIEW_DELAY_MINS = 95;

/** Edits one scripted record of the primary kitchen and voids another, so that audit trails and reports have an example of each. */
export async function amendRecords(
  { adminContext, manager }: Caterer,
  today: string,
): Promise<void> {
  const findLatestRecord = (
    daysAgo: number,
    unitLabel: string,
    localTime: string,
  ) =>
    adminContext.database
      .selectFrom('records')
      .innerJoin('instances', 'instances.id', 'records.instanceId')
      .select(['records.id', 'deviceTime'])
      .where('deviceId', '=', getDeviceId(PRIMARY_KITCHEN))
      .where('instances.localDate', '=', addDays(today, -daysAgo))
      .where('unitLabel', '=', unitLabel)
      .where('localTime', '=', localTime)
      .orderBy('deviceTime', 'desc')
      .executeTakeFirst();

  const fail = await findLatestRecord(1, 'Dairy fridge', '08:00');
  if (fail) {
    await editRecord(
      freezeClock(
        { ...adminContext, user: manager },
        addMinutes(fail.deviceTime, REVIEW_DELAY_MINS),
      ),
      fail.id,
      { note: 'Door seal has split. Engineer booked.' },
    );
  }

  const duplicate = await findLatestRecord(3, 'Salad fridge', '14:00');
  if (duplicate) {
    await voidRecord(
      freezeClock(
        adminContext,
        addMinutes(duplicate.deviceTime, REVIEW_DELAY_MINS),
      ),
      duplicate.id,
      'Entered against the wrong fridge.',
    );
  }
}
