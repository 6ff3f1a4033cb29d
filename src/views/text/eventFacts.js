import upperFirst from 'lodash-es/upperFirst.js';

import { getAccessMethodLabel, getReasonLabel } from '../../../functions/domain/eventLabels.js';
import { formatDistance, joinDetails } from './phrases.js';
import { formatExactTime } from './timeText.js';

const LOCK_ACTIONS = ['unlock', 'lock', 'denied'];

const describePosition = ({ lat, lng, accuracyM, distanceM }) => {
  if (lat === null) {
    return 'Not recorded';
  }
  const coordinates = `${lat.toFixed(5)}, ${lng.toFixed(5)} (±${formatDistance(accuracyM)})`;
  return `${formatDistance(distanceM)} from the site center\n${coordinates}`;
};

const describeLockConfirmation = ({ sequenceNumber }) =>
  sequenceNumber === null ? 'No, reported by the phone' : `Yes, entry ${sequenceNumber} in its log`;

/** The [label, value] pairs that apply to `event`. */
const listEventFacts = event => {
  const isAtLock = LOCK_ACTIONS.includes(event.action);
  return [
    ['Lock', joinDetails([event.lockName, event.siteName])],
    ['Result', isAtLock && (event.result === 'success' ? 'Succeeded' : 'Failed')],
    [
      'Method',
      isAtLock && joinDetails([getAccessMethodLabel(event.accessMethod), event.codeLabel]),
    ],
    ['Reason', event.note ?? upperFirst(getReasonLabel(event.reason))],
    ['Taken over from', event.reason === 'override' && event.counterpartName],
    ['Location', (event.accessMethod === 'app' || event.lat !== null) && describePosition(event)],
    ['Confirmed by the lock', isAtLock && describeLockConfirmation(event)],
    ['Synced', formatExactTime(event.syncedAt, event.timeZone)],
  ].filter(([, value]) => value);
};

export { listEventFacts };
