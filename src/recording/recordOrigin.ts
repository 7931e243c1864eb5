import type { CheckRecord } from '@trivet/domain';
import type { AppThunk } from '../store/types';
import { getAppTime } from '../sync/correctedTime';
import { selectRecordingMember } from '../team/teamSelectors';

/** Who made a record and when. */
export type RecordOrigin = Pick<
  CheckRecord,
  'userId' | 'userName' | 'teamMemberId' | 'teamMemberName' | 'deviceTime'
> & {
  lastServerTime: string | null;
  /** The correction that `deviceTime` includes. */
  clockOffsetMs: number;
};

export function captureRecordOrigin(siteId: string): AppThunk<RecordOrigin> {
  return (dispatch, getState) => {
    const state = getState();
    const { user } = state.session;
    if (!user) {
      throw new Error('captureRecordOrigin requires a signed-in user');
    }
    const member = selectRecordingMember(state, siteId);
    return {
      userId: user.id,
      userName: user.displayName,
      teamMemberId: member?.id ?? null,
      teamMemberName: member?.displayName ?? null,
      deviceTime: dispatch(getAppTime()),
      lastServerTime: state.preferences.lastSyncAt,
      clockOffsetMs: state.preferences.clockOffsetMs,
    };
  };
}
