import { getLocalDate } from '@trivet/domain';
import type { AppThunk } from '../store/types';
import { getAppTime } from '../sync/correctedTime';
import { selectTodayChecks } from '../today/todaySelectors';
import type { MainStackParamList } from '../types/navigation';

/**
 * Finds the check to open for a pressed reminder: `instanceId`, or once that is
 * recorded another with the same `dueAt`. A reminder left from an earlier date
 * finds none, so that today's reading is not recorded against that date.
 */
export function findRemindedCheck(
  siteId: string,
  instanceId: string,
): AppThunk<MainStackParamList['RecordCheck'] | undefined> {
  return (dispatch, getState) => {
    const site = getState().cache.sites[siteId];
    if (!site) {
      return undefined;
    }
    const today = getLocalDate(dispatch(getAppTime()), site.timezone);
    const instances = selectTodayChecks(getState(), siteId, today).map(
      check => check.instance,
    );
    const remindedInstance = instances.find(({ id }) => id === instanceId);
    const instance =
      remindedInstance?.outcome === null
        ? remindedInstance
        : instances.find(
            ({ dueAt, outcome }) =>
              outcome === null && dueAt === remindedInstance?.dueAt,
          );
    return instance && { instance, site };
  };
}
