import {
  MAX_INVITE_MAILS_PER_DAY,
  MAX_LIVE_CODES_PER_LOCK,
  MAX_LOCKS_PER_ORGANIZATION,
  MAX_MEMBERS_PER_ORGANIZATION,
  MAX_SITES_PER_ORGANIZATION,
} from '../../../functions/domain/limits.js';

const MESSAGES_BY_REASON = {
  // Signing in and reaching the server
  accountDisabled: 'This account has been disabled.',
  playServicesMissing: 'Signing in needs Google Play services. Install or update them, then retry.',
  serverUnreachable: "Can't reach Yardkey. Check your signal and try again.",
  signInNeeded: 'Sign in again to sync.',
  signInRefused: "Google sign-in didn't work. Try again, or choose another account.",
  signInTimeout: 'Signing in took too long. Check your signal and try again.',
  signInUnavailable: "Google sign-in isn't available on this phone right now.",

  // Access
  accessStale: 'Offline access has run out. Refresh with a signal to unlock. Locking still works.',
  clockChanged: "This phone's clock was set back. Find a signal and refresh to unlock.",
  locationInaccurate:
    "Can't confirm your location. Step into the open, and check that precise location is on.",
  locationNeeded: 'Location needed. Allow precise location so Yardkey can see where you are.',
  locationUnavailable: "Can't confirm your location. Check that location is on and try again.",
  noPermission: "Denied: you don't have permission for this lock. Ask your manager.",
  outsideSchedule: 'Denied: outside your hours.',
  outsideSiteArea: 'Denied: outside site area.',

  // The phone
  biometricsFailed: "Couldn't confirm it's you. Try again.",
  biometricsUnavailable:
    "This phone has no fingerprint, face or passcode set up. Add one in the phone's settings.",
  cameraDenied: 'This lock needs a photo. Allow camera access for Yardkey.',
  cameraFailed: "The camera didn't work. Close it and try again.",
  fileMissing: 'The photo is no longer on this phone.',
  storageFull: "Can't unlock: this phone has no room to record it. Free some space and try again.",

  // Bluetooth
  alreadyPaired: 'This lock is already paired. It has to be reset first.',
  bluetoothDenied:
    'Yardkey needs Bluetooth to talk to locks. Allow it in Settings. Older Android phones list it as Location.',
  bluetoothFailed: 'Bluetooth had a problem. Try again.',
  bluetoothOff: 'Bluetooth is off. Turn it on to reach locks.',
  bluetoothUnsupported: "This phone doesn't have the Bluetooth that locks need.",
  connectionLost: 'The connection dropped before the lock answered. Check the lock and try again.',
  locationServicesOff: 'Turn on location. This phone needs it to find Bluetooth locks.',
  lockAuthenticationFailed: "This lock doesn't recognize your key. It may have been reset.",
  lockTimeout: "Lock didn't respond. Check the lock and try again.",
  outOfRange:
    'Out of range. Move closer and try again. If another phone is using the lock, wait a few seconds.',

  // The lock's own refusals
  credentialExpired:
    "Your key has expired by the lock's clock. Try again where the phone has a signal.",
  credentialRevoked: 'Denied: your access to this lock was revoked.',
  notAllowed: 'Denied: only a manager can do that.',
  outsideAccessInterval: "Denied: outside your hours by the lock's clock.",
  shackleOpen: 'The shackle is open. Push it shut, then lock again.',

  // The server's refusals
  attemptNotFound: 'The unlock that this photo belongs to was not found.',
  codeLimitReached: `A lock holds up to ${MAX_LIVE_CODES_PER_LOCK} codes. Revoke one first.`,
  codeNotFound: 'This code no longer exists.',
  eventNotFound: "This event isn't available to you.",
  idInUse: "This couldn't be saved. Go back and start again.",
  invalidInput: 'This entry is damaged.',
  invalidLockKey: "This lock sent a key that can't be used. Reset it and try again.",
  invalidPhoto: 'The photo is damaged or too large.',
  invalidRecord: "The lock's record wasn't recognized.",
  inviteMailLimitReached: `You can send up to ${MAX_INVITE_MAILS_PER_DAY} invites a day. Send the rest tomorrow.`,
  inviteNotFound: 'This invite is no longer open.',
  lastManager: 'An organization needs a manager. Make someone else a manager first.',
  lockLimitReached: `An organization can have up to ${MAX_LOCKS_PER_ORGANIZATION} locks.`,
  lockNotFound: 'This lock no longer exists.',
  lockNotInService: "That lock is retired or hasn't been set up.",
  lockNotOpen: 'This lock is locked, so no one is responsible for it.',
  mailFailed: "The email couldn't be sent. The invite still works when they sign in.",
  managerOnly: 'Only a manager can do that.',
  memberLimitReached: `An organization can have up to ${MAX_MEMBERS_PER_ORGANIZATION} people.`,
  memberNotFound: 'That person is no longer on the team.',
  notHolder: "You're no longer responsible for this lock.",
  notMember: "You're no longer on this team.",
  notOnSite:
    'You need to be on site to accept. Stand by the lock, or allow location, and try again.',
  permissionNotFound: 'This permission has been revoked.',
  photoNotFound: "This photo isn't available.",
  recipientHasNoAccess: "The person taking over doesn't have access to this lock right now.",
  scheduleEnded: 'That end time has already passed. Choose a later one.',
  siteHasLocks: 'This site still has locks. Move or retire them first.',
  siteLimitReached: `An organization can have up to ${MAX_SITES_PER_ORGANIZATION} sites.`,
  siteNotFound: 'This site no longer exists.',
  transferClosed: 'This request is no longer open.',
  transferExpired: 'This request has expired. Ask for a new one.',
  transferNotFound: 'This request no longer exists.',
  transferPending: 'This lock already has a request waiting. Withdraw it first.',
};

/** Turns an error, or any object with a `reason`, into the user's words. */
const getErrorMessage = ({ reason, details }) => {
  if (reason === 'alreadyUnlocked') {
    return `Already unlocked. ${details?.holderName ?? 'Someone with a keypad code'} is responsible.`;
  }
  if (reason === 'invalidInput' && details?.message) {
    return details.message;
  }
  return MESSAGES_BY_REASON[reason] ?? 'Something went wrong. Try again.';
};

export { getErrorMessage };
