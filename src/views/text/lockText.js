import upperFirst from 'lodash-es/upperFirst.js';

import { getReasonLabel } from '../../../functions/domain/eventLabels.js';
import { isOpen } from '../../redux/selectors/lockSelectors.js';
import { joinDetails } from './phrases.js';
import { formatAge, formatRelativeTime } from './timeText.js';

const LOCK_STATES = {
  locked: { label: 'Locked', icon: 'lock', tone: 'locked' },
  unlocked: { label: 'Unlocked', icon: 'lock-open-variant', tone: 'unlocked' },
  unknown: { label: 'State unknown', icon: 'lock-question', tone: 'neutral' },
};

const getHolderLabel = (lock, userId) => {
  if (!isOpen(lock)) {
    return 'No one';
  }
  // The lock knows which code opened it, but only the server knows whose code that is.
  return lock.holderUserId === userId ? 'You' : (lock.holderName ?? 'Keypad user');
};

const formatBattery = battery => {
  if (battery === null) {
    return 'Unknown';
  }
  return battery === 0 ? 'Empty' : `${battery}%`;
};

const describeConfirmation = (lock, now) =>
  lock.lastSeenAt ? `confirmed ${formatAge(lock.lastSeenAt, now)}` : 'not confirmed yet';

const describeLockState = ({ lock, site, userId, now }) => {
  const { label } = LOCK_STATES[lock.state];
  if (!isOpen(lock)) {
    return joinDetails([label, describeConfirmation(lock, now)]);
  }
  return lock.holderUserId === userId
    ? `${label} since ${formatRelativeTime(lock.stateChangedAt, site.timeZone, now)}`
    : joinDetails([label, getHolderLabel(lock, userId)]);
};

/** Why the user cannot unlock now, as { icon, message }, or null if they can. */
const describeBlockedAccess = ({ access, lock, site, now }) => {
  switch (access.blockingReason) {
    case null:
      return null;
    case 'noPermission':
      return lock.hasAssignedCode
        ? { icon: 'dialpad', message: 'Use your code on the keypad' }
        : { icon: 'cancel', message: 'Your access has ended' };
    case 'outsideSchedule':
      return {
        icon: 'clock-outline',
        message: access.nextAccessTime
          ? `Outside your hours · opens ${formatRelativeTime(access.nextAccessTime, site.timeZone, now)}`
          : 'Your access has ended',
      };
    case 'outsideSiteArea':
      return { icon: 'map-marker-off', message: upperFirst(getReasonLabel('outsideSiteArea')) };
    default:
      return { icon: 'clock-alert', message: 'Refresh to unlock' };
  }
};

export {
  describeBlockedAccess,
  describeConfirmation,
  describeLockState,
  formatBattery,
  getHolderLabel,
  LOCK_STATES,
};
