import { createSelector } from '@reduxjs/toolkit';
import type { Instant, TeamMember } from '@trivet/domain';
import { compareNames } from '../i18n/formatters';
import type { RootState } from '../store/types';
import { isSelectionExpired } from './recorderSlice';

/** The site's team by name, deactivated members included. */
export const selectTeamMembers = createSelector(
  [
    (state: RootState) => state.cache.teamMembers,
    (_state: RootState, siteId: string) => siteId,
  ],
  (members, siteId) =>
    Object.values(members)
      .filter(member => member.siteId === siteId)
      .sort((first, second) =>
        compareNames(first.displayName, second.displayName),
      ),
);

export const selectActiveTeamMembers = createSelector(
  [selectTeamMembers],
  members => members.filter(member => member.active),
);

/** Undefined while the account holder is recording. */
export function selectRecordingMember(
  state: RootState,
  siteId: string,
): TeamMember | undefined {
  return selectActiveTeamMembers(state, siteId).find(
    member => member.id === state.recorder.selection?.teamMemberId,
  );
}

/** True when the site has a team and no valid selection says who is recording. */
export function selectIsRecorderUnknown(
  state: RootState,
  siteId: string,
  now: Instant,
): boolean {
  const { selection } = state.recorder;
  if (selectActiveTeamMembers(state, siteId).length === 0) {
    return false;
  }
  if (selection?.siteId !== siteId || isSelectionExpired(selection, now)) {
    return true;
  }
  return (
    selection.teamMemberId !== null && !selectRecordingMember(state, siteId)
  );
}
