import { getNextClosingTime } from '../../../functions/domain/closingTime.js';
import { selectLocksHeldBy } from '../selectors/lockSelectors.js';
import { selectUser } from '../selectors/sessionSelectors.js';
import { getCurrentTime } from './clockActions.js';

/** The system shows these at closing time, with no signal and with the app closed. */
const scheduleClosingReminders =
  () =>
  (dispatch, getState, { push }) => {
    const { userId, preferences } = selectUser(getState());
    const { orgId, sitesById, serverOffsetMs } = getState().snapshot;
    const now = dispatch(getCurrentTime());
    const heldLocks = preferences.notifications.leftOpen
      ? selectLocksHeldBy(getState(), userId)
      : [];

    // Reminders for the user's other organizations stay scheduled.
    const idPrefix = `reminder-${orgId}-`;
    const reminders = heldLocks
      .map(lock => ({ lock, site: sitesById[lock.siteId] }))
      .filter(({ site }) => site.closingTime !== null)
      .map(({ lock, site }) => ({
        timestamp: getNextClosingTime(site, now) - serverOffsetMs,
        notice: {
          id: `${idPrefix}${lock.id}`,
          title: `${lock.name} is still unlocked`,
          body: `It's closing time at ${site.name}. Lock it or hand it over before you leave.`,
          category: 'reminder',
          data: { userId, orgId, lockId: lock.id },
        },
      }));
    return push.replaceScheduledNotices(idPrefix, reminders);
  };

export { scheduleClosingReminders };
