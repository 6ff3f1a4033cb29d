/** Every `details.reason` of a server refusal, with the error code that carries it. */
const REFUSAL_REASONS = {
  signInNeeded: 'unauthenticated',

  invalidInput: 'invalid-argument',
  invalidLockKey: 'invalid-argument',
  invalidPhoto: 'invalid-argument',

  notMember: 'permission-denied',
  managerOnly: 'permission-denied',
  notHolder: 'permission-denied',

  attemptNotFound: 'not-found',
  codeNotFound: 'not-found',
  eventNotFound: 'not-found',
  inviteNotFound: 'not-found',
  lockNotFound: 'not-found',
  memberNotFound: 'not-found',
  permissionNotFound: 'not-found',
  photoNotFound: 'not-found',
  siteNotFound: 'not-found',
  transferNotFound: 'not-found',

  idInUse: 'already-exists',

  lastManager: 'failed-precondition',
  lockNotInService: 'failed-precondition',
  lockNotOpen: 'failed-precondition',
  notOnSite: 'failed-precondition',
  recipientHasNoAccess: 'failed-precondition',
  scheduleEnded: 'failed-precondition',
  siteHasLocks: 'failed-precondition',
  transferClosed: 'failed-precondition',
  transferExpired: 'failed-precondition',
  transferPending: 'failed-precondition',

  codeLimitReached: 'resource-exhausted',
  inviteMailLimitReached: 'resource-exhausted',
  lockLimitReached: 'resource-exhausted',
  memberLimitReached: 'resource-exhausted',
  siteLimitReached: 'resource-exhausted',
};

export { REFUSAL_REASONS };
