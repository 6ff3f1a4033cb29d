const ACTION_LABELS = new Map([
  ['unlock', 'Unlocked'],
  ['lock', 'Locked'],
  ['denied', 'Denied'],
  ['transferRequested', 'Transfer requested'],
  ['transferAccepted', 'Transfer accepted'],
  ['transferDeclined', 'Transfer declined'],
  ['transferExpired', 'Transfer expired'],
  ['transferCancelled', 'Transfer canceled'],
  ['holderReassigned', 'Reassigned'],
  ['logGap', 'Records missing'],
]);

const REASON_LABELS = new Map([
  // The access rule
  ['noPermission', 'no permission'],
  ['outsideSchedule', 'outside allowed hours'],
  ['locationNeeded', 'location needed'],
  ['locationInaccurate', "can't confirm your location"],
  ['locationUnavailable', "can't confirm your location"],
  ['outsideSiteArea', 'outside site area'],
  // The phone
  ['accessStale', 'offline for over 24 hours'],
  ['clockChanged', 'phone clock was changed'],
  // The lock
  ['override', 'override'],
  ['alreadyUnlocked', 'already unlocked'],
  ['shackleOpen', 'shackle was open'],
  ['credentialExpired', 'offline for over 24 hours'],
  ['credentialRevoked', 'access revoked'],
  ['outsideAccessInterval', 'outside allowed hours'],
  ['notAllowed', 'refused by the lock'],
  // The Bluetooth link
  ['lockTimeout', "lock didn't respond"],
  ['connectionLost', 'connection lost'],
  // The server
  ['notMember', 'no longer on the team'],
  ['withdrawn', 'withdrawn'],
  ['lockStateChanged', 'lock was used'],
  ['accessLost', 'access revoked'],
  ['memberRemoved', 'no longer on the team'],
  ['holderReassigned', 'reassigned by a manager'],
  ['lockMoved', 'lock moved to another site'],
  ['lockRetired', 'lock retired'],
  ['lockNotFound', 'lock not found'],
  ['invalidRecord', "lock's record not recognized"],
  ['invalidInput', 'entry is damaged'],
]);

const ACCESS_METHOD_LABELS = new Map([
  ['app', 'App'],
  ['keypad', 'Keypad'],
  ['manual', 'By hand'],
]);

const AUDIT_FLAG_LABELS = new Map([
  ['accessRevoked', 'Opened after access was revoked'],
  ['codeRevoked', 'Opened with a revoked code'],
]);

const getActionLabel = ({ action, result, accessMethod }) => {
  if (action === 'unlock' && result === 'failed') {
    return 'Unlock failed';
  }
  if (action === 'lock' && result === 'failed') {
    return 'Lock failed';
  }
  if (accessMethod === 'manual') {
    return 'Closed by hand';
  }
  if (accessMethod === 'keypad') {
    return 'Unlocked with code';
  }
  return ACTION_LABELS.get(action) ?? 'Other activity';
};

/** A short phrase for `reason`, or '' for none. Phones may report reasons that are not listed. */
const getReasonLabel = reason => (reason ? (REASON_LABELS.get(reason) ?? 'other reason') : '');

const getAccessMethodLabel = accessMethod => ACCESS_METHOD_LABELS.get(accessMethod) ?? '';

const getAuditFlagLabel = flag => AUDIT_FLAG_LABELS.get(flag) ?? 'Needs review';

export { getAccessMethodLabel, getActionLabel, getAuditFlagLabel, getReasonLabel };
