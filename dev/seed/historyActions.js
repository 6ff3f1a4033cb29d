import { v4 as generateUuid } from 'uuid';
import { DEMO_LOCKS, DEMO_SITES, getPositionNearSite } from './demoSites.js';
import { renderSitePhoto } from './sitePhoto.js';

const getStepPosition = ({ lock, distanceM }) =>
  getPositionNearSite(DEMO_SITES[DEMO_LOCKS[lock].site], distanceM);

/** One function for each action that a step in demoHistory.js can name. */
const createHistoryActions = ({ operators, lockIds, codeDigits }, locksBySerial) => {
  const getSimulatedLock = lock => locksBySerial.get(DEMO_LOCKS[lock].serial);
  const transferIds = {};
  let photoCount = 0;

  return {
    unlock: async step => {
      const { photoScene } = DEMO_LOCKS[step.lock];
      await operators[step.person].unlock(lockIds[step.lock], {
        isOverride: step.isOverride,
        position: getStepPosition(step),
        jpegBase64: photoScene && (await renderSitePhoto(photoScene, photoCount++)),
      });
    },

    lock: ({ person, lock }) => operators[person].lock(lockIds[lock]),

    syncLock: ({ person, lock }) => operators[person].syncLock(lockIds[lock]),

    enterCode: ({ lock }) => getSimulatedLock(lock).enterCode(codeDigits[lock]),

    closeByHand: ({ lock }) => getSimulatedLock(lock).closeByHand(),

    logDenial: step =>
      operators[step.person].uploadAttempt({
        lockId: lockIds[step.lock],
        action: 'unlock',
        outcome: 'denied',
        reason: step.reason,
        position: getStepPosition(step),
      }),

    requestTransfer: ({ person, lock, recipient }) => {
      transferIds[lock] = generateUuid();
      return operators[person].callFunction('requestTransfer', {
        transferId: transferIds[lock],
        lockId: lockIds[lock],
        toUserId: operators[recipient].userId,
      });
    },

    answerTransfer: step =>
      operators[step.person].callFunction('answerTransfer', {
        transferId: transferIds[step.lock],
        isAccepted: step.isAccepted,
        position: getStepPosition(step),
        isLockInRange: true,
      }),
  };
};

export { createHistoryActions };
