import { useCurrentUser } from '../auth/useCurrentUser';
import { useAppSelector } from '../store/hooks';
import { selectRecordingMember } from './teamSelectors';

export type Recorder = {
  /** Null for the account holder. */
  teamMemberId: string | null;
  name: string;
};

/** Returns the person who is recording at the site on this device. */
export function useRecorder(siteId: string): Recorder {
  const user = useCurrentUser();
  const member = useAppSelector(state => selectRecordingMember(state, siteId));
  return {
    teamMemberId: member?.id ?? null,
    name: (member ?? user).displayName,
  };
}
