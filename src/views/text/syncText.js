import { getErrorMessage } from './errorMessages.js';
import { formatCount, joinDetails } from './phrases.js';
import { formatPhoneWeekdayTime } from './timeText.js';

const describeQueueCounts = ({ waitingCount, rejectedCount }) =>
  joinDetails([
    waitingCount > 0 && `${formatCount(waitingCount, 'event')} waiting`,
    rejectedCount > 0 && `${rejectedCount} not accepted`,
  ]) || 'Nothing waiting';

const describeOfflineAccess = expiry => `Works offline until ${formatPhoneWeekdayTime(expiry)}.`;

const describeQueueItem = ({ lockName, payload: { type, action, outcome } }) => {
  if (type !== 'attempt') {
    return `Log entry from ${lockName}`;
  }
  if (outcome === 'confirmed') {
    return `${action === 'unlock' ? 'Unlocked' : 'Locked'} ${lockName}`;
  }
  return `Tried to ${action} ${lockName}`;
};

const describeRejection = ({ stage, failureReason }) =>
  `${stage === 'refused' ? 'Denied' : "Couldn't be saved"}. ${getErrorMessage({ reason: failureReason })}`;

export { describeOfflineAccess, describeQueueCounts, describeQueueItem, describeRejection };
