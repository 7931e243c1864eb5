import { getLocalDate } from '@trivet/domain';
import { sessionEnded } from '../auth/sessionSlice';
import { selectOpenDrafts } from '../cooling/coolingSelectors';
import { selectCurrentSite } from '../sites/siteSelectors';
import type { AppThunk, RootState, StartListening } from '../store/types';
import { getAppTime } from '../sync/correctedTime';
import { syncStarted } from '../sync/syncSlice';
import { planReminders } from './planReminders';
import { selectReminderChecks } from './reminderSelectors';

/** The slices on which the reminders, or the way that they are scheduled, depend. */
const SOURCE_SLICES: (keyof RootState)[] = [
  'cache',
  'coolingDrafts',
  'notificationPermission',
  'preferences',
  'queue',
  'session',
];

function updateReminders(): AppThunk {
  return (dispatch, getState, { services }) => {
    const state = getState();
    const { reminderLeadMins, clockOffsetMs } = state.preferences;
    const site = selectCurrentSite(state);
    const now = dispatch(getAppTime());

    return services.notifications.replaceReminders(
      planReminders({
        checks: site
          ? selectReminderChecks(
              state,
              site.id,
              getLocalDate(now, site.timezone),
            )
          : [],
        coolingDrafts: selectOpenDrafts(state),
        siteName: site?.name,
        now,
        reminderLeadMins,
        clockOffsetMs,
      }),
    );
  };
}

export function addReminderListeners(startListening: StartListening): void {
  // A sync is attempted on launch and on foreground, also offline, so `syncStarted` refills the cap.
  startListening({
    predicate: (action, state, previousState) =>
      state.session.user !== null &&
      (syncStarted.match(action) ||
        SOURCE_SLICES.some(name => state[name] !== previousState[name])),
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      // A save or a pull dispatches several actions. Planning once after them keeps it from delaying either.
      cancelActiveListeners();
      await delay(0);
      await dispatch(updateReminders());
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) =>
      extra.services.notifications.replaceReminders([]),
  });
}
