import { joinDetails } from './phrases.js';
import { formatRelativeTime } from './timeText.js';

const describePeriodStart = ({ action, accessMethod, reason, userName, counterpartName }) => {
  if (action === 'transferAccepted') {
    return `Took over from ${counterpartName}`;
  }
  if (action === 'holderReassigned') {
    return `Assigned by ${userName}`;
  }
  if (reason === 'override') {
    return 'Took over by override';
  }
  return accessMethod === 'keypad' ? 'Opened with a code' : 'Unlocked';
};

const describePeriodEnd = (endEvent, holderUserId) => {
  const { action, accessMethod, reason, userId, userName, counterpartName } = endEvent;
  if (accessMethod === 'manual') {
    return 'Closed by hand';
  }
  switch (action) {
    case 'lock':
      return userId === holderUserId ? 'Locked' : `Locked by ${userName}`;
    case 'transferAccepted':
      return `Handed to ${userName}`;
    case 'holderReassigned':
      return `Reassigned to ${counterpartName}`;
    case 'logGap':
      return 'Records are missing from here';
    default:
      return reason === 'override'
        ? `Overridden by ${userName}`
        : 'Opened again; the closing was not reported';
  }
};

/** Two lines: when and how a holder's period began, and when and how it ended. */
const describePeriod = ({ userId, startEvent, endEvent }) => {
  const formatLine = (event, description) =>
    joinDetails([formatRelativeTime(event.at, event.timeZone, startEvent.at), description]);
  const endLine = endEvent
    ? formatLine(endEvent, describePeriodEnd(endEvent, userId))
    : 'Still responsible';
  return `${formatLine(startEvent, describePeriodStart(startEvent))}\n${endLine}`;
};

export { describePeriod };
